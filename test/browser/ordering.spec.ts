import { inHours, truckingOrder, yardOrder } from '../support/yard';
import { expect, test } from './fixture';
import {
  button,
  card,
  field,
  fillYardOrder,
  loseSignal,
  pathOf,
  press,
  regainSignal,
  sees,
  sheet,
  tab,
} from './steps';

const ordersOf = async (yard) => (await yard.customer.ok('GET', '/orders')).items;

test('the form names each problem, keeps what was typed, and takes the time in the device’s zone', async ({
  yard,
  visit,
}) => {
  const page = await visit(yard.customer, '/new-order', { timezoneId: 'Asia/Shanghai' });
  await fillYardOrder(page, { number: 'ABCD123', days: '2.5' });
  await press(page, 'Submit order');
  await sees(page, /^A container number is 4 letters and 7 digits/);
  await sees(page, 'Storage is a whole number of days from 1 to 365');

  await field(page, 'Container number').fill('ABCD1234567');
  await sees(page, /^Wrong check digit: expected 0/);
  await field(page, 'Storage days').fill(' 2 ');
  const day = inHours(96).slice(0, 10);
  await field(page, 'Date').fill(day);
  await field(page, 'Time of day').fill('17:30');
  await button(page, 'Submit order').dblclick();
  await sees(page, 'Submitted');
  expect(await ordersOf(yard)).toMatchObject([
    { quoteAmount: '110.00', plannedTime: `${day}T09:30:00.000Z` },
  ]);
});

test('offline, ordering shows an error, keeps the form and queues nothing', async ({
  yard,
  visit,
}) => {
  const page = await visit(yard.customer, '/new-order');
  await fillYardOrder(page);
  await sees(page, '$115.00');
  await loseSignal(page);
  await press(page, 'Submit order');
  await sees(page, /needs a connection/);
  await regainSignal(page);
  await expect(field(page, 'Container number')).toHaveValue('csqu 305438-3');
  await tab(page, 'Orders').click();
  await sees(page, 'Live');
  expect(await ordersOf(yard)).toEqual([]);
});

test('a retry after a lost answer makes one order', async ({ yard, visit }) => {
  const page = await visit(yard.customer, '/new-order');
  await fillYardOrder(page);
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(page, 'Submit order');
  await sees(page, /needs a connection/);
  await press(page, 'Submit order');
  await sees(page, 'Submitted');
  expect(await ordersOf(yard)).toHaveLength(1);
});

test('a price that changed unseen is shown, and nothing is ordered at it', async ({
  yard,
  visit,
}) => {
  const page = await visit(yard.customer, '/new-order');
  await fillYardOrder(page);
  await sees(page, '$115.00');
  await page.waitForLoadState('networkidle');
  await yard.sql('update price_rules set base_price = 200');
  await press(page, 'Submit order');
  await sees(page, 'The price has changed to $215.00');
  await sees(page, '$215.00');
  expect(await ordersOf(yard)).toEqual([]);
});

test('cancelling asks first, and the order is then found under Closed and by search', async ({
  yard,
  visit,
}) => {
  const order = await yard.customer.ok('POST', '/orders', yardOrder());
  const page = await visit(yard.customer, pathOf(order));
  await press(page, 'Cancel order');
  await press(page, 'Keep order');
  expect(await ordersOf(yard)).toMatchObject([{ status: 'submitted' }]);
  await press(page, 'Cancel order');
  await press(sheet(page), 'Cancel order');
  await sees(page, 'Cancelled by Cora Customer');

  await press(page, 'Back');
  await sees(page, 'Nothing active');
  await field(page, 'Search').fill('gt 10001');
  await expect(card(page, order)).toBeVisible();
  await press(page, 'Clear');
  await tab(page, 'Closed').click();
  await expect(card(page, order)).toBeVisible();
});

test('rejecting a quote cancels the order', async ({ yard, visit }) => {
  const order = await yard.customer.ok('POST', '/orders', truckingOrder());
  await yard.transport.ok('POST', `/orders/${order.id}/quote`, { amount: '800,50' });
  const page = await visit(yard.customer);
  await expect(card(page, order)).toContainText(/A quote needs your decision.*\$800\.50/);
  await press(page, 'Review');
  await press(page, 'Reject quote');
  await press(sheet(page), 'Reject quote');
  await sees(page, 'Cora Customer rejected the quote');
  await sees(page, 'Cancelled');
});
