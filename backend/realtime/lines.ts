import type { WebSocket } from 'ws';
import { isInAudience, type LiveEvent, ROLES, SIGNED_OUT_CLOSE_CODE, type Viewer } from '@/domain';
import type { Broadcast } from './broadcast';

/** A socket that has shown a token. It hears nothing until the database has confirmed its session. */
export interface Line extends Viewer {
  socket: WebSocket;
  sessionId: string;
  confirmed: boolean;
}

export function say(line: Line, event: LiveEvent): void {
  if (line.confirmed) line.socket.send(JSON.stringify(event));
}

export function hangUpSignedOut(socket: WebSocket): void {
  socket.close(SIGNED_OUT_CLOSE_CODE, 'Sign in to continue');
}

/** This process's sockets, filed under both their person's id and their role. */
export class Lines {
  private readonly filed = new Map<string, Set<Line>>();

  add(line: Line): void {
    for (const key of [line.id, line.role]) {
      this.filed.set(key, (this.filed.get(key) ?? new Set<Line>()).add(line));
    }
  }

  remove(line: Line): void {
    for (const key of [line.id, line.role]) {
      this.filed.get(key)?.delete(line);
      if (this.filed.get(key)?.size === 0) this.filed.delete(key);
    }
  }

  under(...keys: string[]): Line[] {
    return keys.flatMap((key) => [...(this.filed.get(key) ?? [])]);
  }

  deliver(message: Broadcast): void {
    switch (message.kind) {
      case 'order': {
        const { orderId, status, audience } = message;
        for (const line of new Set(
          this.under(...audience.roles, ...audience.people.map(({ id }) => id)),
        )) {
          if (isInAudience(line, audience)) say(line, { type: 'order', orderId, status });
        }
        return;
      }
      case 'notification': {
        const { notification } = message;
        for (const line of this.under(notification.userId))
          say(line, { type: 'notification', notification });
        return;
      }
      case 'prices':
        for (const line of this.under(...ROLES)) say(line, { type: 'prices' });
        return;
      case 'signed_out':
        for (const line of this.under(message.userId)) {
          if (line.sessionId === message.sessionId) hangUpSignedOut(line.socket);
        }
    }
  }
}
