import { expect } from 'vitest';
import { listAll, perform, place, toldOf } from '../../support/steps';
import { yardOrder } from '../../support/yard';
import { test } from '../fixture';

const unread = async (person) => (await person.ok('GET', '/counts/notifications')).unread;

test('notifications come newest first, and are marked read one by one or together', async ({
  ownYard,
}) => {
  const { customer, manager, addPerson } = await ownYard();
  const colleague = await addPerson('container_manager', 'Cole League');
  const older = [await place(customer), await place(customer)];
  const latest = await place(customer, yardOrder({ containerNo: 'CSQU3054383' }));
  const [{ id }] = await listAll(manager, '/notifications');
  await manager.ok('POST', `/notifications/${id}/read`);

  expect(await listAll(manager, '/notifications', { limit: 2 })).toMatchObject([
    {
      orderId: latest.id,
      read: true,
      text: 'CSQU 305438 3 (GT-10003): Cora Customer ordered empty storage',
    },
    { orderId: older[1].id, read: false },
    { orderId: older[0].id, read: false },
  ]);
  expect(await unread(manager)).toBe(2);
  await manager.ok('POST', '/notifications/read');
  expect([await unread(manager), await unread(colleague)]).toEqual([0, 3]);
});

test('the list fills with the toggle off', async ({ yard }) => {
  await yard.manager.ok('PATCH', '/users/me', { notificationsEnabled: false });
  expect(await toldOf(yard.manager, await place(yard.customer))).toEqual(['New order']);
});

test.for(['🚚', '\u0001', '"'])(
  'the longest name and reason, all of %j, reach the socket whole',
  async (character, { yard }) => {
    const manager = await yard.addPerson('container_manager', character.repeat(80));
    const order = await place(yard.customer);
    const line = await yard.customer.listen();
    const reason = character.repeat(500);
    await perform(manager, order, 'decline', { reason });
    await yard.caughtUp(line);
    expect(line.events.find(({ notification }) => notification).notification.text).toContain(
      reason,
    );
  },
);
