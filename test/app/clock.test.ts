import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HOUR, shiftInstant } from '@/domain';
import { formatTime, formatYardClock } from '@/lib/format';
import { newDevice } from './support/outbox';

const NOON = '2027-03-10T12:00:00.000Z';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers().unstubAllEnvs());

const setPhoneClock = (fastBy: number) => vi.setSystemTime(shiftInstant(NOON, fastBy));

/** Starts the app afresh. `ask` makes a call that the server answers at noon. */
async function start(device = newDevice()) {
  vi.resetModules();
  const { now, restoreClock } = await import('@/lib/clock');
  const { createApi } = await import('@/lib/api');
  await restoreClock(device.store);

  async function ask({ delay = 0, date = new Date(NOON).toUTCString() } = {}) {
    const fetch = async () => {
      vi.setSystemTime(Date.now() + delay);
      return Response.json({}, { headers: { date } });
    };
    await createApi({ apiUrl: '/api', device, fetch }).health.$get();
  }
  return { device, now, ask };
}

test.each([2, -2])(
  'the time is right on a phone %i hours out, also after a restart',
  async (hours) => {
    setPhoneClock(hours * HOUR);
    const app = await start();
    await app.ask();
    expect(app.now()).toBe(NOON);
    expect((await start(app.device)).now()).toBe(NOON);
  },
);

test('a wrong clock is corrected over a slow link too, and never into the future', async () => {
  setPhoneClock(2 * HOUR);
  const app = await start();
  await app.ask({ delay: 10_000 });
  expect(app.now()).toBe(NOON);
});

test('an answer that waited while the app was suspended leaves a good clock alone', async () => {
  setPhoneClock(0);
  const app = await start();
  await app.ask({ delay: HOUR });
  expect(app.now()).toBe(shiftInstant(NOON, HOUR));
});

test('the correction outlasts an unreadable date, and ends when the phone is set right', async () => {
  setPhoneClock(-2 * HOUR);
  const app = await start();
  await app.ask();
  await app.ask({ date: 'soon' });
  expect(app.now()).toBe(NOON);
  setPhoneClock(0);
  await app.ask();
  expect(app.now()).toBe(NOON);
});

test.each([
  ['2027-03-09T23:30:00Z', '2027-03-10T08:00:00Z', 'Today, 00:30'],
  ['2027-03-09T22:55:00Z', '2027-03-09T23:05:00Z', 'Yesterday, 23:55'],
  ['2027-03-28T00:55:00Z', '2027-03-28T01:10:00Z', 'Today, 01:55'],
  ['2027-03-28T01:05:00Z', '2027-03-28T22:10:00Z', 'Yesterday, 03:05'],
  ['2027-10-31T22:30:00Z', '2027-10-30T22:10:00Z', 'Today, 23:30'],
])('in Berlin, %s seen at %s reads “%s”', (instant, now, words) => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(formatTime(instant, now)).toBe(words);
});

test('yard time on another day comes with that day', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(formatYardClock('2027-03-10T20:00:00Z', 'Asia/Shanghai')).toBe(
    'Thu 11 Mar, 04:00 yard time',
  );
});
