import type { Reading } from './reading';
import { dropSeparators, plainCharacters } from './text';

export const CONTAINER_TYPES = ['20GP', '40GP', '40HQ', '45HQ'] as const;
export type ContainerType = (typeof CONTAINER_TYPES)[number];

/** A character's place here is its ISO 6346 value. The standard skips the multiples of 11. */
const CHECK_ALPHABET = '0123456789A?BCDEFGHIJK?LMNOPQRSTU?VWXYZ';

export function readContainerNo(typed: string): Reading<string> {
  const value = dropSeparators(plainCharacters(typed)).replace(/_/g, '').toUpperCase();
  return /^[A-Z]{4}\d{7}$/.test(value)
    ? { value }
    : { problem: 'A container number is 4 letters and 7 digits, such as MSKU 123456 5' };
}

/** The ISO 6346 check digit for a number's first ten characters. */
export function checkDigitOf(containerNo: string): string {
  let sum = 0;
  for (let place = 0; place < 10; place += 1) {
    sum += CHECK_ALPHABET.indexOf(containerNo.charAt(place)) << place;
  }
  return String((sum % 11) % 10);
}

/** A wrong check digit is a warning and never a refusal: shippers' own boxes often have one. */
export function checkDigitWarning(containerNo: string): string | null {
  const expected = checkDigitOf(containerNo);
  return containerNo.endsWith(expected) ? null : `Wrong check digit: expected ${expected}`;
}

/** Grouped as it is painted on the box: `MSKU 123456 5`. */
export function formatContainerNo(containerNo: string): string {
  return `${containerNo.slice(0, 4)} ${containerNo.slice(4, 10)} ${containerNo.slice(10)}`;
}
