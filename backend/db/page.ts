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
  /** Columns of the table that together are unique. */
  sortBy: string[];
  newestFirst?: boolean;
  replan?: boolean;
}

export async function selectPage<Item extends { id: string }>(
  db: Db,
  query: ListQuery,
): Promise<Page<Item>> {
  const { table, alias, sortBy, newestFirst, cursor, limit = LIMITS.ordersPerPage } = query;
  const key = sortBy.map((column) => `${alias}.${column}`);
  const ordering = key.map((column) => (newestFirst ? `${column} desc` : column)).join();
  const beyond = `(${key.join()}) ${newestFirst ? '<' : '>'} (select ${sortBy.join()} from ${table} where id =`;
  const where = and(...query.where, cursor ? sql`${sql.raw(beyond)} ${cursor})` : undefined);

  const [row] = await select<{ items: Item[] | null }>(
    db,
    sql`select json_agg(item) as items from (
      select ${sql.raw(`${query.columns} from ${table} ${alias}`)}
      where ${where ?? sql`true`}
      order by ${sql.raw(`${ordering} limit ${limit + 1}`)}
    ) item`,
    { replan: query.replan || limit !== LIMITS.ordersPerPage },
  );
  const found = row?.items ?? [];
  const items = found.slice(0, limit);
  return { items, nextCursor: found.length > limit ? (items.at(-1)?.id ?? null) : null };
}
