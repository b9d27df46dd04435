import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

// pg reads its default user from $USER, which service managers often leave unset.
pg.defaults.user ??= userInfo().username;

/** The pool, or one connection of it inside a transaction. */
export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };
export type Database = NodePgDatabase & { $client: pg.Pool };

export function connectionOptions(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    application_name: 'gatetally',
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
  };
}

export function connectDatabase(url: string, onLost: (error: Error) => void): Database {
  // Compiling a plan to machine code takes longer than running any of our queries.
  const pool = new pg.Pool({
    ...connectionOptions(url),
    options: '-c jit=off',
    idleTimeoutMillis: 300_000,
  });
  // A connection that is cut emits an error on the pool when idle, and on itself when in use.
  pool.on('error', onLost);
  pool.on('connect', (client) => client.on('error', onLost));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Unlike drizzle's own transaction, this one exposes its connection, which `select` needs. */
export async function inTransaction<T>(
  database: Database,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect();
  const db = drizzle(client, { casing: 'snake_case' });
  try {
    return await db.transaction(() => work(db));
  } finally {
    client.release();
  }
}
