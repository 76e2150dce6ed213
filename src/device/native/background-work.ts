import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'due-work';
/** Registering again changes nothing, so a new interval needs the old task unregistered. */
const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Call it as the entry file loads: a start in the background draws no screen, and a task that
 * fires while undefined is unregistered.
 */
export function defineBackgroundWork(run: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system refuses, the same work still runs whenever the app is opened.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(() => {});
}
