import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { Refusal } from '@/domain';
import { answers, createRouter, done, DONE } from '../http/router';

const yard = z.object({
  companyName: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  phoneSignIn: z.boolean(),
});

export const yardRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/yard',
      summary: 'The company, its currency and zone, and whether phone sign-in is on',
      security: [],
      responses: answers(yard),
    }),
    (c) => c.json({ ...c.var.backend.yard, phoneSignIn: Boolean(c.var.backend.sms) }, 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/health',
      summary: 'Whether this process can reach its database',
      security: [],
      responses: answers(done),
    }),
    async (c) => {
      await c.var.backend.db.execute(sql`select 1`).catch(() => {
        throw new Refusal({ code: 'unavailable', message: 'The database cannot be reached' });
      });
      return c.json(DONE, 200);
    },
  );
