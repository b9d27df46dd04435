// The real numbers come from the public test suites of validatorjs/validator.js,
// arthurdejong/python-stdnum, bezborodow/iso6346py, mrclmr/icm and
// sameersemna/Container-validator-JS.
import { expect, test } from 'vitest';
import { checkDigitWarning, formatContainerNo, readContainerNo } from '@/domain';

test.for([
  ['csqu3054383', 'CSQU3054383'],
  ['tasu117 000 0', 'TASU1170000'],
  ['ZEPU 003725 [5]', 'ZEPU0037255'],
  ['ABC U 123456 0', 'ABCU1234560'],
  ['ATBE1003091', 'ATBE1003091'],
  ['CSQU 305.438-3', 'CSQU3054383'],
  ['CSQU\u00A03054383\u200B', 'CSQU3054383'],
  ['ＣＳＱＵ３０５４３８３', 'CSQU3054383'],
  ['CSQU ٣٠٥٤٣٨٣', 'CSQU3054383'],
  ['\tCSQU 305438/3\r\n', 'CSQU3054383'],
  ['CSQU 305438–3', 'CSQU3054383'],
  ['\u2066CSQU3054383\u2069', 'CSQU3054383'],
  ['"CSQU3054383"', 'CSQU3054383'],
  ['ABCD1234567', 'ABCD1234567'],
])('%j is read as %s', ([typed, value]) => {
  expect(readContainerNo(typed)).toEqual({ value });
});

test.for([
  'CSQU305438',
  'FCUI985619',
  'CSQU30543833',
  'CSQ3054383',
  'CSQU3O54383',
  '3054383CSQU',
  '',
])('%j is refused, with the shape of a right one', (typed) => {
  expect(readContainerNo(typed).problem).toContain('4 letters and 7 digits');
});

const REMAINDER_TEN = [
  'TEMU1002030',
  'CMAU2221480',
  'FCIU8939320',
  'MEDU3871410',
  'TCLU2265970',
  'GYOU4047990',
];

test.for([
  'HLXU2008419',
  'ECMU4657496',
  'YMLU2809976',
  'EMCU3811879',
  'HJCU1922713',
  'TCNU7200794',
  'ZEPU0037255',
  ...REMAINDER_TEN,
])('%s has the right check digit', (containerNo) => {
  expect(checkDigitWarning(containerNo)).toBeNull();
});

test.for(['HJCU1922413', 'AFFU5962593', 'TEMU1002031', 'CMAU2221481'])(
  '%s is taken, with a warning about its check digit',
  (containerNo) => {
    expect(readContainerNo(containerNo)).toEqual({ value: containerNo });
    expect(checkDigitWarning(containerNo)).toContain('Wrong check digit');
  },
);

test('the warning names the digit that was expected', () => {
  expect(checkDigitWarning('HLXU2008410')).toBe('Wrong check digit: expected 9');
});

test('a number is shown as it is painted on the box', () => {
  expect(formatContainerNo('CSQU3054383')).toBe('CSQU 305438 3');
});
