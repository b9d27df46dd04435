import type { Reading } from './reading';
import { plainCharacters } from './text';

/** A decimal string with two places, such as `115.00`. Sums are done in whole minor units. */
export type Amount = string;

const LARGEST_MINOR = 9_999_999_999_99;
const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;
/** Only at either end: in `12€50` the sign stands for the decimal point. */
const OUTER_SIGNS = /^[\s+$£¥\u20A0-\u20BF]+|[$£¥\u20A0-\u20BF]$/g;
const RAISED_DIGIT = /[¹²³⁰⁴-⁹]/;
const SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
];

export function toMinor(amount: Amount): number {
  return Number(amount.replace('.', ''));
}

export function fromMinor(minor: number): Amount {
  const digits = String(minor).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function readAmount(typed: string): Reading<Amount> {
  const text = plainCharacters(typed)
    .trim()
    .replace(OUTER_SIGNS, '')
    .trim()
    .replace(/[\u066B。]/g, '.')
    .replace(/\u066C/g, ' ')
    .replace(/(\d[.,])[-–—]$/, (_, whole: string) => `${whole}00`);
  if (!/\d/.test(text)) return { problem: 'Enter an amount, such as 800 or 800.50' };
  if (/^[-−–(]|[-−]$/.test(text)) return { problem: 'An amount cannot be negative' };

  const ambiguous = AMBIGUOUS.exec(text);
  if (ambiguous) {
    const thousands = `${ambiguous[1]}${ambiguous[2]}`;
    return { problem: `${text} is ambiguous: write ${thousands}, or use at most two decimals` };
  }

  const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!match || RAISED_DIGIT.test(typed))
    return { problem: 'Use digits and at most two decimals, such as 1200.50' };
  const [, whole = '', cents = ''] = match;
  const minor = Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0'));
  return minor > LARGEST_MINOR
    ? { problem: 'That amount is too large' }
    : { value: fromMinor(minor) };
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatAmount(amount: Amount, currency: string): string {
  const format =
    formats.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency, minimumFractionDigits: 2 });
  formats.set(currency, format);
  return format.format(Number(amount));
}
