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
