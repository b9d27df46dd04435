import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/** Pieces of SQL that pass any number of a table's rows as one value, for a statement of fixed text. */
export interface BulkRows<Row> {
  /** `json_to_recordset(…) as r(…)`, whose columns have the rows' own property names. */
  source: (rows: readonly Row[]) => SQL;
  /** `insert into table (…) select … from`, to be followed by the source. */
  insert: SQL;
  /** `column = r."column", …`, for an update from the source. */
  fromSource: SQL;
  /** `column = excluded.column, …`, for an insert that meets an existing row. */
  fromExcluded: SQL;
}

export function bulkRows<Table extends PgTable, Key extends keyof Table['$inferSelect']>(
  table: Table,
  only?: readonly Key[],
): BulkRows<Pick<Table['$inferSelect'], Key>> {
  const columns = Object.entries(getTableColumns(table))
    .filter(([key]) => only?.includes(key as Key) ?? true)
    .map(([key, column]) => ({ key, name: `"${toSnakeCase(key)}"`, type: column.getSQLType() }));
  const each = (write: (column: (typeof columns)[number]) => string): string =>
    columns.map(write).join();
  const shape = sql.raw(each(({ key, type }) => `"${key}" ${type}`));

  return {
    source: (rows) => sql`json_to_recordset(${JSON.stringify(rows)}) as r(${shape})`,
    insert: sql.raw(
      `insert into ${getTableName(table)} (${each(({ name }) => name)}) select ${each(({ key }) => `r."${key}"`)} from`,
    ),
    fromSource: sql.raw(each(({ key, name }) => `${name} = r."${key}"`)),
    fromExcluded: sql.raw(each(({ name }) => `${name} = excluded.${name}`)),
  };
}
