import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { invalid, type Objection, Refusal, REFUSAL_STATUS } from '@/domain';
import { RateRefusal } from '../auth/rate-limits';
import type { Env } from './router';

function objectionFrom(error: Error): Objection | null {
  if (error instanceof Refusal) return error;
  if (!(error instanceof HTTPException)) return null;
  return error.status === 415
    ? { code: 'unsupported_media', message: 'Send the body as application/json' }
    : invalid({ body: error.message });
}

export function answerError(error: Error, c: Context<Env>): Response {
  const objection = objectionFrom(error);
  if (!objection) {
    c.var.backend.log.error(
      { err: error, method: c.req.method, route: routePath(c) },
      'A request failed',
    );
    return c.json({ code: 'server_error', message: 'The server had a problem. Try again' }, 500);
  }
  if (error instanceof RateRefusal) c.header('Retry-After', String(error.secondsToWait));
  const { code, message, fields } = objection;
  return c.json({ code, message, fields }, REFUSAL_STATUS[code]);
}
