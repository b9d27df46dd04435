import {
  driverRoleFor,
  nextMilestone,
  type Progress,
  recordOf,
  rolesWithWork,
  sequenceOf,
  standingRecords,
} from '../milestones/sequence';
import type { Crew, Order, OrderStatus } from './order';
import { takesDrivers } from './standing';

/** An order can step back onto someone who has stopped being a driver since. */
function fitCrew(drivers: Crew, progress: Progress): Crew {
  const crew = { ...drivers };
  for (const role of rolesWithWork(progress)) {
    if (crew[role]?.role !== role) crew[role] = null;
  }
  return crew;
}

function statusOf(order: Order, drivers: Crew, progress: Progress): OrderStatus {
  if (!takesDrivers(order) && order.status !== 'completed') return order.status;
  if (!nextMilestone(progress)) return 'completed';
  if (progress.stepsDone > 0) return 'in_progress';
  if (drivers.truck_driver || drivers.stacker_driver) return 'assigned';
  return order.kind === 'yard' ? 'accepted' : 'confirmed';
}

/** Uses the last record's index, since a cached order can lack another driver's earlier record. */
function countStepsDone(order: Order): number {
  const lastRecord = standingRecords(order).at(-1);
  return lastRecord ? sequenceOf(order).indexOf(lastRecord.type) + 1 : 0;
}

/** Works out every field that follows from an order's drivers, records and faults. */
export function updateDerivedFields(order: Order): Order {
  const progress = { opType: order.opType, stepsDone: countStepsDone(order) };
  const drivers = fitCrew(order.drivers, progress);
  const next = nextMilestone(progress);
  const faults = order.cancellation ? [] : order.faults;
  return {
    ...order,
    drivers,
    status: statusOf(order, drivers, progress),
    stepsDone: progress.stepsDone,
    driverId: (next && drivers[driverRoleFor(next)]?.id) ?? null,
    gateInAt: recordOf(order, 'gate_in')?.occurredAt ?? null,
    repairToAnswer: faults.some(({ status }) => status === 'awaiting_customer'),
    faultToHandle: faults.some(({ status }) => status === 'open' || status === 'approved'),
  };
}
