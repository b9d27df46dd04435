import { createRoute, z } from '@hono/zod-openapi';
import type { TypedResponse } from 'hono';
import {
  CONTAINER_TYPES,
  DRIVER_ROLES,
  type DriverLoad,
  FLAG_KINDS,
  INBOX_SEGMENTS,
  INBOX_SORTS,
  type InboxOrder,
  OP_TYPES,
  type OrderReview,
  type Page,
} from '@/domain';
import { answers, createRouter } from '../http/router';
import { id, idParam, pageOf, searchQuery } from '../http/schemas';
import { orderSummary, summaryFields } from '../orders/schemas';
import { person } from '../users/schemas';
import { driversFor } from './drivers';
import { reviewOrder } from './review';
import { countInbox, listInbox } from './service';

const flags = z.array(
  z.object({ kind: z.enum(FLAG_KINDS), text: z.string(), orderId: id.nullable() }),
);

const inboxOrder: z.ZodType<InboxOrder> = summaryFields.extend({
  flags,
  missingDrivers: z.array(z.enum(DRIVER_ROLES)),
});

const inboxQuery = searchQuery.extend({
  segment: z.enum(INBOX_SEGMENTS).optional(),
  sort: z.enum(INBOX_SORTS).optional(),
  opType: z.enum(OP_TYPES).optional(),
  containerType: z.enum(CONTAINER_TYPES).optional(),
});

const review: z.ZodType<OrderReview> = z.object({
  flags,
  contact: z.object({ email: z.string().nullable(), phone: z.string().nullable() }),
  pastOrders: z.array(orderSummary),
  arrivalsByHour: z.array(z.int()),
  plannedHour: z.int(),
});

const driverLoad: z.ZodType<DriverLoad> = person.extend({
  activeJobs: z.int(),
  clash: z.boolean(),
});

type InboxAnswer = Response & TypedResponse<Page<InboxOrder>, 200, 'json'>;

export const inboxRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/inbox',
      summary: 'The orders that wait for a decision or a driver, with their flags, as a manager',
      request: { query: inboxQuery },
      responses: answers(pageOf(inboxOrder)),
    }),
    async (c) => {
      const page = await listInbox(c.var.backend, c.var.user, c.req.valid('query'));
      return c.newResponse(page, 200, { 'Content-Type': 'application/json' }) as InboxAnswer;
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/counts/inbox',
      summary: 'How many orders each segment of your Inbox holds',
      responses: answers(z.object({ new: z.int(), needs_driver: z.int() })),
    }),
    async (c) => c.json(await countInbox(c.var.backend, c.var.user), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/orders/{id}/review',
      summary: 'What the manager should know before deciding on an order',
      request: { params: idParam },
      responses: answers(review),
    }),
    async (c) => c.json(await reviewOrder(c.var.backend, c.var.user, c.req.valid('param').id), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/orders/{id}/drivers',
      summary: 'The drivers who could take an order, with their active jobs',
      request: { params: idParam },
      responses: answers(pageOf(driverLoad)),
    }),
    async (c) => {
      const items = await driversFor(c.var.backend, c.var.user, c.req.valid('param').id);
      return c.json({ items, nextCursor: null }, 200);
    },
  );
