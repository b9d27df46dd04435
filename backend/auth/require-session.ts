import type { MiddlewareHandler } from 'hono';
import { Refusal } from '@/domain';
import type { Env } from '../http/router';
import { SIGN_IN_AGAIN } from './sessions';

export const requireSession: MiddlewareHandler<Env> = async (c, next) => {
  const { sessions } = c.var.backend;
  const token = /^Bearer (.+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
  const claims = token ? sessions.read(token) : undefined;
  const user = claims && (await sessions.holder(claims.sid));
  if (!claims || !user) throw new Refusal(SIGN_IN_AGAIN);
  c.set('user', user);
  c.set('sessionId', claims.sid);
  await next();
};
