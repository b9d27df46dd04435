import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { type Database, withoutTimeLimit } from './connect';

// The build copies this folder to the side of the bundle.
const MIGRATIONS = join(__dirname, 'migrations');

/** Brings the schema up to date. Processes that start together take turns. */
export function migrateDatabase(database: Database): Promise<void> {
  return withoutTimeLimit(database, async ({ $client: pgPool }) => {
    const client = await pgPool.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('gatetally migrations'))`);
      await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
      await runMigrations({ pgPool, logger: new Logger(() => () => undefined) });
    } finally {
      // Closing the connection gives up the lock.
      client.release(true);
    }
  });
}
