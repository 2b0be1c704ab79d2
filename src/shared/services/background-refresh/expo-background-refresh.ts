import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundRefresh } from './background-refresh';

const TASK_NAME = 'refresh-calendar';
const WEEK_IN_MINUTES = 7 * 24 * 60;

/** Call it at the entry's module scope: the phone runs the task without mounting a screen. */
export function defineBackgroundRefresh(run: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const expoBackgroundRefresh: BackgroundRefresh = {
  start: () => registerTaskAsync(TASK_NAME, { minimumInterval: WEEK_IN_MINUTES }),
  stop: () => unregisterTaskAsync(TASK_NAME),
};
