import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'gatetally-outbox';

/** The shortest interval that Android allows. Both systems treat it as a wish. */
const MINUTES_BETWEEN_RUNS = 15;

export function runInBackground(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS }).catch(console.warn);
}
