import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { INSTANT, role } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    displayName: text().notNull(),
    role: role().notNull().default('customer'),
    email: text().unique(),
    phone: text().unique(),
    passwordHash: text(),
    notificationsEnabled: boolean().notNull().default(true),
    pushToken: text(),
    searchKey: text().notNull(),
    createdAt: timestamp(INSTANT).notNull().defaultNow(),
    deletedAt: timestamp(INSTANT),
  },
  (t) => [
    uniqueIndex('users_one_admin')
      .on(t.role)
      .where(sql`role = 'admin'`),
    unique('users_in_role').on(t.id, t.role),
    index('users_by_role').on(t.role),
    index('users_by_name').on(t.searchKey, t.id),
    index('users_search').using('gin', sql`search_key gin_trgm_ops`),
    check('users_reachable', sql`(deleted_at is null) = (coalesce(email, phone) is not null)`),
    check('users_email_lower_case', sql`email = lower(email)`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (t) => [index('sessions_by_user').on(t.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  address: text().primaryKey(),
  codeHash: text().notNull(),
  tries: smallint().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

/** In the shape that rate-limiter-flexible documents for a table made by migration. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
