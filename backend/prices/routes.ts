import { createRoute, z } from '@hono/zod-openapi';
import { CONTAINER_TYPES, OP_TYPES, type PriceRule } from '@/domain';
import { answers, createRouter, done, DONE, takes } from '../http/router';
import { amount, id, pageOf, typedAmount } from '../http/schemas';
import { clearPrice, listPrices, setPrice } from './service';

const pair = z.object({ containerType: z.enum(CONTAINER_TYPES), opType: z.enum(OP_TYPES) });
const priceRule: z.ZodType<PriceRule> = pair
  .extend({ id, basePrice: amount, perDayStorage: amount })
  .openapi('PriceRule');

export const priceRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/price-rules',
      summary: 'The price table',
      responses: answers(pageOf(priceRule)),
    }),
    async (c) => c.json({ items: await listPrices(c.var.backend.db), nextCursor: null }, 200),
  )
  .openapi(
    createRoute({
      method: 'put',
      path: '/price-rules/{containerType}/{opType}',
      summary: 'Set the price of a pair, as the admin',
      request: {
        params: pair,
        body: takes(z.object({ basePrice: typedAmount, perDayStorage: typedAmount })),
      },
      responses: answers(priceRule),
    }),
    async (c) =>
      c.json(
        await setPrice(c.var.backend, c.var.user, c.req.valid('param'), c.req.valid('json')),
        200,
      ),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/price-rules/{containerType}/{opType}',
      summary: 'Clear the price of a pair, as the admin',
      request: { params: pair },
      responses: answers(done),
    }),
    async (c) => {
      await clearPrice(c.var.backend, c.var.user, c.req.valid('param'));
      return c.json(DONE, 200);
    },
  );
