import { driverRoleFor, rolesWithWork, sequenceOf } from '../milestones/sequence';
import { DRIVER_ROLES, type DriverRole, type Person } from '../people';
import { invalid, type Objection, refuseOn, wrongState } from '../refusal';
import { HOUR } from '../time';
import { ROLE_NAMES } from '../words';
import { type Act, amend, type Change, tell, unchanged } from './change';
import type { Crew, Order } from './order';
import { objectionTo } from './permissions';
import { serviceName } from './standing';
import { managersOf } from './visibility';

/** Two jobs planned this close together clash. */
export const CLASH_WINDOW = HOUR;

export interface DriverLoad extends Person {
  activeJobs: number;
  /** Whether another of their jobs is planned within the hour of this order. */
  clash: boolean;
}

/** The least busy driver of a role. In a tie, one who is free at that hour. */
export function suggestDriver(
  drivers: readonly DriverLoad[],
  role: DriverRole,
): DriverLoad | undefined {
  return drivers
    .filter((driver) => driver.role === role)
    .sort((a, b) => a.activeJobs - b.activeJobs || Number(a.clash) - Number(b.clash))[0];
}

/** A role left out of `drivers` stays as it is, and null empties it. */
export function changedRoles(order: Order, drivers: Partial<Crew>): DriverRole[] {
  return DRIVER_ROLES.filter(
    (role) => drivers[role] !== undefined && drivers[role]?.id !== order.drivers[role]?.id,
  );
}

function objectionToSeating(
  order: Order,
  role: DriverRole,
  driver: Person | null,
): Objection | null {
  const roleName = ROLE_NAMES[role].toLowerCase();
  if (driver && driver.role !== role)
    return invalid({ driverId: `That person is not a ${roleName}` });
  if (!sequenceOf(order).some((type) => driverRoleFor(type) === role)) {
    return invalid({ driverId: `This order needs no ${roleName}` });
  }
  return rolesWithWork(order).includes(role)
    ? null
    : wrongState(`The ${roleName}’s work on this order is done`);
}

function seat(
  { order, notices }: Change,
  act: Act,
  role: DriverRole,
  driver: Person | null,
): Change {
  const leaving = order.drivers[role];
  const roleName = ROLE_NAMES[role].toLowerCase();
  const deed = driver
    ? `assigned ${driver.displayName} as ${roleName}`
    : `removed ${leaving?.displayName} as ${roleName}`;
  const patch = {
    drivers: { ...order.drivers, [role]: driver },
    formerDriverIds: leaving
      ? Array.from(new Set([...order.formerDriverIds, leaving.id]))
      : order.formerDriverIds,
  };
  const title = driver ? 'Driver assigned' : 'Driver removed';
  const told = [
    ...notices,
    tell(order.customerId, order, title, `${act.actor.displayName} ${deed}`),
  ];
  if (leaving) told.push(tell(leaving.id, order, 'Job withdrawn', 'you are no longer on this job'));
  if (driver) {
    told.push(
      tell(driver.id, order, 'New job', `${serviceName(order).toLowerCase()} is assigned to you`),
    );
  }
  return { order: amend(order, act, patch, deed), notices: told };
}

export function assignDrivers(order: Order, act: Act, drivers: Partial<Crew>): Change {
  refuseOn(objectionTo('assign', order, act.actor));
  return changedRoles(order, drivers).reduce((change, role) => {
    const driver = drivers[role] ?? null;
    refuseOn(objectionToSeating(order, role, driver));
    return seat(change, act, role, driver);
  }, unchanged(order));
}

/** Returns an unfinished job to Needs driver, when the admin gives its driver another role. */
export function standDriverDown(order: Order, act: Act, role: DriverRole): Change {
  const news = `${order.drivers[role]?.displayName} is no longer a ${ROLE_NAMES[role].toLowerCase()}`;
  const notices = [tell(managersOf(order), order, 'Needs driver', news)];
  return seat({ order, notices }, act, role, null);
}
