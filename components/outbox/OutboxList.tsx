import type { ReactElement } from 'react';
import { Hairline, Panel, Placard, ScrollBody } from '@/components/core';
import { BoxHeading } from '@/components/orders';
import { UnsentRecord } from '@/components/records';
import { useLocalRecords } from '@/hooks/useLocalRecords';

/** All that this person has on the device, which needs no access to the orders. */
export function OutboxList(): ReactElement {
  const records = useLocalRecords().filter(
    ({ state, photos }) => state !== 'draft' || photos.length > 0,
  );
  if (records.length === 0) {
    return (
      <Placard
        icon="cloud-done"
        tone="mint"
        title="Everything is sent"
        text="Records made with no signal wait here until the server has them."
      />
    );
  }
  return (
    <ScrollBody>
      {records.map((record) => (
        <Panel key={record.id} role="article" aria-label={record.order.reference}>
          <BoxHeading order={record.order} />
          <Hairline />
          <UnsentRecord record={record} />
        </Panel>
      ))}
    </ScrollBody>
  );
}
