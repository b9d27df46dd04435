import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { attempt, perform, place, times, toldOf, view } from '../../support/steps';
import { inHours, truckingOrder } from '../../support/yard';
import { badField, refusal, test, wrongState } from '../fixture';

test('a decline needs a reason, which the customer sees with the better time', async ({ yard }) => {
  const { customer, manager } = yard;
  const order = await place(customer);
  const form = { reason: 'No capacity', suggestedTime: inHours(30) };
  expect(await attempt(manager, order, 'decline', { reason: ' ' })).toMatchObject(
    badField('reason'),
  );
  expect(
    await attempt(manager, order, 'decline', { ...form, suggestedTime: inHours(-2) }),
  ).toMatchObject(badField('suggestedTime'));

  await perform(manager, order, 'decline', form);
  expect(await view(customer, order)).toMatchObject({
    status: 'cancelled',
    cancellation: { ...form, declined: true, byName: 'Mona Manager' },
  });
  expect(await toldOf(customer, order)).toEqual(['Order declined']);
});

test('an accepted order can still be declined, and no longer cancelled', async ({ yard }) => {
  const order = await perform(yard.manager, await place(yard.customer), 'accept');
  expect(await attempt(yard.customer, order, 'cancel')).toMatchObject(
    wrongState('Mona Manager already accepted this order'),
  );
  expect((await perform(yard.manager, order, 'decline', { reason: 'Crane down' })).status).toBe(
    'cancelled',
  );
});

test('a customer confirms only the amount that they saw', async ({ yard }) => {
  const { customer, transport } = yard;
  const order = await place(customer, truckingOrder());
  expect(await attempt(transport, order, 'quote', { amount: '1.200' })).toMatchObject(
    badField('amount', 'ambiguous'),
  );
  await perform(transport, order, 'quote', { amount: 800 });
  await perform(transport, order, 'quote', { amount: '850,50' });

  expect(await attempt(customer, order, 'confirm', { amount: '800.00' })).toMatchObject(
    refusal(409, 'amount_changed', 'The quote has changed to $850.50'),
  );
  await times(2, () => perform(customer, order, 'confirm', { amount: '850.50' }));
  expect(await attempt(transport, order, 'quote', { amount: 900 })).toMatchObject(wrongState());
  expect(await view(customer, order)).toMatchObject({ status: 'confirmed', quoteAmount: '850.50' });
  expect(await toldOf(transport, order)).toEqual(['New order', 'Quote accepted']);
});

test('rejecting a quote cancels the order, and the managers are told', async ({ yard }) => {
  const { customer, transport } = yard;
  const order = await perform(transport, await place(customer, truckingOrder()), 'quote', {
    amount: 800,
  });
  expect(await perform(customer, order, 'cancel', { reason: 'Too dear' })).toMatchObject({
    status: 'cancelled',
    cancellation: { declined: false, byId: customer.id, reason: 'Too dear' },
  });
  expect(await toldOf(transport, order)).toEqual(['New order', 'Order cancelled']);
});

test('accepting several gives a result for each, and one refusal stops no other', async ({
  yard,
}) => {
  const { customer, manager } = yard;
  const colleague = await yard.addPerson('container_manager', 'Cole League');
  const [fresh, mine, theirs, cancelled] = await times(4, () => place(customer));
  const trucking = await place(customer, truckingOrder());
  await perform(manager, mine, 'accept');
  await perform(colleague, theirs, 'accept');
  await perform(customer, cancelled, 'cancel');

  const expected = [
    [theirs.id, 'Cole League already accepted this order'],
    [fresh.id, undefined],
    [cancelled.id, 'Cora Customer already cancelled this order'],
    [trucking.id, 'Access denied'],
    [randomUUID(), 'No such order'],
    [mine.id, undefined],
    [fresh.id, undefined],
  ];
  const { results } = await manager.ok('POST', '/orders/accept', {
    ids: expected.map(([id]) => id),
  });
  expect(results.map((result) => [result.id, result.refusal?.message])).toEqual(expected);
  for (const order of [fresh, mine]) {
    expect(await view(customer, order)).toMatchObject({
      status: 'accepted',
      managerId: manager.id,
    });
    expect(await toldOf(customer, order)).toEqual(['Order accepted']);
  }
});
