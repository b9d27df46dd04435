import { expect, test } from 'vitest';
import {
  correctedTimeProblem,
  formatYardTime,
  releaseContainer,
  timeProblem,
  toInstant,
} from '@/domain';
import { after, by, manager, minutesOn, NOW } from './story';

const pickupAt = (time: string) => ({
  type: 'station_pickup' as const,
  occurredAt: toInstant(time),
});

test('a time can be at most 5 minutes ahead', () => {
  expect(timeProblem(minutesOn(5), undefined, NOW)).toBeNull();
  expect(timeProblem(minutesOn(5.001), undefined, NOW)).toContain('5 minutes');
});

test('a time can equal the previous milestone’s, and not precede it', () => {
  expect(timeProblem(NOW, pickupAt(NOW), NOW)).toBeNull();
  expect(timeProblem(minutesOn(-0.001), pickupAt(NOW), NOW)).toContain(
    'earlier than the station pickup',
  );
});

test.for([
  ['local midnight', '2027-03-09T23:58+01:00', '2027-03-10T00:02+01:00'],
  ['midnight in UTC', '2027-03-09T18:58-05:00', '2027-03-09T19:02-05:00'],
  ['the new year', '2026-12-31T23:58Z', '2027-01-01T00:02Z'],
  ['clocks going forward', '2027-03-28T01:58+01:00', '2027-03-28T03:02+02:00'],
  ['clocks going back', '2027-10-31T02:58+02:00', '2027-10-31T02:02+01:00'],
])('four minutes are four minutes across %s', ([, ...times]) => {
  const [earlier, later] = times.map(toInstant);
  expect(timeProblem(later, pickupAt(earlier), earlier)).toBeNull();
  expect(timeProblem(earlier, pickupAt(later), later)).toContain('earlier than');
});

test('the hour that comes twice is an hour ahead the first time round', () => {
  const [first, second] = ['2027-10-31T02:30+02:00', '2027-10-31T02:30+01:00'].map(toInstant);
  expect(timeProblem(second, undefined, first)).toContain('5 minutes');
});

test.for([
  ['2027-03-09T23:05:00.000Z', 'Europe/Berlin', '10 Mar 2027, 00:05 (Europe/Berlin)'],
  ['2027-03-10T03:00:00.000Z', 'America/Chicago', '9 Mar 2027, 21:00 (America/Chicago)'],
  ['2027-03-28T00:59:00.000Z', 'Europe/Berlin', '28 Mar 2027, 01:59 (Europe/Berlin)'],
  ['2027-03-28T01:00:00.000Z', 'Europe/Berlin', '28 Mar 2027, 03:00 (Europe/Berlin)'],
])('%s in %s is written %s', ([instant, zone, written]) => {
  expect(formatYardTime(instant, zone)).toBe(written);
});

test('a corrected time stays between its neighbours', () => {
  const order = after('storage_deliver', 'gate_in', 'gate_out', 'station_delivery');
  const problemAt = (time) => correctedTimeProblem(order, order.milestones[1].id, time, NOW);
  expect(problemAt(NOW)).toBeNull();
  expect(problemAt(minutesOn(-1))).toContain('earlier than the gate-in');
  expect(problemAt(minutesOn(1))).toContain('later than the station delivery');
});

test('a release follows the gate-in, also after a correction', () => {
  const stored = after('empty_storage', 'gate_in');
  const releaseAt = (releasedAt) => releaseContainer(stored, by(manager), { releasedAt }).order;
  expect(() => releaseAt(minutesOn(-1))).toThrow('earlier than the gate-in');
  expect(() => releaseAt(minutesOn(6))).toThrow('5 minutes');
  expect(
    correctedTimeProblem(releaseAt(NOW), stored.milestones[0].id, minutesOn(1), NOW),
  ).toContain('later than the release');
});
