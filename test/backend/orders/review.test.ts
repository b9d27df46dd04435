import { expect } from 'vitest';
import { idsOf, listAll, perform, place, record, view } from '../../support/steps';
import { inHours, truckingOrder, yardOrder } from '../../support/yard';
import { test } from '../fixture';

const reviewOf = ({ manager }, order) => manager.ok('GET', `/orders/${order.id}/review`);

/** The order's flags, which its Inbox card and its review must agree on. */
async function flagsOf(yard, order) {
  const { flags } = await reviewOf(yard, order);
  expect(await listAll(yard.manager, '/inbox', { q: order.reference })).toMatchObject([{ flags }]);
  return Object.fromEntries(flags.map(({ kind, orderId }) => [kind, orderId]));
}

test('a wrong check digit and a past time are flagged, and the order can be accepted', async ({
  yard,
}) => {
  const order = await place(
    yard.customer,
    yardOrder({ containerNo: 'ABCD1234567', plannedTime: inHours(-0.5) }),
  );
  expect(await flagsOf(yard, order)).toEqual({ check_digit: null, overdue: null });
  expect((await perform(yard.manager, order, 'accept')).status).toBe('accepted');
});

test('flags follow another order for the same container, which the customer never learns of', async ({
  yard,
}) => {
  const { manager, stacker } = yard;
  const earlier = await yard.assignedOrder();
  const newcomer = await yard.addPerson('customer', 'Nia Newcomer');
  const order = await place(newcomer, yardOrder({ containerNo: earlier.containerNo }));
  expect(await flagsOf(yard, order)).toEqual({ open_order: earlier.id });
  expect(JSON.stringify([order, await view(newcomer, order)])).not.toMatch(
    new RegExp(`${earlier.id}|${earlier.reference}`),
  );

  const gateIn = await record(stacker, earlier, 'gate_in', { condition: 'damaged' });
  expect(await flagsOf(yard, order)).toEqual({ in_yard: earlier.id, past_damage: earlier.id });

  await perform(manager, earlier, 'release', { releasedAt: inHours(0) });
  expect(await flagsOf(yard, order)).toEqual({ past_damage: earlier.id });

  await perform(manager, earlier, `milestones/${gateIn.id}/correct`, {
    condition: 'dirty',
    reason: 'Only mud',
  });
  expect(await flagsOf(yard, order)).toEqual({});
});

test('of two waiting orders for one container, both are flagged until one is cancelled', async ({
  yard,
}) => {
  const form = yardOrder();
  const [first, second] = [await place(yard.customer, form), await place(yard.customer, form)];
  expect(await flagsOf(yard, first)).toEqual({ open_order: second.id });
  await perform(yard.customer, second, 'cancel');
  expect(await flagsOf(yard, first)).toEqual({});
});

test('the review gives the customer’s contact, and those past orders that this manager may see', async ({
  yard,
}) => {
  const regular = await yard.addPerson('customer', 'Reg Regular');
  const [oldest, older] = [await place(regular), await place(regular)];
  await place(regular, truckingOrder());
  const review = await reviewOf(yard, await place(regular));
  expect(review.contact).toEqual({ email: regular.user.email, phone: null });
  expect(idsOf(review.pastOrders)).toEqual(idsOf([older, oldest]));
});

test('arrivals are counted by the hours of the yard’s own day, also when that has 25', async ({
  ownYard,
}) => {
  const now = () => '2027-10-01T00:00:00.000Z';
  const yard = await ownYard({ env: { TIME_ZONE: 'Europe/Berlin' }, outside: { now } });
  const plan = (time: string, form = yardOrder) =>
    place(yard.customer, form({ plannedTime: `2027-${time}` }));
  const order = await plan('10-31T00:00:00+02:00');
  for (const sameDay of ['02:30:00+02:00', '02:30:00+01:00', '23:59:00+01:00'])
    await plan(`10-31T${sameDay}`);
  await plan('10-30T23:59:00+02:00');
  await plan('11-01T00:00:00+01:00');
  await plan('10-31T12:00:00+01:00', truckingOrder);
  await perform(yard.customer, await plan('10-31T12:00:00+01:00'), 'cancel');

  expect(await reviewOf(yard, order)).toMatchObject({
    plannedHour: 0,
    arrivalsByHour: Object.assign(Array(24).fill(0), { 0: 1, 2: 2, 23: 1 }),
  });
});
