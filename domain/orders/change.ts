import { formatContainerNo } from '../containers';
import { type Amount, formatAmount, readAmount } from '../money';
import type { ManagerRole, Person } from '../people';
import { fieldValue } from '../reading';
import { Refusal } from '../refusal';
import type { Instant } from '../time';
import type { Yard } from '../yard';
import type { Order } from './order';
import { updateDerivedFields } from './derived-fields';

/** Who is acting and when: all that a rule needs from the world outside. */
export interface Act {
  actor: Person;
  now: Instant;
  yard: Yard;
  newId: () => string;
}

/** A notification for one person, by id, or for everyone in a role. The actor never gets one. */
export interface Notice {
  to: string | { role: ManagerRole };
  title: string;
  text: string;
}

/** What an action comes to. The server stores all of it, or none. */
export interface Change {
  order: Order;
  notices: Notice[];
  /** Set when nobody outside the office may learn that anything happened. */
  officeOnly?: boolean;
}

/** The outcome of a double tap or a retry: it succeeds, writes nothing and tells nobody. */
export function unchanged(order: Order): Change {
  return { order, notices: [] };
}

/** The order with the patch applied, the deed in its activity, and all that follows from both. */
export function amend(
  order: Order,
  { actor, now }: Act,
  patch: Partial<Order>,
  deed: string,
  subjectId: string | null = null,
): Order {
  const entry = { at: now, actorId: actor.id, actorName: actor.displayName, text: deed, subjectId };
  return updateDerivedFields({
    ...order,
    ...patch,
    updatedAt: now,
    activity: [...order.activity, entry],
  });
}

export function tell(to: Notice['to'], order: Order, title: string, news: string): Notice {
  return {
    to,
    title,
    text: `${formatContainerNo(order.containerNo)} (${order.reference}): ${news}`,
  };
}

/** Nobody agrees to an amount other than the one that they saw. */
export function insistOnAmount(
  act: Act,
  field: string,
  seen: string | undefined,
  current: Amount | null,
  what: string,
): void {
  if (seen === undefined || current === null) return;
  if (fieldValue(field, readAmount(seen)) === current) return;
  const message = `The ${what} has changed to ${formatAmount(current, act.yard.currency)}`;
  throw new Refusal({ code: 'amount_changed', message, fields: { [field]: message } });
}
