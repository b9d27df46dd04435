import { and, eq, not, sql } from 'drizzle-orm';
import type { OrderNotification, Page } from '@/domain';
import type { Db } from '../db/connect';
import { type PageRequest, selectPage } from '../db/page';
import { notifications } from '../db/schema';
import { instant, select } from '../db/select';

/** A badge shows "99+" from here on, so counting further would be wasted. */
const MOST_COUNTED = 100;

export const NOTIFICATION_COLUMNS = `n.id, n.user_id as "userId", n.order_id as "orderId", n.title,
  n.text, n.read, ${instant('n.created_at')} as "createdAt"`;

export function listNotifications(
  db: Db,
  userId: string,
  page: PageRequest,
): Promise<Page<OrderNotification>> {
  return selectPage(db, {
    ...page,
    table: 'notifications',
    alias: 'n',
    columns: NOTIFICATION_COLUMNS,
    where: [sql`n.user_id = ${userId}`],
    sortBy: ['number'],
    newestFirst: true,
  });
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const [row] = await select<{ unread: number }>(
    db,
    sql`select count(*)::int as unread from (
      select from notifications where user_id = ${userId} and not read limit ${sql.raw(`${MOST_COUNTED}`)}
    ) n`,
  );
  return row?.unread ?? 0;
}

export async function addresseeOf(db: Db, id: string): Promise<string | undefined> {
  const [row] = await db
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(eq(notifications.id, id));
  return row?.userId;
}

/** Marks one of a person's notifications read, or without an id all of them. */
export async function markRead(db: Db, userId: string, id?: string): Promise<void> {
  await db
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.userId, userId),
        not(notifications.read),
        id ? eq(notifications.id, id) : undefined,
      ),
    );
}

export async function clearNotifications(db: Db, userId: string): Promise<void> {
  await db.delete(notifications).where(eq(notifications.userId, userId));
}
