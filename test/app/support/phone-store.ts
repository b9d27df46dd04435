import { sqliteDocuments } from '@/lib/device/phone/documents';

/** The calls that the app makes to expo-sqlite, on a sql.js database. */
export function asExpoSqlite(db) {
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, values) => db.run(sql, values),
    getAllAsync: async (sql, values) => {
      const rows = [];
      db.each(sql, values, (row) => rows.push(row));
      return rows;
    },
    withTransactionAsync: async (work) => {
      db.exec('begin');
      await work().catch((error) => {
        db.exec('rollback');
        throw error;
      });
      db.exec('commit');
    },
  };
}

/** The phone's own SQL on real SQLite, with the photo files in `files`. */
export function phoneStore(db, files = new Map<string, Uint8Array>()) {
  return {
    ...sqliteDocuments(async () => asExpoSqlite(db)),
    files,
    writePhoto: async (name, jpeg) => void files.set(name, jpeg),
    openPhoto: async (name) => {
      if (!files.has(name)) throw new Error(`No photo is stored as ${name}`);
      return new Blob([files.get(name)], { type: 'image/jpeg' });
    },
    photoUri: async (name) => `file:///photos/${name}`,
    removePhoto: async (name) => void files.delete(name),
  };
}
