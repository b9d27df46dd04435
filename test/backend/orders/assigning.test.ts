import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  attempt,
  idsOf,
  listAll,
  perform,
  place,
  record,
  times,
  toldOf,
  view,
} from '../../support/steps';
import { inHours, truckingOrder, yardOrder } from '../../support/yard';
import { badField, DENIED, test, wrongState } from '../fixture';

const pickup = (more = {}) => yardOrder({ opType: 'pickup_distribute', ...more });

test('accepting with drivers saves as a whole or not at all', async ({ yard }) => {
  const { customer, manager, stacker, trucker } = yard;
  const order = await place(customer, pickup());
  const withStacker = (stacker_driver: string) =>
    attempt(manager, order, 'accept', { drivers: { truck_driver: trucker.id, stacker_driver } });

  for (const unfit of [trucker.id, customer.id, randomUUID()]) {
    expect(await withStacker(unfit)).toMatchObject(badField('driverId'));
  }
  expect(await view(manager, order)).toEqual(order);
  expect([...(await toldOf(customer, order)), ...(await toldOf(trucker, order))]).toEqual([]);

  const taps = await times(3, () => withStacker(stacker.id));
  expect(taps).toMatchObject(Array(3).fill({ body: { status: 'assigned', driverId: trucker.id } }));
  expect(await toldOf(customer, order)).toEqual([
    'Order accepted',
    'Driver assigned',
    'Driver assigned',
  ]);
  expect(await toldOf(stacker, order)).toEqual(['New job']);
});

test('an order takes no driver of a role that it does not need', async ({ yard }) => {
  expect(
    await attempt(yard.manager, await yard.assignedOrder(), 'assign', {
      driverId: yard.trucker.id,
    }),
  ).toMatchObject(badField('driverId', 'needs no truck driver'));
});

test('a replaced driver is told and loses the job, and the new one gets it', async ({ yard }) => {
  const { manager, stacker } = yard;
  const relief = await yard.addPerson('stacker_driver', 'Rex Relief');
  const order = await yard.assignedOrder(yardOrder({ opType: 'storage_deliver' }));
  const [photo] = (await record(stacker, order, 'gate_in')).photoUrls;
  await times(2, () => perform(manager, order, 'assign', { driverId: relief.id }));

  expect(await toldOf(stacker, order)).toEqual(['New job', 'Job withdrawn']);
  expect(await toldOf(relief, order)).toEqual(['New job']);
  expect(idsOf(await listAll(relief, '/jobs'))).toEqual([order.id]);
  for (const list of ['/jobs', '/orders'])
    expect(idsOf(await listAll(stacker, list))).not.toContain(order.id);
  for (const path of [`/orders/${order.id}`, `/orders/${order.id}/receipt`, photo]) {
    expect(await stacker.call('GET', path)).toMatchObject(DENIED);
    expect((await relief.call('GET', path)).status).toBe(200);
  }
});

test('a driver whose work is done stays on the order', async ({ yard }) => {
  const order = await yard.assignedOrder(pickup());
  await record(yard.trucker, order, 'station_pickup');
  expect(
    await attempt(yard.manager, order, 'assign', { drivers: { truck_driver: null } }),
  ).toMatchObject(wrongState());
});

test.for([
  ['yard', 'accepted', 'manager', pickup()],
  ['trucking', 'confirmed', 'transport', truckingOrder()],
] as const)(
  'a %s order without its last driver is %s again, and can be declined',
  async ([, status, who, form], { yard }) => {
    const order = await yard.assignedOrder(form);
    const decline = () => attempt(yard[who], order, 'decline', { reason: 'No-show' });
    expect(await decline()).toMatchObject(wrongState());

    const drivers = { truck_driver: null, stacker_driver: null };
    expect(await perform(yard[who], order, 'assign', { drivers })).toMatchObject({
      status,
      drivers,
      driverId: null,
    });
    expect((await decline()).body.status).toBe('cancelled');
  },
);

test('the managers are told when the next step has no driver', async ({ yard }) => {
  const { customer, manager, trucker } = yard;
  const order = await perform(manager, await place(customer, pickup()), 'accept', {
    driverId: trucker.id,
  });
  await record(trucker, order, 'station_pickup');
  expect(await toldOf(manager, order)).toEqual(['New order', 'Needs driver']);
});

test('drivers are listed with their unfinished jobs, and marked when one is within the hour', async ({
  ownYard,
}) => {
  const yard = await ownYard();
  const { manager, stacker, trucker } = yard;
  const idle = await yard.addPerson('stacker_driver', 'Ida Idle');
  const near = await yard.assignedOrder(pickup({ plannedTime: inHours(5.9) }));
  await record(trucker, near, 'station_pickup');
  const early = await yard.assignedOrder(pickup({ plannedTime: inHours(3.9) }));
  const loadsFor = async (order) =>
    (await listAll(manager, `/orders/${order.id}/drivers`)).map(({ id, activeJobs, clash }) => [
      id,
      activeJobs,
      clash,
    ]);

  expect(await loadsFor(await place(yard.customer, pickup({ plannedTime: inHours(5) })))).toEqual([
    [trucker.id, 1, false],
    [idle.id, 0, false],
    [stacker.id, 2, true],
  ]);
  expect(await loadsFor(near)).toEqual([
    [idle.id, 0, false],
    [stacker.id, 2, false],
  ]);
  expect(idsOf(await listAll(stacker, '/jobs', { limit: 1 }))).toEqual([early.id, near.id]);
});
