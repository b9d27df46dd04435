import { and, type SQL, sql } from 'drizzle-orm';
import { LIMITS, type Page } from '@/domain';
import type { Db } from './connect';
import { select } from './select';

/** A cursor is the id of the last item of the page before. */
export interface PageRequest {
  cursor?: string;
  limit?: number;
}

export interface ListQuery extends PageRequest {
  /** The table that is paged, and the name that the other parts call it by. */
  table: string;
  alias: string;
  columns: string;
  where: (SQL | undefined)[];
  /** A row must also meet one of these. Each gets a plan of its own, which an `or` would not. */
  either?: SQL[];
  /** Columns of the table, of which the last is unique. */
  sortBy: string[];
  newestFirst?: boolean;
  replan?: boolean;
}

function firstRows(query: ListQuery, count: number): SQL {
  const { table, alias, columns, either, sortBy, newestFirst, cursor } = query;
  const key = sortBy.map((column) => `${alias}.${column}`);
  const ordering = key.map((column) => (newestFirst ? `${column} desc` : column)).join();
  const beyond = `(${key.join()}) ${newestFirst ? '<' : '>'} (select ${sortBy.join()} from ${table} where id =`;
  let where = and(...query.where, cursor ? sql`${sql.raw(beyond)} ${cursor})` : undefined);

  if (either) {
    const unique = `${alias}.${sortBy.at(-1)}`;
    const shortlists = either.map((condition) =>
      firstRows(
        { table, alias, columns: unique, where: [where, condition], sortBy, newestFirst },
        count,
      ),
    );
    where = sql`${sql.raw(unique)} = any(array((${sql.join(shortlists, sql`) union all (`)})))`;
  }
  return sql`select ${sql.raw(`${columns} from ${table} ${alias}`)}
    where ${where ?? sql`true`}
    order by ${sql.raw(`${ordering} limit ${count}`)}`;
}

export async function selectPage<Item extends { id: string }>(
  db: Db,
  query: ListQuery,
): Promise<Page<Item>> {
  const { limit = LIMITS.ordersPerPage } = query;
  const replan = query.replan || limit !== LIMITS.ordersPerPage;
  const found = await select<Item>(db, firstRows(query, limit + 1), { replan });
  const items = found.slice(0, limit);
  return { items, nextCursor: found.length > limit ? (items.at(-1)?.id ?? null) : null };
}
