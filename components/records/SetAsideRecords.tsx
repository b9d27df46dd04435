import type { ReactElement } from 'react';
import { NoticePanel, Panel, Section } from '@/components/core';
import type { Order } from '@/domain';
import { useWording } from '@/hooks/useWording';
import { isolate } from '@/lib/format';
import { RecordBody } from './RecordBody';

interface SetAsideRecordsProps {
  order: Order;
}

export function SetAsideRecords({ order }: SetAsideRecordsProps): ReactElement | null {
  const { time } = useWording();
  const records = order.milestones.flatMap((record) =>
    record.setAside ? { record, ...record.setAside } : [],
  );
  if (records.length === 0) return null;
  return (
    <Section label="Set-aside records" aside="Managers and the admin only">
      {records.map(({ record, byName, at, reason }) => (
        <Panel key={record.id}>
          <NoticePanel
            tone="grey"
            icon="archive"
            text={`Set aside by ${isolate(byName)} · ${time(at)}\nReason: ${reason}`}
          />
          <RecordBody record={record} />
        </Panel>
      ))}
    </Section>
  );
}
