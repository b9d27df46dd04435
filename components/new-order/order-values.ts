import { HOUR, type Instant, type Order, type OrderForm, toInstant } from '@/domain';

/** The order form as it is being typed. */
export interface OrderValues extends Pick<OrderForm, 'kind' | 'containerNo' | 'containerType'> {
  opType: Order['opType'];
  plannedTime: Instant;
  storageDays: string;
  station: string;
  origin: string;
  destination: string;
  notes: string;
}

/** An empty form, or for "Order again" one filled in, with the time that the manager suggested. */
export function startingValues(now: Instant, again?: Order): OrderValues {
  const wished = again?.cancellation?.suggestedTime ?? again?.plannedTime;
  const soon = new Date(Date.parse(now) + 2 * HOUR).setMinutes(0, 0, 0);
  return {
    kind: again?.kind ?? 'yard',
    containerNo: again?.containerNo ?? '',
    containerType: again?.containerType ?? null,
    opType: again?.opType ?? null,
    storageDays: String(again?.storageDays ?? 1),
    station: again?.station ?? '',
    origin: again?.origin ?? '',
    destination: again?.destination ?? '',
    plannedTime: wished && wished > now ? wished : toInstant(soon),
    notes: again?.notes ?? '',
  };
}
