import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { openDB } from 'idb';
import { describe, expect, test, vi } from 'vitest';
import { indexedDbStore } from '@/lib/device/browser/store';
import { sqliteDocuments } from '@/lib/device/phone/documents';
import { photoFiles } from '@/lib/device/phone/photo-files';
import { Logbook } from '@/lib/outbox/logbook';
import { Sender } from '@/lib/outbox/sender';
import { disk, Paths } from '../support/file-system';
import { asExpoSqlite } from '../support/phone-store';
import { Database } from '../support/sqlite';
import V1 from './stored-v1.json';

vi.mock('expo-file-system', () => import('../support/file-system'));

// Devices hold data in this shape. Never edit the sample or `storeV1`: add a migration.
const V1_DOCUMENTS = [
  [`records/${V1.ownerId}`, V1.record.id, JSON.stringify(V1.record)],
  ['device', 'clock-offset', V1.clockOffset],
];

/** Each makes an empty device. `open` is a start of the app on it. */
const DEVICES = {
  phone() {
    const db = new Database();
    const connect = vi.fn(async () => asExpoSqlite(db));
    disk.clear();
    return {
      open: () => ({ ...sqliteDocuments(connect), ...photoFiles }),
      failNextOpening: () => connect.mockRejectedValueOnce(new Error('Cannot open')),
      async storeV1() {
        db.exec(`pragma user_version = 1; create table documents (
          folder text not null, id text not null, body text not null, primary key (folder, id))`);
        for (const row of V1_DOCUMENTS) db.run('insert into documents values (?, ?, ?)', row);
        for (const [name, bytes] of Object.entries(V1.photos))
          disk.set(`${Paths.document.uri}/photos/${name}`, Uint8Array.from(bytes));
      },
    };
  },
  browser() {
    const dbName = randomUUID();
    return {
      open: () => indexedDbStore(dbName),
      failNextOpening: () =>
        vi.spyOn(indexedDB, 'open').mockImplementationOnce((...values) => {
          const request = indexedDB.open(...values);
          request.addEventListener('upgradeneeded', (event) => {
            event.stopImmediatePropagation();
            request.transaction.abort();
          });
          return request;
        }),
      async storeV1() {
        const db = await openDB(dbName, 1, {
          upgrade: (fresh) => ['documents', 'photos'].map((name) => fresh.createObjectStore(name)),
        });
        for (const [folder, id, body] of V1_DOCUMENTS)
          await db.put('documents', body, [folder, id]);
        for (const [name, bytes] of Object.entries(V1.photos))
          await db.put('photos', Uint8Array.from(bytes), name);
        db.close();
      },
    };
  },
};

const bytesOf = async (photo: Blob) => [...new Uint8Array(await photo.arrayBuffer())];

describe.each(Object.entries(DEVICES))('the %s’s store', (_, newDevice) => {
  test('keeps text in any script, and photos, across a restart', async () => {
    const { open } = newDevice();
    const text = `'; drop table documents; -- 门有凹痕 باب 🚚`;
    await open().update('a', '1', () => text);
    await open().writePhoto('one.jpg', Uint8Array.of(255, 0, 7));
    expect(await open().read('a', '1')).toBe(text);
    expect(await bytesOf(await open().openPhoto('one.jpg'))).toEqual([255, 0, 7]);
  });

  test('keeps folders apart, however alike their names', async () => {
    const store = newDevice().open();
    const folders = ['records/a', 'records/ab', 'records/A', 'records/%', 'records'];
    for (const folder of folders) await store.update(folder, '1', () => folder);
    for (const folder of folders) expect(await store.list(folder)).toEqual([folder]);
  });

  test('loses none of many rewrites made at once', async () => {
    const store = newDevice().open();
    const add = () => store.update('a', '1', (count = '0') => String(Number(count) + 1));
    await Promise.all(Array.from({ length: 50 }, add));
    expect(await store.read('a', '1')).toBe('50');
  });

  test('is left as it was by a rewrite that throws', async () => {
    const store = newDevice().open();
    await store.update('a', '1', () => 'kept');
    await expect(store.update('a', '1', () => JSON.parse('{'))).rejects.toThrow(SyntaxError);
    expect(await store.list('a')).toEqual(['kept']);
  });

  test('removes a document or a photo, and does not mind doing so twice', async () => {
    const store = newDevice().open();
    await store.update('a', '1', () => 'text');
    await store.writePhoto('one.jpg', Uint8Array.of(1));
    for (let time = 0; time < 2; time += 1) {
      await store.update('a', '1', () => undefined);
      await store.removePhoto('one.jpg');
    }
    expect(await store.read('a', '1')).toBeUndefined();
    await expect(store.openPhoto('one.jpg')).rejects.toThrow('No photo is stored');
  });

  test('tries again after it could not be opened', async () => {
    const device = newDevice();
    const store = device.open();
    device.failNextOpening();
    await expect(store.list('a')).rejects.toThrow();
    expect(await store.list('a')).toEqual([]);
  });

  test('opens what version 1 stored, and sends it whole', async () => {
    const device = newDevice();
    await device.storeV1();
    const store = device.open();
    const courier = {
      upload: async (photo) => `/api/media/${(await bytesOf(photo)).join('-')}`,
      record: vi.fn(),
    };
    await new Sender(new Logbook(store, V1.ownerId), courier).flush();

    expect(await store.read('device', 'clock-offset')).toBe(V1.clockOffset);
    expect(courier.record).toHaveBeenCalledExactlyOnceWith(V1.record.order.id, {
      id: V1.record.id,
      type: 'gate_in',
      occurredAt: '2027-01-05T08:30:00.000Z',
      photoUrls: ['/api/media/doors', '/api/media/255-216-0-2-255-217'],
      photoDetails: [
        { label: 'doors', source: 'camera' },
        { label: 'damage', source: 'gallery' },
      ],
      condition: 'damaged',
      marks: [{ face: 'left', kind: 'dent', photoIndex: 1 }],
      description: '左侧有凹痕',
      sealNo: 'SL-204',
      truckPlate: 'WX 4410',
      yardSlot: 'B-07',
    });
  });
});

test('queued photos are found after an iOS update moves the documents folder', async () => {
  const store = DEVICES.phone().open();
  await store.writePhoto('one.jpg', Uint8Array.of(7));
  const [[path, bytes]] = disk;
  disk.clear();
  disk.set(path.replace('/app/1/', '/app/2/'), bytes);
  Paths.document.uri = 'file:///app/2/Documents';
  expect(await bytesOf(await store.openPhoto('one.jpg'))).toEqual([7]);
  expect(disk.has(await store.photoUri('one.jpg'))).toBe(true);
});

test('an open tab does not keep a newer release from migrating', async () => {
  await indexedDbStore('two releases').update('a', '1', () => 'kept');
  const newer = await openDB('two releases', 1_000);
  expect(await newer.getAll('documents')).toEqual(['kept']);
});
