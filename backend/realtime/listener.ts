import pg from 'pg';
import { HEARTBEAT_INTERVAL } from '@/domain';
import { connectionOptions } from '../db/connect';
import { type Broadcast, CHANNEL } from './broadcast';

const RETRY_DELAY = 500;

export interface Listener {
  isListening: () => boolean;
  close: () => Promise<void>;
}

interface Handlers {
  onBroadcast: (message: Broadcast) => void;
  /** Broadcasts are being missed from now until `isListening` is true again. */
  onLost: (error: unknown) => void;
}

/** Keeps one connection listening for broadcasts, and replaces it when it fails or falls silent. */
export async function startListener(
  url: string,
  { onBroadcast, onLost }: Handlers,
): Promise<Listener> {
  let current: pg.Client | undefined;
  let listening = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function connect(): Promise<void> {
    const client = new pg.Client({ ...connectionOptions(url), query_timeout: HEARTBEAT_INTERVAL });
    current = client;

    function replace(error: unknown): void {
      if (current !== client) return;
      if (listening) onLost(error);
      void close();
      timer = setTimeout(connect, RETRY_DELAY);
    }

    client.on('error', replace);
    client.on('notification', ({ payload = '' }) => onBroadcast(JSON.parse(payload) as Broadcast));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      if (current !== client) return;
      listening = true;
      timer = setInterval(() => client.query('select 1').catch(replace), HEARTBEAT_INTERVAL);
    } catch (error) {
      replace(error);
    }
  }

  async function close(): Promise<void> {
    const client = current;
    current = undefined;
    listening = false;
    clearTimeout(timer);
    await client?.end();
  }

  await connect();
  return { isListening: () => listening, close };
}
