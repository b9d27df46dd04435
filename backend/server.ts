import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { type Backend, createBackend, type OutsideServices } from './backend';
import { startChores } from './chores/schedule';
import { connectDatabase } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { securityHeaders } from './http/security-headers';
import { openSwitchboard } from './realtime/switchboard';
import type { Settings } from './settings';

const STOP_GRACE = 10_000;

export interface RunningServer {
  url: string;
  backend: Backend;
  stop: () => Promise<void>;
}

/** Stops listening, and gives the requests under way a while to finish. */
async function drain(http: Server): Promise<void> {
  const sweep = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), STOP_GRACE);
  await once(http.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/**
 * The server's root. Given the exported web app it serves that too. Without it, the app is taken
 * to be at PUBLIC_URL, on another origin.
 */
export async function startServer(
  settings: Settings,
  outside: OutsideServices,
  webAppDir?: string,
): Promise<RunningServer> {
  const db = connectDatabase(settings.DATABASE_URL, (err) =>
    outside.log.warn({ err }, 'A database connection was lost'),
  );
  await mkdir(settings.MEDIA_DIR, { recursive: true });
  await migrateDatabase(db);

  const backend = createBackend(settings, db, outside);
  const protect = securityHeaders(settings.PUBLIC_URL);
  const answer = getRequestListener(createApp(backend, webAppDir).fetch);
  // Longer than a reverse proxy keeps an idle connection, so that it never reuses a closed one.
  const http = createServer({ keepAliveTimeout: 125_000 }, (request, response) => {
    protect(request, response, () => void answer(request, response));
  });
  const switchboard = await openSwitchboard(backend, http);
  const chores = await startChores(backend);
  await once(http.listen(settings.PORT, settings.HOST), 'listening');

  return {
    url: `http://${settings.HOST}:${(http.address() as AddressInfo).port}`,
    backend,
    stop: async () => {
      await Promise.all([drain(http), switchboard.close(), chores.stop()]);
      await db.$client.end();
    },
  };
}
