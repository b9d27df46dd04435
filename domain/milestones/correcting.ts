import { withDamageDraft } from '../faults/raising';
import { type Act, amend, type Change, type Notice, tell, unchanged } from '../orders/change';
import type { Order } from '../orders/order';
import { manages } from '../orders/visibility';
import type { Viewer } from '../people';
import { type FormReading, formValue, readChoice, readForm } from '../reading';
import {
  ACCESS_DENIED,
  invalid,
  notFound,
  type Objection,
  Refusal,
  refuseOn,
  wrongState,
} from '../refusal';
import { readText } from '../text';
import type { Instant } from '../time';
import { FACT_NAMES, MILESTONE_NAMES, theMilestone } from '../words';
import { type Fact, FACTS, type Milestone, type RecordFacts } from './milestone';
import { readTag } from './record-form';
import { askForDriver, endorse } from './recording';
import { standingRecords } from './sequence';
import { correctedTimeProblem } from './timing';

export type CorrectionForm = Partial<RecordFacts> & { reason: string };

export function correctableFacts(record: Pick<Milestone, 'type'>): Fact[] {
  return record.type === 'gate_in' ? FACTS : ['occurredAt'];
}

export function objectionToCorrecting(
  order: Order,
  viewer: Viewer,
  record: Milestone,
): Objection | null {
  if (!manages(viewer, order)) return ACCESS_DENIED;
  return record.setAside ? wrongState(`${record.setAside.byName} set this record aside`) : null;
}

export function objectionToSettingAside(
  order: Order,
  viewer: Viewer,
  record: Milestone,
): Objection | null {
  const objection = objectionToCorrecting(order, viewer, record);
  if (objection) return objection;
  if (order.releasedAt) return wrongState('The container has been released since this record');
  return standingRecords(order).at(-1)?.id === record.id
    ? null
    : wrongState('Only the latest record can be set aside');
}

/** The record's facts as they would stand after the correction. */
export function readCorrectedFacts(
  order: Order,
  record: Milestone,
  corrected: Partial<RecordFacts>,
  now: Instant,
): FormReading<RecordFacts> {
  const facts = { ...record, ...corrected };
  const problem = correctedTimeProblem(order, record.id, facts.occurredAt, now);
  return readForm<RecordFacts>({
    occurredAt: problem ? { problem } : { value: facts.occurredAt },
    condition: record.condition
      ? readChoice(facts.condition, 'Choose the condition')
      : { value: facts.condition },
    description: readText(facts.description),
    sealNo: readTag(facts.sealNo),
    truckPlate: readTag(facts.truckPlate),
    yardSlot: readTag(facts.yardSlot),
  });
}

function recordForManager(order: Order, viewer: Viewer, milestoneId: string): Milestone {
  if (!manages(viewer, order)) throw new Refusal(ACCESS_DENIED);
  const record = order.milestones.find((milestone) => milestone.id === milestoneId);
  if (!record) throw new Refusal(notFound('record'));
  return record;
}

function replacing(order: Order, record: Milestone): Milestone[] {
  return order.milestones.map((milestone) => (milestone.id === record.id ? record : milestone));
}

function pickFacts(source: RecordFacts, facts: Fact[]): Partial<RecordFacts> {
  return Object.fromEntries(facts.map((fact) => [fact, source[fact]]));
}

export function correctRecord(
  order: Order,
  act: Act,
  milestoneId: string,
  { reason, ...corrected }: CorrectionForm,
): Change {
  const stored = recordForManager(order, act.actor, milestoneId);
  refuseOn(objectionToCorrecting(order, act.actor, stored));
  const endorsement = endorse(act, reason);
  const facts = formValue(readCorrectedFacts(order, stored, corrected, act.now));
  const changed = FACTS.filter((fact) => facts[fact] !== stored[fact]);
  if (changed.length === 0) return unchanged(order);
  const fixed = changed.find((fact) => !correctableFacts(stored).includes(fact));
  if (fixed)
    throw new Refusal(invalid({ [fixed]: 'Only the time of this record can be corrected' }));

  const before = pickFacts(stored, changed);
  const after = pickFacts(facts, changed);
  const corrections = [...stored.corrections, { ...endorsement, before, after }];
  const record = { ...stored, ...after, corrections };
  const names = changed.map((fact) => FACT_NAMES[fact].toLowerCase()).join(', ');
  const deed = `corrected ${theMilestone(record.type)} (${names})`;
  const title = `${MILESTONE_NAMES[record.type]} corrected`;
  const change = {
    order: amend(order, act, { milestones: replacing(order, record) }, deed, record.id),
    notices: [tell(order.customerId, order, title, `${act.actor.displayName} ${deed}`)],
  };
  return after.condition ? withDamageDraft(change, act, record) : change;
}

export function setRecordAside(
  order: Order,
  act: Act,
  milestoneId: string,
  reason: string,
): Change {
  const stored = recordForManager(order, act.actor, milestoneId);
  if (stored.setAside?.byId === act.actor.id) return unchanged(order);
  refuseOn(objectionToSettingAside(order, act.actor, stored));

  const milestones = replacing(order, { ...stored, setAside: endorse(act, reason) });
  const faults = order.faults.filter((fault) => !(fault.draft && fault.milestoneId === stored.id));
  const name = theMilestone(stored.type);
  const next = amend(order, act, { milestones, faults }, `set aside ${name}`, stored.id);
  const inform = (userId: string): Notice =>
    tell(userId, order, 'Record set aside', `${name} is to be recorded again`);
  const call = next.driverId ? inform(next.driverId) : askForDriver(order, stored.type);
  return { order: next, notices: [inform(order.customerId), call] };
}
