/** Makes and drops databases on the PostgreSQL server of DATABASE_URL, for development and tests. */
import pg from 'pg';
import { connectionOptions } from '@/backend/db/connect';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres';

export function databaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export async function onServer<Row extends object>(
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(connectionOptions(SERVER_URL));
  await client.connect().catch((error: Error) => {
    throw new Error(
      `Cannot reach PostgreSQL (${error.message || 'no answer'}): set DATABASE_URL, such as postgres://user:password@127.0.0.1:5432/postgres`,
    );
  });
  return (await client.query<Row>(statement, values).finally(() => client.end())).rows;
}

export async function databaseExists(name: string): Promise<boolean> {
  return (await onServer('select from pg_database where datname = $1', [name])).length > 0;
}

export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  await onServer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
