import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { gatedIn } from '../../support/gate-in';
import { attempt, listAll, perform, place, times, toldOf, view } from '../../support/steps';
import { badField, DENIED, refusal, test, wrongState } from '../fixture';

async function draftOn(yard, facts = {}) {
  const { order, gateIn } = await gatedIn(yard, { condition: 'damaged', ...facts });
  const [draft] = (await view(yard.manager, order)).faults;
  return { order, gateIn, draft, path: `/faults/${draft.id}` };
}

test('a customer’s fault is open, has no cost, and reaches the managers with its photo', async ({
  yard,
}) => {
  const { customer, manager } = yard;
  const order = await yard.assignedOrder();
  const form = { description: 'Door will not shut', photoUrls: [await customer.upload()] };
  expect(await attempt(customer, order, 'faults', { ...form, estCost: 0 })).toMatchObject(DENIED);
  expect(await attempt(customer, order, 'faults', { description: ' ' })).toMatchObject(
    badField('description'),
  );

  const fault = await perform(customer, order, 'faults', form);
  expect(fault).toMatchObject({ ...form, status: 'open', estCost: null, raisedRole: 'customer' });
  expect(await view(manager, order)).toMatchObject({ faults: [fault], faultToHandle: true });
  expect(await toldOf(manager, order)).toEqual(['New order', 'Fault raised']);
  expect((await manager.call('GET', form.photoUrls[0])).status).toBe(200);
});

test.for([
  [undefined, 'open', null],
  ['', 'open', null],
  [0, 'awaiting_customer', '0.00'],
  ['1 200,5', 'awaiting_customer', '1200.50'],
])('a manager’s fault with the cost %j is %s', async ([typed, status, estCost], { yard }) => {
  const order = await yard.assignedOrder();
  await perform(yard.manager, order, 'faults', { description: 'Dent', estCost: typed });
  expect(await view(yard.customer, order)).toMatchObject({
    faults: [{ status, estCost }],
    repairToAnswer: estCost !== null,
  });
});

test('a fault sent again is one fault, and its id is good for no other', async ({ yard }) => {
  const { manager } = yard;
  const order = await yard.assignedOrder();
  const form = { id: randomUUID(), description: 'Dent', estCost: 50 };
  const [fault] = await times(5, () => perform(manager, order, 'faults', form));

  const taken = refusal(409, 'id_taken');
  expect(await attempt(manager, order, 'faults', { ...form, estCost: 60 })).toMatchObject(taken);
  expect(await attempt(manager, await yard.assignedOrder(), 'faults', form)).toMatchObject(taken);
  expect((await view(manager, order)).faults).toEqual([fault]);
});

test('a retry succeeds after the fault’s cost has changed', async ({ yard }) => {
  const { manager } = yard;
  const order = await yard.assignedOrder();
  const form = { id: randomUUID(), description: 'Dent', estCost: 50 };
  await perform(manager, order, 'faults', form);
  const updatedFault = await manager.ok('PATCH', `/faults/${form.id}`, { estCost: 60 });

  expect(await perform(manager, order, 'faults', form)).toEqual(updatedFault);
});

test('a retry that omits the initial cost is rejected with id_taken', async ({ yard }) => {
  const order = await yard.assignedOrder();
  const form = { id: randomUUID(), description: 'Dent' };
  await perform(yard.manager, order, 'faults', { ...form, estCost: 50 });

  expect(await attempt(yard.manager, order, 'faults', form)).toMatchObject(
    refusal(409, 'id_taken'),
  );
});

test('the activity states the cost that a fault was raised with', async ({ yard }) => {
  const order = await yard.assignedOrder();
  await perform(yard.manager, order, 'faults', { description: 'Dent', estCost: 50 });

  const { activity } = await view(yard.customer, order);
  expect(activity.at(-1).text).toBe('raised the fault “Dent” at $50.00');
});

test('a retry finds its fault after the order was declined, when a new one is refused', async ({
  yard,
}) => {
  const { customer, manager } = yard;
  const order = await perform(manager, await place(customer), 'accept');
  const form = { id: randomUUID(), description: 'Dent' };
  const fault = await perform(customer, order, 'faults', form);
  await perform(manager, order, 'decline', { reason: 'Full' });
  expect(await perform(customer, order, 'faults', form)).toEqual(fault);
  expect(await attempt(customer, order, 'faults', { description: 'Rust' })).toMatchObject(
    wrongState(),
  );
});

test('a Damaged gate-in opens a draft, filled in from its marks, photos and description', async ({
  yard,
}) => {
  const marks = [
    { face: 'left', kind: 'dent' },
    { face: 'doors', kind: 'missing_part' },
    { face: 'left', kind: 'rust' },
  ];
  const { gateIn, draft } = await draftOn(yard, { marks, description: 'Came like this' });
  expect(draft).toMatchObject({
    status: 'open',
    draft: true,
    description: 'Doors: missing part. Left side: dent, rust. Came like this',
    photoUrls: gateIn.photoUrls,
  });
});

test.for(['good', 'dirty'])('a %s gate-in opens no fault', async (condition, { yard }) => {
  const { order } = await gatedIn(yard, { condition });
  expect((await view(yard.manager, order)).faults).toEqual([]);
});

test('customers and drivers find no trace of a draft, before or after it is discarded', async ({
  yard,
}) => {
  const { order, draft, path } = await draftOn(yard);
  const trace = new RegExp(`${draft.id}|draft fault|"faultToHandle":true`);
  const allSeenBy = async (person) =>
    JSON.stringify([
      await view(person, order),
      await listAll(person, '/orders'),
      await listAll(person, '/notifications'),
    ]);
  const seenOutside = async () =>
    (await allSeenBy(yard.customer)) + (await allSeenBy(yard.stacker));

  expect(await allSeenBy(yard.admin)).toMatch(trace);
  expect(await seenOutside()).not.toMatch(trace);
  await yard.manager.ok('DELETE', path);
  expect(await seenOutside()).not.toMatch(trace);
  expect(await view(yard.manager, order)).toMatchObject({ faults: [], faultToHandle: false });
});

test.for([
  [{ draft: false }, 'open', 'Fault raised'],
  [{ draft: false, estCost: '75' }, 'awaiting_customer', 'Repair needs your decision'],
])(
  'a draft sent on with %j is %s, and can no longer be discarded',
  async ([update, status, news], { yard }) => {
    const { order, path } = await draftOn(yard);
    await times(2, () => yard.manager.ok('PATCH', path, update));
    expect(await yard.manager.call('DELETE', path)).toMatchObject(wrongState());
    expect((await view(yard.customer, order)).faults).toMatchObject([{ status, draft: false }]);
    expect((await toldOf(yard.customer, order)).slice(-2)).toEqual(['Gate-in recorded', news]);
  },
);
