import { place, times } from '../support/steps';
import { inHours, yardOrder } from '../support/yard';
import { expect, test } from './fixture';
import { button, card, choose, field, press, sees, shown, tab } from './steps';

const listed = (page, ...orders) =>
  expect(page.getByRole('article')).toHaveText(
    orders.map(({ reference }) => new RegExp(reference)),
  );

test('orders are grouped by day, and can be searched, filtered and sorted', async ({
  yard,
  visit,
}) => {
  const later = await place(
    yard.customer,
    yardOrder({ plannedTime: inHours(72), containerNo: 'CSQU3054383' }),
  );
  const tomorrow = await place(
    yard.customer,
    yardOrder({ plannedTime: inHours(24), containerType: '40HQ' }),
  );
  const overdue = await place(yard.customer, yardOrder({ plannedTime: inHours(-0.5) }));
  const page = await visit(yard.manager);
  await expect(page.getByRole('heading')).toHaveText(['Inbox', 'Overdue', 'Tomorrow', 'Later']);
  await listed(page, overdue, tomorrow, later);

  await field(page, 'Search').fill('qu 305-43');
  await listed(page, later);
  await field(page, 'Search').fill('%');
  await sees(page, 'No matches');
  await press(page, 'Clear');

  await press(page, 'Sort and filter');
  await choose(page, 'Longest waiting');
  await listed(page, later, tomorrow, overdue);
  await choose(page, '40HQ');
  await listed(page, tomorrow);
});

test('an arriving order moves no button until the manager asks for it', async ({ yard, visit }) => {
  const waiting = await place(yard.customer, yardOrder({ plannedTime: inHours(50) }));
  const page = await visit(yard.manager);
  const accept = button(card(page, waiting), 'Accept');
  await sees(page, 'Live');
  await sees(page, 'Select');
  const before = await accept.boundingBox();

  const urgent = await place(yard.customer, yardOrder({ plannedTime: inHours(1) }));
  await listed(page, waiting, urgent);
  expect((await accept.boundingBox()).y).toBe(before.y);

  await press(page, 'Show 1 new order');
  await listed(page, urgent, waiting);
});

test('select all includes orders on pages that are not loaded yet', async ({ yard, visit }) => {
  await times(60, () => place(yard.customer));
  const page = await visit(yard.manager);
  await press(page, 'Select');
  await press(page, 'Select all without flags');
  await sees(page, '60 selected');
});

test('scrolling to the end loads the next page', async ({ yard, visit }) => {
  await times(50, () => place(yard.customer));
  const lastOrder = await place(yard.customer, yardOrder({ plannedTime: inHours(99) }));
  const page = await visit(yard.manager);
  await page.getByRole('article').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await card(page, lastOrder).count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 30_000 });
});

test('an order that moves up from the next page is not announced as new', async ({
  yard,
  visit,
}) => {
  const firstOrder = await place(yard.customer, yardOrder({ plannedTime: inHours(1) }));
  await times(50, () => place(yard.customer));
  const page = await visit(yard.manager);
  await press(card(page, firstOrder), 'Accept');
  await expect(card(page, firstOrder)).toHaveCount(0);
  expect(await button(page, 'Show 1 new order').count()).toBe(0);
});

test('a new order far down the list can be scrolled to', async ({ yard, visit }) => {
  await times(45, () => place(yard.customer));
  const page = await visit(yard.manager);
  await sees(page, 'Live');
  await page.getByRole('article').first().waitFor();
  const newOrder = await place(yard.customer, yardOrder({ plannedTime: inHours(99) }));
  await press(page, 'Show 1 new order');
  await expect(card(page, newOrder)).toBeInViewport();
});

test('a list restored from the persisted cache is refetched', async ({ yard, visit }) => {
  const cachedOrder = await place(yard.customer);
  const page = await visit(yard.manager);
  await listed(page, cachedOrder);
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toContain(cachedOrder.reference);

  await page.reload();
  const newOrder = await place(yard.customer);
  await listed(page, cachedOrder, newOrder);
});

test('the Inbox catches up after its socket has silently died', async ({ yard, visit }) => {
  const withdrawn = await place(yard.customer);
  let dead = false;
  const page = await visit(yard.manager, '/', {
    before: async (page) => {
      await page.clock.install();
      await page.routeWebSocket(/events/, (socket) => {
        socket.connectToServer().onMessage((message) => dead || socket.send(message));
      });
    },
  });
  await sees(page, 'Live');
  await listed(page, withdrawn);
  await page.waitForLoadState('networkidle');

  dead = true;
  await yard.customer.ok('POST', `/orders/${withdrawn.id}/cancel`, {});
  const missed = await place(yard.customer);
  await page.clock.fastForward(30_000);
  await sees(page, 'Offline');

  dead = false;
  await expect
    .poll(() =>
      page.clock.fastForward(15_000).then(() =>
        shown(page, 'Live')
          .waitFor({ timeout: 3000 })
          .then(
            () => true,
            () => false,
          ),
      ),
    )
    .toBe(true);
  await listed(page, missed);
  await expect(tab(page, 'New')).toHaveAccessibleName('New 1');
});

test('when the server fails, the cached list stays, with a retry', async ({ yard, visit }) => {
  const first = await place(yard.customer);
  const page = await visit(yard.manager);
  await sees(page, 'Live');
  await listed(page, first);
  await page.route('**/api/inbox*', (route) =>
    route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' }),
  );

  const second = await place(yard.customer);
  await sees(page, 'Could not refresh. This may be out of date.');
  await listed(page, first);
  await tab(page, 'Needs driver').click();
  await sees(page, 'Could not load this');

  await page.unrouteAll();
  await press(page, 'Retry');
  await sees(page, 'No order needs a driver');
  await tab(page, 'New').click();
  await listed(page, first, second);
});

test('a planned time shows yard time beside it in another zone', async ({ yard, visit }) => {
  const order = await place(
    yard.customer,
    yardOrder({ plannedTime: `${inHours(72).slice(0, 10)}T09:00:00Z` }),
  );
  const page = await visit(yard.manager, '/', { timezoneId: 'Asia/Shanghai' });
  await expect(card(page, order)).toContainText('17:00 (09:00 yard time)');
});
