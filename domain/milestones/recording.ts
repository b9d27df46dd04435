import { withDamageDraft } from '../faults/raising';
import { type Act, amend, type Change, type Notice, tell, unchanged } from '../orders/change';
import type { Order } from '../orders/order';
import { drives, managersOf, manages, maySee } from '../orders/visibility';
import { fieldValue, formValue } from '../reading';
import {
  ACCESS_DENIED,
  idTaken,
  invalid,
  type Objection,
  Refusal,
  refuseOn,
  wrongState,
} from '../refusal';
import { readReason } from '../text';
import { CONDITION_NAMES, MILESTONE_NAMES, ROLE_NAMES, theMilestone } from '../words';
import { asFirstRecorded, type Endorsement, type Milestone, type MilestoneType } from './milestone';
import { ownPhotos, type OwnUploads, readRecordForm, type RecordForm } from './record-form';
import { driverRoleFor, nextMilestone, standingRecords } from './sequence';
import { timeProblem } from './timing';
import { objectionToRecording } from './turns';

export function endorse({ actor, now }: Act, typedReason: string): Endorsement {
  const reason = fieldValue('reason', readReason(typedReason));
  return { byId: actor.id, byName: actor.displayName, at: now, reason };
}

function milestoneFrom(order: Order, act: Act, form: RecordForm, uploads: OwnUploads): Milestone {
  return {
    id: form.id,
    orderId: order.id,
    type: form.type,
    ...formValue(readRecordForm(form)),
    photos: ownPhotos(form, uploads),
    receivedAt: act.now,
    recordedBy: act.actor.id,
    recordedByName: act.actor.displayName,
    corrections: [],
    setAside: null,
  };
}

function contentOf(record: Milestone): string {
  return JSON.stringify([
    [record.type, record.occurredAt, record.condition, record.description],
    [record.sealNo, record.truckPlate, record.yardSlot],
    record.photos.map(({ url, label, source }) => [url, label, source]),
    record.marks.map(({ face, kind, photoIndex }) => [face, kind, photoIndex]),
  ]);
}

/**
 * Whether the author has sent this very record before. It is asked ahead of access, because a
 * driver whose answer was lost may have been replaced since.
 */
function isRepeat(order: Order, act: Act, form: RecordForm, uploads: OwnUploads): boolean {
  const stored = order.milestones.find((milestone) => milestone.id === form.id);
  if (!stored) return false;
  if (stored.recordedBy !== act.actor.id) {
    throw new Refusal(maySee(act.actor, order) ? idTaken('record') : ACCESS_DENIED);
  }
  if (contentOf(asFirstRecorded(stored)) !== contentOf(milestoneFrom(order, act, form, uploads))) {
    throw new Refusal(idTaken('record'));
  }
  return true;
}

function objectionToRecord(order: Order, act: Act, form: RecordForm): Objection | null {
  const occurredAt = timeProblem(form.occurredAt, standingRecords(order).at(-1), act.now);
  return (
    objectionToRecording(order, act.actor, form.type) ??
    (occurredAt ? invalid({ occurredAt }) : null)
  );
}

export function askForDriver(order: Order, type: MilestoneType): Notice {
  const role = ROLE_NAMES[driverRoleFor(type)].toLowerCase();
  return tell(managersOf(order), order, 'Needs driver', `${theMilestone(type)} needs a ${role}`);
}

function callNextDriver(order: Order): Notice[] {
  const next = nextMilestone(order);
  if (!next) return [];
  return order.driverId
    ? [tell(order.driverId, order, 'Your turn', `ready for ${theMilestone(next)}`)]
    : [askForDriver(order, next)];
}

export function recordMilestone(
  order: Order,
  act: Act,
  form: RecordForm,
  uploads: OwnUploads,
): Change {
  if (isRepeat(order, act, form, uploads)) return unchanged(order);
  refuseOn(objectionToRecord(order, act, form));

  const record = milestoneFrom(order, act, form, uploads);
  const condition = record.condition ? `, condition ${CONDITION_NAMES[record.condition]}` : '';
  const deed = `recorded ${theMilestone(record.type)}${condition}`;
  const next = amend(order, act, { milestones: [...order.milestones, record] }, deed, record.id);
  const title = `${MILESTONE_NAMES[record.type]} recorded`;
  const notices = [
    tell(order.customerId, order, title, `${act.actor.displayName} ${deed}`),
    ...callNextDriver(next),
  ];
  return withDamageDraft({ order: next, notices }, act, record);
}

/** Keeps a record that the sequence will not take, so that a manager can still weigh it. */
export function handInRecord(
  order: Order,
  act: Act,
  form: RecordForm & { reason: string },
  uploads: OwnUploads,
): Change {
  const { actor } = act;
  if (isRepeat(order, act, form, uploads)) return unchanged(order);
  if (
    !manages(actor, order) &&
    !drives(actor, order) &&
    !order.formerDriverIds.includes(actor.id)
  ) {
    throw new Refusal(ACCESS_DENIED);
  }
  if (!objectionToRecord(order, act, form)) {
    throw new Refusal(wrongState('This record can go on the timeline now. Retry it instead'));
  }

  const record = {
    ...milestoneFrom(order, act, form, uploads),
    setAside: endorse(act, form.reason),
  };
  const deed = `handed in a record of ${theMilestone(record.type)}`;
  return {
    order: amend(order, act, { milestones: [...order.milestones, record] }, deed, record.id),
    notices: [tell(managersOf(order), order, 'Record handed in', `${actor.displayName} ${deed}`)],
    officeOnly: true,
  };
}
