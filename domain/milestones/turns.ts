import { faultBlock } from '../faults/fault';
import type { Order } from '../orders/order';
import { isUnderway, whyNotNow } from '../orders/standing';
import { drives, manages } from '../orders/visibility';
import type { Viewer } from '../people';
import { ACCESS_DENIED, type Objection, wrongState } from '../refusal';
import { theMilestone } from '../words';
import type { MilestoneType } from './milestone';
import { driverRoleFor, milestonesLeft, nextMilestone, recordOf, sequenceOf } from './sequence';

/** The next milestone that is someone's to record, and what keeps them from capturing it now. */
export interface Turn {
  type: MilestoneType;
  objection: Objection | null;
}

function mayRecordType(order: Order, viewer: Viewer, type: MilestoneType): boolean {
  return manages(viewer, order) || (drives(viewer, order) && viewer.role === driverRoleFor(type));
}

function awaiting(type: MilestoneType): Objection {
  return { code: 'awaiting_earlier', message: `Waiting for ${theMilestone(type)}` };
}

function gateBlock(order: Order, type: MilestoneType): Objection | null {
  return type === 'gate_out' ? faultBlock(order.faults, 'Gate-out') : null;
}

/** Why the server would not take this milestone from this person now. */
export function objectionToRecording(
  order: Order,
  viewer: Viewer,
  type: MilestoneType,
): Objection | null {
  if (!mayRecordType(order, viewer, type)) return ACCESS_DENIED;
  if (!sequenceOf(order).includes(type)) {
    return wrongState(`This order does not include ${theMilestone(type)}`);
  }
  const earlier = recordOf(order, type);
  if (earlier)
    return wrongState(`${earlier.recordedByName} already recorded ${theMilestone(type)}`);
  const next = nextMilestone(order);
  if (!next || !isUnderway(order)) return whyNotNow(order);
  return type === next ? gateBlock(order, type) : awaiting(next);
}

/** `queued` holds the milestones that wait in this device's outbox, which count as done. */
export function turnOf(
  order: Order,
  viewer: Viewer,
  queued: readonly MilestoneType[] = [],
): Turn | null {
  const left = milestonesLeft(order).filter((type) => !queued.includes(type));
  const type = left.find((candidate) => mayRecordType(order, viewer, candidate));
  const [next] = left;
  if (!type || !next || !isUnderway(order)) return null;
  // The box can reach the gate before the truck driver's pickup has reached the server.
  const ready = type === next || type === 'gate_in';
  return { type, objection: ready ? gateBlock(order, type) : awaiting(next) };
}
