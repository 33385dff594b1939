import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { exclusive } from '../storage/exclusive';

/** Phones hold a registration under this name, so it stays. */
const TASK = 'send-queued-reports';
const SHORTEST_INTERVAL_MINUTES = 15;

export function onPeriodicWake(handle: () => Promise<void>): void {
  TaskManager.defineTask(TASK, () => handle().then(() => BackgroundTask.BackgroundTaskResult.Success));
}

/** The system decides when it wakes the app: every 15 minutes at best. */
export function setPeriodicWake(on: boolean): Promise<void> {
  return exclusive(TASK, () =>
    on
      ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK),
  );
}
