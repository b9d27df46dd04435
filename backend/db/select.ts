import { type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { searchKey } from '@/domain';
import type { Db } from './connect';

const dialect = new PgDialect();
const statementNames = new Map<string, string>();

function statementName(text: string): string {
  const name = statementNames.get(text) ?? `gatetally_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/**
 * Runs a query as a prepared statement, planned once for each connection. Ask for `replan` where
 * the best plan depends on the values, as it does in a search.
 */
export async function select<Row extends object>(
  db: Db,
  query: SQL,
  { replan = false }: { replan?: boolean } = {},
): Promise<Row[]> {
  const { sql: text, params: values } = dialect.sqlToQuery(query);
  const name = replan ? undefined : statementName(text);
  const { rows } = await db.$client.query<Row>({ name, text, values });
  // pg's result lingers until the next full garbage collection. Taken out of it, the rows need not.
  return rows.splice(0);
}

/** Selects a timestamp as an `Instant`. */
export function instant(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The subquery hides how many ids there are, so that one cached plan serves every batch. */
export function anyOf(ids: readonly string[]): SQL {
  return sql`any(array(select unnest(${sql.param(ids)}::uuid[])))`;
}

/** A LIKE pattern for search keys that contain what was typed, `%` and `_` included. */
export function containing(typed: string): string {
  return `%${searchKey(typed).replace(/[\\%_]/g, '\\$&')}%`;
}
