/** Stands in for the system's scheduler. `run()` starts the task as the system would. */
export function createFakeBackgroundTask() {
  let runTask = null;
  let isEnabled = false;
  return {
    define(task) {
      runTask = task;
    },
    async setEnabled(value) {
      isEnabled = value;
    },
    isEnabled: () => isEnabled,
    run: () => runTask(),
  };
}
