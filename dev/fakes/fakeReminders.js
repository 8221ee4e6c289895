export function createFakeReminders() {
  return {};
}
