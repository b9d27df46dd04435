import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { blankRecord, formOf } from '@/lib/outbox/local-record';
import { recoverShot, removePhoto, takeShot } from '@/lib/outbox/shots';
import { assigned, NOW, stacker } from '../../domain/story';
import { noSignal, outboxOf } from '../support/outbox';

const JPEG = Uint8Array.of(0xff, 0xd8);
const CAMERA = { source: 'camera' } as const;
const DISK_FULL = new Error('database or disk is full');

/** A run of the app with no signal. Given a device, it is a restart or a second tab. */
function start(device?) {
  const app = outboxOf(stacker, device);
  app.faults.all = noSignal;
  return app;
}

test('a draft returns after a kill with its fields, its photos and the pending shot', async () => {
  const app = start();
  const draft = await app.draft(assigned(), 'gate_in', { photos: 2, description: '门有凹痕' });
  await new Promise((cameraOpen) => {
    app.device.camera.pick = () => new Promise(() => cameraOpen(null));
    void takeShot(app, draft, { source: 'camera', label: 'doors' }, NOW);
  });

  app.device.camera.recoverPicked = async () => [async () => JPEG];
  const restarted = start(app.device);
  expect(await recoverShot(restarted)).toMatchObject({ id: draft.id });
  expect(await restarted.logbook.list()).toMatchObject([
    { ...draft, photos: [...draft.photos, { label: 'doors', source: 'camera' }] },
  ]);
  expect(await recoverShot(start(app.device))).toBeUndefined();
});

test('a camera that failed to open lays no claim to a later pending shot', async () => {
  const app = start();
  const draft = await app.draft(assigned());
  app.device.camera.pick = () => Promise.reject(new Error('No camera'));
  await expect(takeShot(app, draft, CAMERA, NOW)).rejects.toThrow('No camera');

  app.device.camera.recoverPicked = async () => [async () => JPEG];
  await recoverShot(start(app.device));
  expect(await app.logbook.list()).toEqual([draft]);
});

test('an unreadable file and a tenth photo cost none of the others', async () => {
  const app = start();
  const draft = await app.draft(assigned(), 'gate_in', { photos: 7 });
  const [good, broken] = [async () => JPEG, () => Promise.reject(new Error('Not an image'))];
  app.device.camera.pick = async () => [good, broken, good, good];
  expect(await takeShot(app, draft, { source: 'gallery' }, NOW)).toBe(
    '1 file could not be read as a photo. There is room for 9 photos, so 1 did not fit',
  );
  const full = await app.stored(draft.id);
  expect(await takeShot(app, full, CAMERA, NOW)).toContain('Remove one to add another');
  expect([full.photos.length, app.device.store.files.size]).toEqual([9, 9]);
});

test('each picture is stored before the next is decoded', async () => {
  const app = start();
  const storedBefore = [];
  const decode = async () => (storedBefore.push(app.device.store.files.size), JPEG);
  app.device.camera.pick = async () => [decode, decode, decode];
  await app.draft(assigned());
  expect(storedBefore).toEqual([0, 1, 2]);
});

test('a mark follows its photo through a retake and a removal', async () => {
  const app = start();
  const draft = await app.draft(assigned(), 'gate_in', { photos: 2, condition: 'damaged' });
  const [first, second] = draft.photos.map(({ name }) => name);
  const marks = [{ face: 'doors', kind: 'dent', photoName: second }];
  await app.logbook.enter(draft, (stored) => ({ ...stored, marks }));
  app.device.roll = [JPEG];
  await takeShot(app, draft, { ...CAMERA, replaces: second }, NOW);
  await removePhoto(app, draft, first);

  expect(formOf(await app.stored(draft.id), NOW).marks).toMatchObject([{ photoIndex: 0 }]);
  expect([...app.device.store.files.values()]).toEqual([JPEG]);
});

test('a form left open in a second tab cannot change a saved record or take its photos', async () => {
  const app = start();
  const draft = await app.draft(assigned());
  const [{ name }] = draft.photos;
  const saved = await app.send(draft);

  const tab = start(app.device);
  await removePhoto(tab, draft, name);
  app.device.roll = [JPEG];
  await expect(takeShot(tab, draft, { ...CAMERA, replaces: name }, NOW)).rejects.toThrow(
    'The record was saved or discarded before this photo was ready',
  );
  expect(await tab.send(draft, { occurredAt: NOW })).toEqual(saved);
  expect([...app.device.store.files.keys()]).toEqual([name]);
});

test('a record that has gone is not brought back, and Save says so', async () => {
  const app = start();
  const draft = await app.draft(assigned());
  await start(app.device).logbook.remove(draft);
  await app.logbook.enter(draft, (stored) => ({ ...stored, description: 'Late' }));
  await expect(app.send(draft)).rejects.toThrow('This record is no longer on this device');
  expect(app.logbook.mirror.getState().records).toEqual([]);
});

test('a write that fails is reported, and the form shows what is really stored', async () => {
  const app = start();
  const draft = await app.draft(assigned());
  vi.spyOn(app.device.store, 'update').mockRejectedValue(DISK_FULL);
  await expect(removePhoto(app, draft, draft.photos[0].name)).rejects.toBe(DISK_FULL);
  await expect(app.send(draft)).rejects.toBe(DISK_FULL);
  expect(app.logbook.mirror.getState().records).toEqual([draft]);
  expect(app.device.store.files.size).toBe(1);
});

test('a retake that finds the disk full keeps the old photo', async () => {
  const app = start();
  const draft = await app.draft(assigned());
  vi.spyOn(app.device.store, 'writePhoto').mockRejectedValue(DISK_FULL);
  app.device.roll = [JPEG];
  const retake = takeShot(app, draft, { ...CAMERA, replaces: draft.photos[0].name }, NOW);
  await expect(retake).rejects.toThrow('Free some space');
  expect(await app.logbook.list()).toEqual([draft]);
  expect(app.device.store.files.size).toBe(1);
});

test('quick typing shows at once and never jumps back', async () => {
  const { logbook } = start();
  const blank = blankRecord(randomUUID(), assigned(), 'gate_in');
  const shown = [];
  logbook.mirror.subscribe(({ records }) => shown.push(records[0].description));
  const typed = ['D', 'De', 'Den', 'Dent'];
  const writes = typed.map((description) =>
    logbook.enter(blank, (stored) => ({ ...stored, description })),
  );
  expect(shown).toEqual(typed);
  await Promise.all(writes);
  expect(shown).toEqual(shown.toSorted());
  expect(await logbook.list()).toMatchObject([{ description: 'Dent' }]);
});
