import { type ContainerType, readContainerNo } from '../containers';
import { LIMITS } from '../limits';
import {
  findPriceRule,
  NO_PRICE,
  type OpType,
  type PriceRule,
  readStorageDays,
  yardQuote,
} from '../prices';
import {
  fieldValue,
  type FormReading,
  formValue,
  readChoice,
  readForm,
  type Reading,
} from '../reading';
import { ACCESS_DENIED, idTaken, Refusal } from '../refusal';
import { oneLine, readOptionalText, readRequiredText } from '../text';
import { HOUR, type Instant, shiftInstant } from '../time';
import { type Act, amend, type Change, insistOnAmount, tell } from './change';
import type { Order, OrderKind, OrderTerms } from './order';
import { serviceName } from './standing';
import { managersOf, owns } from './visibility';

export interface OrderForm {
  kind: OrderKind;
  containerNo: string;
  containerType: ContainerType | null;
  plannedTime: Instant | null;
  opType?: OpType | null;
  storageDays?: string | number | null;
  station?: string | null;
  origin?: string | null;
  destination?: string | null;
  notes?: string | null;
  /** The quote that the customer saw. */
  expectedAmount?: string;
}

const NONE = { value: null };

export function needsStation(opType: OpType | null | undefined): boolean {
  return opType === 'pickup_distribute' || opType === 'storage_deliver';
}

export function referenceFor(orderNumber: number): string {
  return `GT-${orderNumber}`;
}

/** Kept apart from the form's other rules, so that a late retry of an order still finds it. */
export function readPlannedTime(time: Instant, now: Instant): Reading<Instant> {
  return time < shiftInstant(now, -HOUR)
    ? { problem: 'That time is more than an hour in the past' }
    : { value: time };
}

function readPlace(
  typed: string | null | undefined,
  whenMissing: string | null,
): Reading<string | null> {
  const line = oneLine(typed ?? '');
  return whenMissing
    ? readRequiredText(line, whenMissing, LIMITS.placeLength)
    : readOptionalText(line, LIMITS.placeLength);
}

export function readOrderForm(form: OrderForm): FormReading<OrderTerms> {
  const yard = form.kind === 'yard';
  return readForm<OrderTerms>({
    kind: { value: form.kind },
    containerNo: readContainerNo(form.containerNo),
    containerType: readChoice(form.containerType, 'Choose the container type'),
    opType: yard ? readChoice(form.opType, 'Choose the operation') : NONE,
    plannedTime: readChoice(form.plannedTime, 'Choose the planned time'),
    storageDays: yard ? readStorageDays(form.storageDays) : NONE,
    station: yard
      ? readPlace(form.station, needsStation(form.opType) ? 'Name the station' : null)
      : NONE,
    origin: yard ? NONE : readPlace(form.origin, 'Enter the origin'),
    destination: yard ? NONE : readPlace(form.destination, 'Enter the destination'),
    notes: readOptionalText(form.notes),
  });
}

function priceOf(
  terms: OrderTerms,
  prices: readonly PriceRule[],
): Pick<Order, 'rates' | 'quoteAmount' | 'quoteSource'> {
  if (terms.storageDays === null) return { rates: null, quoteAmount: null, quoteSource: 'manual' };
  const rule = findPriceRule(prices, terms.containerType, terms.opType);
  if (!rule) throw new Refusal(NO_PRICE);
  const rates = { basePrice: rule.basePrice, perDayStorage: rule.perDayStorage };
  return { rates, quoteAmount: yardQuote(rates, terms.storageDays), quoteSource: 'auto' };
}

export function placeOrder(
  identity: Pick<Order, 'id' | 'reference'>,
  act: Act,
  form: OrderForm,
  prices: readonly PriceRule[],
): Change {
  const { actor, now } = act;
  if (actor.role !== 'customer') throw new Refusal(ACCESS_DENIED);
  const terms = formValue(readOrderForm(form));
  fieldValue('plannedTime', readPlannedTime(terms.plannedTime, now));
  const price = priceOf(terms, prices);
  insistOnAmount(act, 'expectedAmount', form.expectedAmount, price.quoteAmount, 'price');

  const blank: Order = {
    ...identity,
    ...terms,
    ...price,
    status: 'submitted',
    customerId: actor.id,
    customerName: actor.displayName,
    managerId: null,
    managerName: null,
    driverId: null,
    drivers: { truck_driver: null, stacker_driver: null },
    formerDriverIds: [],
    stepsDone: 0,
    gateInAt: null,
    releasedAt: null,
    releaseNote: null,
    repairToAnswer: false,
    faultToHandle: false,
    cancellation: null,
    createdAt: now,
    updatedAt: now,
    milestones: [],
    faults: [],
    activity: [],
  };
  const order = amend(blank, act, {}, 'placed the order');
  const news = `${actor.displayName} ordered ${serviceName(order).toLowerCase()}`;
  return { order, notices: [tell(managersOf(order), order, 'New order', news)] };
}

/** Answers a form sent again under an id that is taken: the same order, or a refusal. */
export function placedBefore(order: Order, act: Act, form: OrderForm): Order {
  const terms = formValue(readOrderForm(form));
  const names = Object.keys(terms) as (keyof OrderTerms)[];
  if (owns(act.actor, order) && names.every((name) => terms[name] === order[name])) return order;
  throw new Refusal(act.actor.role === 'customer' ? idTaken('order') : ACCESS_DENIED);
}
