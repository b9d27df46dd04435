import { type ReactElement, useState } from 'react';
import { AppText, ListRow, NoticePanel, RowPanel, Sheet } from '@/components/core';
import { isDriver, type Role, ROLE_NAMES, ROLES, type User } from '@/domain';
import { useJustMoved } from '@/hooks/useJustMoved';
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
  const [confirming, setConfirming] = useState(false);
  const change = (): void =>
    task.run(() => changeRole(person.id, role).then(onClose), { done: 'Role changed' });

  function save(): void {
    if (role === person.role) onClose();
    else if (role === 'admin') setConfirming(true);
    else change();
  }

  const held = useJustMoved(Number(confirming));
  const action = confirming
    ? ({ label: 'Hand over', look: 'danger', held, onPress: change } as const)
    : { label: 'Save role', onPress: save };

  return (
    <Sheet
      title={confirming ? 'Hand over the admin role?' : person.displayName}
      subtitle={person.email ?? person.phone ?? undefined}
      failure={task.failure}
      action={{ ...action, busy: task.busy }}
      onClose={onClose}
    >
      {confirming ? (
        <NoticePanel
          tone="rose"
          icon="admin-panel-settings"
          text={`${isolate(person.displayName)} becomes the only admin. You become a customer and are signed out.`}
        />
      ) : (
        <>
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
        </>
      )}
    </Sheet>
  );
}
