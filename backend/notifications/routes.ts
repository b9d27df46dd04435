import { createRoute, z } from '@hono/zod-openapi';
import { ACCESS_DENIED, notFound, type OrderNotification, Refusal } from '@/domain';
import { answers, createRouter, done, DONE } from '../http/router';
import { id, idParam, instant, pageOf, pageQuery } from '../http/schemas';
import { addresseeOf, countUnread, listNotifications, markRead } from './sql';

const notification: z.ZodType<OrderNotification> = z
  .object({
    id,
    userId: id,
    orderId: id,
    title: z.string(),
    text: z.string(),
    read: z.boolean(),
    createdAt: instant,
  })
  .openapi('Notification');

export const notificationRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/notifications',
      summary: 'Your notifications, newest first',
      request: { query: pageQuery },
      responses: answers(pageOf(notification)),
    }),
    async (c) =>
      c.json(await listNotifications(c.var.backend.db, c.var.user.id, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/counts/notifications',
      summary: 'How many of your notifications are unread, up to 100',
      responses: answers(z.object({ unread: z.number() })),
    }),
    async (c) => c.json({ unread: await countUnread(c.var.backend.db, c.var.user.id) }, 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/notifications/read',
      summary: 'Mark all of your notifications read',
      responses: answers(done),
    }),
    async (c) => {
      await markRead(c.var.backend.db, c.var.user.id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/notifications/{id}/read',
      summary: 'Mark one of your notifications read',
      request: { params: idParam },
      responses: answers(done),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const notificationId = c.req.valid('param').id;
      const addressee = await addresseeOf(backend.db, notificationId);
      if (addressee !== user.id)
        throw new Refusal(addressee ? ACCESS_DENIED : notFound('notification'));
      await markRead(backend.db, user.id, notificationId);
      return c.json(DONE, 200);
    },
  );
