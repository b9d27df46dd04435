import { type Instant, toInstant } from '@/domain';
import type { LocalStore } from './device/device';

/** The Date header counts whole seconds and takes a while to arrive, so less than this is noise. */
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
  // An answer that was slow, or waited while the app was suspended, carries an old time.
  if (Date.now() - askedAt > NOISE) return;
  const difference = Date.parse(serverTime) - Date.now();
  const measured = Math.abs(difference) > NOISE ? difference : 0;
  if (offset !== undefined && Math.abs(measured - offset) <= NOISE) return;
  offset = measured;
  await store.update('device', 'clock-offset', () => String(measured));
}
