import { describePhoto, plainPhoto, turnedPhoto } from '../support/photos';
import { inHours, recordBy, yardOrder } from '../support/yard';
import { expect, test } from './fixture';
import {
  addPhotos,
  button,
  captureGateIn,
  choose,
  expectLoaded,
  field,
  pathOf,
  press,
  sees,
  sheet,
} from './steps';

const gateOf = (order) => `${pathOf(order)}/record/gate_in`;
const shots = (page) => button(page, /^Open photo/);

async function savedGateIn(yard, page, order) {
  await sees(page, 'Completed · In yard');
  return (await yard.manager.ok('GET', `/orders/${order.id}`)).milestones.at(-1);
}

test('a Good gate-in takes four taps from Jobs', async ({ yard, visit }) => {
  const order = await yard.assignedOrder();
  const page = await visit(yard.stacker);
  await press(page, 'Record gate-in');
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(3);
  await addPhotos(page, 'Photograph: Doors, number');
  await choose(page, 'Good');
  await press(page, 'Save gate-in');

  expect(await savedGateIn(yard, page, order)).toMatchObject({
    condition: 'good',
    photos: [{ label: 'doors', source: 'camera' }],
  });
  await press(page, 'Back');
  await sees(page, 'No jobs right now');
});

test('a draft returns whole after Back and after a reload', async ({ yard, visit }) => {
  const order = await yard.assignedOrder();
  const page = await visit(yard.stacker, gateOf(order));
  await addPhotos(page, 'Gallery', [await plainPhoto(), await plainPhoto({ colour: 'red' })]);
  await choose(page, 'Damaged');
  await choose(page, /^Left side/);
  await page.getByRole('checkbox', { name: 'Dent' }).click();
  await press(page, 'Link a photo to Left side: dent');
  await press(page, 'Link photo 2');
  await field(page, 'Description').fill('箱门凹陷 وصدأ');
  await page.getByRole('checkbox', { name: 'Seal broken' }).click();
  await press(page, 'Seal, plate and slot');
  await field(page, 'Seal number').fill('ab 123');

  await press(page, 'Back');
  await press(page, 'Continue gate-in');
  await expect(shots(page)).toHaveCount(2);
  await page.reload();
  await expectLoaded(page.getByAltText('Shot 2'));
  await press(page, 'Save gate-in');

  expect(await savedGateIn(yard, page, order)).toMatchObject({
    condition: 'damaged',
    marks: [{ face: 'left', kind: 'dent', photoIndex: 1 }],
    description: '箱门凹陷 وصدأ Seal broken.',
    sealNo: 'AB 123',
    photos: [{ source: 'gallery' }, { source: 'gallery' }],
  });
});

test('turned photos end up upright within 1600 px, and small ones are not enlarged', async ({
  yard,
  visit,
}) => {
  const order = await yard.assignedOrder();
  const page = await visit(yard.stacker, gateOf(order));
  const turned = [turnedPhoto(6, 2400, 1800), turnedPhoto(8, 1800, 2400), turnedPhoto(3, 600, 800)];
  await addPhotos(page, 'Gallery', await Promise.all(turned));
  await choose(page, 'Good');
  await press(page, 'Save gate-in');

  const { photoUrls } = await savedGateIn(yard, page, order);
  const stored = photoUrls.map(async (url) => describePhoto(await yard.customer.ok('GET', url)));
  expect(await Promise.all(stored)).toEqual([
    { width: 1600, height: 1200, redAtTopLeft: true },
    { width: 1200, height: 1600, redAtTopLeft: true },
    { width: 600, height: 800, redAtTopLeft: true },
  ]);
});

test('an unreadable file and a tenth photo cost none of the others', async ({ yard, visit }) => {
  const page = await visit(yard.stacker, gateOf(await yard.assignedOrder()));
  await addPhotos(page, 'Gallery', [
    Buffer.from('not a picture'),
    ...Array(10).fill(await plainPhoto()),
  ]);
  await sees(
    page,
    '1 file could not be read as a photo. There is room for 9 photos, so 1 did not fit',
  );
  await press(page, 'Camera');
  await sees(page, 'There is room for 9 photos. Remove one to add another');
  await expect(shots(page)).toHaveCount(9);
});

test('a photo can be removed, relabelled and retaken', async ({ yard, visit }) => {
  const order = await yard.assignedOrder();
  const page = await visit(yard.stacker, gateOf(order));
  await addPhotos(page, 'Gallery', [await plainPhoto(), await plainPhoto()]);
  await press(page, 'Open photo 1');
  await press(page, 'Remove');
  await expect(shots(page)).toHaveCount(1);
  await press(page, 'Open photo 1');
  await choose(sheet(page), 'Front');
  await addPhotos(page, 'Retake', [await plainPhoto({ width: 500 })]);
  await press(page, 'Close');
  await choose(page, 'Good');
  await press(page, 'Save gate-in');

  const { photos } = await savedGateIn(yard, page, order);
  expect(photos).toMatchObject([{ label: 'front', source: 'camera' }]);
  expect((await describePhoto(await yard.customer.ok('GET', photos[0].url))).width).toBe(500);
});

test('with the camera denied, the gallery takes over and says so', async ({ yard, visit }) => {
  const order = await yard.assignedOrder();
  const page = await visit(yard.stacker, gateOf(order), { permissions: [] });
  await addPhotos(page);
  await sees(page, /^The camera is not allowed, so the gallery opens instead/);
  await choose(page, 'Good');
  await press(page, 'Save gate-in');
  expect((await savedGateIn(yard, page, order)).photos).toMatchObject([{ source: 'gallery' }]);
});

for (const hours of [2, -2]) {
  test(`the time is right on a device whose clock is ${hours} hours out`, async ({
    yard,
    visit,
  }) => {
    const order = await yard.assignedOrder();
    const before = (page) => page.clock.install({ time: inHours(hours) });
    const page = await visit(yard.stacker, gateOf(order), { before });
    await captureGateIn(page);
    const { occurredAt, receivedAt } = await savedGateIn(yard, page, order);
    expect(Math.abs(Date.parse(receivedAt) - Date.parse(occurredAt))).toBeLessThan(120_000);
  });
}

test('both limits on the time are explained in place', async ({ yard, visit }) => {
  const order = await yard.assignedOrder(yardOrder({ opType: 'pickup_distribute' }));
  await yard.trucker.ok(
    'POST',
    `/orders/${order.id}/milestones`,
    await recordBy(yard.trucker, 'station_pickup'),
  );
  const page = await visit(yard.stacker, gateOf(order));
  await press(page, '−15 min');
  await expect(page.getByRole('alert')).toContainText(
    'The time cannot be earlier than the station pickup',
  );
  await field(page, 'Date').fill(inHours(48).slice(0, 10));
  await expect(page.getByRole('alert')).toContainText(
    'The time cannot be more than 5 minutes from now',
  );
  await press(page, 'Now');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
