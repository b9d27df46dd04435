import { expect, test } from './fixture';
import {
  addPhotos,
  choose,
  expectLoaded,
  field,
  fillYardOrder,
  press,
  sees,
  sheet,
  signIn,
  tab,
  timeline,
} from './steps';

test('three people take a container from order to timeline without a refresh', async ({
  yard,
  visit,
}) => {
  const [customer, manager, driver] = await Promise.all(
    [yard.customer, yard.manager, yard.stacker].map(async ({ user }) => {
      const page = await visit(yard.nobody);
      await signIn(page, user.email);
      await sees(page, 'Live');
      return page;
    }),
  );

  await sees(customer, 'No orders yet');
  await press(customer, 'New order');
  await fillYardOrder(customer);
  await sees(customer, '$115.00');
  await press(customer, 'Submit order');
  await sees(customer, 'Submitted');

  await press(manager, 'Accept');
  await sees(customer, 'Accepted');
  await tab(manager, 'Needs driver').click();
  await press(manager, 'Assign');
  await press(sheet(manager), 'Assign');
  await sees(customer, 'Mona Manager assigned Sam Stacker as reach-stacker driver');

  await driver.getByText('CSQU 305438 3', { exact: true }).click();
  await addPhotos(driver, 'Photograph: Doors, number');
  await choose(driver, 'Dirty');
  await press(driver, '−15 min');
  await field(driver, 'Description').fill('Mud on the floor');
  await press(driver, 'Save gate-in');

  await sees(customer, 'Completed · In yard');
  await expect(timeline(customer)).toContainText(
    /Gate-in.*Dirty.*Sam Stacker.*Doors, number.*Mud on the floor/,
  );
  await expectLoaded(timeline(customer).getByAltText('Photo 1'));
  const [{ minutes }] = await yard.sql(
    'select extract(minute from received_at - occurred_at)::int as minutes from milestones',
  );
  expect(minutes).toBe(15);

  await press(customer, 'Back');
  await expect(tab(customer, 'In yard')).toHaveAccessibleName('In yard 1');
  await tab(customer, 'New order').click();
  await expect(field(customer, 'Container number')).toHaveValue('');
});
