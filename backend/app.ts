import { cors } from 'hono/cors';
import { notFound, Refusal } from '@/domain';
import { requireSession } from './auth/require-session';
import { signInRoutes, signOutRoutes } from './auth/routes';
import type { Backend } from './backend';
import { faultRoutes } from './faults/routes';
import { answerError } from './http/errors';
import { limitJson } from './http/json-limits';
import { createRouter, type Router } from './http/router';
import { webApp } from './http/web-app';
import { inboxRoutes } from './inbox/routes';
import { mediaRoutes } from './media/routes';
import { milestoneRoutes } from './milestones/routes';
import { notificationRoutes } from './notifications/routes';
import { orderActionRoutes } from './orders/action-routes';
import { orderRoutes } from './orders/routes';
import { priceRoutes } from './prices/routes';
import { receiptRoutes } from './receipts/routes';
import { userRoutes } from './users/routes';
import { yardRoutes } from './yard/routes';

const api = createRouter();
api.use(limitJson);
const openRoutes = api.route('/', yardRoutes).route('/', signInRoutes);

api.openAPIRegistry.registerComponent('securitySchemes', 'token', {
  type: 'http',
  scheme: 'bearer',
});
let description: object | undefined;
api.get('/openapi.json', (c) => {
  description ??= api.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'GateTally', version: '1' },
    servers: [{ url: '/api' }],
    security: [{ token: [] }],
  });
  return c.json(description);
});

// Every route from here on needs a token.
api.use(requireSession);
const routes = openRoutes
  .route('/', signOutRoutes)
  .route('/', userRoutes)
  .route('/', priceRoutes)
  .route('/', orderRoutes)
  .route('/', orderActionRoutes)
  .route('/', inboxRoutes)
  .route('/', milestoneRoutes)
  .route('/', receiptRoutes)
  .route('/', faultRoutes)
  .route('/', mediaRoutes)
  .route('/', notificationRoutes);

/** What the app's typed client is built from. */
export type Api = typeof routes;

export function createApp(backend: Backend, webAppDir?: string): Router {
  const app = createRouter();
  app.use((c, next) => {
    c.set('backend', backend);
    return next();
  });
  if (!webAppDir) {
    app.use(cors({ origin: backend.settings.PUBLIC_URL, exposeHeaders: ['Date'], maxAge: 7200 }));
  }
  app.route('/api', routes);
  if (webAppDir) app.route('/', webApp(webAppDir));
  app.notFound((c) => answerError(new Refusal(notFound('address')), c));
  app.onError(answerError);
  return app;
}
