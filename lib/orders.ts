import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Order, OrderSummary, Shelf } from '@/domain';
import { answerOf } from './api';
import { JOBS_KEY, orderKey, ORDERS, cacheOrder } from './order-cache';
import { type PagedQuery, usePages } from './query-cache';
import { useWorkspace } from './workspace';

export function useWholeOrder(id: string): UseQueryResult<Order> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: orderKey(id),
    queryFn: () =>
      answerOf<Order>(api.orders[':id'].$get({ param: { id: encodeURIComponent(id) } })),
  });
}

/** A search looks on every shelf. */
export function useShelf(shelf: Shelf, q: string): PagedQuery<OrderSummary> {
  const { api } = useWorkspace();
  const filter = q ? { q } : { shelf };
  return usePages(
    [ORDERS, 'list', filter],
    (cursor) => answerOf(api.orders.$get({ query: { ...filter, cursor } })),
    {
      fleeting: Boolean(q),
    },
  );
}

export function useShelfCounts(): Partial<Record<Shelf, number>> {
  const { api } = useWorkspace();
  return (
    useQuery({ queryKey: [ORDERS, 'counts'], queryFn: () => answerOf(api.counts.orders.$get()) })
      .data ?? {}
  );
}

/** Each job is cached as an order too, so that it opens with no signal. */
export function useJobs(): PagedQuery<Order> {
  const { api, queryClient } = useWorkspace();
  return usePages(JOBS_KEY, async (cursor) => {
    const page = await answerOf(api.jobs.$get({ query: { cursor } }));
    for (const order of page.items) cacheOrder(queryClient, order);
    return page;
  });
}
