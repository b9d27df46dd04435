import { withoutQuery } from './db/errors';

/** Runs an entry point. If it fails, the process ends with the reason and no stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    const cause = withoutQuery(error);
    // A refused connection to a host with several addresses has no message of its own.
    const reason: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
    console.error(reason instanceof Error ? reason.message : reason);
    process.exit(1);
  });
}
