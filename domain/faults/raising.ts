import { LIMITS } from '../limits';
import { describeMarks } from '../milestones/describe';
import type { Milestone } from '../milestones/milestone';
import { ownPhotos, type OwnUploads, readPhotoUrls } from '../milestones/record-form';
import { type Amount, formatAmount, readAmount } from '../money';
import { type Act, amend, type Change, type Notice, tell, unchanged } from '../orders/change';
import type { Order } from '../orders/order';
import { objectionTo } from '../orders/permissions';
import { managersOf, manages } from '../orders/visibility';
import { type FormReading, formValue, readForm } from '../reading';
import { ACCESS_DENIED, idTaken, Refusal, refuseOn } from '../refusal';
import { readRequiredText } from '../text';
import { type Fault, formatFaultName } from './fault';

export interface FaultForm {
  description: string;
  photoUrls: string[];
  estCost?: string | null;
}

export type FaultContent = Pick<Fault, 'description' | 'photoUrls' | 'estCost'>;

export function readFaultForm(form: FaultForm): FormReading<FaultContent> {
  return readForm<FaultContent>({
    description: readRequiredText(form.description, 'Describe the fault'),
    photoUrls: readPhotoUrls(form.photoUrls),
    estCost: form.estCost?.trim() ? readAmount(form.estCost) : { value: null },
  });
}

function newFault(id: string, order: Order, { actor, now }: Act, content: FaultContent): Fault {
  return {
    id,
    orderId: order.id,
    milestoneId: null,
    raisedBy: actor.id,
    raisedByName: actor.displayName,
    raisedRole: actor.role,
    ...content,
    status: content.estCost === null ? 'open' : 'awaiting_customer',
    draft: false,
    customerNote: null,
    createdAt: now,
    resolvedAt: null,
  };
}

export function askAboutRepair(order: Order, act: Act, fault: Fault, cost: Amount): Notice {
  const price = formatAmount(cost, act.yard.currency);
  const question = `approve or reject the repair of ${formatFaultName(fault)} at ${price}`;
  return tell(order.customerId, order, 'Repair needs your decision', question);
}

/** The activity text for a new fault. It preserves the initial `estCost`, which can change later. */
function describeNewFault(fault: Fault, currency: string): string {
  const costText = fault.estCost === null ? '' : ` at ${formatAmount(fault.estCost, currency)}`;
  return `raised the fault ${formatFaultName(fault)}${costText}`;
}

export function raiseFault(
  order: Order,
  act: Act,
  form: FaultForm & { id: string },
  uploads: OwnUploads,
): Change {
  const byManager = manages(act.actor, order);
  if (form.estCost?.trim() && !byManager) throw new Refusal(ACCESS_DENIED);
  const stored = order.faults.find(({ id }) => id === form.id);
  const objection = objectionTo('raise_fault', order, act.actor);
  // A retry still finds its fault when the order has been cancelled since.
  if (!stored || objection === ACCESS_DENIED) refuseOn(objection);
  const fault = newFault(form.id, order, act, formValue(readFaultForm(form)));
  ownPhotos(fault, uploads);

  const activityText = describeNewFault(fault, act.yard.currency);
  const firstActivity = order.activity.find(({ subjectId }) => subjectId === fault.id);
  if (stored) {
    const hasSameContent =
      stored.raisedBy === fault.raisedBy &&
      stored.description === fault.description &&
      stored.photoUrls.join() === fault.photoUrls.join() &&
      firstActivity?.text === activityText;
    if (!hasSameContent) throw new Refusal(idTaken('fault'));
    return unchanged(order);
  }
  // Activity is visible with its subject, so reusing a hidden subject's id would expose its activity.
  if (firstActivity) throw new Refusal(idTaken('record'));

  const recipient = byManager ? order.customerId : managersOf(order);
  const notice =
    fault.estCost === null
      ? tell(recipient, order, 'Fault raised', `${act.actor.displayName} ${activityText}`)
      : askAboutRepair(order, act, fault, fault.estCost);
  return {
    order: amend(order, act, { faults: [...order.faults, fault] }, activityText, fault.id),
    notices: [notice],
  };
}

/** Adds the draft fault that a Damaged gate-in opens, unless that record already has its fault. */
export function withDamageDraft(change: Change, act: Act, record: Milestone): Change {
  const { order } = change;
  const opened = order.faults.some((fault) => fault.milestoneId === record.id);
  if (record.condition !== 'damaged' || opened) return change;

  const findings = [...describeMarks(record.marks), record.description].filter(Boolean).join('. ');
  // The record keeps the whole text, so the draft can be cut to a fault's length.
  const description = Array.from(findings || 'Damaged at gate-in')
    .slice(0, LIMITS.textLength)
    .join('');
  const content = { description, photoUrls: record.photoUrls, estCost: null };
  const draft = {
    ...newFault(act.newId(), order, act, content),
    milestoneId: record.id,
    draft: true,
  };
  const alert = 'a draft fault is waiting for you to send on or discard';
  return {
    order: amend(
      order,
      act,
      { faults: [...order.faults, draft] },
      'opened a draft fault',
      draft.id,
    ),
    notices: [...change.notices, tell(managersOf(order), order, 'Damaged at gate-in', alert)],
  };
}
