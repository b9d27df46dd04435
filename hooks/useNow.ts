import { useSyncExternalStore } from 'react';
import { type Instant, MINUTE, toInstant } from '@/domain';
import { now } from '@/lib/clock';

const STEP = MINUTE / 6;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, STEP);
  return () => clearInterval(timer);
}

function roughlyNow(): Instant {
  return toInstant(Math.floor(Date.parse(now()) / STEP) * STEP);
}

/** The corrected time, to the last ten seconds, for words such as "Today" and "waiting 5 min". */
export function useNow(): Instant {
  return useSyncExternalStore(subscribe, roughlyNow);
}
