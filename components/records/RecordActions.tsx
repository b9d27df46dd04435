import { type ReactElement, useState } from 'react';
import { PillButton, Row } from '@/components/core';
import {
  type Milestone,
  objectionToCorrecting,
  objectionToSettingAside,
  type Order,
  theMilestone,
} from '@/domain';
import { useTask } from '@/hooks/useTask';
import { useReceipt } from '@/lib/receipts';
import { useWorkspace } from '@/lib/workspace';
import { CorrectionSheet } from './CorrectionSheet';
import { SetAsideSheet } from './SetAsideSheet';

interface RecordActionsProps {
  order: Order;
  record: Milestone;
}

const NO_RECEIPT = { failed: 'The receipt could not be made' };

export function RecordActions({ order, record }: RecordActionsProps): ReactElement {
  const { viewer } = useWorkspace();
  const { print, share } = useReceipt(order);
  const { run, busy } = useTask();
  const [sheet, setSheet] = useState<'correct' | 'set-aside' | null>(null);
  const close = (): void => setSheet(null);
  const hasReceipt = record.type === 'gate_in';
  const name = theMilestone(record.type);

  return (
    <Row wrap>
      {hasReceipt && (
        <PillButton
          grow
          look="plain"
          icon="print"
          label="Print receipt"
          busy={busy}
          onPress={() => run(print, NO_RECEIPT)}
        />
      )}
      {hasReceipt && share && (
        <PillButton
          grow
          look="plain"
          icon="share"
          label="Share PDF"
          busy={busy}
          onPress={() => run(share, NO_RECEIPT)}
        />
      )}
      {!objectionToCorrecting(order, viewer, record) && (
        <Row>
          <PillButton
            look="link"
            label="Correct"
            spoken={`Correct ${name}`}
            onPress={() => setSheet('correct')}
          />
          {!objectionToSettingAside(order, viewer, record) && (
            <PillButton
              look="link"
              label="Set aside"
              spoken={`Set aside ${name}`}
              onPress={() => setSheet('set-aside')}
            />
          )}
        </Row>
      )}
      {sheet === 'correct' && <CorrectionSheet order={order} record={record} onClose={close} />}
      {sheet === 'set-aside' && <SetAsideSheet record={record} onClose={close} />}
    </Row>
  );
}
