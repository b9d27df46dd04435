import { isIPv6 } from 'node:net';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import type { Env } from './router';

/** One IPv6 subscriber holds a whole /64, and could otherwise be a new caller with each request. */
function subscriberOf(address: string): string {
  const mappedIPv4 = address.includes('.');
  return isIPv6(address) && !mappedIPv4 ? expandIPv6(address).split(':', 4).join(':') : address;
}

/** The caller's network address. A trusted proxy appends it last; earlier entries are the caller's own. */
export function clientAddress(c: Context<Env>): string {
  const forwarded = c.var.backend.settings.TRUST_PROXY
    ? c.req.header('x-forwarded-for')?.split(',').at(-1)?.trim()
    : undefined;
  return subscriberOf(forwarded ?? c.env.incoming.socket.remoteAddress ?? 'unknown');
}
