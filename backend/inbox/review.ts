import assert from 'node:assert';
import { sql } from 'drizzle-orm';
import {
  ACCESS_DENIED,
  flagsFor,
  manages,
  type OrderReview,
  Refusal,
  type SameContainerOrder,
  type Viewer,
} from '@/domain';
import type { Backend } from '../backend';
import { select } from '../db/select';
import { SAME_CONTAINER_ORDERS, SUMMARY_COLUMNS } from '../orders/columns';
import { readOrder } from '../orders/service';

const PAST_ORDERS_SHOWN = 5;

interface ReviewRow extends Pick<OrderReview, 'contact' | 'pastOrders' | 'plannedHour'> {
  others: SameContainerOrder[];
  arrivals: Record<number, number>;
}

export async function reviewOrder(
  backend: Backend,
  viewer: Viewer,
  orderId: string,
): Promise<OrderReview> {
  const order = await readOrder(backend, viewer, orderId);
  if (!manages(viewer, order)) throw new Refusal(ACCESS_DENIED);

  const { timeZone } = backend.yard;
  const [row] = await select<ReviewRow>(
    backend.db,
    sql`select
        (select ${sql.raw(SAME_CONTAINER_ORDERS)} from orders o where o.id = this.id) as others,
        (select json_build_object('email', email, 'phone', phone) from users where id = this.customer_id) as contact,
        (select coalesce(json_agg(past), '[]') from (
          select ${sql.raw(SUMMARY_COLUMNS)} from orders o
          where o.customer_id = this.customer_id and o.kind = this.kind and o.id <> this.id
          order by o.number desc limit ${sql.raw(`${PAST_ORDERS_SHOWN}`)}) past) as "pastOrders",
        (select coalesce(json_object_agg(hour, planned), '{}') from (
          select extract(hour from planned_time at time zone ${timeZone})::int as hour, count(*) as planned
          from orders
          where kind = this.kind and status <> 'cancelled'
            and planned_time >= date_trunc('day', local.time) at time zone ${timeZone}
            and planned_time < (date_trunc('day', local.time) + interval '1 day') at time zone ${timeZone}
          group by 1) hours) as arrivals,
        extract(hour from local.time)::int as "plannedHour"
      from orders this, lateral (select this.planned_time at time zone ${timeZone} as time) local
      where this.id = ${orderId}`,
  );
  assert(row);
  const { others, arrivals, ...review } = row;
  return {
    ...review,
    flags: flagsFor(order, others, backend.now()),
    arrivalsByHour: Array.from({ length: 24 }, (_, hour) => arrivals[hour] ?? 0),
  };
}
