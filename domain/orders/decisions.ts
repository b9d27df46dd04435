import { formatAmount, readAmount } from '../money';
import { fieldValue } from '../reading';
import { Refusal, refuseOn } from '../refusal';
import { readOptionalText, readReason } from '../text';
import { formatYardTime, type Instant } from '../time';
import { type Act, amend, type Change, insistOnAmount, tell, unchanged } from './change';
import { assignDrivers, changedRoles } from './crew';
import type { Cancellation, Crew, Order, OrderStatus } from './order';
import { objectionTo } from './permissions';
import { readPlannedTime } from './placing';
import { takesDrivers, whyNotNow } from './standing';
import { managersOf, manages, owns } from './visibility';

export const DECLINE_REASONS = [
  'No capacity at that time',
  'No driver is free at that time',
  'The container number looks wrong',
  'This container already has an order',
] as const;

/** With the status that the manager saw, a colleague's decision made meanwhile is not overruled. */
interface Seen {
  expectedStatus?: OrderStatus;
}

export interface DeclineForm extends Seen {
  reason: string;
  suggestedTime?: Instant | null;
}

export interface QuoteForm extends Seen {
  amount: string;
}

function insistOnStatus(order: Order, { expectedStatus }: Seen): void {
  if (expectedStatus && expectedStatus !== order.status) throw new Refusal(whyNotNow(order));
}

function takenBy(order: Order, { actor }: Act): boolean {
  return manages(actor, order) && order.managerId === actor.id && !order.cancellation;
}

export function acceptOrder(order: Order, act: Act, drivers: Partial<Crew> = {}): Change {
  const withDrivers = changedRoles(order, drivers).length > 0;
  if (order.kind === 'yard' && takenBy(order, act) && !withDrivers) return unchanged(order);
  refuseOn(objectionTo('accept', order, act.actor));

  const { id: managerId, displayName: managerName } = act.actor;
  const accepted = amend(
    order,
    act,
    { status: 'accepted', managerId, managerName },
    'accepted the order',
  );
  const notice = tell(
    order.customerId,
    order,
    'Order accepted',
    `${managerName} accepted your order`,
  );
  const crewed = withDrivers ? assignDrivers(accepted, act, drivers) : unchanged(accepted);
  return { order: crewed.order, notices: [notice, ...crewed.notices] };
}

export function quoteOrder(order: Order, act: Act, form: QuoteForm): Change {
  const amount = readAmount(form.amount);
  const repeat =
    order.kind === 'trucking' && takenBy(order, act) && order.quoteAmount === amount.value;
  if (repeat) return unchanged(order);
  refuseOn(objectionTo('quote', order, act.actor));
  insistOnStatus(order, form);

  const quoteAmount = fieldValue('amount', amount);
  const price = formatAmount(quoteAmount, act.yard.currency);
  const { id: managerId, displayName: managerName } = act.actor;
  return {
    order: amend(
      order,
      act,
      { status: 'quoted', quoteAmount, managerId, managerName },
      `quoted ${price}`,
    ),
    notices: [
      tell(order.customerId, order, 'Quote ready', `accept or reject the quote of ${price}`),
    ],
  };
}

export function confirmQuote(order: Order, act: Act, amount: string): Change {
  const confirmed = takesDrivers(order) || order.status === 'completed';
  const repeat = order.kind === 'trucking' && owns(act.actor, order) && confirmed;
  if (!repeat) refuseOn(objectionTo('confirm', order, act.actor));
  insistOnAmount(act, 'amount', amount, order.quoteAmount, 'quote');
  if (repeat) return unchanged(order);

  const news = `${act.actor.displayName} accepted the quote, so it needs a truck driver`;
  return {
    order: amend(order, act, { status: 'confirmed' }, 'accepted the quote'),
    notices: [tell(managersOf(order), order, 'Quote accepted', news)],
  };
}

function end(
  order: Order,
  act: Act,
  why: Pick<Cancellation, 'declined' | 'reason' | 'suggestedTime'>,
  deed: string,
): Order {
  const cancellation = { ...why, byId: act.actor.id, byName: act.actor.displayName, at: act.now };
  return amend(order, act, { status: 'cancelled', cancellation }, deed);
}

export function cancelOrder(order: Order, act: Act, typedReason?: string | null): Change {
  if (owns(act.actor, order) && order.cancellation?.byId === act.actor.id) return unchanged(order);
  refuseOn(objectionTo('cancel', order, act.actor));

  const reason = fieldValue('reason', readOptionalText(typedReason));
  const deed = order.status === 'quoted' ? 'rejected the quote' : 'cancelled the order';
  return {
    order: end(order, act, { declined: false, reason, suggestedTime: null }, deed),
    notices: [
      tell(managersOf(order), order, 'Order cancelled', `${act.actor.displayName} ${deed}`),
    ],
  };
}

export function declineOrder(order: Order, act: Act, form: DeclineForm): Change {
  if (manages(act.actor, order) && order.cancellation?.byId === act.actor.id)
    return unchanged(order);
  refuseOn(objectionTo('decline', order, act.actor));
  insistOnStatus(order, form);

  const reason = fieldValue('reason', readReason(form.reason));
  const suggestedTime = form.suggestedTime
    ? fieldValue('suggestedTime', readPlannedTime(form.suggestedTime, act.now))
    : null;
  const activityText = `declined the order: “${reason}”`;
  const suggestionText = suggestedTime
    ? `. A better time: ${formatYardTime(suggestedTime, act.yard.timeZone)}`
    : '';
  return {
    order: end(order, act, { declined: true, reason, suggestedTime }, activityText),
    notices: [
      tell(
        order.customerId,
        order,
        'Order declined',
        `${act.actor.displayName} ${activityText}${suggestionText}`,
      ),
    ],
  };
}
