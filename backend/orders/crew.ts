import {
  ACCESS_DENIED,
  type Crew,
  DRIVER_ROLES,
  type DriverRole,
  invalid,
  isDriver,
  isManager,
  type Person,
  Refusal,
  type Viewer,
} from '@/domain';
import type { Db } from '../db/connect';
import { findPeople } from '../users/sql';

export interface CrewForm {
  /** One driver, for the role that they hold. */
  driverId?: string;
  /** Any of the roles at once. Null takes a role's driver off the order. */
  drivers?: Partial<Record<DriverRole, string | null>>;
}

/** Looks up the people that a form names. */
export async function crewFrom(
  db: Db,
  viewer: Viewer,
  { driverId, drivers = {} }: CrewForm,
): Promise<Partial<Crew>> {
  if (!isManager(viewer.role)) throw new Refusal(ACCESS_DENIED);
  const ids = [driverId, ...Object.values(drivers)].filter((id) => typeof id === 'string');
  const people = ids.length > 0 ? await findPeople(db, ids) : [];

  function driverWith(id: string): Person & { role: DriverRole } {
    const person = people.find((candidate) => candidate.id === id);
    if (!person || !isDriver(person.role))
      throw new Refusal(invalid({ driverId: 'That person is not a driver' }));
    return { ...person, role: person.role };
  }

  const crew: Partial<Crew> = {};
  for (const role of DRIVER_ROLES) {
    const id = drivers[role];
    if (id !== undefined) crew[role] = id === null ? null : driverWith(id);
  }
  const single = driverId && driverWith(driverId);
  return single ? { ...crew, [single.role]: single } : crew;
}
