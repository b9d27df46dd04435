import { type ReactElement, useState } from 'react';
import { QueryGate, Sheet } from '@/components/core';
import {
  type DriverLoad,
  type DriverRole,
  type Order,
  rolesWithWork,
  suggestDriver,
} from '@/domain';
import { useTask } from '@/hooks/useTask';
import { useWording } from '@/hooks/useWording';
import { orderName } from '@/lib/format';
import { useDriverLoads } from '@/lib/inbox';
import { type DriverChoice, useOrderActions } from '@/lib/order-actions';
import { useWholeOrder } from '@/lib/orders';
import type { DecisionProps } from './decision';
import { DriverPicker } from './DriverPicker';

function suggestions(order: Order, drivers: DriverLoad[]): DriverChoice {
  const empty = rolesWithWork(order).filter((role) => !order.drivers[role]);
  return Object.fromEntries(empty.map((role) => [role, suggestDriver(drivers, role)?.id]));
}

/** Chooses a driver for each role, and accepts the order in the same step if it is still new. */
export function AssignSheet({ order, onDecided, onClose }: DecisionProps): ReactElement {
  const { accept, assign } = useOrderActions();
  const { plannedTime } = useWording();
  const task = useTask();
  const whole = useWholeOrder(order.id);
  const loads = useDriverLoads(order.id);
  // Only what is to change. It is set once, so that a new suggestion cannot slip under the finger.
  const [choice, setChoice] = useState<DriverChoice>();
  if (!choice && whole.data && loads.data) setChoice(suggestions(whole.data, loads.data));

  const accepting = order.status === 'submitted';
  const seated = (role: DriverRole): string | null => whole.data?.drivers[role]?.id ?? null;
  const chosen = (role: DriverRole): string | null =>
    choice?.[role] === undefined ? seated(role) : choice[role];
  const roles = rolesWithWork(order);
  const acceptVerb = roles.some(chosen) ? 'Accept and assign' : 'Accept without a driver';
  const assignVerb = roles.some(seated) ? 'Save drivers' : 'Assign';

  function save(drivers: DriverChoice): void {
    const done = accepting ? 'Order accepted' : 'Drivers saved';
    task.run(() => (accepting ? accept : assign)(order.id, drivers).then(onDecided), {
      done,
      detail: orderName(order),
    });
  }

  return (
    <Sheet
      title="Assign driver"
      subtitle={`${orderName(order)} · ${plannedTime(order.plannedTime)}`}
      onClose={onClose}
      failure={task.failure}
      action={
        choice && {
          label: accepting ? acceptVerb : assignVerb,
          icon: 'check',
          busy: task.busy,
          onPress: () => save(choice),
        }
      }
    >
      <QueryGate query={whole}>
        {() => (
          <QueryGate query={loads}>
            {(drivers) =>
              roles.map((role) => (
                <DriverPicker
                  key={role}
                  role={role}
                  drivers={drivers}
                  seated={seated(role)}
                  value={chosen(role)}
                  onChange={(id) => setChoice({ ...choice, [role]: id })}
                />
              ))
            }
          </QueryGate>
        )}
      </QueryGate>
    </Sheet>
  );
}
