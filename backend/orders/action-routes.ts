import { createRoute, z } from '@hono/zod-openapi';
import {
  acceptOrder,
  assignDrivers,
  cancelOrder,
  confirmQuote,
  declineOrder,
  LIMITS,
  quoteOrder,
  releaseContainer,
} from '@/domain';
import { answers, createRouter, takes } from '../http/router';
import { id, idParam, typedAmount, typedText } from '../http/schemas';
import { applyRule } from './apply-rule';
import { crewFrom } from './crew';
import {
  assignForm,
  crewForm,
  declineForm,
  order as wholeOrder,
  quoteForm,
  releaseForm,
} from './schemas';
import { acceptOrders } from './service';

const acceptResult = z.object({
  id,
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});

export const orderActionRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/accept',
      summary: 'Accept several yard orders, with a result for each',
      request: { body: takes(z.object({ ids: z.array(id).min(1).max(LIMITS.ordersPerBatch) })) },
      responses: answers(z.object({ results: z.array(acceptResult) })),
    }),
    async (c) => {
      const results = await acceptOrders(c.var.backend, c.var.user, c.req.valid('json').ids);
      return c.json({ results }, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/accept',
      summary: 'Accept a yard order, with its drivers if they are given',
      request: { params: idParam, body: takes(crewForm) },
      responses: answers(wholeOrder),
    }),
    async (c) => {
      const crew = await crewFrom(c.var.backend.db, c.var.user, c.req.valid('json'));
      return applyRule(c, (order, act) => acceptOrder(order, act, crew));
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/assign',
      summary: 'Assign, replace or remove drivers, all or none',
      request: { params: idParam, body: takes(assignForm) },
      responses: answers(wholeOrder),
    }),
    async (c) => {
      const crew = await crewFrom(c.var.backend.db, c.var.user, c.req.valid('json'));
      return applyRule(c, (order, act) => assignDrivers(order, act, crew));
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/decline',
      summary: 'Decline an order that has no driver yet',
      request: { params: idParam, body: takes(declineForm) },
      responses: answers(wholeOrder),
    }),
    (c) => applyRule(c, (order, act) => declineOrder(order, act, c.req.valid('json'))),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/quote',
      summary: 'Quote and accept a trucking order, or change its quote',
      request: { params: idParam, body: takes(quoteForm) },
      responses: answers(wholeOrder),
    }),
    (c) => applyRule(c, (order, act) => quoteOrder(order, act, c.req.valid('json'))),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/confirm',
      summary: 'Accept the quote that you saw, as the customer',
      request: { params: idParam, body: takes(z.object({ amount: typedAmount })) },
      responses: answers(wholeOrder),
    }),
    (c) => applyRule(c, (order, act) => confirmQuote(order, act, c.req.valid('json').amount)),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/cancel',
      summary: 'Cancel your order or reject its quote, as the customer',
      request: { params: idParam, body: takes(z.object({ reason: typedText.nullish() })) },
      responses: answers(wholeOrder),
    }),
    (c) => applyRule(c, (order, act) => cancelOrder(order, act, c.req.valid('json').reason)),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/release',
      summary: 'Release a container whose order completed in the yard',
      request: { params: idParam, body: takes(releaseForm) },
      responses: answers(wholeOrder),
    }),
    (c) => applyRule(c, (order, act) => releaseContainer(order, act, c.req.valid('json'))),
  );
