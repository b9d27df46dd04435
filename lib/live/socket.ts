import { HEARTBEAT_INTERVAL, type LiveEvent, SIGNED_OUT_CLOSE_CODE } from '@/domain';

const SILENCE_ALLOWED = 1.5 * HEARTBEAT_INTERVAL;
const FIRST_RETRY = 500;
const LONGEST_RETRY = 15_000;

interface SocketHandlers {
  onEvent: (event: LiveEvent) => void;
  onDown: () => void;
  onSignedOut: () => void;
}

export interface LiveSocket {
  /** Starts afresh at once, for when the network or the app has just come back. */
  reconnect: () => void;
  close: () => void;
}

/** Keeps a socket open. One that misses its heartbeat is taken for dead, since it may never close. */
export function openSocket(apiUrl: string, token: string, handlers: SocketHandlers): LiveSocket {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function schedule(step: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function close(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function fail(): void {
    close();
    handlers.onDown();
    // The random share keeps every client from returning at the same moment after a restart.
    schedule(
      reconnect,
      Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** failures) * (0.5 + Math.random() / 2),
    );
    failures += 1;
  }

  function reconnect(): void {
    close();
    schedule(fail, SILENCE_ALLOWED);
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) => {
      if (code !== SIGNED_OUT_CLOSE_CODE) return fail();
      close();
      handlers.onSignedOut();
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      failures = 0;
      schedule(fail, SILENCE_ALLOWED);
      handlers.onEvent(JSON.parse(data) as LiveEvent);
    };
  }

  reconnect();
  return { reconnect, close };
}
