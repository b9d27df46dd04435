import type { InboxOrder, InboxSort, Instant } from '@/domain';
import { daysAhead } from '@/lib/format';

export const JUST_ARRIVED = 'Just arrived';

export interface InboxRow {
  id: string;
  order: InboxOrder;
  /** Set on the first row of each group. */
  heading: string | null;
  /** Changes whenever something above the row's buttons comes or goes, and so moves them. */
  place: number;
}

function groupOf({ plannedTime }: InboxOrder, now: Instant): string {
  if (plannedTime < now) return 'Overdue';
  return ['Today', 'Tomorrow'][daysAhead(plannedTime, now)] ?? 'Later';
}

/** Arrivals go under all the rest, where they move nothing. */
export function inboxRows(
  settled: InboxOrder[],
  arrivals: InboxOrder[],
  sort: InboxSort,
  now: Instant,
): InboxRow[] {
  const grouped = [
    ...settled.map((order) => ({
      order,
      group: sort === 'planned' ? groupOf(order, now) : 'Longest waiting',
    })),
    ...arrivals.map((order) => ({ order, group: JUST_ARRIVED })),
  ];
  let place = 0;
  return grouped.map(({ order, group }, index) => {
    const heading = group === grouped[index - 1]?.group ? null : group;
    // Roughly the heights of a card, a flag and a heading.
    place += 150 + order.flags.length * 23 + (heading ? 29 : 0);
    return { id: order.id, order, heading, place };
  });
}
