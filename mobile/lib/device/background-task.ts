import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'check-for-news';

/** The shortest that either system allows. iOS often waits for hours. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads, since the system may start the app with no screen. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function startBackgroundTask(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}

export function stopBackgroundTask(): Promise<void> {
  return unregisterTaskAsync(TASK);
}
