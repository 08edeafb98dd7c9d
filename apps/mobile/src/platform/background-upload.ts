import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'upload-outbox';
const SHORTEST_INTERVAL_MIN = 15;

/** Call it from the app's entry: the system may start the task with no screen. `upload` says whether all went up. */
export function uploadInBackground(upload: () => Promise<boolean>): void {
  defineTask(TASK, async () => ((await upload()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
  registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MIN }).catch(console.warn);
}
