import { type ReactElement, useState } from 'react';
import { AppText, ConsequenceDialog, ListRow, RowPanel, Sheet } from '@/components/core';
import { isDriver, type Role, ROLE_NAMES, ROLES, type User } from '@/domain';
import { useTask } from '@/hooks/useTask';
import { isolate } from '@/lib/format';
import { useAccountActions } from '@/lib/people';

interface RoleSheetProps {
  person: User;
  onClose: () => void;
}

const DUTIES: Record<Role, string> = {
  customer: 'Places orders and follows them',
  container_manager: 'Accepts yard orders and assigns drivers',
  transport_manager: 'Quotes trucking and assigns drivers',
  truck_driver: 'Records pickups, loading and deliveries',
  stacker_driver: 'Records gate-ins and gate-outs',
  admin: 'Keeps prices and roles, in your place',
};

export function RoleSheet({ person, onClose }: RoleSheetProps): ReactElement {
  const { changeRole } = useAccountActions();
  const task = useTask();
  const [role, setRole] = useState(person.role);
  const [handingOver, setHandingOver] = useState(false);

  function save(): void {
    if (role === person.role) onClose();
    else if (role === 'admin') setHandingOver(true);
    else task.run(() => changeRole(person.id, role).then(onClose), { done: 'Role changed' });
  }

  return (
    <Sheet
      title={person.displayName}
      subtitle={person.email ?? person.phone ?? undefined}
      failure={task.failure}
      action={{ label: 'Save role', busy: task.busy, onPress: save }}
      onClose={onClose}
    >
      <RowPanel role="radiogroup" aria-label="Role">
        {ROLES.map((option) => (
          <ListRow
            key={option}
            title={ROLE_NAMES[option]}
            caption={DUTIES[option]}
            chosen={option === role}
            onPress={() => setRole(option)}
          />
        ))}
      </RowPanel>
      <AppText ink="soft">
        A new role signs them out
        {isDriver(person.role) && ', and returns their unfinished jobs to Needs driver'}.
      </AppText>
      {handingOver && (
        <ConsequenceDialog
          icon="admin-panel-settings"
          title="Hand over the admin role?"
          consequence={`${isolate(person.displayName)} becomes the only admin. You become a customer and are signed out.`}
          verb="Hand over"
          keepVerb="Stay admin"
          onConfirm={() => changeRole(person.id, 'admin')}
          onClose={() => setHandingOver(false)}
        />
      )}
    </Sheet>
  );
}
