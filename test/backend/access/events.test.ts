import { expect } from 'vitest';
import { gatedIn } from '../../support/gate-in';
import { attempt, perform, place, record, view } from '../../support/steps';
import { recordBy, truckingOrder } from '../../support/yard';
import { test as base } from '../fixture';

const test = base.extend({
  /** Everyone listens on a second server. `heard` gives what each has heard since it was last asked. */
  audience: [
    async ({ yard }, provide) => {
      const { customer, manager, transport, stacker, trucker, admin } = yard;
      const stranger = await yard.addPerson('customer', 'Stan Stranger');
      const relief = await yard.addPerson('stacker_driver', 'Rex Relief');
      const people = { customer, manager, transport, stacker, trucker, admin, stranger, relief };
      const { url } = await yard.addServer();
      const lines = await Promise.all(
        Object.entries(people).map(async ([name, person]) => ({
          name,
          ...(await person.at(url).listen()),
        })),
      );
      const gist = (event) => event.status ?? event.notification.title;

      async function heard() {
        await yard.caughtUp(...lines);
        const hearers = lines.filter(({ events }) => events.length > 0);
        return Object.fromEntries(
          hearers.map(({ name, events }) => [name, events.splice(0).map(gist)]),
        );
      }
      await provide({ heard, relief });
    },
    { scope: 'file' },
  ],
});

test.beforeEach(async ({ audience }) => void (await audience.heard()));

test('each change reaches those who may see the order, and each notification its addressee', async ({
  yard,
  audience: { heard },
}) => {
  const order = await place(yard.customer);
  expect(await heard()).toEqual({
    customer: ['submitted'],
    admin: ['submitted'],
    manager: ['submitted', 'New order'],
  });

  await perform(yard.manager, order, 'accept', { driverId: yard.stacker.id });
  expect(await heard()).toEqual({
    customer: ['assigned', 'Order accepted', 'Driver assigned'],
    stacker: ['assigned', 'New job'],
    manager: ['assigned'],
    admin: ['assigned'],
  });

  await place(yard.customer, truckingOrder());
  expect(Object.keys(await heard())).toEqual(['customer', 'transport', 'admin']);
});

test('a repeat and a refusal reach nobody', async ({ yard, audience: { heard } }) => {
  const order = await yard.assignedOrder();
  await heard();
  await perform(yard.manager, order, 'accept');
  await attempt(yard.customer, order, 'cancel');
  expect(await heard()).toEqual({});
});

test('a replaced driver is told so, and hears nothing more of the order', async ({
  yard,
  audience: { heard, relief },
}) => {
  const order = await yard.assignedOrder();
  await heard();
  await perform(yard.manager, order, 'assign', { driverId: relief.id });
  await record(relief, order, 'gate_in');
  expect(await heard()).toMatchObject({
    stacker: ['Job withdrawn'],
    relief: ['assigned', 'New job', 'completed'],
  });
});

test('only the office hears of a discarded draft or a handed-in record', async ({
  yard,
  audience: { heard },
}) => {
  const { manager, stacker } = yard;
  const { order } = await gatedIn(yard, { condition: 'damaged' });
  await heard();
  await manager.ok('DELETE', `/faults/${(await view(manager, order)).faults[0].id}`);
  await perform(
    stacker,
    order,
    'hand-ins',
    await recordBy(stacker, 'gate_in', { reason: 'Second phone' }),
  );
  expect(Object.keys(await heard())).toEqual(['manager', 'admin']);
});

test('a manager whose role is changed hears of no later order', async ({ yard }) => {
  const leaver = await yard.addPerson('container_manager', 'Lee Leaver');
  const line = await leaver.listen();
  await yard.admin.ok('PATCH', `/users/${leaver.id}`, { role: 'customer' });
  const again = await leaver.listen();
  await place(yard.customer);
  expect([await line.closed, await again.closed]).toEqual([4401, 4401]);
  expect([...line.events, ...again.events]).toEqual([]);
});

test('a change to the price table reaches customers', async ({ ownYard }) => {
  const yard = await ownYard();
  const line = await yard.customer.listen();
  await yard.admin.ok('DELETE', '/price-rules/40HQ/empty_storage');
  await expect.poll(() => line.events, { timeout: 20_000 }).toContainEqual({ type: 'prices' });
});
