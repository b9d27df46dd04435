import type { Context, TypedResponse } from 'hono';
import { type Order, orderFor } from '@/domain';
import type { Env } from '../http/router';
import { changeOrder, type Rule } from './service';

type OrderContext = Context<Env, string, { out: { param: { id: string } } }>;

/** Applies a rule to the order in the path, and answers with the order as the caller may see it. */
export async function applyRule(
  c: OrderContext,
  rule: Rule,
): Promise<Response & TypedResponse<Order, 200, 'json'>> {
  const { backend, user } = c.var;
  return c.json(
    orderFor(user, await changeOrder(backend, user, c.req.valid('param').id, rule)),
    200,
  );
}
