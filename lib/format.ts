import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { countOf, formatContainerNo, type Instant, MINUTE, type OrderSummary } from '@/domain';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const DAY_PARTS = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const CLOCK_PARTS = { hour: '2-digit', minute: '2-digit' } as const;

const formats = new Map<string, Intl.DateTimeFormat>();

/** Making a format takes far longer than using one, above all on Hermes. */
function format(instant: Instant, parts: Intl.DateTimeFormatOptions): string {
  const date = new Date(instant);
  // A format keeps the zone that it was made in, and a phone can be carried to another.
  const key = JSON.stringify([parts, date.getTimezoneOffset()]);
  const formatter = formats.get(key) ?? new Intl.DateTimeFormat('en-GB', parts);
  formats.set(key, formatter);
  return formatter.format(date).replace(/,/g, '');
}

export function daysAhead(instant: Instant, now: Instant): number {
  return differenceInCalendarDays(instant, now);
}

export function formatDay(instant: Instant, now: Instant): string {
  const sameYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
  return (
    NEAR_DAYS[daysAhead(instant, now)] ??
    format(instant, { ...DAY_PARTS, year: sameYear ? undefined : 'numeric' })
  );
}

export function formatClock(instant: Instant): string {
  return format(instant, CLOCK_PARTS);
}

/** In the device's zone: "Today, 14:30". */
export function formatTime(instant: Instant, now: Instant): string {
  return `${formatDay(instant, now)}, ${formatClock(instant)}`;
}

/** What the yard's clock shows at that instant, or null when the device's shows the same. */
export function formatYardClock(instant: Instant, timeZone: string): string | null {
  try {
    const day = format(instant, { ...DAY_PARTS, timeZone });
    const clock = format(instant, { ...CLOCK_PARTS, timeZone });
    if (day !== format(instant, DAY_PARTS)) return `${day}, ${clock} yard time`;
    return clock === formatClock(instant) ? null : `${clock} yard time`;
  } catch {
    // Hermes takes its zones from the phone's system, which may be older than the zone's name.
    return null;
  }
}

export function formatWait(since: Instant, now: Instant): string {
  const minutes = Math.floor((Date.parse(now) - Date.parse(since)) / MINUTE);
  if (minutes < 1) return 'under 1 min';
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h` : countOf(Math.floor(hours / 24), 'day');
}

export function formatBadge(count: number): string {
  return count > 99 ? '99+' : String(count);
}

export function orderName(order: Pick<OrderSummary, 'containerNo' | 'reference'>): string {
  return `${formatContainerNo(order.containerNo)} · ${order.reference}`;
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;

/** Fences a name off inside a sentence, so that an Arabic or Hebrew one does not turn the rest round. */
export function isolate(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u200E\u2068${name}\u2069` : name;
}
