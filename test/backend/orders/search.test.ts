import { expect } from 'vitest';
import { idsOf, listAll, place } from '../../support/steps';
import { truckingOrder, yardOrder } from '../../support/yard';
import { test as base } from '../fixture';

const test = base.extend({
  orders: [
    async ({ yard }, provide) => {
      const müller = await yard.addPerson('customer', 'Müller & O’Neil');
      const at = (station: string) => place(yard.customer, yardOrder({ station }));
      await provide({
        first: await place(müller, yardOrder({ containerNo: 'CSQU3054383' })),
        percent: await at('100% Rail'),
        underscore: await at('Dock_7'),
        backslash: await at('East\\West'),
        chinese: await at('上海东站'),
        russian: await at('Москва-Товарная'),
        arabic: await at('محطة الرياض'),
        trucking: await place(müller, truckingOrder({ containerNo: 'CSQU3054383' })),
      });
    },
    { scope: 'file' },
  ],
});

test.for([
  ['csqu 305438 3', 'first'],
  [' QU-30 54 ', 'first'],
  ['４３８３', 'first'],
  ['gt 10001', 'first'],
  ['MULLER', 'first'],
  ["o'neil", 'first'],
  ['north st', 'first'],
  ['%', 'percent'],
  ['_', 'underscore'],
  ['\\', 'backslash'],
  ['东', 'chinese'],
  ['МОСКВА товарная', 'russian'],
  ['الرياض', 'arabic'],
  ['CSQU_054383', 'nothing'],
  ['C%3', 'nothing'],
  ['4383GT', 'nothing'],
])('a search for %j finds: %s', async ([q, name], { yard, orders }) => {
  for (const list of ['/inbox', '/orders']) {
    expect(idsOf(await listAll(yard.manager, list, { q }))).toEqual(
      orders[name] ? [orders[name].id] : [],
    );
  }
});

test('a search reaches only the orders that the searcher may see', async ({ yard, orders }) => {
  const foundBy = async (person) =>
    idsOf(await listAll(person, '/orders', { q: 'CSQU', limit: 1 }));
  expect(await foundBy(yard.admin)).toEqual(idsOf([orders.trucking, orders.first]));
  expect(await foundBy(yard.transport)).toEqual([orders.trucking.id]);
  expect([...(await foundBy(yard.customer)), ...(await foundBy(yard.stacker))]).toEqual([]);
});

test.for(['pier 4', 'eastgate'])(
  'a trucking order is found by its end at %j',
  async (q, { yard, orders }) => {
    expect(idsOf(await listAll(yard.transport, '/inbox', { q }))).toEqual([orders.trucking.id]);
  },
);
