import assert from 'node:assert';
import { sql } from 'drizzle-orm';
import type { Order } from '@/domain';
import type { Db } from '../db/connect';
import { anyOf, select } from '../db/select';
import { ORDER_COLUMNS } from './columns';

export interface StoredOrder {
  order: Order;
  /** Goes up with every change to the order, its records or its faults. */
  version: number;
}

export function loadOrders(db: Db, ids: readonly string[]): Promise<StoredOrder[]> {
  return select<StoredOrder>(
    db,
    sql`select to_json(whole) as "order", o.version
      from orders o, lateral (select ${sql.raw(ORDER_COLUMNS)}) whole
      where o.id = ${anyOf(ids)}`,
  );
}

export async function nextOrderNumber(db: Db): Promise<number> {
  const [row] = await select<{ number: number }>(
    db,
    sql`select nextval('order_numbers')::int as number`,
  );
  assert(row);
  return row.number;
}
