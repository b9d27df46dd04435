import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, readAmount } from '@/domain';

test.for([
  ['800', '800.00'],
  ['800.5', '800.50'],
  ['800,50', '800.50'],
  ['1,200.50', '1200.50'],
  ['1 200', '1200.00'],
  ['1.200,50', '1200.50'],
  ['1\u202F200,5', '1200.50'],
  ['1’200.50', '1200.50'],
  ['1,200,000', '1200000.00'],
  ['1,20,000', '120000.00'],
  ['0', '0.00'],
  ['.5', '0.50'],
  ['800.', '800.00'],
  ['800,-', '800.00'],
  ['1’200.–', '1200.00'],
  ['1.200,-', '1200.00'],
  ['+800', '800.00'],
  [' $800 ', '800.00'],
  ['800,50 €', '800.50'],
  ['₹800', '800.00'],
  ['８００．５０', '800.50'],
  ['800。5', '800.50'],
  ['١٬٢٠٠٫٥٠', '1200.50'],
  ['\u200E800\u200B', '800.00'],
])('%j means %s', ([typed, value]) => {
  expect(readAmount(typed)).toEqual({ value });
});

test.for(['1,200', '1.200', '$12,500', '999.999'])('%j is ambiguous, and is told so', (typed) => {
  expect(readAmount(typed).problem).toContain('ambiguous');
});

test.for(['-5', '−5', '-$5', '$-5', '(5.00)', '5.00-'])('%j is refused as negative', (typed) => {
  expect(readAmount(typed).problem).toContain('negative');
});

test.for([
  ...['', ' ', '.', '$', 'abc', 'NaN', 'Infinity', '1e3', '0x10', '8k', '5%', '800-900'],
  ...['1.2.3', '12 00', '1,2000', '0.125', '1200.505', '9'.repeat(30)],
  // Each would be a hundred times too much, or worse, if its odd character were just dropped.
  ...['12€50', '$5 $500', '12⁵⁰', '50¢'],
])('%j is never guessed at', (typed) => {
  expect(readAmount(typed)).toEqual({ problem: expect.any(String) });
});

test('an amount with two decimals reads the same however a locale writes it', () => {
  const locale = fc.constantFrom(
    ...'en-US en-IN de-DE de-CH fr-FR sv-SE pt-BR ar-EG fa-IR'.split(' '),
  );
  fc.assert(
    fc.property(fc.nat(2_000_000_000), locale, (minor, tag) => {
      const typed = (minor / 100).toLocaleString(tag, { minimumFractionDigits: 2 });
      expect(readAmount(typed)).toEqual({ value: (minor / 100).toFixed(2) });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an amount is shown in the yard’s currency, never rounded', () => {
  expect(formatAmount('1200.50', 'EUR')).toBe('€1,200.50');
  expect(formatAmount('1200.50', 'JPY')).toBe('¥1,200.50');
});
