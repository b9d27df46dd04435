/** Audits every screen, sheet and dialog with axe and for horizontal overflow, using long text. */
import { AxeBuilder } from '@axe-core/playwright';
import { perform, place, record } from '../support/steps';
import { truckingOrder, yardOrder } from '../support/yard';
import { expect, test } from './fixture';
import {
  addPhotos,
  button,
  card,
  choose,
  field,
  loseSignal,
  pathOf,
  press,
  sees,
  sheet,
  tab,
} from './steps';

const LONG_TEXT = 'Donaudampfschifffahrtsgesellschaftskapitän 远洋国际货运代理 شركة الخليج للشحن';
const SMALL_PHONE = { viewport: { width: 360, height: 740 } };

/** Runs in the page. Returns the text of each element that extends past the viewport's sides. */
function findOverflowingText() {
  return [...document.querySelectorAll('[dir="auto"], button, input')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > innerWidth;
    })
    .map((element) => element.textContent);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/** Waits until `expectedText` is visible, then audits the page. */
async function auditScreen(page, expectedText: string) {
  await sees(page, expectedText);
  await page.waitForFunction(() => document.getAnimations().length === 0);
  expect.soft(await findSeriousViolations(page), expectedText).toEqual([]);
  expect.soft(await page.evaluate(findOverflowingText), expectedText).toEqual([]);
}

async function auditSheet(page, buttonName: string | RegExp, expectedText: string) {
  await button(page, buttonName).first().click();
  await auditScreen(page, expectedText);
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);
}

async function createDamagedOrder(yard, opType: string) {
  const order = await yard.assignedOrder(
    yardOrder({ opType, station: LONG_TEXT, notes: LONG_TEXT }),
  );
  await record(yard.stacker, order, 'gate_in', {
    condition: 'damaged',
    marks: [{ face: 'doors', kind: 'hole' }],
    description: LONG_TEXT,
  });
  return order;
}

test.beforeEach(({ yard }) => yard.sql('update users set display_name = $1', [LONG_TEXT]));

test('the sign-in screens are accessible', async ({ yard, visit }) => {
  const page = await visit(yard.nobody, '/', SMALL_PHONE);
  await press(page, 'Sign in');
  await auditScreen(page, 'Enter your password');
  await press(page, 'Create an account');
  await auditScreen(page, 'Send me a code');
  await field(page, 'Email').fill('new@example.com');
  await press(page, 'Send me a code');
  await auditScreen(page, 'Create account');
});

test('the customer’s screens are accessible', async ({ yard, visit }) => {
  const order = await createDamagedOrder(yard, 'storage_deliver');
  await perform(yard.manager, order, 'faults', { description: LONG_TEXT, estCost: '1234567.89' });
  const page = await visit(yard.customer, pathOf(order), SMALL_PHONE);
  await auditScreen(page, 'Awaiting customer');
  await auditSheet(page, 'Approve', 'Approve repair');
  await press(page, 'View photo 1');
  await auditScreen(page, 'Gate-in photos');
  await press(page, 'Back');
  await press(page, 'Raise a fault');
  await auditScreen(page, 'Raise fault');
  await press(page, 'Back');
  await press(page, 'Back');
  await auditScreen(page, 'A repair needs your decision');
  await tab(page, 'New order').click();
  await press(page, 'Submit order');
  await auditScreen(page, 'Choose the operation');
  await tab(page, 'Profile').click();
  await auditScreen(page, 'Sign out');
  await auditSheet(page, /^Delete account/, 'Delete your account?');
  await auditSheet(page, 'Change your name', 'Save name');
  await press(page, /^Notifications/);
  await auditScreen(page, 'Repair needs your decision');
});

for (const width of [360, 1280]) {
  test(`the container manager’s screens are accessible at ${width} px`, async ({ yard, visit }) => {
    const { containerNo } = await createDamagedOrder(yard, 'empty_storage');
    await place(
      yard.customer,
      yardOrder({ containerNo, opType: 'pickup_distribute', notes: LONG_TEXT }),
    );
    const page = await visit(yard.manager, '/', { viewport: { width, height: 800 } });
    await auditScreen(page, 'Review');
    await auditSheet(page, 'Sort and filter', 'Show orders');
    await press(page, 'Review');
    await auditScreen(page, 'Before you accept');
    await auditSheet(page, 'Accept with a driver', 'Suggested');
    await auditSheet(page, 'Decline', 'Decline order');
    await press(page, /^Open: Still in the yard/);
    await auditScreen(page, 'Draft');
    await auditSheet(page, 'Send to customer', 'Send this fault');
    await auditSheet(page, 'Correct the gate-in', 'Save correction');
    await auditSheet(page, 'Set aside the gate-in', 'Set aside the gate-in?');
    await auditSheet(page, 'Release container', 'Release from the yard');
  });
}

test('the transport manager’s screens are accessible', async ({ yard, visit }) => {
  await place(yard.customer, truckingOrder({ origin: LONG_TEXT, destination: LONG_TEXT }));
  const page = await visit(yard.transport, '/', SMALL_PHONE);
  await auditScreen(page, 'Quote');
  await auditSheet(page, 'Quote', 'Accept and send quote');
});

test('the driver’s screens are accessible', async ({ yard, visit }) => {
  const order = await yard.assignedOrder(
    yardOrder({ opType: 'pickup_distribute', station: LONG_TEXT }),
  );
  const page = await visit(yard.stacker, '/', SMALL_PHONE);
  await auditScreen(page, 'Record gate-in');
  await press(card(page, order), 'Record gate-in');
  await addPhotos(page);
  await choose(page, 'Damaged');
  await choose(page, /^Roof/);
  await page.getByRole('checkbox', { name: 'Missing part' }).click();
  await auditScreen(page, 'Roof: missing part');
  await auditSheet(page, 'Open photo 1', 'Retake');
  await auditSheet(page, /^Link a photo/, 'Which photo shows it?');
  await loseSignal(page);
  await press(page, 'Save gate-in');
  await press(page, 'Pending sync');
  await expect(page.getByRole('status')).toHaveCount(0);
  await auditScreen(page, 'Records on this device');
});

test('the admin’s screens are accessible', async ({ yard, visit }) => {
  const page = await visit(yard.admin, '/', SMALL_PHONE);
  await auditScreen(page, 'No price');
  await auditSheet(page, /^Empty storage/, 'Save price');
  await tab(page, 'People').click();
  await auditScreen(page, 'Truck driver');
  await auditSheet(page, /Truck driver/, 'Save role');
});
