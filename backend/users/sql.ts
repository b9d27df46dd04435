import assert from 'node:assert';
import { eq, inArray, sql } from 'drizzle-orm';
import { LIMITS, type Page, type Person, type Role, searchKey, type User } from '@/domain';
import type { Address } from '../auth/address';
import type { Db } from '../db/connect';
import { type PageRequest, selectPage } from '../db/page';
import { users } from '../db/schema';
import { containing, instant, select } from '../db/select';

export const USER_COLUMNS = `u.id, u.display_name as "displayName", u.role, u.email, u.phone,
  u.notifications_enabled as "notificationsEnabled", u.push_token as "pushToken",
  ${instant('u.created_at')} as "createdAt"`;

type UserKey = Address | { kind: 'id'; value: string } | { kind: 'role'; value: 'admin' };

/** The name goes first: a search of orders matches a customer by that word alone. */
function keyOf(...parts: (string | null)[]): string {
  return parts.flatMap((part) => (part ? [searchKey(part)] : [])).join(' ');
}

/** Finds an account and holds it until the transaction ends. */
export async function lockUser(db: Db, { kind, value }: UserKey): Promise<User | undefined> {
  const [user] = await select<User>(
    db,
    sql`select ${sql.raw(USER_COLUMNS)} from users u
      where ${sql.raw(`u.${kind}`)} = ${value} and u.deleted_at is null for no key update`,
  );
  return user;
}

export async function createUser(db: Db, address: Address, name: string | null): Promise<User> {
  const { kind, value } = address;
  const fromAddress =
    kind === 'email' ? value.slice(0, value.indexOf('@')) : `Customer ${value.slice(-4)}`;
  const displayName = name ?? fromAddress.slice(0, LIMITS.nameLength);
  const [user] = await select<User>(
    db,
    sql`insert into users as u (${sql.raw(kind)}, display_name, search_key)
      values (${value}, ${displayName}, ${keyOf(displayName, value)}) returning ${sql.raw(USER_COLUMNS)}`,
  );
  assert(user);
  return user;
}

export async function renameUser(db: Db, user: User, displayName: string): Promise<User> {
  await db
    .update(users)
    .set({ displayName, searchKey: keyOf(displayName, user.email, user.phone) })
    .where(eq(users.id, user.id));
  return { ...user, displayName };
}

export async function passwordHashOf(db: Db, email: string): Promise<string | null> {
  const [row] = await db
    .select({ hash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  return row?.hash ?? null;
}

export async function setPasswordHash(db: Db, userId: string, passwordHash: string): Promise<void> {
  await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
}

export async function updateUser(
  db: Db,
  user: User,
  patch: Partial<Pick<User, 'role' | 'notificationsEnabled'>>,
): Promise<User> {
  await db.update(users).set(patch).where(eq(users.id, user.id));
  return { ...user, ...patch };
}

/** Also removes `pushToken` from its previous user, because several users can share one device. */
export async function setPushToken(db: Db, user: User, pushToken: string | null): Promise<User> {
  if (pushToken !== null) {
    await db.update(users).set({ pushToken: null }).where(eq(users.pushToken, pushToken));
  }
  await db.update(users).set({ pushToken }).where(eq(users.id, user.id));
  return { ...user, pushToken };
}

/** Leaves only the name, which past orders go on showing. */
export async function eraseUser(db: Db, userId: string): Promise<void> {
  await db
    .update(users)
    .set({
      email: null,
      phone: null,
      passwordHash: null,
      searchKey: sql`split_part(search_key, ' ', 1)`,
      deletedAt: sql`now()`,
    })
    .where(eq(users.id, userId));
}

export function findPeople(db: Db, ids: string[]): Promise<Person[]> {
  return db
    .select({ id: users.id, displayName: users.displayName, role: users.role })
    .from(users)
    .where(inArray(users.id, ids));
}

export interface PeopleQuery extends PageRequest {
  q?: string;
  role?: Role;
}

export function selectUsers(db: Db, { q, role, ...page }: PeopleQuery): Promise<Page<User>> {
  return selectPage(db, {
    ...page,
    table: 'users',
    alias: 'u',
    columns: USER_COLUMNS,
    where: [
      sql`u.deleted_at is null`,
      q ? sql`u.search_key like ${containing(q)}` : undefined,
      role && sql`u.role = ${role}`,
    ],
    sortBy: ['search_key', 'id'],
    replan: Boolean(q || role),
  });
}
