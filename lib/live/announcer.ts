import type { OrderNotification, User } from '@/domain';
import { followNotification } from '../notifications';
import { ME } from '../people';
import { toastNews } from '../toast';
import type { Workspace } from '../workspace';

/** Returns a function that alerts the person to a notification, once however many ways it comes. */
export function announcer(
  workspace: Workspace,
): (notification: OrderNotification) => Promise<void> {
  const { device, queryClient, viewer } = workspace;
  const announced = new Set<string>();

  return async (notification) => {
    if (notification.userId !== viewer.id || announced.has(notification.id)) return;
    announced.add(notification.id);
    if (queryClient.getQueryData<User>(ME)?.notificationsEnabled === false) return;

    toastNews(device, notification.title, notification.text, () =>
      followNotification(workspace, notification),
    );
    if ((await device.alerts.permission()) === 'granted') await device.alerts.show(notification);
  };
}
