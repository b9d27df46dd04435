import assert from 'node:assert';
import { type SQL, sql } from 'drizzle-orm';
import {
  type DriverRole,
  isDriver,
  kindManagedBy,
  type Order,
  orderFor,
  type OrderStatus,
  type OrderSummary,
  type Page,
  type Shelf,
  summaryFor,
  type Viewer,
  ACCESS_DENIED,
  Refusal,
} from '@/domain';
import type { Db } from '../db/connect';
import { type PageRequest, selectPage } from '../db/page';
import { select } from '../db/select';
import { ORDER_COLUMNS, SUMMARY_COLUMNS } from './columns';
import { matching } from './search';

export interface OrderQuery extends PageRequest {
  q?: string;
  status?: OrderStatus | '';
  shelf?: Shelf;
}

export type ShelfCounts = Record<Exclude<Shelf, 'closed'>, number>;

export const ORDERS = { table: 'orders', alias: 'o' };
export const BY_PLANNED_TIME = ['planned_time', 'number'];

const SEAT: Record<DriverRole, string> = { truck_driver: 'o.truck', stacker_driver: 'o.stacker' };

const ON_SHELF: Record<Shelf, SQL> = {
  active: sql`o.is_open`,
  in_yard: sql`o.in_yard`,
  closed: sql`not o.is_open and not o.in_yard`,
};

function drivenBy(driver: string | SQL, role: DriverRole): SQL {
  return sql`${sql.raw(`${SEAT[role]}_driver_id`)} = ${driver}`;
}

/** The orders on which a driver still has work to do. */
export function jobsOf(driver: string | SQL, role: DriverRole): SQL {
  return sql`${drivenBy(driver, role)} and ${sql.raw(`${SEAT[role]}_duty`)} is not null`;
}

/** `maySee` as a filter that an index can serve. */
function visibleTo({ id, role }: Viewer): SQL {
  if (role === 'admin') return sql`true`;
  if (role === 'customer') return sql`o.customer_id = ${id}`;
  return isDriver(role) ? drivenBy(id, role) : sql`o.kind = ${kindManagedBy(role)}`;
}

export async function listOrders(
  db: Db,
  viewer: Viewer,
  { q, status, shelf, ...request }: OrderQuery,
): Promise<Page<OrderSummary>> {
  const page = await selectPage<OrderSummary>(db, {
    ...request,
    ...ORDERS,
    columns: SUMMARY_COLUMNS,
    where: [
      visibleTo(viewer),
      shelf && ON_SHELF[shelf],
      status ? sql`o.status = ${status}` : undefined,
    ],
    either: matching(viewer, q),
    sortBy: ['number'],
    newestFirst: true,
    replan: Boolean(q || status),
  });
  return { ...page, items: page.items.map((order) => summaryFor(viewer, order)) };
}

export async function countShelves(db: Db, viewer: Viewer): Promise<ShelfCounts> {
  const count = (shelf: Shelf): SQL =>
    sql`(select count(*)::int from orders o where ${visibleTo(viewer)} and ${ON_SHELF[shelf]})`;
  const [counts] = await select<ShelfCounts>(
    db,
    sql`select ${count('active')} as active, ${count('in_yard')} as in_yard`,
  );
  assert(counts);
  return counts;
}

/** Jobs come as whole orders, so that a phone that has listed them can record them with no signal. */
export async function listJobs(db: Db, viewer: Viewer, request: PageRequest): Promise<Page<Order>> {
  if (!isDriver(viewer.role)) throw new Refusal(ACCESS_DENIED);
  const page = await selectPage<Order>(db, {
    ...request,
    ...ORDERS,
    columns: ORDER_COLUMNS,
    where: [jobsOf(viewer.id, viewer.role)],
    sortBy: BY_PLANNED_TIME,
  });
  return { ...page, items: page.items.map((order) => orderFor(viewer, order)) };
}

/** Holds a driver's unfinished jobs until the transaction ends, and returns their ids. */
export async function lockJobsOf(db: Db, driverId: string, role: DriverRole): Promise<string[]> {
  const jobs = await select<{ id: string }>(
    db,
    sql`select o.id from orders o where ${jobsOf(driverId, role)} order by o.id for no key update`,
  );
  return jobs.map(({ id }) => id);
}

/** Whether a customer has an open order, or a container in the yard. */
export async function hasBusinessInHand(db: Db, customerId: string): Promise<boolean> {
  const counts = await countShelves(db, { id: customerId, role: 'customer' });
  return counts.active + counts.in_yard > 0;
}
