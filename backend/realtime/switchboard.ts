import type { Server } from 'node:http';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';
import { HEARTBEAT_INTERVAL } from '@/domain';
import type { Backend } from '../backend';
import { SERVER_LIMITS } from '../limits';
import { hangUpSignedOut, type Line, Lines, say } from './lines';
import { startListener } from './listener';

const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const greeting = z.object({ token: z.string() });

function tokenIn(message: RawData): string {
  try {
    return greeting.parse(JSON.parse(message.toString())).token;
  } catch {
    return '';
  }
}

/** A browser cannot see protocol pings, so the client gets a heartbeat event to watch for as well. */
function keepAlive(backend: Backend, line: Line, expiresAt: number): void {
  const { socket } = line;
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    if (Date.now() >= expiresAt) return hangUpSignedOut(socket);
    answered = false;
    socket.ping();
    say(line, { type: 'heartbeat', serverTime: backend.now() });
  }, HEARTBEAT_INTERVAL);
  socket.on('pong', () => (answered = true));
  socket.on('close', () => clearInterval(timer));
}

/** Serves the WebSocket at /api/events, passing each broadcast to those who may hear it. */
export async function openSwitchboard(
  backend: Backend,
  http: Server,
): Promise<{ close: () => Promise<void> }> {
  const lines = new Lines();
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/api/events',
    maxPayload: SERVER_LIMITS.socketMessageBytes,
  });
  const dropAll = (): void => sockets.clients.forEach((socket) => socket.terminate());
  const listener = await startListener(backend.settings.DATABASE_URL, {
    onBroadcast: (message) => lines.deliver(message),
    // Clients refetch when they reconnect, which recovers whatever is missed meanwhile.
    onLost: (err) => {
      backend.log.warn({ err }, 'The event listener lost its database connection');
      dropAll();
    },
  });

  async function signIn(socket: WebSocket, token: string): Promise<void> {
    const claims = backend.sessions.read(token);
    if (!claims) return hangUpSignedOut(socket);
    if (lines.under(claims.sub).length >= SERVER_LIMITS.socketsPerAccount) {
      return socket.close(POLICY_VIOLATION, 'Too many sockets for one account');
    }
    // Filed before the check, so that a sign-out during it still finds this socket.
    const line = {
      id: claims.sub,
      role: claims.role,
      sessionId: claims.sid,
      socket,
      confirmed: false,
    };
    lines.add(line);
    socket.on('close', () => lines.remove(line));
    keepAlive(backend, line, claims.exp * 1000);

    if (!(await backend.sessions.holder(claims.sid))) return hangUpSignedOut(socket);
    if (!listener.isListening()) return socket.close(TRY_AGAIN_LATER);
    line.confirmed = true;
    say(line, { type: 'ready', serverTime: backend.now() });
  }

  function greet(socket: WebSocket): void {
    const deadline = setTimeout(
      () => socket.close(POLICY_VIOLATION, 'Send {"token"} first'),
      SERVER_LIMITS.socketSignInMillis,
    );
    socket.on('error', (err) => backend.log.debug({ err }, 'A socket broke the protocol'));
    socket.on('close', () => clearTimeout(deadline));
    socket.once('message', (message) => {
      clearTimeout(deadline);
      socket.once('message', () => socket.close(POLICY_VIOLATION, 'Send nothing after the token'));
      signIn(socket, tokenIn(message)).catch(() => socket.close(TRY_AGAIN_LATER));
    });
  }

  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, greet),
  );
  return {
    close: () => {
      sockets.close();
      dropAll();
      return listener.close();
    },
  };
}
