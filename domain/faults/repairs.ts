import { nextMilestone } from '../milestones/sequence';
import { formatAmount, readAmount } from '../money';
import {
  type Act,
  amend,
  type Change,
  insistOnAmount,
  type Notice,
  tell,
  unchanged,
} from '../orders/change';
import type { Order } from '../orders/order';
import { managersOf, manages, owns } from '../orders/visibility';
import type { Viewer } from '../people';
import { fieldValue } from '../reading';
import {
  ACCESS_DENIED,
  invalid,
  notFound,
  type Objection,
  Refusal,
  refuseOn,
  wrongState,
} from '../refusal';
import { readOptionalText } from '../text';
import { type Fault, faultBlock, formatFaultName, type FaultStatus } from './fault';
import { askAboutRepair } from './raising';

export type FaultAction =
  'send_on' | 'discard' | 'give_cost' | 'withdraw_cost' | 'answer' | 'mark_repaired';

/** One step for a fault: an answer or `repaired`, a cost or its withdrawal, or sending on. */
export interface FaultUpdate {
  status?: FaultStatus;
  estCost?: string | null;
  draft?: false;
  customerNote?: string | null;
  /** The cost that the customer saw when answering. */
  expectedAmount?: string;
}

const POSSIBLE: Record<FaultAction, (fault: Fault) => boolean> = {
  send_on: ({ draft }) => draft,
  discard: ({ draft }) => draft,
  give_cost: ({ status }) => status !== 'repaired',
  withdraw_cost: ({ status }) => status === 'awaiting_customer',
  answer: ({ status }) => status === 'awaiting_customer',
  mark_repaired: ({ status }) => status === 'approved' || status === 'open',
};

const WHY_NOT: Record<FaultStatus, string> = {
  open: 'This fault is open, with no cost to decide on',
  awaiting_customer: 'This fault is waiting for the customer’s decision',
  approved: 'The customer has already approved this repair',
  rejected: 'The customer has rejected this repair',
  repaired: 'This fault is already repaired',
};

export function objectionToFaultAction(
  action: FaultAction,
  order: Order,
  viewer: Viewer,
  fault: Fault,
): Objection | null {
  const entitled =
    action === 'answer' ? owns(viewer, order) && !fault.draft : manages(viewer, order);
  if (!entitled) return ACCESS_DENIED;
  return POSSIBLE[action](fault) ? null : wrongState(WHY_NOT[fault.status]);
}

export function faultOf(order: Order, faultId: string): Fault {
  const fault = order.faults.find(({ id }) => id === faultId);
  if (!fault) throw new Refusal(notFound('fault'));
  return fault;
}

function save(order: Order, act: Act, fault: Fault, deed: string, notice: Notice): Change {
  const faults = order.faults.map((other) =>
    other.id === fault.id ? { ...fault, draft: false } : other,
  );
  const notices = [notice];
  const cleared = faultBlock(order.faults, 'Gate-out') && !faultBlock(faults, 'Gate-out');
  if (cleared && order.driverId && nextMilestone(order) === 'gate_out') {
    notices.push(
      tell(order.driverId, order, 'Gate-out cleared', 'no fault blocks the gate-out now'),
    );
  }
  return { order: amend(order, act, { faults }, deed, fault.id), notices };
}

function saveAndTellCustomer(
  order: Order,
  act: Act,
  fault: Fault,
  title: string,
  deed: string,
): Change {
  const notice = tell(order.customerId, order, title, `${act.actor.displayName} ${deed}`);
  return save(order, act, fault, deed, notice);
}

function answer(
  order: Order,
  act: Act,
  fault: Fault,
  status: 'approved' | 'rejected',
  update: FaultUpdate,
): Change {
  const repeat = fault.status === status && owns(act.actor, order);
  if (!repeat) refuseOn(objectionToFaultAction('answer', order, act.actor, fault));
  insistOnAmount(act, 'expectedAmount', update.expectedAmount, fault.estCost, 'repair cost');
  if (repeat) return unchanged(order);

  const customerNote = fieldValue('customerNote', readOptionalText(update.customerNote));
  const resolvedAt = status === 'rejected' ? act.now : null;
  const deed = `${status} the repair of ${formatFaultName(fault)}`;
  const notice = tell(
    managersOf(order),
    order,
    `Repair ${status}`,
    `${act.actor.displayName} ${deed}`,
  );
  return save(order, act, { ...fault, status, customerNote, resolvedAt }, deed, notice);
}

function giveCost(order: Order, act: Act, fault: Fault, typed: string): Change {
  refuseOn(objectionToFaultAction('give_cost', order, act.actor, fault));
  const estCost = fieldValue('estCost', readAmount(typed));
  if (estCost === fault.estCost && fault.status !== 'rejected') return unchanged(order);

  const asked: Fault = {
    ...fault,
    estCost,
    status: 'awaiting_customer',
    customerNote: null,
    resolvedAt: null,
  };
  const deed = `put the repair of ${formatFaultName(fault)} at ${formatAmount(estCost, act.yard.currency)}`;
  return save(order, act, asked, deed, askAboutRepair(order, act, fault, estCost));
}

/** Sends a draft on without a cost, or withdraws a cost that the customer has not answered. */
function leaveOpen(order: Order, act: Act, fault: Fault): Change {
  if (fault.draft) {
    return saveAndTellCustomer(
      order,
      act,
      fault,
      'Fault raised',
      `raised the fault ${formatFaultName(fault)}`,
    );
  }
  if (fault.status === 'open') return unchanged(order);
  refuseOn(objectionToFaultAction('withdraw_cost', order, act.actor, fault));
  const deed = `withdrew the cost of ${formatFaultName(fault)}`;
  return saveAndTellCustomer(
    order,
    act,
    { ...fault, status: 'open', estCost: null },
    'Cost withdrawn',
    deed,
  );
}

function markRepaired(order: Order, act: Act, fault: Fault): Change {
  if (fault.status === 'repaired') return unchanged(order);
  refuseOn(objectionToFaultAction('mark_repaired', order, act.actor, fault));
  const charge = fault.estCost === null ? ', at no charge' : '';
  const repaired: Fault = { ...fault, status: 'repaired', resolvedAt: act.now };
  const deed = `marked ${formatFaultName(fault)} repaired${charge}`;
  return saveAndTellCustomer(order, act, repaired, 'Fault repaired', deed);
}

export function updateFault(order: Order, act: Act, faultId: string, update: FaultUpdate): Change {
  const fault = faultOf(order, faultId);
  const { status, estCost } = update;
  const answering = status === 'approved' || status === 'rejected';
  if (answering && estCost === undefined) return answer(order, act, fault, status, update);
  if (answering || update.customerNote || !manages(act.actor, order)) {
    throw new Refusal(ACCESS_DENIED);
  }

  if (typeof estCost === 'string' || status === 'awaiting_customer') {
    if (status === 'open' || status === 'repaired') {
      throw new Refusal(invalid({ status: 'A new cost goes to the customer first' }));
    }
    return giveCost(order, act, fault, estCost ?? '');
  }
  if (status === 'repaired') return markRepaired(order, act, fault);
  if (status === 'open' || estCost === null) return leaveOpen(order, act, fault);
  if (update.draft === false) return fault.draft ? leaveOpen(order, act, fault) : unchanged(order);
  throw new Refusal(invalid({ status: 'Give a status or a cost' }));
}

export function discardDraft(order: Order, act: Act, faultId: string): Change {
  const fault = faultOf(order, faultId);
  refuseOn(objectionToFaultAction('discard', order, act.actor, fault));
  const faults = order.faults.filter((other) => other !== fault);
  const deed = `discarded the draft fault ${formatFaultName(fault)}`;
  return { order: amend(order, act, { faults }, deed, fault.id), notices: [], officeOnly: true };
}
