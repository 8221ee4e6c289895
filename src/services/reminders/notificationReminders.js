export function createNotificationReminders() {
  return {};
}
