import { weakMapMemoize } from '@reduxjs/toolkit';
import { getChildPalette } from '../constants/colors';
import { i18n } from '../i18n';
import { formatDate, formatList, formatTime } from '../i18n/format';
import { getDayOfMonth } from '../utils/dates';

export const isAllPacked = (event) => event.totalCount > 0 && event.remainingCount === 0;

function formatPacking(t, event) {
  const { totalCount, remainingCount } = event;
  if (totalCount === 0) return { badge: '', summary: t('widgets.noSupplies') };
  if (isAllPacked(event)) return { badge: t('event.allPacked'), summary: t('event.allPacked') };
  return {
    badge: t('event.remaining', { remainingCount }),
    summary: t('widgets.remainingSupplies', { remainingCount }),
  };
}

function formatDates(t, dueDate) {
  const day = String(getDayOfMonth(dueDate));
  const month = formatDate(t, dueDate, 'shortMonth');
  const weekday = formatDate(t, dueDate, 'weekday');
  const dateParts = { day, weekday, monthName: month, monthNumber: Number(dueDate.slice(5, 7)) };
  return {
    day,
    month,
    weekday,
    compactDate: t('widgets.compactDate', dateParts),
    shortDate: t('widgets.shortDate', dateParts),
    longDate: t('widgets.longDate', dateParts),
  };
}

/**
 * Returns the texts and colors of a snapshot event that don't depend on today's date. Memoized,
 * because an iOS timeline shows the same event on many days and is rebuilt on every tick.
 */
export const formatWidgetEvent = weakMapMemoize((event, language) => {
  const t = i18n.getFixedT(language);
  const { light, dark } = getChildPalette(event.childColor);
  const dates = formatDates(t, event.dueDate);
  const packing = formatPacking(t, event);
  const supplyList = formatList(t, event.supplies);
  const spokenDate = formatDate(t, event.dueDate, 'monthDayWeekday');
  const time = event.time ? formatTime(event.time) : '';
  return {
    ...dates,
    ...packing,
    url: `motta://events/${encodeURIComponent(event.id)}`,
    title: event.title,
    childName: event.childName ?? '',
    colors: { light, dark },
    supplies: event.supplies,
    detail: supplyList || time,
    remainingCount: event.remainingCount,
    isAllPacked: isAllPacked(event),
    inlineText: [dates.compactDate, packing.badge, event.title].filter(Boolean).join(' · '),
    accessibilityLabel: [event.title, event.childName, spokenDate, packing.summary, supplyList]
      .filter(Boolean)
      .join(', '),
  };
});
