import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { logError } from '../utils/logError';

const TASK_NAME = 'family-sync';
// The shortest interval that Android allows. Both systems choose the actual times.
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundTask() {
  return {
    /** Sets the task's body. Must be called while the bundle loads. */
    define(runTask) {
      TaskManager.defineTask(TASK_NAME, async () => {
        try {
          await runTask();
          return BackgroundTask.BackgroundTaskResult.Success;
        } catch (error) {
          logError('Background task', error);
          return BackgroundTask.BackgroundTaskResult.Failed;
        }
      });
    },
    /** Idempotent. */
    setEnabled: (isEnabled) =>
      isEnabled
        ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
}
