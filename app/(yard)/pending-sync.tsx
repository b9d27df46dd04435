import type { ReactElement } from 'react';
import { BackHeader, Screen } from '@/components/core';
import { OutboxList } from '@/components/outbox';
import { ConnectionPill } from '@/components/shell';

export default function PendingSyncRoute(): ReactElement {
  return (
    <Screen>
      <BackHeader title="Pending sync" subtitle="Records on this device">
        <ConnectionPill />
      </BackHeader>
      <OutboxList />
    </Screen>
  );
}
