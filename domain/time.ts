/** An ISO 8601 instant in UTC with milliseconds. Two of them compare as strings do. */
export type Instant = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toInstant(time: number | string | Date): Instant {
  return new Date(time).toISOString();
}

export function shiftInstant(instant: Instant, milliseconds: number): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** For text that is read away from a device's own clock: mail, receipts and notifications. */
export function formatYardTime(instant: Instant, timeZone: string): string {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
    });
  formats.set(timeZone, format);
  return `${format.format(new Date(instant))} (${timeZone})`;
}
