import type { ReactElement } from 'react';
import { BackHeader, FooterBar, PagedList, PillButton, Screen } from '@/components/core';
import { NotificationCard } from '@/components/notifications';
import { useTask } from '@/hooks/useTask';
import { formatBadge } from '@/lib/format';
import { markRead, useNotificationList, useUnreadCount } from '@/lib/notifications';
import { itemsOf } from '@/lib/query-cache';
import { useWorkspace } from '@/lib/workspace';

export default function NotificationsRoute(): ReactElement {
  const workspace = useWorkspace();
  const query = useNotificationList();
  const unread = useUnreadCount();
  const task = useTask();
  return (
    <Screen>
      <BackHeader
        title="Notifications"
        subtitle={unread > 0 ? `${formatBadge(unread)} unread` : 'All read'}
      />
      <PagedList
        query={query}
        items={itemsOf(query)}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        empty={{
          icon: 'notifications-none',
          title: 'No notifications yet',
          text: 'News of your orders is kept here, even with alerts off.',
        }}
      />
      {unread > 0 && (
        <FooterBar>
          <PillButton
            look="plain"
            icon="done-all"
            label="Mark all read"
            busy={task.busy}
            onPress={() => task.run(() => markRead(workspace), { failed: 'Not marked read' })}
          />
        </FooterBar>
      )}
    </Screen>
  );
}
