import { type DBSchema, type IDBPDatabase, openDB } from 'idb';
import type { LocalStore } from '../device';

interface Schema extends DBSchema {
  documents: { key: [folder: string, id: string]; value: string };
  photos: { key: string; value: Uint8Array<ArrayBuffer> };
}

type Db = IDBPDatabase<Schema>;

/** The database's version counts how many of these have run. Add to the end, and never edit one. */
const MIGRATIONS = [
  (db: Db): void => {
    db.createObjectStore('documents');
    db.createObjectStore('photos');
  },
];

const ON_DISK = { durability: 'strict' } as const;

export function indexedDbStore(name: string): LocalStore {
  const photoUris = new Map<string, string>();
  let opening: Promise<Db> | undefined;

  function open(): Promise<Db> {
    return (opening ??= openDB<Schema>(name, MIGRATIONS.length, {
      upgrade: (db, version) => MIGRATIONS.slice(version).forEach((migration) => migration(db)),
      // Safari drops the connection of a page that has been in the background.
      terminated: () => (opening = undefined),
      // A newer release in another tab cannot migrate until this one lets go.
      blocking: () => {
        void opening?.then((db) => db.close());
        opening = undefined;
      },
    }).catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
  }

  async function openPhoto(photoName: string): Promise<Blob> {
    const jpeg = await (await open()).get('photos', photoName);
    if (!jpeg) throw new Error(`No photo is stored as ${photoName}`);
    return new Blob([jpeg], { type: 'image/jpeg' });
  }

  return {
    read: async (folder, id) => (await open()).get('documents', [folder, id]),
    // An array sorts after every string, so this range holds each id in the folder.
    list: async (folder) =>
      (await open()).getAll('documents', IDBKeyRange.bound([folder], [folder, []])),
    update: async (folder, id, rewrite) => {
      const { store, done } = (await open()).transaction('documents', 'readwrite', ON_DISK);
      const body = rewrite(await store.get([folder, id]));
      await Promise.all([
        body === undefined ? store.delete([folder, id]) : store.put(body, [folder, id]),
        done,
      ]);
    },
    writePhoto: async (photoName, jpeg) => {
      const { store, done } = (await open()).transaction('photos', 'readwrite', ON_DISK);
      await Promise.all([store.put(jpeg, photoName), done]);
      // Asks the browser not to clear unsent photos when its disk runs low. Only https can ask.
      void globalThis.navigator?.storage?.persist();
    },
    openPhoto,
    photoUri: async (photoName) => {
      const uri = photoUris.get(photoName) ?? URL.createObjectURL(await openPhoto(photoName));
      photoUris.set(photoName, uri);
      return uri;
    },
    removePhoto: async (photoName) => {
      URL.revokeObjectURL(photoUris.get(photoName) ?? '');
      photoUris.delete(photoName);
      await (await open()).delete('photos', photoName);
    },
  };
}
