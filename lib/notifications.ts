import { useQuery } from '@tanstack/react-query';
import type { OrderNotification } from '@/domain';
import { answerOf } from './api';
import { openOrder } from './navigation';
import { type PagedQuery, usePages } from './query-cache';
import { useWorkspace, type Workspace } from './workspace';

export const NOTIFICATIONS = 'notifications';

export function useNotificationList(): PagedQuery<OrderNotification> {
  const { api } = useWorkspace();
  return usePages([NOTIFICATIONS, 'list'], (cursor) =>
    answerOf(api.notifications.$get({ query: { cursor } })),
  );
}

export function useUnreadCount(): number {
  const { api } = useWorkspace();
  const { data } = useQuery({
    queryKey: [NOTIFICATIONS, 'unread'],
    queryFn: () => answerOf(api.counts.notifications.$get()),
  });
  return data?.unread ?? 0;
}

/** Marks one notification read, or without an id all of them. */
export async function markRead({ api, queryClient }: Workspace, id?: string): Promise<void> {
  await (id
    ? api.notifications[':id'].read.$post({ param: { id } })
    : api.notifications.read.$post());
  await queryClient.invalidateQueries({ queryKey: [NOTIFICATIONS] });
}

/** With no signal the order still opens, and the notification stays unread. */
export function followNotification(workspace: Workspace, { id, orderId }: OrderNotification): void {
  openOrder(orderId);
  markRead(workspace, id).catch(console.warn);
}
