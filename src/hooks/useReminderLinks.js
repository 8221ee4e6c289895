import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from './useServices';

/** Opens the event of a tapped reminder above the current screen, so an open form keeps its text. */
export function useReminderLinks() {
  const { reminders } = useServices();

  useEffect(
    () =>
      reminders.addTapListener((eventId) =>
        router.navigate(`/events/${encodeURIComponent(eventId)}`),
      ),
    [reminders],
  );
}
