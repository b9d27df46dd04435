import { expect, test } from 'vitest';
import { formatFaultName } from '@/domain';

test('a long description is truncated at a word boundary', () => {
  const description = 'Left side: dent. The panel is pushed in about 30 cm, measured across';
  expect(formatFaultName({ description })).toBe(
    '“Left side: dent. The panel is pushed in about 30 cm…”',
  );
});

test('a long description without spaces is truncated at 60 characters', () => {
  expect(formatFaultName({ description: '凹'.repeat(70) })).toBe(`“${'凹'.repeat(60)}…”`);
});
