import { timeProblem } from '../milestones/timing';
import { type FormReading, formValue, readForm } from '../reading';
import { refuseOn } from '../refusal';
import { readOptionalText } from '../text';
import type { Instant } from '../time';
import { type Act, amend, type Change, tell, unchanged } from './change';
import type { Order, OrderSummary } from './order';
import { objectionTo } from './permissions';
import { manages } from './visibility';

export interface ReleaseForm {
  releasedAt: Instant;
  note?: string | null;
}

export function readReleaseForm(
  { gateInAt }: Pick<OrderSummary, 'gateInAt'>,
  form: ReleaseForm,
  now: Instant,
): FormReading<Required<ReleaseForm>> {
  const gateIn = gateInAt ? ({ type: 'gate_in', occurredAt: gateInAt } as const) : undefined;
  const problem = timeProblem(form.releasedAt, gateIn, now);
  return readForm<Required<ReleaseForm>>({
    releasedAt: problem ? { problem } : { value: form.releasedAt },
    note: readOptionalText(form.note),
  });
}

export function releaseContainer(order: Order, act: Act, form: ReleaseForm): Change {
  if (manages(act.actor, order) && order.releasedAt === form.releasedAt) return unchanged(order);
  refuseOn(objectionTo('release', order, act.actor));

  const { releasedAt, note } = formValue(readReleaseForm(order, form, act.now));
  return {
    order: amend(order, act, { releasedAt, releaseNote: note }, 'released the container'),
    notices: [
      tell(order.customerId, order, 'Container released', 'your container has left the yard'),
    ],
  };
}
