import type { ContainerType } from './containers';
import { LIMITS } from './limits';
import { type Amount, fromMinor, readAmount, toMinor } from './money';
import { type FormReading, readForm, type Reading } from './reading';
import type { Objection } from './refusal';
import { plainCharacters } from './text';

export const OP_TYPES = [
  'empty_storage',
  'loaded_storage',
  'pickup_distribute',
  'storage_deliver',
] as const;
export type OpType = (typeof OP_TYPES)[number];

export interface Rates {
  basePrice: Amount;
  perDayStorage: Amount;
}

export interface PriceRule extends Rates {
  id: string;
  containerType: ContainerType;
  opType: OpType;
}

export const NO_PRICE: Objection = { code: 'no_price', message: 'No price for this combination' };

export function findPriceRule(
  rules: readonly PriceRule[],
  containerType: ContainerType | null,
  opType: OpType | null,
): PriceRule | undefined {
  return rules.find((rule) => rule.containerType === containerType && rule.opType === opType);
}

export function yardQuote(rates: Rates, storageDays: number): Amount {
  return fromMinor(toMinor(rates.basePrice) + toMinor(rates.perDayStorage) * storageDays);
}

export function readStorageDays(typed: string | number | null | undefined): Reading<number> {
  const text = plainCharacters(String(typed)).trim();
  const value = Number(text);
  return /^\d+$/.test(text) && value >= 1 && value <= LIMITS.storageDays
    ? { value }
    : { problem: `Storage is a whole number of days from 1 to ${LIMITS.storageDays}` };
}

export function readRates(typed: Rates): FormReading<Rates> {
  return readForm<Rates>({
    basePrice: readAmount(typed.basePrice),
    perDayStorage: readAmount(typed.perDayStorage),
  });
}
