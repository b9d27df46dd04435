import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { invalid, type Objection, Refusal, REFUSAL_STATUS } from '@/domain';
import { RateRefusal } from '../auth/rate-limits';
import { isOutage } from '../db/errors';
import type { Env } from './router';

function objectionFrom(error: Error): Objection | null {
  if (error instanceof Refusal) return error;
  if (!(error instanceof HTTPException)) return null;
  return error.status === 415
    ? { code: 'unsupported_media', message: 'Send the body as application/json' }
    : invalid({ body: error.message });
}

function answerFailure(error: Error, c: Context<Env>): Response {
  const { log } = c.var.backend;
  const failure = { err: error, method: c.req.method, route: routePath(c) };
  if (isOutage(error)) {
    log.warn(failure, 'A request could not reach the database');
    const message = 'The server cannot reach its database. Try again shortly';
    return c.json({ code: 'unavailable', message }, REFUSAL_STATUS.unavailable);
  }
  log.error(failure, 'A request failed');
  return c.json({ code: 'server_error', message: 'The server had a problem. Try again' }, 500);
}

export function answerError(error: Error, c: Context<Env>): Response {
  const objection = objectionFrom(error);
  if (!objection) return answerFailure(error, c);
  if (error instanceof RateRefusal) c.header('Retry-After', String(error.secondsToWait));
  const { code, message, fields } = objection;
  return c.json({ code, message, fields }, REFUSAL_STATUS[code]);
}
