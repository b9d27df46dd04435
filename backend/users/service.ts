import {
  ACCESS_DENIED,
  fieldValue,
  objectionToDeletingAccount,
  type Page,
  readDisplayName,
  Refusal,
  refuseOn,
  type User,
} from '@/domain';
import { forgetCodesOf } from '../auth/codes';
import { endSessionsOf, SIGN_IN_AGAIN } from '../auth/sessions';
import type { Backend } from '../backend';
import { type Db, inTransaction } from '../db/connect';
import { clearNotifications } from '../notifications/sql';
import { hasBusinessInHand } from '../orders/lists';
import {
  eraseUser,
  lockUser,
  type PeopleQuery,
  renameUser,
  selectUsers,
  setPushToken,
  updateUser,
} from './sql';

export function listPeople({ db }: Backend, viewer: User, query: PeopleQuery): Promise<Page<User>> {
  if (viewer.role !== 'admin') throw new Refusal(ACCESS_DENIED);
  return selectUsers(db, query);
}

/** The caller's account as it stands now, held until the transaction ends. */
export async function lockCaller(db: Db, caller: User): Promise<User> {
  const user = await lockUser(db, { kind: 'id', value: caller.id });
  if (!user) throw new Refusal(SIGN_IN_AGAIN);
  return user;
}

type ProfileUpdate = Partial<Pick<User, 'displayName' | 'notificationsEnabled' | 'pushToken'>>;

export function updateProfile(
  backend: Backend,
  caller: User,
  { displayName, notificationsEnabled, pushToken }: ProfileUpdate,
): Promise<User> {
  return inTransaction(backend.db, async (db) => {
    let user = await lockCaller(db, caller);
    if (displayName !== undefined) {
      user = await renameUser(db, user, fieldValue('displayName', readDisplayName(displayName)));
    }
    if (notificationsEnabled !== undefined) {
      user = await updateUser(db, user, { notificationsEnabled });
    }
    if (pushToken !== undefined) {
      user = await setPushToken(db, user, pushToken);
    }
    return user;
  });
}

export function deleteAccount(backend: Backend, caller: User): Promise<void> {
  return inTransaction(backend.db, async (db) => {
    const user = await lockCaller(db, caller);
    refuseOn(objectionToDeletingAccount(user, await hasBusinessInHand(db, user.id)));
    await eraseUser(db, user.id);
    await forgetCodesOf(db, user);
    await clearNotifications(db, user.id);
    await endSessionsOf(db, user.id);
  });
}
