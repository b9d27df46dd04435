import { expect, vi } from 'vitest';
import { recordBy, yardOrder } from '../support/yard';
import { test } from './fixture';

test('an order goes from the customer to the gate and back to the timeline', async ({ yard }) => {
  const { customer, manager, stacker } = yard;
  const managerLine = await manager.listen();
  const order = await customer.ok('POST', '/orders', yardOrder());
  const path = `/orders/${order.id}`;
  expect(order).toMatchObject({
    status: 'submitted',
    quoteAmount: '115.00',
    reference: 'GT-10001',
  });
  await vi.waitFor(() =>
    expect(managerLine.events.map(({ type }) => type)).toEqual(['order', 'notification']),
  );
  expect((await manager.ok('GET', '/inbox?q=tstu')).items).toMatchObject([
    { id: order.id, flags: [] },
  ]);
  expect((await manager.ok('GET', `${path}/review`)).contact.email).toBe(customer.user.email);
  expect((await manager.ok('GET', `${path}/drivers`)).items).toMatchObject([
    { id: stacker.id, activeJobs: 0 },
  ]);

  await manager.ok('POST', `${path}/accept`, {});
  const assigned = await manager.ok('POST', `${path}/assign`, { driverId: stacker.id });
  expect((await stacker.ok('GET', '/jobs')).items).toEqual([assigned]);

  const record = await stacker.ok(
    'POST',
    `${path}/milestones`,
    await recordBy(stacker, 'gate_in', { condition: 'damaged' }),
  );
  expect(await customer.ok('GET', path)).toMatchObject({
    status: 'completed',
    milestones: [record],
    faults: [],
  });
  expect((await customer.call('GET', record.photoUrls[0])).headers.get('content-type')).toBe(
    'image/jpeg',
  );
  expect((await manager.ok('GET', path)).faults).toMatchObject([{ draft: true, status: 'open' }]);
  expect(String(await customer.ok('GET', `${path}/receipt`))).toContain('Sam Stacker');
});
