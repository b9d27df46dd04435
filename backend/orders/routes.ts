import { createRoute, z } from '@hono/zod-openapi';
import { ORDER_STATUSES, SHELVES } from '@/domain';
import { answers, createRouter, creates, takes } from '../http/router';
import { idParam, pageOf, pageQuery, searchQuery } from '../http/schemas';
import { countShelves, listJobs, listOrders } from './lists';
import { order, orderForm, orderSummary } from './schemas';
import { createOrder, readOrder } from './service';

const orderQuery = searchQuery.extend({
  status: z.enum([...ORDER_STATUSES, '']).optional(),
  shelf: z.enum(SHELVES).optional(),
});

export const orderRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders',
      summary: 'Place a yard or trucking order, as a customer',
      request: { body: takes(orderForm) },
      responses: creates(order),
    }),
    async (c) => c.json(await createOrder(c.var.backend, c.var.user, c.req.valid('json')), 201),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/orders',
      summary: 'The orders that you may see, newest first',
      request: { query: orderQuery },
      responses: answers(pageOf(orderSummary)),
    }),
    async (c) => c.json(await listOrders(c.var.backend.db, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/counts/orders',
      summary: 'How many of the orders that you may see are active, and how many in the yard',
      responses: answers(z.object({ active: z.int(), in_yard: z.int() })),
    }),
    async (c) => c.json(await countShelves(c.var.backend.db, c.var.user), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/orders/{id}',
      summary: 'One order with its milestones, faults and activity',
      request: { params: idParam },
      responses: answers(order),
    }),
    async (c) => c.json(await readOrder(c.var.backend, c.var.user, c.req.valid('param').id), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/jobs',
      summary: 'Your unfinished jobs by planned time, as a driver',
      request: { query: pageQuery },
      responses: answers(pageOf(order)),
    }),
    async (c) => c.json(await listJobs(c.var.backend.db, c.var.user, c.req.valid('query')), 200),
  );
