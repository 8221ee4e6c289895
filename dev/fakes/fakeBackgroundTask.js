export function createFakeBackgroundTask() {
  return { define() {} };
}
