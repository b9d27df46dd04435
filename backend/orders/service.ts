import { randomUUID } from 'node:crypto';
import {
  acceptOrder,
  ACCESS_DENIED,
  type Act,
  type Change,
  notFound,
  type Objection,
  type Order,
  orderFor,
  type OrderForm,
  type Person,
  placedBefore,
  placeOrder,
  referenceFor,
  Refusal,
  type Viewer,
} from '@/domain';
import { actOf, type Backend } from '../backend';
import { listPrices } from '../prices/service';
import { nextOrderNumber, type StoredOrder } from './load';
import { insertOrders } from './save';

export type Rule = (order: Order, act: Act) => Change;

export interface AcceptResult {
  id: string;
  /** Null when the order was accepted. */
  refusal: Objection | null;
}

async function storedOrder({ ledger }: Backend, orderId: string): Promise<StoredOrder> {
  const stored = await ledger.load(orderId);
  if (!stored) throw new Refusal(notFound('order'));
  return stored;
}

export async function readOrder(backend: Backend, viewer: Viewer, orderId: string): Promise<Order> {
  return orderFor(viewer, (await storedOrder(backend, orderId)).order);
}

/**
 * The one way in which an order changes: load it, ask a rule of domain/, save what that decides.
 * If someone else got in between, the rule is asked again about the order as they left it.
 * The result is the whole order, to be passed through `orderFor` before anyone sees it.
 */
export async function changeOrder(
  backend: Backend,
  actor: Person,
  orderId: string,
  rule: Rule,
): Promise<Order> {
  for (;;) {
    const before = await storedOrder(backend, orderId);
    const change = rule(before.order, actOf(backend, actor));
    if (change.order === before.order || (await backend.ledger.save({ ...change, before }))) {
      return change.order;
    }
  }
}

export async function createOrder(
  backend: Backend,
  actor: Person,
  form: OrderForm & { id?: string },
): Promise<Order> {
  const { db, ledger, rateLimits } = backend;
  const act = actOf(backend, actor);
  const id = form.id ?? randomUUID();
  let earlier = form.id ? await ledger.load(id) : undefined;

  if (!earlier) {
    await rateLimits.spend({ orders: actor.id });
    const [number, prices] = await Promise.all([nextOrderNumber(db), listPrices(db)]);
    const change = placeOrder({ id, reference: referenceFor(number) }, act, form, prices);
    if ((await insertOrders(db, [{ ...change, number }])).includes(id)) return change.order;
    earlier = await ledger.load(id);
  }
  if (!earlier) throw new Refusal(ACCESS_DENIED);
  return orderFor(actor, placedBefore(earlier.order, act, form));
}

export function acceptOrders(
  backend: Backend,
  actor: Person,
  orderIds: string[],
): Promise<AcceptResult[]> {
  if (actor.role !== 'container_manager') throw new Refusal(ACCESS_DENIED);
  return Promise.all(
    orderIds.map(async (id) => {
      try {
        await changeOrder(backend, actor, id, acceptOrder);
        return { id, refusal: null };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { id, refusal: { code: error.code, message: error.message } };
      }
    }),
  );
}
