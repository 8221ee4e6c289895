export function createFakeWidgets() {
  return { registerTaskHandler() {} };
}
