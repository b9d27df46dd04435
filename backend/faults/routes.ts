import { createRoute } from '@hono/zod-openapi';
import { answers, createRouter, creates, done, DONE, takes } from '../http/router';
import { idParam } from '../http/schemas';
import { fault, faultForm, faultUpdate } from './schemas';
import { changeFault, createFault, discardFault } from './service';

export const faultRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/orders/{id}/faults',
      summary: 'Raise a fault. Only a manager gives a cost',
      request: { params: idParam, body: takes(faultForm) },
      responses: creates(fault),
    }),
    async (c) =>
      c.json(
        await createFault(c.var.backend, c.var.user, c.req.valid('param').id, c.req.valid('json')),
        201,
      ),
  )
  .openapi(
    createRoute({
      method: 'patch',
      path: '/faults/{id}',
      summary: 'Approve or reject a repair, or as the manager send on, cost or close a fault',
      request: { params: idParam, body: takes(faultUpdate) },
      responses: answers(fault),
    }),
    async (c) =>
      c.json(
        await changeFault(c.var.backend, c.var.user, c.req.valid('param').id, c.req.valid('json')),
        200,
      ),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/faults/{id}',
      summary: 'Discard a draft fault, as the manager',
      request: { params: idParam },
      responses: answers(done),
    }),
    async (c) => {
      await discardFault(c.var.backend, c.var.user, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
