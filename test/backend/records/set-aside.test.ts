import { expect } from 'vitest';
import { gatedIn } from '../../support/gate-in';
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
import { inHours, recordBy } from '../../support/yard';
import { badField, DENIED, refusal, test, wrongState } from '../fixture';

const lateGateIn = (driver) =>
  recordBy(driver, 'gate_in', { condition: 'damaged', reason: 'I was offline' });

test('a record set aside steps the order back, takes its draft and can be made again', async ({
  yard,
}) => {
  const { manager, stacker } = yard;
  const { order, gateIn, setAside, correct } = await gatedIn(yard, { condition: 'damaged' });
  expect(await setAside({ reason: ' ' })).toMatchObject(badField('reason'));
  expect(await times(2, () => setAside())).toMatchObject([{ status: 200 }, { status: 200 }]);

  expect(await view(manager, order)).toMatchObject({
    status: 'assigned',
    gateInAt: null,
    faults: [],
    milestones: [{ id: gateIn.id, setAside: { byId: manager.id, reason: 'Checked on site' } }],
  });
  expect(await correct({ yardSlot: 'A1' })).toMatchObject(wrongState());
  expect(idsOf(await listAll(stacker, '/jobs'))).toContain(order.id);
  expect(await toldOf(stacker, order)).toEqual(['New job', 'Record set aside']);

  const again = await record(stacker, order, 'gate_in', { occurredAt: inHours(-1) });
  expect(await view(yard.customer, order)).toMatchObject({
    status: 'completed',
    milestones: [again],
  });
});

test('only managers and the admin see a set-aside record, its activity and its photos', async ({
  yard,
}) => {
  const { order, gateIn, setAside } = await gatedIn(yard);
  await setAside();
  for (const outsider of [yard.customer, yard.stacker]) {
    expect(await view(outsider, order)).toMatchObject({ milestones: [], activity: order.activity });
    expect(await outsider.call('GET', gateIn.photoUrls[0])).toMatchObject(DENIED);
  }
  for (const insider of [yard.manager, yard.admin]) {
    expect(idsOf((await view(insider, order)).milestones)).toEqual([gateIn.id]);
    expect((await insider.call('GET', gateIn.photoUrls[0])).status).toBe(200);
  }
});

test('a fault cannot borrow a set-aside record’s id, which would show its activity', async ({
  yard,
}) => {
  const { order, gateIn, setAside } = await gatedIn(yard);
  await setAside();
  expect(
    await attempt(yard.customer, order, 'faults', { id: gateIn.id, description: 'Dent' }),
  ).toMatchObject(refusal(409, 'id_taken'));
});

test('a fault already sent on outlives the record that opened it', async ({ yard }) => {
  const { order, setAside } = await gatedIn(yard, { condition: 'damaged' });
  const [draft] = (await view(yard.manager, order)).faults;
  const sent = await yard.manager.ok('PATCH', `/faults/${draft.id}`, { estCost: 40 });
  expect((await setAside()).body.faults).toEqual([sent]);
});

test('a record is not set aside once a later one, or a release, stands on it', async ({ yard }) => {
  const delivered = await gatedIn(yard, { opType: 'storage_deliver' });
  await record(yard.stacker, delivered.order, 'gate_out');
  expect(await delivered.setAside()).toMatchObject(
    wrongState('Only the latest record can be set aside'),
  );

  const released = await gatedIn(yard);
  await perform(yard.manager, released.order, 'release', { releasedAt: inHours(0) });
  expect(await released.setAside()).toMatchObject(wrongState());
});

test('an order that steps back onto someone who has left the role needs a driver, and says so', async ({
  yard,
}) => {
  const { customer, manager, admin } = yard;
  const colleague = await yard.addPerson('container_manager', 'Cole League');
  const leaver = await yard.addPerson('stacker_driver', 'Lee Leaver');
  const order = await perform(manager, await place(customer), 'accept', { driverId: leaver.id });
  const { id } = await record(leaver, order, 'gate_in');
  await admin.ok('PATCH', `/users/${leaver.id}`, { role: 'customer' });

  expect(
    await perform(manager, order, `milestones/${id}/set-aside`, { reason: 'Wrong box' }),
  ).toMatchObject({
    status: 'accepted',
    driverId: null,
  });
  expect(idsOf(await listAll(colleague, '/inbox', { segment: 'needs_driver' }))).toContain(
    order.id,
  );
  expect(await toldOf(colleague, order)).toEqual(['New order', 'Needs driver']);
});

test('an overtaken record is handed in once, changes nothing else, and the manager is told', async ({
  yard,
}) => {
  const { customer, manager, stacker } = yard;
  const order = await yard.assignedOrder();
  const form = await lateGateIn(stacker);
  expect(await attempt(stacker, order, 'hand-ins', form)).toMatchObject(wrongState());
  const standing = await record(manager, order, 'gate_in');
  expect(await attempt(stacker, order, 'milestones', form)).toMatchObject(
    wrongState('Mona Manager already recorded the gate-in'),
  );

  await times(2, () => perform(stacker, order, 'hand-ins', form));
  expect(await view(manager, order)).toMatchObject({
    status: 'completed',
    milestones: [
      standing,
      { id: form.id, setAside: { byId: stacker.id, reason: 'I was offline' } },
    ],
    faults: [],
  });
  expect(await toldOf(manager, order)).toEqual(['New order', 'Record handed in']);
  expect((await view(customer, order)).milestones).toEqual([standing]);
});

test('a removed driver can hand in even after a decline, and one never assigned cannot', async ({
  yard,
}) => {
  const { manager, stacker } = yard;
  const stranger = await yard.addPerson('stacker_driver', 'Stan Stranger');
  const order = await yard.assignedOrder();
  await perform(manager, order, 'assign', { drivers: { stacker_driver: null } });
  await perform(manager, order, 'decline', { reason: 'No-show' });

  expect(await attempt(stranger, order, 'hand-ins', await lateGateIn(stranger))).toMatchObject(
    DENIED,
  );
  await perform(stacker, order, 'hand-ins', await lateGateIn(stacker));
  expect(await view(manager, order)).toMatchObject({
    status: 'cancelled',
    milestones: [{ recordedBy: stacker.id }],
  });
});

test('the response to a hand-in has setAside set', async ({ yard }) => {
  const { stacker } = yard;
  const { order } = await gatedIn(yard);

  expect(await perform(stacker, order, 'hand-ins', await lateGateIn(stacker))).toMatchObject({
    setAside: { byId: stacker.id, reason: 'I was offline' },
  });
});

test('the response to a driver’s retry omits the manager’s setAside', async ({ yard }) => {
  const { manager, stacker } = yard;
  const order = await yard.assignedOrder();
  const form = await recordBy(stacker, 'gate_in');
  await perform(stacker, order, 'milestones', form);
  await perform(manager, order, `milestones/${form.id}/set-aside`, { reason: 'Wrong box' });

  expect(await perform(stacker, order, 'milestones', form)).toMatchObject({ setAside: null });
});
