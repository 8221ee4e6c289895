export function createBackgroundTask() {
  return { define() {} };
}
