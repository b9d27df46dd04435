import { useState } from 'react';
import {
  type Amount,
  fieldValue,
  findPriceRule,
  NO_PRICE,
  type Order,
  type OrderTerms,
  type PriceRule,
  readOrderForm,
  readPlannedTime,
  readStorageDays,
  Refusal,
  yardQuote,
} from '@/domain';
import { type CheckedForm, useCheckedForm } from '@/hooks/useCheckedForm';
import { isRefusal } from '@/lib/api';
import { now } from '@/lib/clock';
import { useOrderActions } from '@/lib/order-actions';
import { usePrices } from '@/lib/prices';
import { newId, useServices } from '@/lib/services';
import { type OrderValues, startingValues } from './order-values';

export interface LiveQuote {
  amount: Amount;
  rates: PriceRule;
  storageDays: number;
}

interface OrderFormState extends CheckedForm<OrderValues> {
  quote: LiveQuote | null;
  /** Whether the price table lacks the chosen pair. */
  unpriced: boolean;
}

function quoteFor(prices: PriceRule[], terms: OrderValues | OrderTerms): LiveQuote | null {
  const rates = terms.kind === 'yard' && findPriceRule(prices, terms.containerType, terms.opType);
  const storageDays = readStorageDays(terms.storageDays).value;
  return rates && storageDays
    ? { amount: yardQuote(rates, storageDays), rates, storageDays }
    : null;
}

export function useOrderForm(
  again: Order | undefined,
  onPlaced: (order: Order) => void,
): OrderFormState {
  const { device } = useServices();
  const { place } = useOrderActions();
  const prices = usePrices();
  // One id for every try, so that a double tap or a retry makes one order.
  const [id, setId] = useState(() => newId(device));
  const [initial] = useState(() => startingValues(now(), again));

  async function send(terms: OrderTerms): Promise<void> {
    fieldValue('plannedTime', readPlannedTime(terms.plannedTime, now()));
    const seen = quoteFor(prices.data ?? [], terms);
    if (terms.kind === 'yard' && !seen) {
      const { data = [] } = await prices.refetch({ throwOnError: true });
      throw quoteFor(data, terms)
        ? new Error('Here is the quote. Submit again to order')
        : new Refusal(NO_PRICE);
    }
    try {
      onPlaced(await place({ ...terms, id, expectedAmount: seen?.amount }));
    } catch (error) {
      if (isRefusal(error, 'amount_changed', 'no_price')) await prices.refetch();
      if (!isRefusal(error, 'id_taken')) throw error;
      setId(newId(device));
      throw new Error(
        'Your earlier try went through and is under Orders. Submit again only for a second order',
      );
    }
  }

  const form = useCheckedForm({ initial, read: readOrderForm, send, done: 'Order placed' });
  const { kind, containerType, opType } = form.values;
  const chosen = kind === 'yard' && containerType && opType;
  return {
    ...form,
    quote: quoteFor(prices.data ?? [], form.values),
    unpriced: Boolean(chosen && prices.data && !findPriceRule(prices.data, containerType, opType)),
  };
}
