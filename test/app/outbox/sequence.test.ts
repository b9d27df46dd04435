import { expect } from 'vitest';
import { test } from '../../backend/fixture';
import { perform, record, toldOf, view } from '../../support/steps';
import { inHours, yardOrder } from '../../support/yard';
import { noSignal, outboxOf } from '../support/outbox';

const typesOn = async (yard, order) =>
  (await view(yard.customer, order)).milestones.map(({ type }) => type);

test('an order’s records go in sequence, whichever was stored first', async ({ yard }) => {
  const order = await yard.assignedOrder(yardOrder({ opType: 'storage_deliver' }));
  const phone = outboxOf(yard.manager);
  const occurredAt = inHours(0);
  phone.faults.all = noSignal;
  for (const type of ['station_delivery', 'gate_in', 'gate_out'])
    await phone.capture(order, type, { occurredAt });

  delete phone.faults.all;
  await phone.sender.flush();
  expect(await typesOn(yard, order)).toEqual(['gate_in', 'gate_out', 'station_delivery']);
});

test('a refused record holds up only its own order, until it is edited', async ({ yard }) => {
  const stuck = await yard.assignedOrder(yardOrder({ opType: 'storage_deliver' }));
  const phone = outboxOf(yard.stacker);
  const refused = await phone.capture(stuck, 'gate_in', { occurredAt: inHours(1) });
  expect(refused).toMatchObject({
    state: 'refused',
    note: 'The time cannot be more than 5 minutes from now',
  });
  expect(await phone.capture(stuck, 'gate_out')).toMatchObject({ state: 'waiting' });
  expect(await phone.capture(await yard.assignedOrder())).toBeUndefined();

  await phone.send(refused, { occurredAt: inHours(-1) });
  expect(await typesOn(yard, stuck)).toEqual(['gate_in', 'gate_out']);
});

test('a gate-in waits for the pickup on the truck driver’s phone', async ({ yard }) => {
  const order = await yard.assignedOrder(yardOrder({ opType: 'pickup_distribute' }));
  const [truck, stacker] = [outboxOf(yard.trucker), outboxOf(yard.stacker)];
  truck.faults.all = noSignal;
  await truck.capture(order, 'station_pickup');
  const { id } = await stacker.capture(order);
  for (let tries = 0; tries < 5; tries += 1) await stacker.sender.flush();
  expect(await stacker.stored(id)).toMatchObject({
    state: 'waiting',
    note: 'Waiting for the station pickup',
  });

  delete truck.faults.all;
  await truck.sender.flush();
  await stacker.sender.flush();
  expect(await typesOn(yard, order)).toEqual(['station_pickup', 'gate_in']);
});

test('a driver replaced while offline can hand the record to the manager', async ({ yard }) => {
  const order = await yard.assignedOrder();
  const relief = await yard.addPerson('stacker_driver', 'Rae Relief');
  await perform(yard.manager, order, 'assign', { driverId: relief.id });
  const phone = outboxOf(yard.stacker);
  const refused = await phone.capture(order);
  const reason = 'The job was taken back before this record arrived';
  expect(refused).toMatchObject({ state: 'refused', note: reason });

  expect(await phone.send(refused, { handInReason: reason })).toBeUndefined();
  expect((await view(yard.manager, order)).milestones).toMatchObject([
    { id: refused.id, setAside: { reason } },
  ]);
  expect(await toldOf(yard.manager, order)).toContain('Record handed in');
});

test('an overtaken record stays, with its photos, until it is discarded', async ({ yard }) => {
  const order = await yard.assignedOrder();
  await record(yard.manager, order, 'gate_in');
  const phone = outboxOf(yard.stacker);
  const refused = await phone.capture(order, 'gate_in', { photos: 2 });
  expect(refused.note).toBe('Mona Manager already recorded the gate-in');
  expect(phone.device.store.files.size).toBe(2);

  await phone.logbook.remove(refused);
  expect(await phone.logbook.list()).toEqual([]);
  expect(phone.device.store.files.size).toBe(0);
});

test('a photo whose file has gone is named, and the record is kept', async ({ yard }) => {
  const phone = outboxOf(yard.stacker);
  const draft = await phone.draft(await yard.assignedOrder(), 'gate_in', { photos: 2 });
  phone.device.store.files.delete(draft.photos[1].name);
  expect(await phone.send(draft)).toMatchObject({
    state: 'refused',
    note: 'Photo 2 could not be read from this device',
  });
});
