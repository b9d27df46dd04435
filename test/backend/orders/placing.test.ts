import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { listAll, place, times, toldOf, view } from '../../support/steps';
import { inHours, truckingOrder, yardOrder } from '../../support/yard';
import { badField, refusal, test } from '../fixture';

const submit = (customer, form) => customer.call('POST', '/orders', form);
const rowCounts = (yard) =>
  yard.sql(`select count(*) from orders union all select count(*) from activity
    union all select count(*) from notifications`);

test('a yard order is tidied and quoted by the server, whatever else is sent', async ({ yard }) => {
  const typed = {
    containerNo: 'csqu 305438-3',
    plannedTime: '2099-06-01T00:30:00+02:00',
    notes: ' Ring first ',
  };
  const smuggled = { quoteAmount: '1.00', status: 'accepted', customerId: yard.admin.id };
  const order = await place(yard.customer, yardOrder({ ...typed, ...smuggled }));
  expect(order).toMatchObject({
    reference: expect.stringMatching(/^GT-\d{5}$/),
    status: 'submitted',
    customerId: yard.customer.id,
    containerNo: 'CSQU3054383',
    plannedTime: '2099-05-31T22:30:00.000Z',
    notes: 'Ring first',
    quoteAmount: '115.00',
    quoteSource: 'auto',
  });
  expect(await view(yard.customer, order)).toEqual(order);
});

test('every manager of the order’s kind is told, and nobody else', async ({ yard }) => {
  const { customer, manager, transport, admin, stacker } = yard;
  const colleague = await yard.addPerson('container_manager', 'Cole League');
  const toldCounts = (order) =>
    Promise.all(
      [manager, colleague, transport, admin, stacker, customer].map(
        async (person) => (await toldOf(person, order)).length,
      ),
    );
  expect(await toldCounts(await place(customer))).toEqual([1, 1, 0, 0, 0, 0]);
  expect(await toldCounts(await place(customer, truckingOrder()))).toEqual([0, 0, 1, 0, 0, 0]);
});

test.for([
  ['containerNo', yardOrder({ containerNo: 'CSQU305438' })],
  ['containerType', yardOrder({ containerType: '10GP' })],
  ['kind', yardOrder({ kind: undefined })],
  ['opType', yardOrder({ opType: undefined })],
  ['storageDays', yardOrder({ storageDays: 0 })],
  ['storageDays', yardOrder({ storageDays: 2.5 })],
  ['station', yardOrder({ opType: 'storage_deliver', station: ' ' })],
  ['plannedTime', yardOrder({ plannedTime: inHours(-1.1) })],
  ['plannedTime', yardOrder({ plannedTime: '2099-02-30T10:00:00Z' })],
  ['plannedTime', yardOrder({ plannedTime: '2099-02-03T10:00:00' })],
  ['notes', yardOrder({ notes: 'x'.repeat(501) })],
  ['notes', yardOrder({ notes: 'a\0b' })],
  ['id', yardOrder({ id: '42' })],
  ['origin', truckingOrder({ origin: null })],
  ['destination', truckingOrder({ destination: '' })],
] as const)('a bad %s is named, and nothing is written', async ([field, form], { yard }) => {
  const before = await rowCounts(yard);
  expect(await submit(yard.customer, form)).toMatchObject(badField(field));
  expect(await rowCounts(yard)).toEqual(before);
});

test('a pair can be ordered only while the admin has a price on it', async ({ yard }) => {
  const { admin, customer } = yard;
  const [pair, form] = ['/price-rules/45HQ/empty_storage', yardOrder({ containerType: '45HQ' })];
  const noPrice = refusal(400, 'no_price', 'No price for this combination');
  expect(await admin.call('PUT', pair, { basePrice: '1,200', perDayStorage: 5 })).toMatchObject(
    badField('basePrice', 'ambiguous'),
  );
  expect(await admin.call('PUT', pair, { basePrice: 0, perDayStorage: -5 })).toMatchObject(
    badField('perDayStorage', 'negative'),
  );
  expect(await submit(customer, form)).toMatchObject(noPrice);

  const rule = await admin.ok('PUT', pair, { basePrice: '1 200', perDayStorage: '7,5' });
  expect(await listAll(customer, '/price-rules')).toContainEqual(rule);
  expect((await place(customer, form)).quoteAmount).toBe('1222.50');

  await admin.ok('DELETE', pair);
  expect(await submit(customer, form)).toMatchObject(noPrice);
});

test('a changed price stops an order at the old one, and leaves placed orders alone', async ({
  yard,
}) => {
  const { admin, customer } = yard;
  const form = yardOrder({ containerType: '40GP', expectedAmount: '115' });
  const earlier = await place(customer, form);
  await admin.ok('PUT', '/price-rules/40GP/empty_storage', { basePrice: 120, perDayStorage: 5 });

  const before = await rowCounts(yard);
  expect(await submit(customer, form)).toMatchObject(
    refusal(409, 'amount_changed', 'The price has changed to $135.00'),
  );
  expect(await rowCounts(yard)).toEqual(before);
  expect(await view(customer, earlier)).toMatchObject({
    quoteAmount: '115.00',
    rates: { basePrice: '100.00', perDayStorage: '5.00' },
  });
});

test('ten taps at once make one order and one notification', async ({ yard }) => {
  const form = yardOrder({ id: randomUUID().toUpperCase() });
  const orders = await times(10, () => place(yard.customer, form));
  expect(orders).toEqual(Array(10).fill(await view(yard.customer, form)));
  expect(await toldOf(yard.manager, orders[0])).toEqual(['New order']);
});

test('an order’s id is refused with other content, and from another customer', async ({ yard }) => {
  const form = yardOrder({ id: randomUUID() });
  await place(yard.customer, form);
  const stranger = await yard.addPerson('customer', 'Stan Stranger');
  expect(await submit(yard.customer, { ...form, storageDays: 4 })).toMatchObject(
    refusal(409, 'id_taken'),
  );
  expect(await submit(stranger, form)).toMatchObject(refusal(409, 'id_taken'));
});

test('a late retry finds its order, though the time has passed and the price has gone', async ({
  ownYard,
}) => {
  const { customer, admin, clock } = await ownYard();
  const form = yardOrder({ id: randomUUID(), expectedAmount: '115.00' });
  const order = await place(customer, form);
  await admin.ok('DELETE', '/price-rules/20GP/empty_storage');
  clock.aheadBy = 24 * 3_600_000;
  expect(await place(customer, form)).toEqual(order);
});
