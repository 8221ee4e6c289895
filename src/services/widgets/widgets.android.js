export function createWidgets() {
  return { registerTaskHandler() {} };
}
