import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT } from './columns';
import { orders } from './orders';
import { users } from './people';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    title: text().notNull(),
    text: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (t) => [
    index('notifications_by_user').on(t.userId, t.number),
    index('notifications_unread')
      .on(t.userId)
      .where(sql`not read`),
  ],
);

/** Which manager has been mailed about which waiting order. */
export const reminders = pgTable(
  'reminders',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
  },
  (t) => [primaryKey({ name: 'reminders_pkey', columns: [t.userId, t.orderId] })],
);
