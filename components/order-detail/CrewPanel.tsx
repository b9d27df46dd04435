import { type ReactElement, useState } from 'react';
import { Disc, InitialsDisc, ListRow, PillButton, RowPanel, Section } from '@/components/core';
import { DecisionSheet } from '@/components/decisions';
import { DRIVER_ROLES, isOffered, missingDrivers, type Order, ROLE_NAMES } from '@/domain';
import { useWorkspace } from '@/lib/workspace';

interface CrewPanelProps {
  order: Order;
}

export function CrewPanel({ order }: CrewPanelProps): ReactElement | null {
  const { viewer } = useWorkspace();
  const [changing, setChanging] = useState(false);
  const seats = DRIVER_ROLES.flatMap((role) =>
    order.drivers[role] ? { role, name: order.drivers[role].displayName } : [],
  );
  if (seats.length === 0) return null;

  return (
    <Section label="Drivers">
      <RowPanel>
        {seats.map(({ role, name }) => (
          <ListRow
            key={role}
            lead={<InitialsDisc name={name} tone="blue" size={42} />}
            title={name}
            caption={ROLE_NAMES[role]}
          />
        ))}
        {missingDrivers(order).map((role) => (
          <ListRow
            key={role}
            lead={<Disc icon="person-search" tone="amber" size={42} />}
            title="Not assigned yet"
            caption={ROLE_NAMES[role]}
          />
        ))}
        {isOffered('assign', order, viewer) && (
          <PillButton look="link" label="Change drivers" onPress={() => setChanging(true)} />
        )}
      </RowPanel>
      {changing && <DecisionSheet kind="assign" order={order} onClose={() => setChanging(false)} />}
    </Section>
  );
}
