import type { Context } from 'hono';
import type { Env } from './router';

/** The caller's network address. A trusted proxy appends it last; earlier entries are the caller's own. */
export function clientAddress(c: Context<Env>): string {
  const forwarded = c.var.backend.settings.TRUST_PROXY
    ? c.req.header('x-forwarded-for')?.split(',').at(-1)?.trim()
    : undefined;
  return forwarded ?? c.env.incoming.socket.remoteAddress ?? 'unknown';
}
