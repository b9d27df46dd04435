import { yardOrder } from '../support/yard';
import { expect, test } from './fixture';
import {
  button,
  card,
  choose,
  field,
  pathOf,
  press,
  sees,
  sheet,
  signIn,
  systemAlerts,
  tab,
  toast,
  watchSystemAlerts,
} from './steps';

async function enterCode(page, yard, address) {
  await press(page, 'Send me a code');
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(yard.lastCode(address));
}

test('a new account is made with a mailed code, as a customer', async ({ yard, visit }) => {
  const page = await visit(yard.nobody);
  await press(page, 'Create an account');
  await sees(page, 'Back to Sign in');
  await field(page, 'Email').fill(' New@Example.com');
  await enterCode(page, yard, 'new@example.com');
  await field(page, 'Your name').fill('Nia New');
  await field(page, 'New password').fill('long enough');
  await press(page, 'Create account');
  await sees(page, 'No orders yet');
});

test('a forgotten password is set again with a mailed code', async ({ yard, visit }) => {
  const { email } = yard.manager.user;
  const page = await visit(yard.nobody);
  await signIn(page, email, 'a wrong guess');
  await sees(page, 'Wrong email or password');
  await expect(field(page, 'Email')).toHaveValue(email);

  await press(page, 'Forgot password');
  await sees(page, 'Back to Sign in');
  await field(page, 'Email').fill(email);
  await enterCode(page, yard, email);
  await field(page, 'New password').fill('a new password');
  await press(page, 'Set password');
  await sees(page, 'No new orders');
});

test('a phone signs in with a texted code', async ({ yard, visit }) => {
  const page = await visit(yard.nobody);
  await press(page, 'Use a phone number instead');
  await field(page, 'Phone number').fill('(202) 555-0143');
  await enterCode(page, yard, '+12025550143');
  await press(page, 'Sign in');
  await sees(page, 'No orders yet');
});

test.describe('with no SMS sender', () => {
  test.use({ yardOptions: { outside: { sms: undefined } } });

  test('phone sign-in is not offered', async ({ yard, visit }) => {
    const page = await visit(yard.nobody);
    await button(page, 'Sign in').waitFor();
    await page.waitForLoadState('networkidle');
    await expect(button(page, /phone/)).toHaveCount(0);
  });
});

test('a link opened while signed out is followed after signing in', async ({ yard, visit }) => {
  const order = await yard.customer.ok('POST', '/orders', yardOrder());
  const page = await visit(yard.nobody, pathOf(order));
  await signIn(page, yard.manager.user.email);
  await expect(button(page, 'Accept order')).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL('/inbox');
});

test('another role’s tab, an unknown order and a mistyped address all lead somewhere', async ({
  yard,
  visit,
}) => {
  const page = await visit(yard.stacker, '/prices');
  await expect(page).toHaveURL('/jobs');
  await page.goto('/order/nonsense');
  await sees(page, 'Nothing here');
  await press(page, 'Go to my home tab');
  await expect(page).toHaveURL('/jobs');
  await page.goto('/no/such/page');
  await press(page, 'Open GateTally');
  await sees(page, 'No jobs right now');
});

test('a token that has been ended returns to Sign in', async ({ yard, visit }) => {
  await yard.customer.ok('POST', '/auth/logout');
  const page = await visit(yard.customer);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});

test('the admin gives a role, which signs that person out, and hands over their own', async ({
  yard,
  visit,
}) => {
  const newcomer = await visit(yard.customer);
  const admin = await visit(yard.admin, '/people');
  await field(admin, 'Search').fill('cora');
  await expect(button(admin, /Tess Trucker/)).toHaveCount(0);
  await press(admin, /^Cora Customer/);
  await choose(admin, /^Truck driver/);
  await press(admin, 'Save role');
  await signIn(newcomer, yard.customer.user.email);
  await sees(newcomer, 'No jobs right now');

  await press(admin, /^Cora Customer/);
  await choose(admin, /^Admin/);
  await press(admin, 'Save role');
  await sees(admin, 'Hand over the admin role?');
  await press(admin, 'Hand over');
  await expect(button(admin, 'Sign in')).toBeVisible();
  expect(await yard.sql(`select id from users where role = 'admin'`)).toEqual([
    { id: yard.customer.id },
  ]);
});

test('the role sheet stays open when search results replace the list', async ({ yard, visit }) => {
  const page = await visit(yard.admin, '/people', { before: (page) => page.clock.install() });
  await sees(page, 'Tess Trucker');
  await page.clock.pauseAt(Date.now() + 5_000);
  await field(page, 'Search').fill('cora');
  await button(page, /^Cora Customer/).dispatchEvent('click');
  await page.clock.resume();

  await expect(page.getByText('Tess Trucker')).toHaveCount(0);
  await expect(button(page, 'Save role')).toBeVisible();
});

test('the admin sets, changes and clears a price', async ({ yard, visit }) => {
  const page = await visit(yard.admin);
  const pair = button(page.getByRole('group', { name: '45HQ' }), /^Empty storage/);
  await pair.click();
  await field(page, 'Base price').fill('-5');
  await field(page, 'Storage per day').fill('7,5');
  await press(page, 'Save price');
  await sees(page, 'An amount cannot be negative');
  await field(page, 'Base price').fill('1,200.50');
  await press(page, 'Save price');
  await expect(pair).toContainText('Plus $7.50 a day$1,200.50');

  await pair.click();
  await press(page, 'Clear this price');
  await expect(pair).toContainText('No price');
});

test('with alerts denied, the list still fills, opens the order and is marked read', async ({
  yard,
  visit,
}) => {
  const page = await visit(yard.customer, '/', { permissions: [] });
  await sees(page, 'Live');
  const order = await yard.assignedOrder();
  await press(toast(page), 'Dismiss');
  await press(page, 'Notifications, 2 unread');
  await press(page, /^Order accepted/);
  await expect(page).toHaveURL(pathOf(order));
  await page.goBack();
  await sees(page, '1 unread');
  await press(page, 'Mark all read');
  await sees(page, 'All read');
});

test('permission for alerts is asked for from a tap, after saying why', async ({ yard, visit }) => {
  const before = (page) =>
    page.addInitScript(() => (Notification.requestPermission = async () => (window.asked = true)));
  const page = await visit(yard.manager, '/', { before });
  await press(page, 'Turn on alerts');
  await expect(sheet(page)).toContainText('when a new order arrives');
  expect(await page.evaluate(() => window.asked)).toBeUndefined();
  await press(page, 'Continue');
  await expect.poll(() => page.evaluate(() => window.asked)).toBe(true);
});

test('the toggle silences alerts, and the list still fills', async ({ yard, visit }) => {
  const page = await visit(yard.manager, '/profile', watchSystemAlerts);
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await tab(page, 'Inbox').click();
  const order = await yard.customer.ok('POST', '/orders', yardOrder());

  await expect(card(page, order)).toBeVisible();
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  expect(await toast(page).count()).toBe(0);
  expect(await systemAlerts(page)).toEqual([]);
});

test('a customer renames their account, and deletes it once nothing is open', async ({
  yard,
  visit,
}) => {
  const order = await yard.customer.ok('POST', '/orders', yardOrder());
  const page = await visit(yard.customer, '/profile');
  await press(page, 'Change your name');
  await field(page, 'Name').fill('Cora & Co');
  await press(page, 'Save name');
  await sees(page, 'Cora & Co');

  await press(page, /^Delete account/);
  await press(page, 'Delete for good');
  await sees(page, 'You still have an open order or a container in the yard');
  await yard.customer.ok('POST', `/orders/${order.id}/cancel`, {});
  await press(page, 'Delete for good');
  await signIn(page, yard.customer.user.email);
  await sees(page, 'Wrong email or password');
  expect((await yard.manager.ok('GET', `/orders/${order.id}`)).customerName).toBe('Cora & Co');
});
