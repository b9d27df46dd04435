import { type DestinationStream, type Logger, pino } from 'pino';
import { withoutQuery } from './db/errors';

/** Errors from pg and nodemailer carry rows, connections and credentials, so only these parts go out. */
function describeError(error: unknown): object {
  const cause = withoutQuery(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  const code = 'code' in cause ? cause.code : undefined;
  return { type: cause.name, message: cause.message, code, stack: cause.stack };
}

export function createLog(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: describeError } }, destination);
}
