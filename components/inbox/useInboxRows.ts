import { useMemo, useState } from 'react';
import type { InboxOrder } from '@/domain';
import { useNow } from '@/hooks/useNow';
import { type InboxFilter, useInbox } from '@/lib/inbox';
import { itemsOf, type PagedQuery } from '@/lib/query-cache';
import { type InboxRow, inboxRows } from './rows';

interface InboxRows {
  query: PagedQuery<InboxOrder>;
  rows: InboxRow[];
  /** The orders that were added to a page after it was first rendered. */
  arrivals: InboxOrder[];
  /** Moves `arrivals` to their sorted positions, and returns the index of the first. */
  mergeArrivals: () => number;
}

export function useInboxRows(filter: InboxFilter): InboxRows {
  const query = useInbox(filter);
  const now = useNow();
  const [seen, setSeen] = useState({
    filterKey: '',
    pageCount: 0,
    hasNextPage: false,
    ids: new Set<string>(),
  });
  const { data, hasNextPage } = query;
  const pages = data?.pages ?? [];
  const filterKey = JSON.stringify(filter);

  const { orders, arrivals, rows } = useMemo(() => {
    const orders = itemsOf({ data });
    const arrivals = orders.filter(({ id }) => !seen.ids.has(id));
    const seenOrders = orders.filter(({ id }) => seen.ids.has(id));
    return { orders, arrivals, rows: inboxRows(seenOrders, arrivals, filter.sort, now) };
  }, [data, seen, filter.sort, now]);
  const unseenTail = orders.slice(orders.findLastIndex(({ id }) => seen.ids.has(id)) + 1);

  function markSeen(newOrders: InboxOrder[]): void {
    const ids = new Set([...seen.ids, ...newOrders.map(({ id }) => id)]);
    setSeen({ filterKey, pageCount: pages.length, hasNextPage, ids });
  }

  if (filterKey !== seen.filterKey) {
    markSeen(orders);
  } else if (pages.length > seen.pageCount) {
    markSeen(pages.slice(seen.pageCount).flatMap(({ items }) => items));
  } else if (unseenTail.length > 0 && (seen.hasNextPage || unseenTail.length === orders.length)) {
    // These moved up from the next page, or the list has no other row that they could displace.
    markSeen(unseenTail);
  } else if (pages.length !== seen.pageCount || hasNextPage !== seen.hasNextPage) {
    markSeen([]);
  }

  function mergeArrivals(): number {
    markSeen(arrivals);
    return orders.findIndex(({ id }) => !seen.ids.has(id));
  }

  return { query, rows, arrivals, mergeArrivals };
}
