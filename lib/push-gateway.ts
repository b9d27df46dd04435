import type { OrderNotification } from '@/domain';
import type { Unsubscribe } from './device/device';

/**
 * A second route for notifications, beside the socket. A company with a push service implements
 * this and hands it to `startApp`. A notification that arrives by both routes is shown once.
 */
export interface PushGateway {
  register: (userId: string) => Promise<void>;
  onMessage: (handler: (notification: OrderNotification) => void) => Unsubscribe;
}
