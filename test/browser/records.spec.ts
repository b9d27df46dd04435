import { gatedIn } from '../support/gate-in';
import { expect, test } from './fixture';
import {
  addPhotos,
  button,
  card,
  choose,
  expectLoaded,
  field,
  loseSignal,
  pathOf,
  press,
  sees,
  sheet,
  tab,
  timeline,
} from './steps';

test('the viewer swipes between labelled photos and zooms', async ({ yard, visit }) => {
  const photoUrls = [await yard.stacker.upload(), await yard.stacker.upload()];
  const { order } = await gatedIn(yard, {
    photoUrls,
    photoDetails: [{ label: 'doors' }, { label: 'left', source: 'camera' }],
  });
  const page = await visit(yard.customer, pathOf(order));
  await press(page, 'View photo 1');
  await expectLoaded(page.getByAltText('Photo 1, full size'));

  await page.mouse.move(350, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 12 });
  await page.mouse.up();
  await sees(page, '2 of 2 · Left side · Camera');

  const second = page.getByAltText('Photo 2, full size');
  await expect.poll(async () => (await second.boundingBox()).x).toBe(0);
  await page.mouse.dblclick(200, 400);
  await expect.poll(async () => (await second.boundingBox()).width).toBeGreaterThan(700);
  await press(page, 'Previous photo');
  await sees(page, '1 of 2 · Doors, number');
});

test('the viewer can be retried after its script failed to load', async ({ yard, visit }) => {
  const { order } = await gatedIn(yard);
  const page = await visit(yard.customer, pathOf(order));
  await page.route('**/PhotoViewer-*.js', (route) => route.abort());
  await press(page, 'View photo 1');
  await sees(page, 'Could not load this');

  await page.unrouteAll();
  await press(page, 'Retry');
  await sees(page, 'Gate-in photos');
});

test('Print receipt prints the receipt, not the screen', async ({ yard, visit }) => {
  const { order } = await gatedIn(yard, { sealNo: 'NQ42', description: '<b>as typed</b>' });
  const page = await visit(yard.customer, pathOf(order));
  await page.evaluate(() => {
    const stubPrint = ({ target: frame }) => {
      if (!frame.contentWindow) return;
      frame.contentWindow.print = () => {
        window.printedText = frame.contentDocument.body.textContent;
      };
    };
    document.addEventListener('load', stubPrint, { capture: true });
  });
  await press(page, 'Print receipt');
  await expect
    .poll(() => page.evaluate(() => window.printedText ?? ''))
    .toMatch(/Test Yard.*GT-10001.*Sam Stacker.*NQ42.*<b>as typed<\/b>/s);
});

test('a correction keeps the original in view, and one to Damaged opens the draft fault', async ({
  yard,
  visit,
}) => {
  const { order } = await gatedIn(yard, { yardSlot: 'A1' });
  const page = await visit(yard.manager, pathOf(order));
  await press(page, 'Correct the gate-in');
  await choose(page, 'Damaged');
  await field(page, 'Yard slot').fill('b2');
  await press(page, 'Save correction');
  await sees(page, 'Give a reason');
  await field(page, 'Reason').fill('Seen on the photo');
  await press(page, 'Save correction');
  await sees(page.getByRole('article', { name: 'Fault' }), 'Draft');

  const customer = await visit(yard.customer, pathOf(order));
  await expect(timeline(customer)).toContainText(
    /Corrected by Mona Manager.*Good → Damaged.*A1 → B2.*Seen on the photo/s,
  );
});

test('a gate-in on the wrong order is set aside, and can be recorded again', async ({
  yard,
  visit,
}) => {
  const page = await visit(yard.manager, pathOf((await gatedIn(yard)).order));
  await press(page, 'Set aside the gate-in');
  await field(page, 'Reason').fill('Wrong order');
  await press(sheet(page), 'Set aside');
  await sees(page, /^Set aside by Mona Manager/);
  await expect(button(page, 'Record gate-in')).toBeVisible();
});

test('a draft is sent on with a cost, which blocks the release until it is rejected', async ({
  yard,
  visit,
}) => {
  const { order } = await gatedIn(yard, { condition: 'damaged', description: 'Torn roof' });
  const manager = await visit(yard.manager, pathOf(order));
  await press(manager, 'Send to customer');
  await field(manager, 'Estimated repair cost').fill('1,200');
  await press(sheet(manager), 'Send to customer');
  await sees(manager, /^1,200 is ambiguous/);
  await field(manager, 'Estimated repair cost').fill('1 200,50');
  await press(sheet(manager), 'Send to customer');
  await sees(manager, 'Release is blocked: “Torn roof” is waiting for the customer’s decision');

  const customer = await visit(yard.customer);
  await tab(customer, 'In yard').click();
  await sees(card(customer, order), 'A repair needs your decision');
  await press(customer, 'Review');
  await press(customer, 'Reject');
  await sees(customer, 'Reject the repair at $1,200.50?');
  await press(customer, 'Reject repair');

  await press(manager, 'Release container');
  await press(manager, 'Release');
  await sees(customer, 'Left the yard');
});

test('a draft can be discarded', async ({ yard, visit }) => {
  const page = await visit(
    yard.manager,
    pathOf((await gatedIn(yard, { condition: 'damaged' })).order),
  );
  await press(page, 'Discard');
  await press(page, 'Discard draft');
  await sees(page, 'None raised');
});

test('a customer raises a fault with a photo, and is offered no cost', async ({ yard, visit }) => {
  const page = await visit(yard.customer, pathOf((await gatedIn(yard)).order));
  await press(page, 'Raise a fault');
  await field(page, 'Description').fill('The floor is wet');
  await expect(field(page, 'Estimated repair cost')).toHaveCount(0);
  await addPhotos(page);
  await press(page, 'Raise fault');

  const fault = page.getByRole('article', { name: 'Fault' });
  await expect(fault).toContainText(/Open.*The floor is wet/);
  await expectLoaded(fault.getByAltText('Photo 1'));
});

test('a fault edited after a lost response can still be raised', async ({ yard, visit }) => {
  const { order } = await gatedIn(yard);
  const page = await visit(yard.customer, `${pathOf(order)}/new-fault`);
  await page.route('**/faults', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, 'Description').fill('Wet floor');
  await press(page, 'Raise fault');
  await sees(page, /needs a connection/);

  await field(page, 'Description').fill('Bent door');
  await press(page, 'Raise fault');
  await sees(page, /^Your earlier try went through/);
  await press(page, 'Raise fault');
  await expect(page.getByRole('article', { name: 'Fault' })).toHaveCount(2);
});

test('a blocked gate-out says which fault and why, offline too', async ({ yard, visit }) => {
  const { order } = await gatedIn(yard, { opType: 'storage_deliver' });
  await yard.manager.ok('POST', `/orders/${order.id}/faults`, {
    description: 'Bent rod',
    estCost: '0',
  });
  const page = await visit(yard.stacker);
  await expect(card(page, order)).toBeVisible();
  await loseSignal(page);
  await press(page, 'Details');
  await expect(timeline(page)).toBeVisible();
  await sees(page, 'Gate-out is blocked: “Bent rod” is waiting for the customer’s decision');
});
