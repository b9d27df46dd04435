import { sql } from 'drizzle-orm';
import type { Audience, OrderNotification, OrderStatus } from '@/domain';
import type { Db } from '../db/connect';

export const CHANNEL = 'gatetally';

/** What server processes tell each other. PostgreSQL delivers it only if its transaction commits. */
export type Broadcast =
  | { kind: 'order'; orderId: string; status: OrderStatus; audience: Audience }
  | { kind: 'notification'; notification: OrderNotification }
  | { kind: 'signed_out'; userId: string; sessionId: string }
  | { kind: 'prices' };

export async function broadcast(db: Db, messages: Broadcast[]): Promise<void> {
  await db.execute(
    sql`select pg_notify(${CHANNEL}, message::text) from json_array_elements(${JSON.stringify(messages)}) message`,
  );
}
