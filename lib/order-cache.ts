import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Milestone, Order, Page } from '@/domain';
import { updateDerivedFields } from '@/domain/orders/derived-fields';

/** Every read that a change to any order can outdate has a key that starts with this. */
export const ORDERS = 'orders';
export const JOBS_KEY = [ORDERS, 'jobs'];

export function orderKey(orderId: string): string[] {
  return [ORDERS, 'order', orderId];
}

/** A read already under way may predate the change, so it is started again too. */
export async function refetch(queryClient: QueryClient, queryKey: string[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Caches `order`, unless the cached copy has a later `updatedAt`. */
export function cacheOrder(queryClient: QueryClient, order: Order): void {
  // Returning undefined skips the update, so an invalidated query stays invalidated.
  queryClient.setQueryData<Order>(orderKey(order.id), (cached) =>
    cached && cached.updatedAt > order.updatedAt ? undefined : order,
  );
}

function appendMilestone(order: Order, milestone: Milestone): Order {
  if (order.id !== milestone.orderId) return order;
  if (order.milestones.some(({ id }) => id === milestone.id)) return order;
  const updatedAt = milestone.receivedAt > order.updatedAt ? milestone.receivedAt : order.updatedAt;
  return updateDerivedFields({ ...order, updatedAt, milestones: [...order.milestones, milestone] });
}

/** Adds a server-confirmed milestone to the cached order and job list, since the refetch may fail. */
export function cacheMilestone(queryClient: QueryClient, milestone: Milestone): void {
  queryClient.setQueryData<Order>(
    orderKey(milestone.orderId),
    (order) => order && appendMilestone(order, milestone),
  );
  queryClient.setQueryData<InfiniteData<Page<Order>>>(
    JOBS_KEY,
    (jobs) =>
      jobs && {
        ...jobs,
        pages: jobs.pages.map((page) => ({
          ...page,
          items: page.items.map((order) => appendMilestone(order, milestone)),
        })),
      },
  );
  void refetch(queryClient, [ORDERS]);
}
