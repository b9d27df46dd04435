import { type SQL, sql } from 'drizzle-orm';
import type { Change } from '@/domain';
import { bulkRows } from '../db/bulk';
import type { Db } from '../db/connect';
import * as tables from '../db/schema';
import { anyOf, select } from '../db/select';
import { NOTIFICATION_COLUMNS } from '../notifications/sql';
import { CHANNEL } from '../realtime/broadcast';
import {
  dependentRows,
  type DependentRows,
  newOrderRow,
  type Revision,
  STATE_COLUMNS,
  stateRow,
} from './rows';
import { searchTerms } from './search';

const orders = bulkRows(tables.orders);
const states = bulkRows(tables.orders, STATE_COLUMNS);
const search = bulkRows(tables.orderSearch);
const activity = bulkRows(tables.activity);
const milestones = bulkRows(tables.milestones);
const faults = bulkRows(tables.faults);
const attachments = bulkRows(tables.attachments);

const IF_SAVED = sql`where r."orderId" in (select id from saved)`;

type Gather = <Kind extends keyof DependentRows>(kind: Kind) => DependentRows[Kind][number][];

const RECORD_ROWS = ['milestones', 'faults', 'discardedFaultIds'] as const;

/** Left out of a statement that needs none of it, since even an idle insert takes time to set up. */
function writeRecords(all: Gather): SQL {
  return sql`
    recorded as (
      ${milestones.insert} ${milestones.source(all('milestones'))} ${IF_SAVED}
      on conflict (order_id, place) do update set ${milestones.fromExcluded}),
    raised as (
      ${faults.insert} ${faults.source(all('faults'))} ${IF_SAVED}
      on conflict (order_id, id) do update set ${faults.fromExcluded}),
    discarded as (
      delete from faults
      where id = ${anyOf(all('discardedFaultIds'))} and order_id in (select id from saved)),
    attached as (
      ${attachments.insert} ${attachments.source(all('attachments'))} ${IF_SAVED}
      on conflict do nothing),`;
}

/**
 * Writes orders with their activity, records, faults, notifications and events in one statement,
 * and so in one transaction and one round trip. `head` defines `saved`: the ids of the orders whose
 * own rows went in. Nothing is written for the others.
 */
async function write(db: Db, head: SQL, revisions: readonly Revision[]): Promise<string[]> {
  const dependents = revisions.map(dependentRows);
  const all: Gather = (kind) =>
    dependents.flatMap<DependentRows[typeof kind][number]>((rows) => rows[kind]);
  const touchesRecords = RECORD_ROWS.some((kind) => all(kind).length > 0);

  const [result] = await select<{ ids: string[] }>(
    db,
    sql`with ${head},
      logged as (${activity.insert} ${activity.source(all('activity'))} ${IF_SAVED}),
      ${touchesRecords ? writeRecords(all) : undefined}
      told as (
        insert into notifications as n (user_id, order_id, title, text, created_at)
        select addressee.id, r."orderId", r.title, r.text, r.at
        from json_to_recordset(${JSON.stringify(all('notices'))}) as r(
            "orderId" uuid, "userId" uuid, role role, "actorId" uuid, title text, text text, at timestamptz),
          lateral (
            select id from users
            where id = r."userId" and role = coalesce(r.role, role) and deleted_at is null
            union all select id from users where r."userId" is null and role = r.role) addressee
        ${IF_SAVED} and addressee.id <> r."actorId"
        returning ${sql.raw(NOTIFICATION_COLUMNS)}),
      events as (
        select r.message
        from json_to_recordset(${JSON.stringify(all('broadcasts'))}) as r("orderId" uuid, message json)
        ${IF_SAVED}
        union all select json_build_object('kind', 'notification', 'notification', told) from told)
    select array(select id::text from saved) as ids,
      (select count(pg_notify(${CHANNEL}, message::text)) from events)`,
  );
  return result?.ids ?? [];
}

/**
 * Saves each revision whose order is still at the version it was decided on, and returns the ids
 * of those. An order may appear once.
 */
export function saveRevisions(db: Db, revisions: readonly Revision[]): Promise<string[]> {
  const head = sql`saved as (
    update orders o set ${states.fromSource} from ${states.source(revisions.map(stateRow))}
    where o.id = ${anyOf(revisions.map(({ order }) => order.id))}
      and o.id = r.id and o.version = r.version - 1
    returning o.id)`;
  return write(db, head, revisions);
}

/** Saves each new order whose id is free and whose customer still is one, and returns their ids. */
export function insertOrders(
  db: Db,
  placed: readonly (Change & { number: number })[],
): Promise<string[]> {
  const terms = placed.map(({ order, number }) => ({ number, terms: searchTerms(order) }));
  const head = sql`saved as (
      ${orders.insert} ${orders.source(placed.map((change) => newOrderRow(change, change.number)))}
      where exists (
        select from users where id = r."customerId" and role = 'customer' and deleted_at is null for share)
      on conflict (id) do nothing
      returning id, number),
    indexed as (${search.insert} ${search.source(terms)} where r.number in (select number from saved))`;
  return write(db, head, placed);
}
