import type { SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import type { LocalStore } from '../device';

type Sqlite = Pick<
  SQLiteDatabase,
  'execAsync' | 'getAllAsync' | 'runAsync' | 'withTransactionAsync'
>;

/** `user_version` counts how many of these have run. Add to the end, and never edit one. */
const MIGRATIONS = [
  `create table documents (
    folder text not null,
    id text not null,
    body text not null,
    primary key (folder, id)
  )`,
];

async function migrate(db: Sqlite): Promise<Sqlite> {
  const [row] = await db.getAllAsync<{ user_version: number }>('pragma user_version', []);
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await db.withTransactionAsync(() =>
      db.execAsync(`${MIGRATIONS[version]}; pragma user_version = ${version + 1}`),
    );
  }
  return db;
}

async function bodies(db: Sqlite, where: string, values: string[]): Promise<string[]> {
  const rows = await db.getAllAsync<{ body: string }>(
    `select body from documents where ${where}`,
    values,
  );
  return rows.map(({ body }) => body);
}

async function read(db: Sqlite, folder: string, id: string): Promise<string | undefined> {
  return (await bodies(db, 'folder = ? and id = ?', [folder, id]))[0];
}

export function sqliteDocuments(
  open: () => Promise<Sqlite>,
): Pick<LocalStore, 'read' | 'list' | 'update'> {
  const inTurn = pLimit(1);
  let opened: Sqlite | undefined;

  function withDb<T>(work: (db: Sqlite) => Promise<T>): Promise<T> {
    return inTurn(async () => work((opened ??= await migrate(await open()))));
  }

  return {
    read: (folder, id) => withDb((db) => read(db, folder, id)),
    list: (folder) => withDb((db) => bodies(db, 'folder = ?', [folder])),
    update: (folder, id, rewrite) =>
      withDb(async (db) => {
        const body = rewrite(await read(db, folder, id));
        if (body === undefined)
          await db.runAsync('delete from documents where folder = ? and id = ?', [folder, id]);
        else
          await db.runAsync('insert or replace into documents values (?, ?, ?)', [
            folder,
            id,
            body,
          ]);
      }),
  };
}
