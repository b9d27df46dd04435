import { recordOf, rolesWithWork, sequenceOf } from '../milestones/sequence';
import type { MilestoneType } from '../milestones/milestone';
import type { DriverRole, Viewer } from '../people';
import { type Objection, wrongState } from '../refusal';
import { DAY, type Instant } from '../time';
import { KIND_NAMES, OP_NAMES, STATUS_NAMES } from '../words';
import type { Order, OrderSummary, Whereabouts } from './order';
import { manages, owns } from './visibility';

type Status = Pick<OrderSummary, 'status'>;
type Position = Pick<OrderSummary, 'opType' | 'stepsDone' | 'releasedAt'>;

const WHEREABOUTS_AFTER: Record<MilestoneType, Whereabouts> = {
  station_pickup: 'on_road',
  gate_in: 'in_yard',
  gate_out: 'on_road',
  station_delivery: 'delivered',
  truck_load: 'on_road',
  truck_setdown: 'delivered',
};

export function isOpen({ status }: Status): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

/** From the first assignment until the last milestone. */
export function isUnderway({ status }: Status): boolean {
  return status === 'assigned' || status === 'in_progress';
}

/** From both sides agreeing until the last milestone. */
export function takesDrivers(order: Status): boolean {
  return order.status === 'accepted' || order.status === 'confirmed' || isUnderway(order);
}

export function missingDrivers(order: Order): DriverRole[] {
  return takesDrivers(order) ? rolesWithWork(order).filter((role) => !order.drivers[role]) : [];
}

export function whereaboutsOf(order: Position): Whereabouts {
  if (order.releasedAt) return 'left_yard';
  const last = sequenceOf(order)[order.stepsDone - 1];
  return last ? WHEREABOUTS_AFTER[last] : 'expected';
}

export function isInYard(order: Position): boolean {
  return whereaboutsOf(order) === 'in_yard';
}

/** Each started 24 hours since the gate-in is a day. Null unless the container is in the yard. */
export function daysStored(order: OrderSummary, now: Instant): number | null {
  if (!order.gateInAt || !isInYard(order)) return null;
  return Math.max(1, Math.ceil((Date.parse(now) - Date.parse(order.gateInAt)) / DAY));
}

export function arrivedDamaged(order: Order): boolean {
  return recordOf(order, 'gate_in')?.condition === 'damaged';
}

export function statusName(order: Position & Pick<OrderSummary, 'kind' | 'status'>): string {
  if (order.kind === 'trucking' && order.status === 'submitted') return 'Awaiting quote';
  if (order.status === 'completed' && isInYard(order)) return 'Completed · In yard';
  return STATUS_NAMES[order.status];
}

export function serviceName(order: Pick<OrderSummary, 'opType'>): string {
  return order.opType ? OP_NAMES[order.opType] : KIND_NAMES.trucking;
}

export function mustAnswerRepair(viewer: Viewer, order: OrderSummary): boolean {
  return owns(viewer, order) && order.repairToAnswer;
}

/** The decision on this order that waits for the person looking, if one does. */
export function decisionDue(order: OrderSummary, viewer: Viewer): string | null {
  if (owns(viewer, order)) {
    if (order.status === 'quoted') return 'A quote needs your decision';
    return order.repairToAnswer ? 'A repair needs your decision' : null;
  }
  if (!manages(viewer, order)) return null;
  if (order.status === 'submitted') return 'This order needs your decision';
  return order.faultToHandle ? 'A fault needs your attention' : null;
}

/** Tells someone whose action came too early or too late where the order stands, and through whom. */
export function whyNotNow(order: Order): Objection {
  const { cancellation, managerName } = order;
  if (cancellation) {
    const verb = cancellation.declined ? 'declined' : 'cancelled';
    return wrongState(`${cancellation.byName} already ${verb} this order`);
  }
  const verb = order.kind === 'yard' ? 'accepted' : 'quoted';
  if (order.status === 'submitted') return wrongState(`This order has not been ${verb} yet`);
  const since =
    order.status === verb ? '' : `, and it is now ${STATUS_NAMES[order.status].toLowerCase()}`;
  return wrongState(`${managerName} already ${verb} this order${since}`);
}
