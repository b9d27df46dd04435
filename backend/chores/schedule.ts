import { Logger, run, type Runner } from 'graphile-worker';
import type { Backend } from '../backend';
import { cleanUp } from './clean-up';
import { mailReminders } from './reminders';

/** Each run works from what the database holds, so one that fails or is missed needs no retry. */
const CRONTAB = ['* * * * * mailReminders ?max=1', '17 * * * * cleanUp ?max=1'].join('\n');

/** Runs the recurring work. With several processes, each run goes to one of them. */
export function startChores(backend: Backend): Promise<Runner> {
  return run({
    pgPool: backend.db.$client,
    crontab: CRONTAB,
    taskList: { mailReminders: () => mailReminders(backend), cleanUp: () => cleanUp(backend) },
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      backend.log[String(level) === 'error' ? 'error' : 'debug']({ scope: 'chores' }, message);
    }),
  });
}
