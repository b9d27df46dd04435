import type { OrderNotification } from '@/domain';
import type { TokenVault } from '@/lib/device/device';
import { type LiveSocket, openSocket } from '@/lib/live/socket';
import type { PushGateway } from '@/lib/push-gateway';

/** Stands in for a push service: it takes a person's notifications off a socket of its own. */
export function localPushGateway(apiUrl: string, tokens: TokenVault): PushGateway {
  let deliver: ((notification: OrderNotification) => void) | undefined;
  let socket: LiveSocket | undefined;

  return {
    register: async () => {
      const token = await tokens.read();
      socket?.close();
      if (!token || !deliver) return;
      socket = openSocket(apiUrl, token, {
        onEvent: (event) => event.type === 'notification' && deliver?.(event.notification),
        onDown: () => undefined,
        onSignedOut: () => socket?.close(),
      });
    },
    onMessage: (handler) => {
      deliver = handler;
      return () => {
        deliver = undefined;
        socket?.close();
      };
    },
  };
}
