import { useState } from 'react';
import { type InboxOrder, LIMITS } from '@/domain';
import { itemsOf, type PagedQuery } from '@/lib/query-cache';

export interface Selection {
  /** The chosen orders as they were when ticked, so that each still gets its result. */
  orders: InboxOrder[];
  has: (order: InboxOrder) => boolean;
  toggle: (order: InboxOrder) => void;
  tickUnflagged: () => Promise<void>;
}

export function useSelection(query: PagedQuery<InboxOrder>, selecting: boolean): Selection {
  const [orders, setOrders] = useState<InboxOrder[]>([]);
  if (!selecting && orders.length > 0) setOrders([]);
  const has = (order: InboxOrder): boolean => orders.some(({ id }) => id === order.id);
  const tick = (chosen: InboxOrder[]): void => setOrders(chosen.slice(0, LIMITS.ordersPerBatch));
  const unflagged = (loaded: PagedQuery<InboxOrder>): InboxOrder[] =>
    itemsOf(loaded).filter(({ flags }) => flags.length === 0);

  return {
    orders,
    has,
    toggle: (order) =>
      tick(has(order) ? orders.filter(({ id }) => id !== order.id) : [...orders, order]),
    tickUnflagged: async () => {
      let loaded = query;
      while (loaded.hasNextPage && unflagged(loaded).length < LIMITS.ordersPerBatch) {
        loaded = await loaded.fetchNextPage({ throwOnError: true });
      }
      tick(unflagged(loaded));
    },
  };
}
