import { DARK_COLORS, LIGHT_COLORS, getChildPalette } from '../constants/colors';
import { i18n } from '../i18n';
import { formatDate, formatList, formatRelativeDay, formatTime } from '../i18n/format';
import { countDaysBetween, getDayOfMonth, getMonth } from '../utils/dates';
import { SNAPSHOT_EVENT_COUNT } from './buildWidgetSnapshot';

// Widget props are finished strings, because an iOS layout can't translate or format. They hold
// no null, which UserDefaults can't store.

const APP_URL = 'motta://';
const DAYS_PER_WEEK = 7;

function pickThemeColors({ surface, text, textSecondary, primary, primaryTint }) {
  return { surface, text, textSecondary, primary, primaryTint };
}

const THEMES = { light: pickThemeColors(LIGHT_COLORS), dark: pickThemeColors(DARK_COLORS) };

const isAllPacked = (event) => event.totalCount > 0 && event.remainingCount === 0;

/** Today's packed events give way to the others, so the evening's glance shows tomorrow. */
function getVisibleEvents(snapshot, today) {
  const upcomingEvents = [...snapshot.events, ...snapshot.laterEvents].filter(
    (event) => event.dueDate >= today,
  );
  const openEvents = upcomingEvents.filter((event) => event.dueDate > today || !isAllPacked(event));
  return (openEvents.length > 0 ? openEvents : upcomingEvents).slice(0, SNAPSHOT_EVENT_COUNT);
}

function formatPacking(t, event) {
  const { totalCount, remainingCount } = event;
  if (totalCount === 0) return { badge: '', summary: t('widgets.noSupplies') };
  if (isAllPacked(event)) return { badge: t('event.allPacked'), summary: t('event.allPacked') };
  return {
    badge: t('event.remaining', { remainingCount }),
    summary: t('widgets.remainingSupplies', { remainingCount }),
  };
}

function formatDates(t, dueDate, today) {
  const dayCount = countDaysBetween(today, dueDate);
  const relativeDay = formatRelativeDay(t, dueDate, today);
  const isMonthNeeded = getMonth(dueDate) !== getMonth(today) && dayCount >= DAYS_PER_WEEK;
  const day = String(getDayOfMonth(dueDate));
  const monthName = formatDate(t, dueDate, 'shortMonth');
  const weekday = formatDate(t, dueDate, 'weekday');
  const dateParts = { day, monthName, monthNumber: Number(dueDate.slice(5, 7)), weekday };
  return {
    relativeDay,
    day,
    // A date tile has room for one of these two.
    month: isMonthNeeded ? monthName : '',
    weekday: isMonthNeeded ? '' : weekday,
    compactDate: t('widgets.compactDate', dateParts),
    shortDate: t('widgets.shortDate', dateParts),
    dateHeading: t('widgets.dateHeading', { ...dateParts, relativeDay }),
  };
}

function buildItem(t, event, today) {
  const { light, dark } = getChildPalette(event.childColor);
  const dates = formatDates(t, event.dueDate, today);
  const packing = formatPacking(t, event);
  const supplyList = formatList(t, event.supplies);
  const spokenDate = formatDate(t, event.dueDate, 'monthDayWeekday');
  const time = event.time ? formatTime(event.time) : '';
  return {
    ...dates,
    ...packing,
    url: `${APP_URL}events/${encodeURIComponent(event.id)}`,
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
}

function buildProps(t, items, message, hint) {
  return { items, message, hint, appName: t('common.appName'), url: APP_URL, themes: THEMES };
}

/** Returns what the widgets show on `today`. `message` and `hint` appear when `items` is empty. */
export function buildWidgetProps(snapshot, today) {
  const t = i18n.getFixedT(snapshot.language);
  const items = getVisibleEvents(snapshot, today).map((event) => buildItem(t, event, today));
  return buildProps(t, items, t('widgets.empty'), t('widgets.emptyHint'));
}

/** Returns props that ask to open the app, for when the widget can't know the next events. */
export function buildExpiredProps(language) {
  const t = i18n.getFixedT(language);
  return buildProps(t, [], t('widgets.expired'), t('widgets.expiredHint'));
}
