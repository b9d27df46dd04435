import { connectDatabase } from '@/backend/db/connect';
import { migrateDatabase } from '@/backend/db/migrate';
import { createDatabase, dropDatabase, onServer } from '@/dev/postgres';

/** Global set-up: migrates one database, which each test's own database is cloned from. */
export default async function prepareTemplate() {
  const name = `gatetally_test_${process.pid}_template`;
  await dropDatabase(name);
  const db = connectDatabase(await createDatabase(name), () => {});
  await migrateDatabase(db);
  await db.$client.end();
  process.env.TEST_TEMPLATE = name;

  return async () => {
    const leftovers = await onServer(
      'select datname from pg_database where starts_with(datname, $1)',
      [name],
    );
    for (const { datname } of leftovers) await dropDatabase(datname);
  };
}
