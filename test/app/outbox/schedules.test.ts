import assert from 'node:assert/strict';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Shift } from './shift';

const MISHAPS = ['dropped', 'answer lost', '5xx', 'late 5xx', 'disk error'];

const EVENTS = {
  'the app is killed': (shift) => shift.restart('app'),
  'the second sender is killed': (shift) => shift.restart('second'),
  'the timer fires': (shift) => shift.flush('app'),
  'the second sender wakes': (shift) => shift.flush('second'),
  'the signal goes': (shift) => shift.setSignal(false),
  'the token is ended': (shift) => shift.setToken(false),
  'uploads are purged': (shift) => shift.purgeUploads(),
  'the pickup arrives': (shift) => shift.pickupArrives(),
  'the driver presses Retry': (shift) => shift.pressRetry(),
  'all is well again': (shift) => {
    shift.setSignal(true);
    shift.setToken(true);
    shift.flush('app');
    shift.flush('second');
  },
};

const moves = fc.tuple(
  fc.oneof(
    { weight: 80, arbitrary: fc.constant('step') },
    { weight: 14, arbitrary: fc.constantFrom(...MISHAPS) },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
    { weight: 3, arbitrary: fc.constantFrom('all is well again', 'uploads are purged') },
  ),
  fc.nat(11),
);

/** The server keeps each photo's text in the place of its digest. */
const photosOn = (record) => record.photos.map(({ sha256 }) => sha256);

function checkNothingIsLost(shift: Shift) {
  const stored = shift.stored();
  for (const job of shift.jobs.filter(({ saved }) => saved)) {
    const local = stored.find(({ id }) => id === job.id);
    const copies = local
      ? [local.photos.map(({ name }) => shift.files.get(name))]
      : shift.received(job).map(photosOn);
    assert.deepEqual(copies, [job.photos]);
    // Every record here is a good one, so the server has no cause to refuse it.
    if (local?.state === 'refused') assert.match(local.note, /could not be read from this device/);
  }
}

test('no schedule of mishaps loses or doubles a record or a photo', async () => {
  const schedules = fc.array(moves, { maxLength: 800, size: 'max' });
  await fc.assert(
    fc.asyncProperty(schedules, async (schedule) => {
      const shift = new Shift();
      for (const [move, choice] of schedule) {
        await (move in EVENTS ? EVENTS[move](shift) : shift.step(choice, move));
        checkNothingIsLost(shift);
      }

      shift.pickupArrives();
      EVENTS['all is well again'](shift);
      await shift.runToRest();
      shift.pressRetry();
      await shift.runToRest();

      expect(shift.stored()).toEqual([]);
      for (const job of shift.jobs) expect(shift.received(job).map(photosOn)).toEqual([job.photos]);
      for (const order of shift.orders.values()) expect(order.faults).toHaveLength(1);
    }),
    { seed: 6346, numRuns: 1_000, unbiased: true, endOnFailure: true },
  );
}, 180_000);
