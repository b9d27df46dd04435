import { attempt, record } from './steps';
import { yardOrder } from './yard';

/** An order whose stacker driver has recorded the gate-in, and what its manager can do to that. */
export async function gatedIn(yard, { opType = 'empty_storage', ...facts } = {}) {
  const order = await yard.assignedOrder(yardOrder({ opType }));
  const gateIn = await record(yard.stacker, order, 'gate_in', facts);
  const change =
    (action: string) =>
    (form = {}) =>
      attempt(yard.manager, order, `milestones/${gateIn.id}/${action}`, {
        reason: 'Checked on site',
        ...form,
      });
  return { order, gateIn, correct: change('correct'), setAside: change('set-aside') };
}
