import assert from 'node:assert';
import { type SQL, sql } from 'drizzle-orm';
import {
  ACCESS_DENIED,
  type ContainerType,
  flagsFor,
  type InboxOrder,
  type InboxSegment,
  type InboxSort,
  kindManagedBy,
  type OpType,
  type Page,
  Refusal,
  type SameContainerOrder,
  type Viewer,
} from '@/domain';
import type { Backend } from '../backend';
import { type PageRequest, selectPage } from '../db/page';
import { select } from '../db/select';
import { SAME_CONTAINER_ORDERS, SUMMARY_COLUMNS } from '../orders/columns';
import { BY_PLANNED_TIME, matching, ORDERS } from '../orders/lists';

export interface InboxQuery extends PageRequest {
  segment?: InboxSegment;
  sort?: InboxSort;
  q?: string;
  opType?: OpType;
  containerType?: ContainerType;
}

type InboxRow = Omit<InboxOrder, 'flags'> & { others: SameContainerOrder[] };

const INBOX_COLUMNS = `${SUMMARY_COLUMNS}, o.missing_drivers as "missingDrivers", ${SAME_CONTAINER_ORDERS} as others`;

const IN_SEGMENT: Record<InboxSegment, SQL> = {
  new: sql`o.status = 'submitted'`,
  needs_driver: sql`o.missing_drivers <> '{}'`,
};

function inInboxOf(viewer: Viewer, segment: InboxSegment): SQL {
  const kind = kindManagedBy(viewer.role);
  if (!kind) throw new Refusal(ACCESS_DENIED);
  return sql`o.kind = ${kind} and ${IN_SEGMENT[segment]}`;
}

export async function listInbox(
  backend: Backend,
  viewer: Viewer,
  { segment = 'new', sort, q, opType, containerType, ...request }: InboxQuery,
): Promise<Page<InboxOrder>> {
  const page = await selectPage<InboxRow>(backend.db, {
    ...request,
    ...ORDERS,
    columns: INBOX_COLUMNS,
    where: [
      inInboxOf(viewer, segment),
      opType && sql`o.op_type = ${opType}`,
      containerType && sql`o.container_type = ${containerType}`,
      matching(q),
    ],
    sortBy: sort === 'waiting' ? ['number'] : BY_PLANNED_TIME,
    replan: Boolean(q),
  });
  const now = backend.now();
  return {
    ...page,
    items: page.items.map(({ others, ...order }) => ({
      ...order,
      flags: flagsFor(order, others, now),
    })),
  };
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
