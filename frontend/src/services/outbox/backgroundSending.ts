import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { restoreSession } from '../session/credentials';
import { exclusive } from '../storage/exclusive';
import { outboxOf } from './deviceOutbox';

const TASK = 'send-queued-reports';
const SHORTEST_INTERVAL_MINUTES = 15;

TaskManager.defineTask(TASK, async () => {
  const session = await restoreSession();
  if (session) await outboxOf(session.user.id).sendNow();
  return BackgroundTask.BackgroundTaskResult.Success;
});

/** The system decides when the task runs. It is registered only while something waits. */
export function setBackgroundSending(needed: boolean): Promise<void> {
  return exclusive(TASK, () =>
    needed
      ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK),
  );
}
