import type { Order } from '../orders/order';
import { type Instant, MINUTE, shiftInstant } from '../time';
import { theMilestone } from '../words';
import type { Milestone } from './milestone';
import { standingRecords } from './sequence';

export const MINUTES_AHEAD_ALLOWED = 5;

export type TimedRecord = Pick<Milestone, 'type' | 'occurredAt'>;

/** What is wrong with the time of a record or a release that follows `previous`, if anything. */
export function timeProblem(
  time: Instant,
  previous: TimedRecord | undefined,
  now: Instant,
): string | null {
  if (time > shiftInstant(now, MINUTES_AHEAD_ALLOWED * MINUTE)) {
    return `The time cannot be more than ${MINUTES_AHEAD_ALLOWED} minutes from now`;
  }
  if (previous && time < previous.occurredAt) {
    return `The time cannot be earlier than ${theMilestone(previous.type)}`;
  }
  return null;
}

/** The same for a record that is already in the sequence, and so may have a successor too. */
export function correctedTimeProblem(
  order: Order,
  milestoneId: string,
  time: Instant,
  now: Instant,
): string | null {
  const records = standingRecords(order);
  const place = records.findIndex((record) => record.id === milestoneId);
  const following = records[place + 1];
  if (following && time > following.occurredAt) {
    return `The time cannot be later than ${theMilestone(following.type)}`;
  }
  if (order.releasedAt && time > order.releasedAt) {
    return 'The time cannot be later than the release';
  }
  return timeProblem(time, records[place - 1], now);
}
