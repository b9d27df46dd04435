import { expect, test } from 'vitest';
import { readOrderForm, readStorageDays, yardQuote } from '@/domain';
import { minutesOn, submitted } from './story';

test.for([
  ['100.00', '5.00', 3, '115.00'],
  ['0.10', '0.20', 1, '0.30'],
  ['0.00', '0.00', 1, '0.00'],
  ['19.99', '1.15', 365, '439.74'],
  ['9999999999.99', '9999999999.99', 365, '3659999999996.34'],
] as const)('%s plus %s a day for %i days is %s', ([basePrice, perDayStorage, days, quote]) => {
  expect(yardQuote({ basePrice, perDayStorage }, days)).toBe(quote);
});

test('a pair with no price cannot be ordered', () => {
  expect(() => submitted('empty_storage', { containerType: '45HQ' })).toThrow(
    'No price for this combination',
  );
});

test('a trucking order has no price until it is quoted', () => {
  expect(submitted('trucking')).toMatchObject({ quoteAmount: null, quoteSource: 'manual' });
});

test('storage is a whole number of days from 1 to 365', () => {
  expect([1, ' 3 ', '０７', '365'].map((typed) => readStorageDays(typed).value)).toEqual([
    1, 3, 7, 365,
  ]);
  for (const typed of [0, 366, -1, 1.5, '', '1e2', '3 4', null, undefined]) {
    expect(readStorageDays(typed).problem, String(typed)).toContain('from 1 to 365');
  }
});

const problemsOf = (form) =>
  Object.keys(readOrderForm({ ...submitted(), station: ' ', ...form }).problems ?? {});

test.for([
  ['empty_storage', []],
  ['loaded_storage', []],
  ['pickup_distribute', ['station']],
  ['storage_deliver', ['station']],
])('%s without a station lacks %j', ([opType, lacking]) => {
  expect(problemsOf({ opType })).toEqual(lacking);
});

test('an empty form names all that it lacks at once', () => {
  const empty = {
    containerNo: '',
    containerType: null,
    plannedTime: null,
    opType: null,
    storageDays: '',
  };
  expect(problemsOf(empty)).toEqual([
    'containerNo',
    'containerType',
    'opType',
    'plannedTime',
    'storageDays',
  ]);
  expect(problemsOf({ kind: 'trucking' })).toEqual(['origin', 'destination']);
});

test('notes hold 500 characters of any script', () => {
  expect(problemsOf({ notes: '🚚'.repeat(500) })).toEqual([]);
  expect(problemsOf({ notes: 'e\u0301'.repeat(500) })).toEqual([]);
  expect(problemsOf({ notes: '箱'.repeat(501) })).toEqual(['notes']);
});

test('a planned time can be up to an hour in the past', () => {
  expect(submitted('trucking', { plannedTime: minutesOn(-60) }).status).toBe('submitted');
  expect(() => submitted('trucking', { plannedTime: minutesOn(-61) })).toThrow('in the past');
});
