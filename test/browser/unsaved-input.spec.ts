import { gatedIn } from '../support/gate-in';
import { place } from '../support/steps';
import { expect, test } from './fixture';
import { addPhotos, field, pathOf, press, sees, sheet, timeline } from './steps';

test.describe('a sheet with unsaved input', () => {
  async function requestClose(yard, visit) {
    const page = await visit(yard.manager, pathOf(await place(yard.customer)));
    await press(page, 'Decline');
    await field(page, 'Reason').fill('The crane is down');
    await press(page, 'Close');
    return page;
  }

  test('keeps the input when closing is cancelled', async ({ yard, visit }) => {
    const page = await requestClose(yard, visit);
    await press(page, 'Keep editing');
    await expect(field(page, 'Reason')).toHaveValue('The crane is down');
  });

  test('closes once discarding is confirmed', async ({ yard, visit }) => {
    const page = await requestClose(yard, visit);
    await press(page, 'Discard');
    await expect(sheet(page)).toHaveCount(0);
  });
});

test.describe('the fault form', () => {
  async function openFaultForm(yard, visit) {
    const page = await visit(yard.customer, pathOf((await gatedIn(yard)).order));
    await press(page, 'Raise a fault');
    return page;
  }

  test('keeps the description when Back is cancelled', async ({ yard, visit }) => {
    const page = await openFaultForm(yard, visit);
    await field(page, 'Description').fill('The floor is wet');
    await press(page, 'Back');
    await press(page, 'Keep editing');
    await expect(field(page, 'Description')).toHaveValue('The floor is wet');
  });

  test('returns to the order once discarding a photo is confirmed', async ({ yard, visit }) => {
    const page = await openFaultForm(yard, visit);
    await addPhotos(page);
    await press(page, 'Back');
    await press(page, 'Discard');
    await expect(timeline(page)).toBeVisible();
  });

  test('does not block the sign-out that follows a role change', async ({ yard, visit }) => {
    const page = await visit(yard.manager, `${pathOf((await gatedIn(yard)).order)}/new-fault`);
    await field(page, 'Description').fill('The floor is wet');
    await yard.admin.ok('PATCH', `/users/${yard.manager.id}`, { role: 'customer' });
    await sees(page, 'Forgot password');
  });
});
