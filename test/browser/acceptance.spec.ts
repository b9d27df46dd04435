import { recordBy, truckingOrder, yardOrder } from '../support/yard';
import { expect, test } from './fixture';
import {
  addPhotos,
  button,
  captureGateIn,
  card,
  choose,
  expectLoaded,
  field,
  fillYardOrder,
  loseSignal,
  pathOf,
  press,
  regainSignal,
  sees,
  sheet,
  shown,
  systemAlerts,
  tab,
  timeline,
  toast,
  watchSystemAlerts,
} from './steps';

test('1. Live quote', async ({ yard, visit }) => {
  const page = await visit(yard.customer, '/new-order');
  await fillYardOrder(page, { days: '1' });
  await sees(page, '$105.00');
  await field(page, 'Storage days').fill('3');
  await sees(page, '$115.00');
});

test('2. Missing price', async ({ yard, visit }) => {
  const page = await visit(yard.customer, '/new-order');
  await fillYardOrder(page, { type: '45HQ' });
  await press(page, 'Submit order');
  await expect(button(page, 'Submit order')).toBeEnabled();
  await sees(page, 'No price for this combination');
  expect((await yard.customer.ok('GET', '/orders')).items).toEqual([]);
});

test('3. New order notification', async ({ yard, visit }) => {
  const manager = await visit(yard.manager, '/', watchSystemAlerts);
  await sees(manager, 'Live');
  const customer = await visit(yard.customer, '/new-order');
  await fillYardOrder(customer);
  await press(customer, 'Submit order');

  await expect(toast(manager)).toContainText('New order');
  await expect(manager.getByRole('article')).toContainText('CSQU 305438 3');
  await expect(tab(manager, 'Inbox')).toHaveAccessibleName('Inbox 1');
  await expect.poll(() => systemAlerts(manager)).toEqual(['New order']);
  await manager.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await expect(button(manager, 'Accept order')).toBeVisible();
});

test('4. Driver assignment', async ({ yard, visit }) => {
  const order = await yard.customer.ok('POST', '/orders', yardOrder());
  await yard.manager.ok('POST', `/orders/${order.id}/accept`, {});
  const driver = await visit(yard.stacker);
  await sees(driver, 'No jobs right now');

  const manager = await visit(yard.manager, pathOf(order));
  await press(manager, 'Assign driver');
  await choose(manager, /^Sam Stacker 0 active jobs/);
  await press(sheet(manager), 'Assign');
  await sees(manager, 'Assigned');
  await expect(card(driver, order)).toBeVisible();
});

test('5. Photo required', async ({ yard, visit }) => {
  const order = await yard.assignedOrder();
  const page = await visit(yard.stacker);
  await press(page, 'Record gate-in');
  await choose(page, 'Good');
  await press(page, 'Save gate-in');
  await expect(page.getByRole('alert')).toContainText('Add at least one photo');

  await page.goto('/pending-sync');
  await sees(page, 'Everything is sent');
  expect((await yard.manager.ok('GET', `/orders/${order.id}`)).milestones).toEqual([]);
});

test('6. Damaged gate-in', async ({ yard, visit }) => {
  const order = await yard.assignedOrder();
  const manager = await visit(yard.manager, pathOf(order));
  const driver = await visit(yard.stacker);
  await press(driver, 'Record gate-in');
  await captureGateIn(driver, 'Damaged');

  await sees(manager.getByRole('article', { name: 'Fault' }), 'Draft');
  const customer = await visit(yard.customer, pathOf(order));
  await sees(timeline(customer), 'Damaged');
  await expect(customer.getByRole('article', { name: 'Fault' })).toHaveCount(0);
});

test('7. Repair approval', async ({ yard, visit }) => {
  const order = await yard.assignedOrder(yardOrder({ opType: 'storage_deliver' }));
  const path = `/orders/${order.id}`;
  await yard.stacker.ok('POST', `${path}/milestones`, await recordBy(yard.stacker, 'gate_in'));
  await yard.manager.ok('POST', `${path}/faults`, { description: 'Bent rod', estCost: '240' });

  const customer = await visit(yard.customer, pathOf(order));
  await press(customer, 'Approve');
  await field(customer, 'Note').fill('By Friday, please');
  await press(customer, 'Approve repair');
  await sees(customer, 'Approved');

  const driver = await visit(yard.stacker);
  await sees(driver, 'Gate-out is blocked: “Bent rod” is approved but not yet repaired');
  await expect(button(driver, 'Record gate-out')).toHaveCount(0);
  const refused = await yard.stacker.call(
    'POST',
    `${path}/milestones`,
    await recordBy(yard.stacker, 'gate_out'),
  );
  expect(refused.status).toBe(409);

  const manager = await visit(yard.manager, pathOf(order));
  await sees(manager, 'The customer’s note: By Friday, please');
  await press(manager, 'Mark repaired');
  await press(sheet(manager), 'Mark repaired');
  await expect(button(driver, 'Record gate-out')).toBeVisible();
});

test('8. Trucking quote', async ({ yard, visit }) => {
  const customer = await visit(yard.customer, '/new-order');
  await choose(customer, 'Trucking');
  await field(customer, 'Container number').fill('CSQU3054383');
  await choose(customer, '40HQ');
  await field(customer, 'Origin').fill('Pier 4');
  await field(customer, 'Destination').fill('Eastgate');
  await press(customer, 'Submit order');
  await sees(customer, 'Awaiting quote');

  const manager = await visit(yard.transport);
  await press(manager, 'Quote');
  await field(manager, 'Amount').fill('800');
  await press(manager, 'Accept and send quote');

  await sees(customer, '$800.00');
  await press(customer, 'Accept quote');
  await sees(customer, 'Confirmed');
});

test('9. Offline milestone', async ({ yard, visit }) => {
  const order = await yard.assignedOrder();
  const milestones = async () => (await yard.customer.ok('GET', `/orders/${order.id}`)).milestones;
  const page = await visit(yard.stacker);
  await expect(card(page, order)).toBeVisible();
  await loseSignal(page);

  await press(page, 'Record gate-in');
  await captureGateIn(page);
  await sees(page, 'Pending sync');
  expect(await milestones()).toEqual([]);

  await regainSignal(page);
  await sees(page, 'Completed · In yard');
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  expect(await milestones()).toMatchObject([{ type: 'gate_in', condition: 'good' }]);
});

test('10. Customer isolation', async ({ yard, visit }) => {
  const order = await yard.customer.ok('POST', '/orders', yardOrder());
  const page = await visit(await yard.addPerson('customer', 'Someone Else'), pathOf(order));
  await sees(page, 'Access denied');
  await expect(page.locator('body')).not.toContainText(order.reference);
});

test('11. Order completion', async ({ yard, visit }) => {
  const order = await yard.assignedOrder(truckingOrder());
  const loading = await recordBy(yard.trucker, 'truck_load', { description: 'Loaded at the pier' });
  await yard.trucker.ok('POST', `/orders/${order.id}/milestones`, loading);
  const customer = await visit(yard.customer, pathOf(order));
  await sees(customer, 'On the road');

  const driver = await visit(yard.trucker);
  await press(driver, 'Record set-down');
  await addPhotos(driver);
  await field(driver, 'Description').fill('Left at dock 6');
  await press(driver, 'Save set-down');

  await sees(customer, 'Completed');
  await expect(timeline(customer)).toContainText(
    /Loading.*Loaded at the pier.*Set-down.*Left at dock 6/,
  );
  await expectLoaded(timeline(customer).getByAltText('Photo 1').nth(1));
});
