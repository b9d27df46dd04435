import { AppState } from 'react-native';
import type { LiveEvent, OrderNotification } from '@/domain';
import { useConnection } from '@/store/connection';
import type { Unsubscribe } from '../device/device';
import { NOTIFICATIONS } from '../notifications';
import { cacheMilestone, ORDERS } from '../order-cache';
import { addBackgroundSendListener } from '../outbox/background';
import { PRICES } from '../prices';
import type { Workspace } from '../workspace';
import { announcer } from './announcer';
import { refresher } from './refresher';
import { openSocket } from './socket';

/** The network listener can stick on "offline", so the outbox does not rely on it alone. */
const SEND_INTERVAL = 30_000;

/** Keeps the screens current and the outbox moving for as long as someone is signed in. */
export function startLiveSync(workspace: Workspace): Unsubscribe {
  const { apiUrl, token, viewer, device, pushGateway, queryClient, sender } = workspace;
  const refreshAll = refresher(queryClient, []);
  const refreshOrders = refresher(queryClient, [ORDERS]);
  const refreshPrices = refresher(queryClient, [PRICES]);
  const refreshNotifications = refresher(queryClient, [NOTIFICATIONS]);
  const announce = announcer(workspace);
  const send = (): void => void sender.flush().catch(console.warn);

  function receive(notification: OrderNotification): void {
    refreshNotifications();
    // A driver taken off a job hears of it by notification only.
    refreshOrders();
    announce(notification).catch(console.warn);
  }

  function onEvent(event: LiveEvent): void {
    if (event.type === 'ready') {
      useConnection.setState({ status: 'live' });
      refreshAll();
    }
    if (event.type === 'order') refreshOrders();
    if (event.type === 'prices') refreshPrices();
    if (event.type === 'notification') receive(event.notification);
    // A change to an order may be the earlier record that one of ours waits for.
    if (event.type === 'ready' || event.type === 'order') send();
  }

  useConnection.setState({ status: 'connecting' });
  const onDown = (): void => useConnection.setState({ status: 'offline' });
  const socket = openSocket(apiUrl, token, { onEvent, onDown, onSignedOut: workspace.leave });

  function wake(): void {
    socket.reconnect();
    send();
  }

  const timer = setInterval(send, SEND_INTERVAL);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  const stopNetwork = device.onNetworkChange((connected) => {
    if (!connected) onDown();
    wake();
  });
  const removeBackgroundListener = addBackgroundSendListener((milestone) =>
    cacheMilestone(queryClient, milestone),
  );
  const stopPush = pushGateway?.onMessage(receive);
  pushGateway?.register(viewer.id).catch(console.warn);
  sender.resume();
  send();

  return () => {
    socket.close();
    sender.pause();
    clearInterval(timer);
    foreground.remove();
    stopNetwork();
    removeBackgroundListener();
    stopPush?.();
  };
}
