import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Milestone, Order, Page } from '@/domain';
import { settle } from '@/domain/orders/settle';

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

export function rememberOrder(queryClient: QueryClient, order: Order): void {
  queryClient.setQueryData<Order>(orderKey(order.id), (known) =>
    known && known.updatedAt > order.updatedAt ? known : order,
  );
}

/** Puts a record that the server has confirmed on the cached order, in case the signal goes again. */
export function rememberRecord(queryClient: QueryClient, record: Milestone): void {
  function withRecord(order: Order): Order {
    const known =
      order.id !== record.orderId || order.milestones.some(({ id }) => id === record.id);
    return known ? order : settle({ ...order, milestones: [...order.milestones, record] });
  }
  queryClient.setQueryData<Order>(orderKey(record.orderId), (order) => order && withRecord(order));
  queryClient.setQueryData<InfiniteData<Page<Order>>>(
    JOBS_KEY,
    (jobs) =>
      jobs && {
        ...jobs,
        pages: jobs.pages.map((page) => ({ ...page, items: page.items.map(withRecord) })),
      },
  );
  void refetch(queryClient, [ORDERS]);
}
