import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Expo names these files after their content, so they never change. */
const FINGERPRINTED = /^\/(_expo|assets)\//;

/** Serves the exported web app. Any address that is not a file is one of the app's own routes. */
export function webApp(root: string): Hono {
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  return new Hono().get(
    '*',
    async (c, next) => {
      await next();
      const lasting = c.res.ok && FINGERPRINTED.test(c.req.path);
      c.res.headers.set(
        'Cache-Control',
        lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
    serveStatic({ root, precompressed: true }),
    (c, next) =>
      FINGERPRINTED.test(c.req.path) || c.req.path.startsWith('/api/') ? next() : page(c, next),
  );
}
