import { LIMITS } from './limits';
import type { Reading } from './reading';

const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SEPARATORS = /[\s\u2010-\u2015\u2212\-.,:/·#'‘’"“”[\]()]/g;
const ACCENTS_AND_VOWEL_MARKS = /[\u0300-\u036F\u064B-\u0655]/g;

export function characterCount(text: string): number {
  return Array.from(text).length;
}

function normalizeText(typed: string): string {
  const blank = plainCharacters(typed).trim() === '';
  return blank ? '' : typed.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

export function oneLine(typed: string): string {
  return typed.replace(/\s+/g, ' ');
}

/** Full-width and Arabic digits become 0 to 9, and the invisible marks that pasting brings go. */
export function plainCharacters(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(ARABIC_DIGITS, (digit) => `${digit.charCodeAt(0) % 16}`);
}

export function dropSeparators(text: string): string {
  return text.replace(SEPARATORS, '');
}

/** The form in which both sides of a search are compared: no case, accents or separators. */
export function searchKey(text: string): string {
  const unaccented = plainCharacters(text).normalize('NFD').replace(ACCENTS_AND_VOWEL_MARKS, '');
  // Upper case unites ß with ss and ı with i. Lower case then writes a last sigma its own way.
  return dropSeparators(unaccented).toUpperCase().toLowerCase().replace(/ς/g, 'σ');
}

export function readText(
  typed: string | null | undefined,
  limit: number = LIMITS.textLength,
): Reading<string> {
  const value = normalizeText(typed ?? '');
  return characterCount(value) > limit ? { problem: `Use at most ${limit} characters` } : { value };
}

export function readOptionalText(
  typed: string | null | undefined,
  limit?: number,
): Reading<string | null> {
  const text = readText(typed, limit);
  return text.value === '' ? { value: null } : text;
}

export function readRequiredText(
  typed: string | null | undefined,
  whenMissing: string,
  limit?: number,
): Reading<string> {
  const text = readText(typed, limit);
  return text.value === '' ? { problem: whenMissing } : text;
}

export function readReason(typed: string): Reading<string> {
  return readRequiredText(typed, 'Give a reason');
}

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
