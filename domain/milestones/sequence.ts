import type { Order, OrderSummary } from '../orders/order';
import type { DriverRole } from '../people';
import type { OpType } from '../prices';
import type { Milestone, MilestoneType } from './milestone';

export type Progress = Pick<OrderSummary, 'opType' | 'stepsDone'>;

const SEQUENCES: Record<OpType | 'trucking', readonly MilestoneType[]> = {
  empty_storage: ['gate_in'],
  loaded_storage: ['gate_in'],
  pickup_distribute: ['station_pickup', 'gate_in'],
  storage_deliver: ['gate_in', 'gate_out', 'station_delivery'],
  trucking: ['truck_load', 'truck_setdown'],
};

export function sequenceOf(order: Pick<Progress, 'opType'>): readonly MilestoneType[] {
  return SEQUENCES[order.opType ?? 'trucking'];
}

export function milestonesLeft(order: Progress): MilestoneType[] {
  return sequenceOf(order).slice(order.stepsDone);
}

export function nextMilestone(order: Progress): MilestoneType | undefined {
  return sequenceOf(order)[order.stepsDone];
}

export function driverRoleFor(type: MilestoneType): DriverRole {
  return type === 'gate_in' || type === 'gate_out' ? 'stacker_driver' : 'truck_driver';
}

/** The driver roles whose work is not done, in the order of their turns. */
export function rolesWithWork(order: Progress): DriverRole[] {
  return Array.from(new Set(milestonesLeft(order).map(driverRoleFor)));
}

/** The records that count in the sequence, first to last. */
export function standingRecords(order: Pick<Order, 'milestones'>): Milestone[] {
  return order.milestones.filter((milestone) => !milestone.setAside);
}

export function recordOf(
  order: Pick<Order, 'milestones'>,
  type: MilestoneType,
): Milestone | undefined {
  return standingRecords(order).find((milestone) => milestone.type === type);
}
