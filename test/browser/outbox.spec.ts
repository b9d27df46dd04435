import { recordBy, truckingOrder, yardOrder } from '../support/yard';
import { expect, test } from './fixture';
import {
  addPhotos,
  button,
  captureGateIn,
  card,
  field,
  loseSignal,
  pathOf,
  press,
  regainSignal,
  sees,
  shown,
  signIn,
  tab,
  timeline,
} from './steps';

async function gateInOffline(yard, visit) {
  const order = await yard.assignedOrder();
  const page = await visit(yard.stacker);
  await press(page, 'Record gate-in');
  await loseSignal(page);
  await captureGateIn(page);
  await sees(page, 'Pending sync');
  return { order, page };
}

test('the next milestone is captured behind an unsent one, and both go in sequence', async ({
  yard,
  visit,
}) => {
  const order = await yard.assignedOrder(truckingOrder());
  const page = await visit(yard.trucker);
  await expect(card(page, order)).toBeVisible();
  await loseSignal(page);
  for (const name of ['loading', 'set-down']) {
    await press(page, `Record ${name}`);
    await addPhotos(page);
    await press(page, `Save ${name}`);
    await expect(timeline(page)).toBeVisible();
  }
  await press(page, 'Back');
  await sees(card(page, order), 'Pending sync · 2');
  await expect(tab(page, 'Jobs')).toHaveAccessibleName('Jobs 2');

  await regainSignal(page);
  await sees(page, 'No jobs right now');
  expect((await yard.customer.ok('GET', `/orders/${order.id}`)).status).toBe('completed');
});

test('an upload is retried 3 times, then waits for Retry', async ({ yard, visit }) => {
  await yard.assignedOrder();
  const page = await visit(yard.stacker, '/', { before: (page) => page.clock.install() });
  let tries = 0;
  await page.route('**/api/media', (route) => {
    tries += 1;
    return route.fulfill({ status: 500 });
  });
  await press(page, 'Record gate-in');
  await captureGateIn(page);

  await expect
    .poll(() => page.clock.fastForward(2000).then(() => shown(page, /^Sending failed/).count()), {
      intervals: [300],
    })
    .toBe(1);
  expect(tries).toBe(4);
  await page.unrouteAll();
  await press(timeline(page), 'Retry');
  await sees(page, 'Completed · In yard');
});

test('a gate-in waits for the pickup that has not synced yet', async ({ yard, visit }) => {
  const order = await yard.assignedOrder(yardOrder({ opType: 'pickup_distribute' }));
  const pickup = await recordBy(yard.trucker, 'station_pickup');
  const page = await visit(yard.stacker);
  await sees(page, 'Waiting for the station pickup');
  await press(page, 'Record gate-in');
  await captureGateIn(page);
  await sees(page, 'Saved on this device. Waiting for the station pickup');
  await sees(timeline(page), 'Sent');

  await yard.trucker.ok('POST', `/orders/${order.id}/milestones`, pickup);
  await sees(page, 'Completed · In yard');
});

test('a driver replaced while offline can still edit the record and hand it in', async ({
  yard,
  visit,
}) => {
  const { order, page } = await gateInOffline(yard, visit);
  const relief = await yard.addPerson('stacker_driver', 'Rae Relief');
  await yard.manager.ok('POST', `/orders/${order.id}/assign`, { driverId: relief.id });
  await press(page, 'Pending sync');
  await regainSignal(page);
  await sees(page, /^The server refused it/);

  await press(page, 'Edit');
  await field(page, 'Description').fill('Made before the swap');
  await press(page, 'Back');
  await press(page, 'Hand to the manager');
  await sees(page, 'Everything is sent');

  const manager = await visit(yard.manager, pathOf(order));
  for (const text of ['Assigned', /^Set aside by Sam Stacker/, 'Made before the swap'])
    await sees(manager, text);
});

test('an overtaken record stays with its reason until it is discarded', async ({ yard, visit }) => {
  const { order, page } = await gateInOffline(yard, visit);
  await yard.manager.ok(
    'POST',
    `/orders/${order.id}/milestones`,
    await recordBy(yard.manager, 'gate_in'),
  );
  await regainSignal(page);
  await page.goto('/pending-sync');
  await sees(page, 'The server refused it. Mona Manager already recorded the gate-in');
  await press(page, 'Discard');
  await press(page, 'Discard record');
  await sees(page, 'Everything is sent');
});

test('a record outlives sign-out, and the next person neither sees nor sends it', async ({
  yard,
  visit,
}) => {
  const { order, page } = await gateInOffline(yard, visit);
  const milestones = async () => (await yard.customer.ok('GET', `/orders/${order.id}`)).milestones;
  await press(page, 'Back');
  await tab(page, 'Profile').click();
  await press(page, 'Sign out');
  await sees(page, '1 record not sent yet');
  await press(page, 'Sign out anyway');
  await expect(button(page, 'Sign in')).toBeVisible();
  await regainSignal(page);

  await signIn(page, yard.manager.user.email);
  await sees(page, 'Live');
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  await tab(page, 'Profile').click();
  await press(page, 'Sign out');
  expect(await milestones()).toEqual([]);

  await signIn(page, yard.stacker.user.email);
  await expect.poll(milestones).toMatchObject([{ recordedBy: yard.stacker.id }]);
});
