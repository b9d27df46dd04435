import { useMemo, useState } from 'react';
import type { InboxOrder } from '@/domain';
import { useNow } from '@/hooks/useNow';
import { type InboxFilter, useInbox } from '@/lib/inbox';
import { itemsOf, type PagedQuery } from '@/lib/query-cache';
import { type InboxRow, inboxRows } from './rows';

interface InboxRows {
  query: PagedQuery<InboxOrder>;
  rows: InboxRow[];
  /** The orders that came after their page was first shown. */
  arrivals: InboxOrder[];
  /** Moves the arrivals to their proper places, and returns that of the first. */
  sortIn: () => number;
}

export function useInboxRows(filter: InboxFilter): InboxRows {
  const query = useInbox(filter);
  const now = useNow();
  const [shown, setShown] = useState({ view: '', pages: 0, ids: new Set<string>() });
  const { data } = query;
  const view = JSON.stringify(filter);

  const { orders, arrivals, rows } = useMemo(() => {
    const orders = itemsOf({ data });
    const arrivals = orders.filter(({ id }) => !shown.ids.has(id));
    const settled = orders.filter(({ id }) => shown.ids.has(id));
    return { orders, arrivals, rows: inboxRows(settled, arrivals, filter.sort, now) };
  }, [data, shown, filter.sort, now]);

  const pages = data?.pages ?? [];
  function settle(newcomers: InboxOrder[]): void {
    setShown({
      view,
      pages: pages.length,
      ids: new Set([...shown.ids, ...newcomers.map(({ id }) => id)]),
    });
  }
  if (view !== shown.view) settle(orders);
  else if (pages.length !== shown.pages)
    settle(pages.slice(shown.pages).flatMap(({ items }) => items));
  // In an empty list there is nothing to move.
  else if (arrivals.length > 0 && arrivals.length === orders.length) settle(arrivals);

  return {
    query,
    rows,
    arrivals,
    sortIn: () => {
      settle(arrivals);
      return orders.findIndex(({ id }) => !shown.ids.has(id));
    },
  };
}
