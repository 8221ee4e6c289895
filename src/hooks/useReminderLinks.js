export function useReminderLinks() {}
