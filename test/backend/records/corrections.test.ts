import { expect } from 'vitest';
import { gatedIn } from '../../support/gate-in';
import { attempt, record, times, toldOf, view } from '../../support/steps';
import { inHours } from '../../support/yard';
import { badField, test } from '../fixture';

test('a correction keeps the original, its reason and the photos, and is made once', async ({
  yard,
}) => {
  const { order, gateIn, correct } = await gatedIn(yard, { sealNo: 'A1', yardSlot: 'B2' });
  const after = {
    occurredAt: inHours(-2),
    condition: 'dirty',
    description: 'Mud',
    sealNo: null,
    truckPlate: 'HH 12',
  };
  const before = {
    occurredAt: gateIn.occurredAt,
    condition: 'good',
    description: '',
    sealNo: 'A1',
    truckPlate: null,
  };
  expect(await correct({ ...after, reason: '' })).toMatchObject(badField('reason'));
  await times(2, () => correct({ ...after, photoUrls: [] }));

  const corrections = [{ byName: 'Mona Manager', reason: 'Checked on site', before, after }];
  expect(await view(yard.customer, order)).toMatchObject({
    gateInAt: after.occurredAt,
    milestones: [{ ...gateIn, ...after, corrections }],
  });
  expect((await toldOf(yard.customer, order)).slice(-2)).toEqual([
    'Gate-in recorded',
    'Gate-in corrected',
  ]);
});

test('the time rules hold for corrections, and only a gate-in has other facts to correct', async ({
  yard,
}) => {
  const { order, correct } = await gatedIn(yard, {
    opType: 'storage_deliver',
    occurredAt: inHours(-5),
  });
  const gateOut = await record(yard.stacker, order, 'gate_out', { occurredAt: inHours(-3) });
  const correctGateOut = (form) =>
    attempt(yard.manager, order, `milestones/${gateOut.id}/correct`, { reason: 'Clock', ...form });

  expect(await correct({ occurredAt: inHours(-2) })).toMatchObject(
    badField('occurredAt', 'later than the gate-out'),
  );
  expect(await correct({ condition: null })).toMatchObject(badField('condition'));
  expect(await correctGateOut({ occurredAt: inHours(-6) })).toMatchObject(
    badField('occurredAt', 'earlier than'),
  );
  expect(await correctGateOut({ occurredAt: inHours(1) })).toMatchObject(
    badField('occurredAt', '5 minutes'),
  );
  expect(await correctGateOut({ condition: 'damaged' })).toMatchObject(badField('condition'));
  expect((await correctGateOut({ occurredAt: inHours(-4) })).status).toBe(200);
});

test('a correction to Damaged opens the draft fault, and never a second', async ({ yard }) => {
  const { order, gateIn, correct } = await gatedIn(yard);
  for (const condition of ['damaged', 'dirty', 'damaged'])
    await correct({ condition, description: 'Bent post' });
  expect((await view(yard.manager, order)).faults).toMatchObject([
    { draft: true, description: 'Bent post', photoUrls: gateIn.photoUrls },
  ]);
});

test('correcting another fact does not bring back a discarded draft', async ({ yard }) => {
  const { order, correct } = await gatedIn(yard, { condition: 'damaged' });
  await yard.manager.ok('DELETE', `/faults/${(await view(yard.manager, order)).faults[0].id}`);
  expect((await correct({ condition: 'damaged', yardSlot: 'C3' })).body.faults).toEqual([]);
});
