import { expect } from 'vitest';
import { attempt, attemptRecord, perform, record, times, toldOf, view } from '../../support/steps';
import { inHours, recordBy, truckingOrder, yardOrder } from '../../support/yard';
import { badField, refusal, test } from '../fixture';

const DENT = { face: 'left', kind: 'dent', photoIndex: 0 };
const ID_TAKEN = refusal(409, 'id_taken');

test('a gate-in keeps all that was stated, with who sent it and when it arrived', async ({
  yard,
}) => {
  const { stacker, customer } = yard;
  const order = await yard.assignedOrder();
  const stated = {
    occurredAt: inHours(-3),
    photoUrls: await times(9, () => stacker.upload()),
    condition: 'damaged',
    marks: [DENT, { face: 'roof', kind: 'hole', photoIndex: null }],
    description: '凹🚚'.repeat(250),
    sealNo: 'SL-77',
    truckPlate: '沪A 12345',
    yardSlot: 'B-12',
  };
  const sentAt = inHours(0);
  await record(stacker, order, 'gate_in', {
    ...stated,
    receivedAt: inHours(-3),
    recordedBy: customer.id,
  });

  const [gateIn] = (await view(customer, order)).milestones;
  expect(gateIn).toMatchObject({
    ...stated,
    recordedBy: stacker.id,
    recordedByName: 'Sam Stacker',
  });
  expect(Date.parse(gateIn.receivedAt)).toBeGreaterThanOrEqual(Date.parse(sentAt));
  expect((await customer.ok('GET', '/notifications')).items[0].text).toContain('condition Damaged');
});

test.for([
  ['no photo', 'photoUrls', { photoUrls: [] }],
  ['ten photos', 'photoUrls', { photoUrls: [...'0123456789'] }],
  ['no condition', 'condition', { condition: undefined }],
  ['a time an hour ahead', 'occurredAt', { occurredAt: inHours(1) }],
  ['501 characters', 'description', { description: 'x'.repeat(501) }],
  ['marks on a good container', 'marks', { marks: [DENT] }],
  [
    'a mark on a photo that is not there',
    'marks',
    { condition: 'damaged', marks: [{ ...DENT, photoIndex: 1 }] },
  ],
] as const)('a gate-in with %s names %s and saves nothing', async ([, field, form], { yard }) => {
  const order = await yard.assignedOrder();
  const answer = await attemptRecord(yard.stacker, order, 'gate_in', form);
  expect(answer).toMatchObject(badField(field));
  expect(answer.body.code).toBe('invalid');
  expect(await view(yard.manager, order)).toEqual(order);
});

test('a time is compared with the previous milestone’s as an instant, whatever its offset', async ({
  yard,
}) => {
  const order = await yard.assignedOrder(truckingOrder());
  await record(yard.trucker, order, 'truck_load', { occurredAt: '2025-10-26T02:10:00+01:00' });
  const setDownAt = (occurredAt: string) =>
    attemptRecord(yard.trucker, order, 'truck_setdown', { occurredAt });
  expect(await setDownAt('2025-10-26T02:50:00+02:00')).toMatchObject(
    badField('occurredAt', 'earlier than the loading'),
  );
  expect((await setDownAt('2025-10-25T20:10:00-05:00')).body.occurredAt).toBe(
    '2025-10-26T01:10:00.000Z',
  );
});

test('a record sent 20 times to two servers makes one milestone and one draft fault', async ({
  yard,
}) => {
  const { stacker, manager, customer } = yard;
  const senders = [stacker, stacker.at((await yard.addServer()).url)];
  const order = await yard.assignedOrder();
  const form = await recordBy(stacker, 'gate_in', { condition: 'damaged' });
  const answers = await times(20, (turn) => perform(senders[turn % 2], order, 'milestones', form));

  const { milestones, faults } = await view(manager, order);
  expect([milestones.length, faults.length]).toEqual([1, 1]);
  expect(answers).toEqual(Array(20).fill(milestones[0]));
  expect(await toldOf(manager, order)).toEqual(['New order', 'Damaged at gate-in']);
  expect((await toldOf(customer, order)).slice(2)).toEqual(['Gate-in recorded']);
});

test('of different gate-ins racing for one order, one is taken', async ({ yard }) => {
  const order = await yard.assignedOrder();
  const authorOf = (turn: number) => (turn % 2 ? yard.stacker : yard.manager);
  const forms = await times(6, (turn) =>
    recordBy(authorOf(turn), 'gate_in', { condition: 'damaged' }),
  );
  const answers = await times(6, (turn) =>
    attempt(authorOf(turn), order, 'milestones', forms[turn]),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
  const taken = answers.find(({ status }) => status === 201).body;
  expect(await view(yard.manager, order)).toMatchObject({
    milestones: [taken],
    faults: [{ milestoneId: taken.id }],
  });
});

test('a record’s id is refused with other content, from another author and on another order', async ({
  yard,
}) => {
  const { stacker, manager } = yard;
  const [order, other] = [await yard.assignedOrder(), await yard.assignedOrder()];
  const form = await recordBy(stacker, 'gate_in', { condition: 'damaged' });
  await perform(stacker, order, 'milestones', form);

  expect(await attempt(stacker, order, 'milestones', { ...form, condition: 'good' })).toMatchObject(
    ID_TAKEN,
  );
  expect(await attemptRecord(manager, order, 'gate_in', { id: form.id })).toMatchObject(ID_TAKEN);
  expect(await attempt(stacker, other, 'milestones', form)).toMatchObject(ID_TAKEN);
  expect(await view(manager, other)).toEqual(other);
});

test('a retry succeeds and undoes nothing after a correction, a set-aside and a new driver', async ({
  yard,
}) => {
  const { stacker, manager } = yard;
  const order = await yard.assignedOrder(yardOrder({ opType: 'storage_deliver' }));
  const form = await recordBy(stacker, 'gate_in', { condition: 'damaged', sealNo: ' ab 1' });
  const first = await perform(stacker, order, 'milestones', form);
  await perform(manager, order, `milestones/${form.id}/correct`, {
    sealNo: 'AB 7',
    reason: 'Misread',
  });
  await perform(manager, order, `milestones/${form.id}/set-aside`, { reason: 'Wrong box' });
  const latest = await perform(manager, order, 'assign', { drivers: { stacker_driver: null } });

  expect(await perform(stacker, order, 'milestones', form)).toEqual(first);
  expect(await view(manager, order)).toEqual(latest);
});
