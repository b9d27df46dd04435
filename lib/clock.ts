import { type Instant, toInstant } from '@/domain';
import type { LocalStore } from './device/device';

/** The Date header counts whole seconds and can be a little stale, so less than this is noise. */
const NOISE = 3_000;

let offset: number | undefined;

/** The device's clock, corrected by the last known difference from the server's. */
export function now(): Instant {
  return toInstant(Date.now() + (offset ?? 0));
}

export async function restoreClock(store: LocalStore): Promise<void> {
  const stored = Number((await store.read('device', 'clock-offset')) ?? 0);
  offset ??= stored;
}

export async function setClockBy(
  store: LocalStore,
  serverTime: string,
  askedAt: number,
): Promise<void> {
  // The server read its clock between the asking and now, which on a slow link is a wide span.
  const least = Date.parse(serverTime) - Date.now();
  const most = Date.parse(serverTime) - askedAt;
  const ruledOut = (guess: number): boolean => guess < least - NOISE || guess > most + NOISE;

  if (offset === undefined) await restoreClock(store);
  if (!ruledOut(offset ?? 0)) return;
  // The least is never ahead of the server, which refuses a time in its future.
  offset = ruledOut(0) ? least : 0;
  await store.update('device', 'clock-offset', () => String(offset));
}
