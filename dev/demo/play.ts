import type { Backend } from '@/backend/backend';
import { changeOrder, createOrder, type Rule } from '@/backend/orders/service';
import {
  acceptOrder,
  assignDrivers,
  cancelOrder,
  checkDigitOf,
  confirmQuote,
  DAY,
  DECLINE_REASONS,
  declineOrder,
  driverRoleFor,
  type FaultStatus,
  type FaultUpdate,
  HOUR,
  MINUTE,
  needsStation,
  type OrderForm,
  quoteOrder,
  releaseContainer,
  rolesWithWork,
  sequenceOf,
  toInstant,
  updateFault,
  type User,
} from '@/domain';
import { recordMove } from './records';
import type { Cast } from './seed';
import type { Story } from './stories';

const QUARTER = 15 * MINUTE;
const COSTED = { estCost: '240' };
const FAULT_STEPS: Record<FaultStatus, FaultUpdate[]> = {
  open: [{ draft: false }],
  awaiting_customer: [COSTED],
  approved: [
    COSTED,
    { status: 'approved', customerNote: 'Please finish it before the train leaves.' },
  ],
  rejected: [COSTED, { status: 'rejected', customerNote: 'Our own workshop will do it.' }],
  repaired: [COSTED, { status: 'approved' }, { status: 'repaired' }],
};

function formOf({ box, type, op, notes }: Story, planned: number, index: number): OrderForm {
  const containerNo = box.length === 10 ? box + checkDigitOf(box) : box;
  const terms = { containerNo, containerType: type, plannedTime: toInstant(planned), notes };
  if (op === 'trucking') {
    return {
      ...terms,
      kind: 'trucking',
      origin: `Pier ${2 + (index % 5)}`,
      destination: 'Eastgate Logistics Park',
    };
  }
  const station = index % 2 ? 'Riverside Rail Terminal' : 'North Freight Station';
  return {
    ...terms,
    kind: 'yard',
    opType: op,
    storageDays: 3 + (index % 5),
    station: needsStation(op) ? station : null,
  };
}

/** Takes one order as far as its story goes. It yields the time of each step before taking it. */
export async function* playStory(
  server: Backend,
  cast: Cast,
  story: Story,
  index: number,
): AsyncGenerator<number, void> {
  const planned = Math.floor((Date.now() + story.at * HOUR) / QUARTER) * QUARTER;
  const waited = story.upTo === 'submitted' ? (32 - index) * 7 * MINUTE : (40 - index) * QUARTER;
  let clock = Math.min(planned, Date.now()) - waited;
  const backend = { ...server, now: () => toInstant(clock) };
  const trucking = story.op === 'trucking';
  const customer = cast[story.by];
  const manager = trucking ? cast.transport : cast.manager;
  const crew = story.fault
    ? { stacker_driver: cast.stacker2, truck_driver: cast.trucker2 }
    : { stacker_driver: cast.stacker, truck_driver: cast.trucker };

  yield clock;
  const placed = await createOrder(backend, customer, formOf(story, planned, index));
  async function* step(actor: User, rule: Rule): AsyncGenerator<number, void> {
    yield (clock += 9 * MINUTE);
    await changeOrder(backend, actor, placed.id, rule);
  }

  if (story.upTo === 'submitted') return;
  if (story.upTo === 'cancelled') return yield* step(customer, cancelOrder);
  if (story.upTo === 'declined') {
    const form = { reason: DECLINE_REASONS[0], suggestedTime: toInstant(planned + DAY) };
    return yield* step(manager, (order, act) => declineOrder(order, act, form));
  }

  const amount = String(620 + index * 10);
  if (trucking) yield* step(manager, (order, act) => quoteOrder(order, act, { amount }));
  if (story.upTo === 'quoted') return;
  yield* trucking
    ? step(customer, (order, act) => confirmQuote(order, act, amount))
    : step(manager, acceptOrder);
  if (story.upTo === 'agreed') return;

  for (const role of rolesWithWork(placed)) {
    yield* step(manager, (order, act) => assignDrivers(order, act, { [role]: crew[role] }));
  }
  for (const [move, type] of sequenceOf(placed).slice(0, story.upTo).entries()) {
    yield (clock = planned + 6 * MINUTE + move * 3 * HOUR);
    await recordMove(backend, crew[driverRoleFor(type)], placed, type, story.condition);
  }
  for (const update of story.fault ? FAULT_STEPS[story.fault] : []) {
    const answering = update.status === 'approved' || update.status === 'rejected';
    yield* step(answering ? customer : manager, (order, act) =>
      updateFault(order, act, order.faults[0]?.id ?? '', update),
    );
  }
  if (story.released) {
    clock += 3 * DAY;
    const note = 'Collected by the customer’s own truck.';
    yield* step(manager, (order, act) =>
      releaseContainer(order, act, { releasedAt: act.now, note }),
    );
  }
}
