import {
  ACCESS_DENIED,
  type Act,
  type DriverRole,
  isDriver,
  notFound,
  objectionToChangingRole,
  Refusal,
  refuseOn,
  type Role,
  standDriverDown,
  type User,
  wrongState,
} from '@/domain';
import { endSessionsOf } from '../auth/sessions';
import { actOf, type Backend } from '../backend';
import { type Db, inTransaction } from '../db/connect';
import { violatedConstraint } from '../db/errors';
import { clearNotifications } from '../notifications/sql';
import { hasBusinessInHand, lockJobsOf } from '../orders/lists';
import { loadOrders } from '../orders/load';
import { saveRevisions } from '../orders/save';
import { lockCaller } from './service';
import { createUser, lockUser, updateUser } from './sql';

async function returnJobs(db: Db, act: Act, driverId: string, role: DriverRole): Promise<void> {
  const jobs = await loadOrders(db, await lockJobsOf(db, driverId, role));
  await saveRevisions(
    db,
    jobs.map((before) => ({ before, ...standDriverDown(before.order, act, role) })),
  );
}

/** Notifications go too, since they lead to orders that the new role may not see. */
async function enterRole(db: Db, user: User, role: Role): Promise<User> {
  await endSessionsOf(db, user.id);
  await clearNotifications(db, user.id);
  return updateUser(db, user, { role });
}

async function giveRole(db: Db, act: Act, user: User, role: Role): Promise<User> {
  if (user.role === role) return user;
  refuseOn(objectionToChangingRole(user, await hasBusinessInHand(db, user.id)));
  if (isDriver(user.role)) await returnJobs(db, act, user.id, user.role);

  const outgoingAdmin = role === 'admin' && (await lockUser(db, { kind: 'role', value: role }));
  if (outgoingAdmin) await enterRole(db, outgoingAdmin, 'customer');
  return enterRole(db, user, role).catch((error: unknown) => {
    if (!violatedConstraint(error)?.endsWith('_duty')) throw error;
    throw new Refusal(wrongState(`${user.displayName} was given a job just now. Try again`));
  });
}

export function changeRole(
  backend: Backend,
  caller: User,
  userId: string,
  role: Role,
): Promise<User> {
  return inTransaction(backend.db, async (db) => {
    if ((await lockCaller(db, caller)).role !== 'admin') throw new Refusal(ACCESS_DENIED);
    const user = await lockUser(db, { kind: 'id', value: userId });
    if (!user) throw new Refusal(notFound('person'));
    return giveRole(db, actOf(backend, caller), user, role);
  });
}

/** For the command line: makes the address the admin, with a new account if it has none. */
export function appointAdmin(
  backend: Pick<Backend, 'db' | 'now' | 'yard'>,
  email: string,
): Promise<User> {
  return inTransaction(backend.db, async (db) => {
    const address = { kind: 'email', value: email } as const;
    const user = (await lockUser(db, address)) ?? (await createUser(db, address, null));
    return giveRole(db, actOf(backend, user), user, 'admin');
  });
}
