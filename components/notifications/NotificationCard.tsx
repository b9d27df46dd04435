import type { ReactElement } from 'react';
import { AppText, Disc, ListRow, preventReferenceBreaks, RowPanel } from '@/components/core';
import type { OrderNotification } from '@/domain';
import { useWording } from '@/hooks/useWording';
import { followNotification } from '@/lib/notifications';
import { useWorkspace } from '@/lib/workspace';

interface NotificationCardProps {
  notification: OrderNotification;
}

export function NotificationCard({ notification }: NotificationCardProps): ReactElement {
  const workspace = useWorkspace();
  const { time } = useWording();
  const { title, text, read, createdAt } = notification;
  return (
    <RowPanel>
      <ListRow
        lead={
          <Disc
            size={42}
            tone={read ? 'grey' : 'gold'}
            icon={read ? 'done' : 'notifications-active'}
          />
        }
        title={title}
        onPress={() => followNotification(workspace, notification)}
      >
        <AppText ink="soft">{preventReferenceBreaks(text)}</AppText>
        <AppText variant="caption" ink={read ? 'muted' : 'gold'}>
          {time(createdAt)}
          {!read && ' · Unread'}
        </AppText>
      </ListRow>
    </RowPanel>
  );
}
