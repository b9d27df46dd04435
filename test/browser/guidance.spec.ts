/** What cards and footers tell each role about an order. */
import { gatedIn } from '../support/gate-in';
import { perform, place } from '../support/steps';
import { inHours, truckingOrder, yardOrder } from '../support/yard';
import { DESK, expect, test } from './fixture';
import { captureGateIn, card, pathOf, sees, timeline } from './steps';

test('a job card shows the customer’s notes', async ({ yard, visit }) => {
  const order = await yard.assignedOrder(yardOrder({ notes: 'Ground tier only' }));
  await sees(card(await visit(yard.stacker), order), 'Ground tier only');
});

test('a card stops calling a recorded gate-in planned', async ({ yard, visit }) => {
  const { order } = await gatedIn(yard, { opType: 'storage_deliver' });
  await sees(card(await visit(yard.stacker), order), 'Gate-in');
});

test('the footer asks the customer to answer a pending repair', async ({ yard, visit }) => {
  const { order } = await gatedIn(yard, { opType: 'storage_deliver' });
  await perform(yard.manager, order, 'faults', { description: 'Bent rod', estCost: '40' });
  await sees(await visit(yard.customer, pathOf(order)), 'Next, approve or reject the repair');
});

test('the review says when its flags have not loaded', async ({ yard, visit }) => {
  const page = await visit(yard.manager, pathOf(await place(yard.customer)), {
    before: (page) => page.route('**/review', (route) => route.fulfill({ status: 500 })),
  });
  await sees(page, 'Flags for this order have not loaded yet');
});

test('the footer says when the server refused a record', async ({ yard, visit }) => {
  const page = await visit(yard.stacker, `${pathOf(await yard.assignedOrder())}/record/gate_in`);
  await page.route('**/milestones', (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: 'Access denied' } }),
  );
  await captureGateIn(page);
  await sees(page, /^Could not send the gate-in/);
});

test('a backdated record shows when it was received', async ({ yard, visit }) => {
  const { order } = await gatedIn(yard, { occurredAt: inHours(-1) });
  await sees(timeline(await visit(yard.customer, pathOf(order))), /^Received: /);
});

test('the shortcut hint lists the transport manager’s own keys', async ({ yard, visit }) => {
  await place(yard.customer, truckingOrder());
  const page = await visit(yard.transport, '/', DESK);
  await expect(page.getByText(/^Keys:/)).toContainText('A quote');
});
