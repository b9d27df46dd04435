import { checkDigitWarning } from '../containers';
import type { DriverRole } from '../people';
import type { Instant } from '../time';
import type { OrderSummary } from './order';
import { isOpen } from './standing';

export const INBOX_SEGMENTS = ['new', 'needs_driver'] as const;
export type InboxSegment = (typeof INBOX_SEGMENTS)[number];

export const INBOX_SORTS = ['planned', 'waiting'] as const;
export type InboxSort = (typeof INBOX_SORTS)[number];

export const FLAG_KINDS = [
  'check_digit',
  'open_order',
  'in_yard',
  'overdue',
  'past_damage',
] as const;
export type FlagKind = (typeof FLAG_KINDS)[number];

/** Something that a manager should know before saying yes. */
export interface Flag {
  kind: FlagKind;
  text: string;
  /** The other order that it is about. */
  orderId: string | null;
}

export interface InboxOrder extends OrderSummary {
  flags: Flag[];
  missingDrivers: DriverRole[];
}

/** Another order of the same kind for the same container. */
export interface SameContainerOrder extends Pick<
  OrderSummary,
  'id' | 'reference' | 'status' | 'gateInAt'
> {
  inYard: boolean;
  arrivedDamaged: boolean;
}

/** What the review adds to an order for its manager. */
export interface OrderReview {
  flags: Flag[];
  contact: { email: string | null; phone: string | null };
  /** The customer's latest other orders. */
  pastOrders: OrderSummary[];
  /** Orders planned in each of the 24 hours of this order's day, in yard time. */
  arrivalsByHour: number[];
  plannedHour: number;
}

function about(kind: FlagKind, words: string, other: SameContainerOrder): Flag {
  return { kind, text: `${words} ${other.reference}`, orderId: other.id };
}

function lastGatedIn(others: readonly SameContainerOrder[]): SameContainerOrder | undefined {
  return others.reduce<SameContainerOrder | undefined>(
    (last, other) => ((other.gateInAt ?? '') > (last?.gateInAt ?? '') ? other : last),
    undefined,
  );
}

export type FlagFacts = Pick<
  OrderSummary,
  'containerNo' | 'status' | 'stepsDone' | 'plannedTime' | 'gateInAt'
>;

export function flagsFor(
  order: FlagFacts,
  others: readonly SameContainerOrder[],
  now: Instant,
): Flag[] {
  const flags: Flag[] = [];
  const checkDigit = checkDigitWarning(order.containerNo);
  const open = others.find((other) => isOpen(other) && !other.inYard);
  const stored = others.find((other) => other.inYard);
  const lastVisit = lastGatedIn(others);

  if (checkDigit) flags.push({ kind: 'check_digit', text: checkDigit, orderId: null });
  if (open) flags.push(about('open_order', 'Also on open order', open));
  if (stored) flags.push(about('in_yard', 'Still in the yard on', stored));
  if (isOpen(order) && order.stepsDone === 0 && order.plannedTime < now) {
    flags.push({ kind: 'overdue', text: 'Planned time has passed', orderId: null });
  }
  if (lastVisit?.arrivedDamaged && !order.gateInAt) {
    flags.push(about('past_damage', 'Damaged at last gate-in on', lastVisit));
  }
  return flags;
}
