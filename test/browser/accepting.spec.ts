import { place, view } from '../support/steps';
import { inHours, yardOrder } from '../support/yard';
import { DESK, expect, test } from './fixture';
import {
  button,
  card,
  choose,
  field,
  loseSignal,
  pathOf,
  press,
  regainSignal,
  sees,
  sheet,
  toast,
} from './steps';

test('accepting takes one tap, and a double tap does not take the next order too', async ({
  yard,
  visit,
}) => {
  const [first, second] = [await place(yard.customer), await place(yard.customer)];
  const page = await visit(yard.manager, '/', { before: (page) => page.clock.install() });
  const accept = button(card(page, first), 'Accept');
  await expect(accept).toBeEnabled();
  const { x, y } = await accept.boundingBox();
  await page.clock.pauseAt(Date.now() + 2000);

  await page.mouse.click(x + 40, y + 20);
  await expect
    .poll(() => page.clock.runFor(10).then(() => card(page, first).count()), { intervals: [50] })
    .toBe(0);
  await page.mouse.click(x + 40, y + 20);
  await page.clock.resume();

  await expect(button(card(page, second), 'Accept')).toBeEnabled();
  expect((await view(yard.admin, first)).status).toBe('accepted');
  expect((await view(yard.admin, second)).status).toBe('submitted');
});

test('accepting with the suggested drivers takes two taps', async ({ yard, visit }) => {
  await yard.assignedOrder();
  const idle = await yard.addPerson('stacker_driver', 'Zed Idle');
  const order = await place(yard.customer, yardOrder({ opType: 'pickup_distribute' }));
  const page = await visit(yard.manager);

  await press(page, 'Accept with a driver');
  await expect(page.getByRole('radio', { name: 'Sam Stacker' })).toContainText(
    /1 active job.*Another job within the hour/,
  );
  await press(page, 'Accept and assign');

  await sees(page, 'No new orders');
  expect(await view(yard.admin, order)).toMatchObject({
    status: 'assigned',
    drivers: { stacker_driver: { id: idle.id }, truck_driver: { id: yard.trucker.id } },
  });
});

test('accepting 20 unflagged orders takes three taps', async ({ yard, visit }) => {
  await Promise.all(Array.from({ length: 20 }, () => place(yard.customer)));
  const flagged = await place(yard.customer, yardOrder({ containerNo: 'ABCD1234567' }));
  const page = await visit(yard.manager);

  await press(page, 'Select');
  await press(page, 'Select all without flags');
  await press(page, 'Accept 20 orders');

  await sees(page, '20 of 20 accepted');
  expect((await yard.manager.ok('GET', '/inbox')).items).toMatchObject([{ id: flagged.id }]);
});

test('a batch says which order was not accepted, and why', async ({ yard, visit }) => {
  const [withdrawn] = [await place(yard.customer), await place(yard.customer)];
  const page = await visit(yard.manager);
  await press(page, 'Select');
  await press(page, 'Select all without flags');
  await sees(page, '2 selected');
  await yard.customer.ok('POST', `/orders/${withdrawn.id}/cancel`, {});

  await press(page, 'Accept 2 orders');
  await sees(page, '1 of 2 accepted');
  await sees(sheet(page), 'Cora Customer already cancelled this order');
});

test('Accept on a flagged order opens the review, whose flag leads to the other order', async ({
  yard,
  visit,
}) => {
  const earlier = await yard.assignedOrder(
    yardOrder({ containerNo: 'ABCD1234567', plannedTime: inHours(-0.5) }),
  );
  const order = await place(
    yard.customer,
    yardOrder({
      containerNo: 'ABCD1234567',
      plannedTime: earlier.plannedTime,
      notes: 'Call first',
    }),
  );
  const page = await visit(yard.manager);
  await expect(card(page, order)).toContainText(
    /Wrong check digit.*Also on open order GT-\u206010001.*Planned time has passed/,
  );

  await press(page, 'Review');
  for (const text of [
    'Before you accept',
    '+ 3 days × $5.00',
    'Call first',
    yard.customer.user.email,
    /^1 other order is planned/,
  ]) {
    await sees(page, text);
  }
  expect((await view(yard.admin, order)).status).toBe('submitted');

  await press(page, /^Open: Also on open order/);
  await expect(page).toHaveURL(pathOf(earlier));
  await press(page, 'Back');
  await press(page, 'Accept order');
  await sees(page, 'Accepted');
});

test('a declined customer sees the reason and the better time, and orders again', async ({
  yard,
  visit,
}) => {
  const order = await place(yard.customer, yardOrder({ storageDays: 7, notes: 'Ground tier' }));
  const customer = await visit(yard.customer, pathOf(order));
  const manager = await visit(yard.manager, pathOf(order));
  await press(manager, 'Decline');
  await press(manager, 'Decline order');
  await sees(manager, 'Give a reason');
  await choose(manager, 'No capacity at that time');
  await press(manager, 'Suggest a better time');
  await press(manager, 'Decline order');

  await sees(customer, 'Declined by Mona Manager');
  await sees(customer, 'No capacity at that time');
  await sees(customer, /^A better time: /);
  await press(customer, 'Order again');
  await press(customer, 'Submit order');
  await sees(customer, 'Submitted');

  const { cancellation } = await view(yard.admin, order);
  expect((await yard.manager.ok('GET', '/inbox')).items).toMatchObject([
    {
      containerNo: order.containerNo,
      storageDays: 7,
      notes: 'Ground tier',
      plannedTime: cancellation.suggestedTime,
    },
  ]);
});

test('the manager who comes second is told who won', async ({ yard, visit }) => {
  const colleague = await yard.addPerson('container_manager', 'Cal Colleague');
  const order = await place(yard.customer);
  const page = await visit(yard.manager, pathOf(order));
  await press(page, 'Decline');
  await field(page, 'Reason').fill('Full');
  await colleague.ok('POST', `/orders/${order.id}/accept`, {});

  await press(page, 'Decline order');
  await sees(sheet(page), 'Cal Colleague already accepted this order');
  expect((await view(yard.admin, order)).status).toBe('accepted');
});

test('offline, Accept says that it needs a connection and queues nothing', async ({
  yard,
  visit,
}) => {
  const order = await place(yard.customer);
  const page = await visit(yard.manager);
  await expect(card(page, order)).toBeVisible();
  await loseSignal(page);
  await sees(page, 'Offline');

  await press(page, 'Accept');
  await expect(toast(page)).toContainText('needs a connection');
  await regainSignal(page);
  await sees(page, 'Live');
  expect((await view(yard.admin, order)).status).toBe('submitted');
});

test('a driver can be replaced and then removed, and loses the job at once', async ({
  yard,
  visit,
}) => {
  await yard.addPerson('stacker_driver', 'Rae Relief');
  const order = await yard.assignedOrder();
  const driver = await visit(yard.stacker, pathOf(order));
  const manager = await visit(yard.manager, pathOf(order));
  await sees(driver, 'Assigned');

  await press(manager, 'Change drivers');
  await choose(manager, /^Rae Relief/);
  await press(manager, 'Save drivers');
  await sees(driver, 'Access denied');

  await press(manager, 'Change drivers');
  await choose(manager, 'Remove the driver');
  await press(manager, 'Save drivers');
  await sees(manager, 'Accepted');
});

test('at a desk the keyboard clears the Inbox, with the next order opening each time', async ({
  yard,
  visit,
}) => {
  const orders = [];
  for (const hours of [2, 3, 4, 5])
    orders.push(await place(yard.customer, yardOrder({ plannedTime: inHours(hours) })));
  const page = await visit(yard.manager, '/', DESK);
  const reviewing = ({ reference }) =>
    sees(page.getByRole('region', { name: 'Review' }), `${reference} · 20GP`);

  await reviewing(orders[0]);
  await page.keyboard.press('ArrowDown');
  await reviewing(orders[1]);
  await page.keyboard.press('a');
  await reviewing(orders[2]);
  await page.keyboard.press('s');
  await button(page, 'Accept and assign').press('Enter');
  await reviewing(orders[3]);
  await page.keyboard.press('d');
  await field(page, 'Reason').pressSequentially('a sad day');
  await button(page, 'Decline order').press('Enter');
  await reviewing(orders[0]);

  const decided = await Promise.all(orders.map((order) => view(yard.admin, order)));
  expect(decided.map(({ status }) => status)).toEqual([
    'submitted',
    'accepted',
    'assigned',
    'cancelled',
  ]);
  await page.keyboard.press('/');
  await expect(field(page, 'Search')).toBeFocused();
});
