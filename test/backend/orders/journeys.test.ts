import { expect } from 'vitest';
import { attemptRecord, idsOf, listAll, record, storyOf, toldOf, view } from '../../support/steps';
import { truckingOrder, yardOrder } from '../../support/yard';
import { DENIED, refusal, test, wrongState } from '../fixture';

const JOURNEYS = Object.entries({
  empty_storage: { gate_in: 'stacker' },
  loaded_storage: { gate_in: 'stacker' },
  pickup_distribute: { station_pickup: 'trucker', gate_in: 'stacker' },
  storage_deliver: { gate_in: 'stacker', gate_out: 'stacker', station_delivery: 'trucker' },
  trucking: { truck_load: 'trucker', truck_setdown: 'trucker' },
});

const formFor = (service: string) =>
  service === 'trucking' ? truckingOrder() : yardOrder({ opType: service });

test.for(JOURNEYS)(
  '%s runs to Completed, each step by its own driver and in turn',
  async ([service, plan], { yard }) => {
    const { customer, stacker, trucker } = yard;
    const order = await yard.assignedOrder(formFor(service));
    const steps = Object.entries(plan).map(([type, who]) => ({ type, driver: yard[who] }));

    for (const [done, { type, driver }] of steps.entries()) {
      expect(await view(customer, order)).toMatchObject({
        status: done ? 'in_progress' : 'assigned',
        driverId: driver.id,
      });
      expect(idsOf(await listAll(driver, '/jobs'))).toContain(order.id);
      const handedOver = done > 0 && steps[done - 1].driver !== driver;
      expect((await toldOf(driver, order)).at(-1)).toBe(handedOver ? 'Your turn' : 'New job');

      expect(
        await attemptRecord(driver === stacker ? trucker : stacker, order, type),
      ).toMatchObject(DENIED);
      for (const later of steps.slice(done + 1)) {
        expect(await attemptRecord(later.driver, order, later.type)).toMatchObject(
          refusal(409, 'awaiting_earlier'),
        );
      }
      await record(driver, order, type);
      expect(await attemptRecord(driver, order, type)).toMatchObject(wrongState());
    }

    expect(await view(customer, order)).toMatchObject({
      status: 'completed',
      driverId: null,
      milestones: steps.map(({ type, driver }) => ({ type, recordedBy: driver.id })),
    });
    expect(
      (await toldOf(customer, order)).filter((title) => title.endsWith('recorded')),
    ).toHaveLength(steps.length);
    for (const { driver } of steps)
      expect(idsOf(await listAll(driver, '/jobs'))).not.toContain(order.id);
  },
);

test.for(JOURNEYS)('the manager can record every step of %s', async ([service, plan], { yard }) => {
  const [manager, otherKind] =
    service === 'trucking' ? [yard.transport, yard.manager] : [yard.manager, yard.transport];
  const order = await yard.assignedOrder(formFor(service));
  for (const type of Object.keys(plan)) {
    expect(await attemptRecord(otherKind, order, type)).toMatchObject(DENIED);
    await record(manager, order, type);
  }
  expect((await view(yard.customer, order)).status).toBe('completed');
});

test('a trucking order tells each person when to act, and shows who did what', async ({ yard }) => {
  const { customer, transport, trucker } = yard;
  const order = await yard.assignedOrder(truckingOrder());
  await record(transport, order, 'truck_load');
  await record(trucker, order, 'truck_setdown');

  expect(await toldOf(transport, order)).toEqual(['New order', 'Quote accepted']);
  expect(await toldOf(trucker, order)).toEqual(['New job', 'Your turn']);
  expect(await toldOf(customer, order)).toEqual([
    'Quote ready',
    'Driver assigned',
    'Loading recorded',
    'Set-down recorded',
  ]);
  expect(await storyOf(customer, order)).toEqual([
    'Cora Customer placed the order',
    'Theo Transport quoted $800.00',
    'Cora Customer accepted the quote',
    'Theo Transport assigned Tess Trucker as truck driver',
    'Theo Transport recorded the loading',
    'Tess Trucker recorded the set-down',
  ]);
});
