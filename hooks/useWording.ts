import { type Amount, formatAmount, type Instant } from '@/domain';
import { formatTime, formatWait, formatYardClock } from '@/lib/format';
import { useYard } from '@/lib/yard';
import { useNow } from './useNow';

export interface Wording {
  money: (amount: Amount) => string;
  time: (instant: Instant) => string;
  /** A time, with the yard's beside it where that differs. */
  plannedTime: (instant: Instant) => string;
  wait: (since: Instant) => string;
}

export function useWording(): Wording {
  const { currency, timeZone } = useYard();
  const now = useNow();
  return {
    money: (amount) => formatAmount(amount, currency),
    time: (instant) => formatTime(instant, now),
    plannedTime: (instant) => {
      const yardClock = formatYardClock(instant, timeZone);
      return formatTime(instant, now) + (yardClock ? ` (${yardClock})` : '');
    },
    wait: (since) => formatWait(since, now),
  };
}
