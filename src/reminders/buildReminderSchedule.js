import { getPackingProgress, getUncheckedLabels } from '../domain/supplies';
import { formatList, formatTime } from '../i18n/format';
import { addDays, getLocalInstant } from '../utils/dates';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

function getOccurrences(entry, settings) {
  const { dueDate } = entry.event;
  const { isAllPacked, remainingCount } = getPackingProgress(entry.supplies);
  const occurrences = [];
  if (settings.isEveningReminderEnabled && remainingCount > 0) {
    const instant = getLocalInstant(addDays(dueDate, -1), settings.eveningReminderTime);
    occurrences.push({ entry, kind: 'evening', instant });
  }
  if (settings.isMorningReminderEnabled && !isAllPacked) {
    const instant = getLocalInstant(dueDate, settings.reminderTime);
    occurrences.push({ entry, kind: 'morning', instant });
  }
  return occurrences;
}

function formatTitle(t, { event, child }, kind) {
  const day = kind === 'morning' ? t('relativeDay.today') : t('relativeDay.tomorrow');
  return child
    ? t('reminders.titleWithChild', { day, title: event.title, childName: child.name })
    : t('reminders.title', { day, title: event.title });
}

function formatBody(t, { event, supplies }) {
  const labels = getUncheckedLabels(supplies);
  const lines = [
    labels.length > 0 && t('reminders.remainingSupplies', { supplies: formatList(t, labels) }),
    event.time && t('reminders.eventTime', { time: formatTime(event.time) }),
  ];
  return lines.filter(Boolean).join('\n') || t('reminders.openDetails');
}

/**
 * Returns the earliest reminders after `now` in chronological order, with times in the device's
 * time zone. `entries` are `{ event, child, supplies }`.
 *
 * @returns {{ id: string, eventId: string, triggerAt: string, title: string, body: string }[]}
 *   `triggerAt` is an ISO timestamp.
 */
export function buildReminderSchedule(entries, { settings, now, t }) {
  return entries
    .flatMap((entry) => getOccurrences(entry, settings))
    .filter(({ instant }) => instant > now)
    .sort((first, second) => first.instant - second.instant)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ entry, kind, instant }) => ({
      id: `${kind}:${entry.event.id}`,
      eventId: entry.event.id,
      triggerAt: instant.toISOString(),
      title: formatTitle(t, entry, kind),
      body: formatBody(t, entry),
    }));
}
