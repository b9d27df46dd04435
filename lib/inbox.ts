import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type ContainerType,
  type DriverLoad,
  type InboxOrder,
  type InboxSegment,
  type InboxSort,
  isManager,
  manages,
  type OpType,
  type OrderReview,
  type OrderSummary,
} from '@/domain';
import { answerOf } from './api';
import { ORDERS } from './order-cache';
import { type PagedQuery, usePages } from './query-cache';
import { useWorkspace } from './workspace';

export interface InboxFilter {
  segment: InboxSegment;
  sort: InboxSort;
  q: string;
  opType?: OpType;
  containerType?: ContainerType;
}

export function isNarrowed({ q, opType, containerType }: InboxFilter): boolean {
  return Boolean(q || opType || containerType);
}

export function useInbox(filter: InboxFilter): PagedQuery<InboxOrder> {
  const { api } = useWorkspace();
  return usePages(
    [ORDERS, 'inbox', filter],
    (cursor) => answerOf(api.inbox.$get({ query: { ...filter, cursor } })),
    {
      fleeting: isNarrowed(filter),
    },
  );
}

export function useInboxCounts(): Partial<Record<InboxSegment, number>> {
  const { api, viewer } = useWorkspace();
  const { data } = useQuery({
    queryKey: [ORDERS, 'inbox-counts'],
    queryFn: () => answerOf(api.counts.inbox.$get()),
    enabled: isManager(viewer.role),
  });
  return data ?? {};
}

/** Undefined for anyone but the order's manager. */
export function useReview(order: OrderSummary): OrderReview | undefined {
  const { api, viewer } = useWorkspace();
  return useQuery({
    queryKey: [ORDERS, 'review', order.id],
    queryFn: () =>
      answerOf<OrderReview>(api.orders[':id'].review.$get({ param: { id: order.id } })),
    enabled: manages(viewer, order),
    meta: { fleeting: true },
  }).data;
}

export function useDriverLoads(orderId: string): UseQueryResult<DriverLoad[]> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: [ORDERS, 'drivers', orderId],
    queryFn: async () =>
      (await answerOf(api.orders[':id'].drivers.$get({ param: { id: orderId } }))).items,
    gcTime: 0,
    meta: { fleeting: true },
  });
}
