export function createFakeCalendarClient() {
  return {};
}
