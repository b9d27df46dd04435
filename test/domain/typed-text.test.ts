import { expect, test } from 'vitest';
import {
  readDisplayName,
  readEmail,
  readNewPassword,
  readReason,
  readSignInCode,
  readTag,
  readText,
  searchKey,
} from '@/domain';

test.for([' Ann@Example.COM\n', 'ａｎｎ＠example.com', '\u202Aann@example.com\u202C\u200B'])(
  '%j is ann@example.com',
  (typed) => expect(readEmail(typed)).toEqual({ value: 'ann@example.com' }),
);

test.for([
  '',
  'ann',
  'ann@example',
  'ann @example.com',
  'a@example.com,b@example.com',
  'a@example.com\nBcc: b@example.com',
])('%j is not an email address', (typed) =>
  expect(readEmail(typed).problem).toContain('Enter an email address'),
);

test.for(['012345', ' 012 345 ', '012-345', '０１２３４５', '٠١٢٣٤٥'])(
  '%j is the code 012345',
  (typed) => {
    expect(readSignInCode(typed)).toEqual({ value: '012345' });
  },
);

test('a password has at least 8 characters and keeps its spaces', () => {
  expect(readNewPassword('1234567').problem).toContain('at least 8');
  expect(readNewPassword(' 123456 ')).toEqual({ value: ' 123456 ' });
});

test('a name is one line', () => {
  expect(readDisplayName('  Ann\n  Lee ')).toEqual({ value: 'Ann Lee' });
});

test.for([' ', '\n', '\u200B', '\u200E \u2060'])('%j is neither a name nor a reason', (typed) => {
  expect(readDisplayName(typed).problem).toBe('Enter your name');
  expect(readReason(typed).problem).toBe('Give a reason');
});

test.for(['می\u200Cخواهم', '👩\u200D🔧 fixed it', '<b>5 & 6</b>', 'Two\nlines', '2 m²'])(
  'the description %j is kept as typed',
  (typed) => expect(readText(typed)).toEqual({ value: typed }),
);

test('a seal, plate or slot is upper case, or absent', () => {
  expect([' b-12  c ', ' ', null].map((typed) => readTag(typed).value)).toEqual([
    'B-12 C',
    null,
    null,
  ]);
});

test.for([
  ['qu 305-4', 'CSQU3054383'],
  ['gt 10482', 'GT-10482'],
  ['#10482', 'GT-10482'],
  ['muller', 'Müller & Söhne'],
  ['HAFENSTRASSE', 'Hafenstraße 4'],
  ['o’brien', "O'Brien Freight"],
  ['KADIKÖY', 'Kadıköy'],
  ['izmir', 'İzmir Limanı'],
  ['σταθμος', 'ΣΤΑΘΜΟΣ ΛΑΡΙΣΗΣ'],
  ['ΣΤΑΘΜΟΣ', 'Σταθμός Λαρίσης'],
  ['москва', 'МОСКВА-Товарная'],
  ['东站', '上海东站'],
  ['محمد', 'مُحَمَّد للنقل'],
])('a search for %j finds %j', ([typed, stored]) => {
  expect(searchKey(stored)).toContain(searchKey(typed));
  expect(searchKey('North Station')).not.toContain(searchKey(typed));
});
