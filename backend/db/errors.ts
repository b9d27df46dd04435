import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Drizzle's wrapper quotes the query's values, which must not reach a log. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function violatedConstraint(error: unknown): string | undefined {
  const cause = withoutQuery(error);
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

/** PostgreSQL's classes for a failed connection, a lack of resources and a shutdown, then the network's. */
const OUTAGE_CODES =
  /^(08|53|57)|^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

/** pg gives its own errors no code. */
const OUTAGE_MESSAGES =
  /^(Connection terminated|Query read timeout|timeout exceeded when|Client .* is not queryable)/;

/** Whether the database was out of reach, so that the same request may well succeed later. */
export function isOutage(error: unknown): boolean {
  const cause = withoutQuery(error);
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? OUTAGE_CODES.test(String(cause.code))
    : OUTAGE_MESSAGES.test(cause.message);
}
