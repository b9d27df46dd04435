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

/** For text that is read away from a device's own clock: mail, receipts and notifications. */
export function formatYardTime(instant: Instant, timeZone: string): string {
  const time = new Date(instant).toLocaleString('en-GB', {
    timeZone,
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
  return `${time} (${timeZone})`;
}
