import type { OrderStatus } from './orders/order';
import type { Instant } from './time';

export interface OrderNotification {
  id: string;
  userId: string;
  orderId: string;
  /** A few words for the bold line of an alert, such as "New order". */
  title: string;
  text: string;
  read: boolean;
  createdAt: Instant;
}

/** What the server sends down the socket. It opens with `ready` once the token is accepted. */
export type LiveEvent =
  | { type: 'ready' | 'heartbeat'; serverTime: Instant }
  | { type: 'order'; orderId: string; status: OrderStatus }
  | { type: 'notification'; notification: OrderNotification }
  | { type: 'prices' };

export const HEARTBEAT_INTERVAL = 10_000;

/** The socket's close code for a token that is not, or is no longer, good. */
export const SIGNED_OUT_CLOSE_CODE = 4401;
