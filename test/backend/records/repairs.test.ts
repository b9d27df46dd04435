import { expect } from 'vitest';
import { gatedIn } from '../../support/gate-in';
import { attempt, attemptRecord, perform, storyOf, times, toldOf } from '../../support/steps';
import { recordBy } from '../../support/yard';
import { DENIED, refusal, test, wrongState } from '../fixture';

const [APPROVE, REJECT, REPAIRED] = ['approved', 'rejected', 'repaired'].map((status) => ({
  status,
}));
const blocked = (why: string) => refusal(409, 'blocked_by_fault', `Gate-out is blocked: ${why}`);

/** A container in the yard, due for a gate-out, whose repair at 90 waits for the customer. */
async function costedRepair(yard) {
  const { order } = await gatedIn(yard, { opType: 'storage_deliver' });
  const { id } = await perform(yard.manager, order, 'faults', {
    description: 'Bent door',
    estCost: 90,
  });
  return {
    order,
    asCustomer: (update) => yard.customer.call('PATCH', `/faults/${id}`, update),
    asManager: (update) => yard.manager.call('PATCH', `/faults/${id}`, update),
    gateOut: () => attemptRecord(yard.stacker, order, 'gate_out'),
  };
}

test('the gate-out is blocked from the cost, through the approval, until the repair', async ({
  yard,
}) => {
  const { order, asCustomer, asManager, gateOut } = await costedRepair(yard);
  expect(await gateOut()).toMatchObject(
    blocked('“Bent door” is waiting for the customer’s decision'),
  );
  expect(await asManager(REPAIRED)).toMatchObject(wrongState());

  const answer = { ...APPROVE, customerNote: 'Go ahead' };
  expect(await times(2, () => asCustomer(answer))).toMatchObject([
    { body: answer },
    { body: answer },
  ]);
  expect(await gateOut()).toMatchObject(blocked('“Bent door” is approved but not yet repaired'));

  expect((await asManager(REPAIRED)).body).toMatchObject({
    ...REPAIRED,
    estCost: '90.00',
    resolvedAt: expect.any(String),
  });
  expect(await toldOf(yard.manager, order)).toEqual(['New order', 'Repair approved']);
  expect(await toldOf(yard.stacker, order)).toEqual(['New job', 'Gate-out cleared']);
  expect((await toldOf(yard.customer, order)).slice(-2)).toEqual([
    'Repair needs your decision',
    'Fault repaired',
  ]);
  expect((await gateOut()).status).toBe(201);
});

test('a rejection frees the container, and is not taken back', async ({ yard }) => {
  const { asCustomer, asManager, gateOut } = await costedRepair(yard);
  await asCustomer(REJECT);
  expect([await asCustomer(APPROVE), await asManager(REPAIRED)]).toMatchObject([
    wrongState(),
    wrongState(),
  ]);
  expect((await gateOut()).status).toBe(201);
});

test('the container stays while any one fault blocks it', async ({ yard }) => {
  const { order, asCustomer, gateOut } = await costedRepair(yard);
  await perform(yard.manager, order, 'faults', { description: 'Hole', estCost: 10 });
  await asCustomer(REJECT);
  expect(await gateOut()).toMatchObject(blocked('“Hole” is waiting for the customer’s decision'));
  expect(await toldOf(yard.stacker, order)).toEqual(['New job']);
});

test.for([APPROVE, REJECT])(
  'a new cost asks again after the customer has $status',
  async (answer, { yard }) => {
    const { asCustomer, asManager } = await costedRepair(yard);
    await asCustomer({ ...answer, customerNote: 'About the 90' });
    expect(await asManager({ estCost: null })).toMatchObject(wrongState());
    expect((await asManager({ estCost: 70 })).body).toMatchObject({
      status: 'awaiting_customer',
      customerNote: null,
      resolvedAt: null,
    });

    expect(await asCustomer({ ...answer, expectedAmount: '90.00' })).toMatchObject(
      refusal(409, 'amount_changed', 'The repair cost has changed to $70.00'),
    );
    expect((await asCustomer({ ...answer, expectedAmount: '70.00' })).body).toMatchObject(answer);
  },
);

test('an unanswered cost can be withdrawn, and the fault repaired at no charge, for good', async ({
  yard,
}) => {
  const { order, asCustomer, asManager } = await costedRepair(yard);
  expect((await asManager({ estCost: null })).body).toMatchObject({
    status: 'open',
    estCost: null,
  });
  expect(await asCustomer(APPROVE)).toMatchObject(wrongState());

  await asManager(REPAIRED);
  expect((await storyOf(yard.customer, order)).at(-1)).toBe(
    'Mona Manager marked “Bent door” repaired, at no charge',
  );
  for (const update of [{ estCost: 10 }, { estCost: null }, { status: 'open' }]) {
    expect(await asManager(update)).toMatchObject(wrongState('This fault is already repaired'));
  }
});

test('neither side can take the other’s step', async ({ yard }) => {
  const { asCustomer, asManager } = await costedRepair(yard);
  for (const update of [APPROVE, REJECT, { estCost: 90, customerNote: 'Fine by me' }]) {
    expect(await asManager(update)).toMatchObject(DENIED);
  }
  for (const update of [
    { ...APPROVE, estCost: 1 },
    { estCost: null },
    { status: 'open' },
    REPAIRED,
  ]) {
    expect(await asCustomer(update)).toMatchObject(DENIED);
  }
});

test('a gate-out racing a new cost goes through only if it came first', async ({ yard }) => {
  await times(5, async () => {
    const { order, asCustomer, asManager } = await costedRepair(yard);
    await asCustomer(REJECT);
    const form = await recordBy(yard.stacker, 'gate_out');
    const [{ status }] = await Promise.all([
      attempt(yard.stacker, order, 'milestones', form),
      asManager({ estCost: 50 }),
    ]);
    const [before, last] = (await storyOf(yard.manager, order)).slice(-2);
    expect(last).toContain('at $50.00');
    expect(status).toBe(before.includes('recorded the gate-out') ? 201 : 409);
  });
});
