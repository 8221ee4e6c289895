export function createCalendarClient() {
  return {};
}
