import assert from 'node:assert';
import { type SQL, sql } from 'drizzle-orm';
import {
  ACCESS_DENIED,
  type ContainerType,
  type InboxSegment,
  type InboxSort,
  kindManagedBy,
  type OpType,
  Refusal,
  type Viewer,
} from '@/domain';
import type { Backend } from '../backend';
import { type PageRequest, selectPage } from '../db/page';
import { select } from '../db/select';
import { BY_PLANNED_TIME, ORDERS } from '../orders/lists';
import { matching } from '../orders/search';
import { CARD_COLUMNS, cardJson, type CardRow } from './cards';

export interface InboxQuery extends PageRequest {
  segment?: InboxSegment;
  sort?: InboxSort;
  q?: string;
  opType?: OpType;
  containerType?: ContainerType;
}

const IN_SEGMENT: Record<InboxSegment, SQL> = {
  new: sql`o.status = 'submitted'`,
  needs_driver: sql`o.missing_drivers <> '{}'`,
};

function inInboxOf(viewer: Viewer, segment: InboxSegment): SQL {
  const kind = kindManagedBy(viewer.role);
  if (!kind) throw new Refusal(ACCESS_DENIED);
  return sql`o.kind = ${kind} and ${IN_SEGMENT[segment]}`;
}

/** A `Page<InboxOrder>`, as JSON text. */
export async function listInbox(
  backend: Backend,
  viewer: Viewer,
  { segment = 'new', sort, q, opType, containerType, ...request }: InboxQuery,
): Promise<string> {
  const page = await selectPage<CardRow>(backend.db, {
    ...request,
    ...ORDERS,
    columns: CARD_COLUMNS,
    where: [
      inInboxOf(viewer, segment),
      opType && sql`o.op_type = ${opType}`,
      containerType && sql`o.container_type = ${containerType}`,
    ],
    either: matching(viewer, q),
    sortBy: sort === 'waiting' ? ['number'] : BY_PLANNED_TIME,
    replan: Boolean(q),
  });
  const now = backend.now();
  const cards = page.items.map((row) => cardJson(row, now));
  return `{"items":[${cards.join()}],"nextCursor":${JSON.stringify(page.nextCursor)}}`;
}

export async function countInbox(
  { db }: Backend,
  viewer: Viewer,
): Promise<Record<InboxSegment, number>> {
  const count = (segment: InboxSegment): SQL =>
    sql`(select count(*)::int from orders o where ${inInboxOf(viewer, segment)})`;
  const [counts] = await select<Record<InboxSegment, number>>(
    db,
    sql`select ${count('new')} as new, ${count('needs_driver')} as needs_driver`,
  );
  assert(counts);
  return counts;
}
