import { formatDate, formatTime } from './format';

function describeProgress(t, { checkedCount, totalCount, isAllPacked }) {
  if (totalCount === 0) return null;
  return isAllPacked ? t('event.allPacked') : t('event.progress', { checkedCount, totalCount });
}

/** Returns the screen reader label of an event's card. */
export function describeEvent(t, event, child, progress) {
  return [
    event.title,
    child?.name ?? t('common.noChild'),
    formatDate(t, event.dueDate, 'monthDayWeekday'),
    event.time && formatTime(event.time),
    event.shareId && t('event.shared'),
    describeProgress(t, progress),
  ]
    .filter(Boolean)
    .join(', ');
}
