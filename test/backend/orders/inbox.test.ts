import { expect } from 'vitest';
import { idsOf, listAll, perform, place, record, times } from '../../support/steps';
import { inHours, truckingOrder, yardOrder } from '../../support/yard';
import { test } from '../fixture';

const inbox = async (manager, query = {}) => idsOf(await listAll(manager, '/inbox', query));

async function expectSegments(manager, fresh, needingDriver) {
  expect(await inbox(manager, { segment: 'new' })).toEqual(idsOf(fresh));
  expect(await inbox(manager, { segment: 'needs_driver' })).toEqual(idsOf(needingDriver));
  expect(await manager.ok('GET', '/counts/inbox')).toEqual({
    new: fresh.length,
    needs_driver: needingDriver.length,
  });
}

test('a yard order is New, then Needs driver until it has every driver', async ({ ownYard }) => {
  const { customer, manager, transport, stacker, trucker } = await ownYard();
  const order = await place(customer, yardOrder({ opType: 'storage_deliver' }));
  await perform(customer, await place(customer), 'cancel');
  await expectSegments(manager, [order], []);
  await expectSegments(transport, [], []);

  await perform(manager, order, 'accept');
  for (const driver of [stacker, trucker]) {
    await expectSegments(manager, [], [order]);
    await perform(manager, order, 'assign', { driverId: driver.id });
  }
  await expectSegments(manager, [], []);
});

test('a trucking order leaves the Inbox while its quote is with the customer', async ({
  ownYard,
}) => {
  const { customer, transport } = await ownYard();
  const order = await place(customer, truckingOrder());
  await expectSegments(transport, [order], []);
  await perform(transport, order, 'quote', { amount: 800 });
  await expectSegments(transport, [], []);
  await perform(customer, order, 'confirm', { amount: 800 });
  await expectSegments(transport, [], [order]);
  await perform(transport, order, 'decline', { reason: 'No truck' });
  await expectSegments(transport, [], []);
});

test('the Inbox sorts by planned time or by longest waiting, and filters', async ({ ownYard }) => {
  const { customer, manager } = await ownYard();
  const order = async (hours: number, more = {}) =>
    (await place(customer, yardOrder({ plannedTime: inHours(hours), ...more }))).id;
  const later = await order(50, { opType: 'loaded_storage' });
  const overdue = await order(-0.5, { opType: 'loaded_storage', containerType: '40HQ' });
  const soon = await order(3, { containerType: '40HQ' });

  expect(await inbox(manager)).toEqual([overdue, soon, later]);
  expect(await inbox(manager, { sort: 'waiting', limit: 2 })).toEqual([later, overdue, soon]);
  expect(await inbox(manager, { opType: 'loaded_storage' })).toEqual([overdue, later]);
  expect(await inbox(manager, { containerType: '40HQ' })).toEqual([overdue, soon]);
  expect(await inbox(manager, { containerType: '40HQ', opType: 'empty_storage' })).toEqual([soon]);
});

test('paging skips and repeats nothing when times tie and the first page is accepted meanwhile', async ({
  ownYard,
}) => {
  const { customer, manager } = await ownYard();
  const plannedTime = inHours(4);
  const placed = await times(60, () => place(customer, yardOrder({ plannedTime })));

  const first = await manager.ok('GET', '/inbox');
  await manager.ok('POST', '/orders/accept', { ids: idsOf(first.items) });
  const second = await manager.ok('GET', `/inbox?cursor=${first.nextCursor}`);

  expect([first.items.length, second.nextCursor]).toEqual([50, null]);
  expect(idsOf([...first.items, ...second.items]).sort()).toEqual(idsOf(placed).sort());
  expect(await manager.ok('GET', '/counts/inbox')).toEqual({ new: 10, needs_driver: 50 });
});

test('the Orders list is newest first, and divides into Active, In yard and Closed', async ({
  ownYard,
}) => {
  const { customer, manager, stacker, admin, assignedOrder } = await ownYard();
  const waiting = await place(customer);
  const cancelled = await perform(customer, await place(customer), 'cancel');
  const [stored, released] = [await assignedOrder(), await assignedOrder()];
  const toDeliver = await assignedOrder(yardOrder({ opType: 'storage_deliver' }));
  for (const order of [stored, released, toDeliver]) await record(stacker, order, 'gate_in');
  await perform(manager, released, 'release', { releasedAt: inHours(0) });

  for (const person of [customer, manager, admin]) {
    const list = async (query) => idsOf(await listAll(person, '/orders', { ...query, limit: 1 }));
    expect(await list({ shelf: 'active' })).toEqual(idsOf([toDeliver, waiting]));
    expect(await list({ shelf: 'in_yard' })).toEqual(idsOf([toDeliver, stored]));
    expect(await list({ shelf: 'closed' })).toEqual(idsOf([released, cancelled]));
    expect(await list({ status: 'completed' })).toEqual(idsOf([released, stored]));
    expect(await list({ status: '', q: '' })).toHaveLength(5);
    expect(await person.ok('GET', '/counts/orders')).toEqual({ active: 2, in_yard: 2 });
  }
});
