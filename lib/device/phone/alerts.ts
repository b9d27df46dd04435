import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Alerts } from '../device';

const CHANNEL = 'orders';

/** Android shows neither the permission prompt nor an alert until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Orders and jobs',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const alerts: Alerts = {
  permission: async () => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },
  requestPermission: async () => {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },
  show: async ({ id, orderId, title, text }) => {
    // With the app in front, our own alert is the banner. Android cannot list one without its own.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: Platform.OS === 'ios',
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body: text, sound: true, data: { orderId } },
      trigger: { channelId: CHANNEL },
    });
  },
  onOpen: (listener) => {
    function open(response: Notifications.NotificationResponse | null): void {
      const orderId = response?.notification.request.content.data?.orderId;
      if (typeof orderId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(orderId);
    }
    // The tap that started the app came before anyone was listening.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
