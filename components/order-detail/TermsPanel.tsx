import type { ReactElement } from 'react';
import { FactRow, NoticePanel, RowPanel, Section } from '@/components/core';
import { checkDigitWarning, countOf, manages, type Order, serviceName } from '@/domain';
import { useWording } from '@/hooks/useWording';
import { useWorkspace } from '@/lib/workspace';

interface TermsPanelProps {
  order: Order;
}

export function TermsPanel({ order }: TermsPanelProps): ReactElement {
  const { viewer } = useWorkspace();
  const { plannedTime } = useWording();
  const { storageDays, station, origin, destination, notes } = order;
  // The manager has it among the flags.
  const warning = !manages(viewer, order) && checkDigitWarning(order.containerNo);

  return (
    <Section label="The order">
      <RowPanel>
        {viewer.role !== 'customer' && (
          <FactRow icon="person-outline" label="Customer" value={order.customerName} />
        )}
        <FactRow icon="view-week" label="Operation" value={serviceName(order)} />
        <FactRow icon="schedule" label="Planned" value={plannedTime(order.plannedTime)} />
        {storageDays !== null && (
          <FactRow icon="warehouse" label="Storage" value={countOf(storageDays, 'day')} />
        )}
        {station && <FactRow icon="train" label="Station" value={station} />}
        {origin && <FactRow icon="local-shipping" label="Origin" value={origin} />}
        {destination && <FactRow icon="place" label="Destination" value={destination} />}
      </RowPanel>
      {notes && <NoticePanel tone="blue" icon="sticky-note-2" text={notes} />}
      {warning && <NoticePanel text={warning} />}
    </Section>
  );
}
