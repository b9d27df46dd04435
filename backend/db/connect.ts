import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isOutage } from './errors';

// pg reads its default user from $USER, which service managers often leave unset.
pg.defaults.user ??= userInfo().username;

/** A database that is silent for this long counts as down, so that no request hangs on it. */
const PATIENCE = 5_000;

const PLANNER_SETTINGS = [
  // Compiling a plan or starting workers for it takes longer than running any of our queries.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default suits spinning disks, and shuns the indexes that keep lists quick as they grow.
  'random_page_cost=1.1',
];

/** The pool, or one connection of it inside a transaction. */
export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };
export type Database = NodePgDatabase & { $client: pg.Pool };

export function connectionOptions(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    application_name: 'gatetally',
    connectionTimeoutMillis: PATIENCE,
    keepAlive: true,
  };
}

function openPool(config: pg.PoolConfig, onLost: (error: Error) => void): Database {
  const pool = new pg.Pool(config);
  // A connection that is cut emits an error on itself, and when idle on the pool as well.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onLost));
  return drizzle(pool, { casing: 'snake_case' });
}

export function connectDatabase(url: string, onLost: (error: Error) => void): Database {
  const config = {
    ...connectionOptions(url),
    options: PLANNER_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    query_timeout: PATIENCE,
    // A transaction whose process was cut off must not hold its locks until TCP notices.
    idle_in_transaction_session_timeout: 120_000,
    idleTimeoutMillis: 300_000,
  };
  return openPool(config, onLost);
}

/** Runs work that may take far longer than a request, on connections of its own. */
export async function withoutTimeLimit(
  database: Database,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const patient = openPool({ ...database.$client.options, query_timeout: 0 }, () => undefined);
  await work(patient).finally(() => patient.$client.end());
}

/** Unlike drizzle's own transaction, this one exposes its connection, which `select` needs. */
export async function inTransaction<T>(
  database: Database,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect();
  let reusable = true;
  try {
    await client.query('begin');
    const result = await work(drizzle(client, { casing: 'snake_case' }));
    await client.query('commit');
    return result;
  } catch (error) {
    // Closing a connection rolls back too, without waiting on a database that may be silent.
    reusable = !isOutage(error) && (await client.query('rollback').then(Boolean, () => false));
    throw error;
  } finally {
    client.release(!reusable);
  }
}
