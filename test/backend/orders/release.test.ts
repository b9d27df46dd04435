import { expect } from 'vitest';
import { gatedIn } from '../../support/gate-in';
import { attempt, perform, times, toldOf, view } from '../../support/steps';
import { inHours } from '../../support/yard';
import { badField, refusal, test, wrongState } from '../fixture';

const release = ({ manager }, order, form = {}) =>
  attempt(manager, order, 'release', { releasedAt: inHours(0), ...form });

test('a release happens once, adds no milestone and tells the customer', async ({ yard }) => {
  const { order } = await gatedIn(yard);
  const releasedAt = inHours(0);
  expect(await release(yard, order, { releasedAt: inHours(-1) })).toMatchObject(
    badField('releasedAt'),
  );
  const taps = await times(2, () => release(yard, order, { releasedAt, note: 'Own truck' }));

  expect(taps).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(await release(yard, order)).toMatchObject(
    wrongState('This container has already been released'),
  );
  expect(await view(yard.customer, order)).toMatchObject({
    status: 'completed',
    releasedAt,
    releaseNote: 'Own truck',
    milestones: [{ type: 'gate_in' }],
  });
  expect((await toldOf(yard.customer, order)).slice(-2)).toEqual([
    'Gate-in recorded',
    'Container released',
  ]);
});

test('a container that leaves by a gate-out is not released', async ({ yard }) => {
  const { order } = await gatedIn(yard, { opType: 'storage_deliver' });
  expect(await release(yard, order)).toMatchObject(wrongState());
});

test('a fault blocks a release as it would a gate-out', async ({ yard }) => {
  const { order } = await gatedIn(yard);
  const fault = await perform(yard.manager, order, 'faults', {
    description: 'Hole in roof',
    estCost: 60,
  });
  expect(await release(yard, order)).toMatchObject(
    refusal(
      409,
      'blocked_by_fault',
      'Release is blocked: “Hole in roof” is waiting for the customer’s decision',
    ),
  );
  await yard.customer.ok('PATCH', `/faults/${fault.id}`, { status: 'rejected' });
  expect((await release(yard, order)).status).toBe(200);
});
