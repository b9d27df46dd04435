import type { ReactElement } from 'react';
import { AppText, Column, IconLine, Panel, Row, TintChip } from '@/components/core';
import { Thumbnails } from '@/components/photos';
import { FAULT_TONES } from '@/constants/signals';
import { type Fault, FAULT_STATUS_NAMES, type Order } from '@/domain';
import { useWording } from '@/hooks/useWording';
import { isolate } from '@/lib/format';
import { FaultActions } from './FaultActions';

interface FaultCardProps {
  order: Order;
  fault: Fault;
}

export function FaultCard({ order, fault }: FaultCardProps): ReactElement {
  const { money, time } = useWording();
  const { draft, status, estCost, customerNote } = fault;
  return (
    <Panel role="article" aria-label="Fault">
      <Row wrap spread>
        <TintChip
          icon="build"
          label={draft ? 'Draft' : FAULT_STATUS_NAMES[status]}
          tone={draft ? 'amber' : FAULT_TONES[status]}
        />
        {estCost && (
          <AppText variant="heading" ink="gold">
            {money(estCost)}
          </AppText>
        )}
        {draft && (
          <AppText variant="caption" ink="muted">
            The customer cannot see it yet
          </AppText>
        )}
      </Row>
      <Column>
        <AppText variant="body" selectable>
          {fault.description}
        </AppText>
        <AppText variant="caption" ink="muted">
          {time(fault.createdAt)} · {isolate(fault.raisedByName)}
        </AppText>
      </Column>
      <Thumbnails of={fault} />
      {customerNote && (
        <IconLine icon="chat-bubble-outline" text={`The customer’s note: ${customerNote}`} />
      )}
      <FaultActions order={order} fault={fault} />
    </Panel>
  );
}
