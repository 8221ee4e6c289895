import { DARK_COLORS, LIGHT_COLORS } from '../constants/colors';
import { i18n } from '../i18n';
import { formatRelativeDay } from '../i18n/format';
import { addDays, getMonth } from '../utils/dates';
import { SNAPSHOT_EVENT_COUNT } from './buildWidgetSnapshot';
import { formatWidgetEvent, isAllPacked } from './formatWidgetEvent';

// Widget props are finished strings, because an iOS layout can't translate or format. They hold
// no null, which UserDefaults can't store.

const DAYS_PER_WEEK = 7;

function pickThemeColors({ surface, text, textSecondary, primary, primaryTint }) {
  return { surface, text, textSecondary, primary, primaryTint };
}

const THEMES = { light: pickThemeColors(LIGHT_COLORS), dark: pickThemeColors(DARK_COLORS) };

/** Today's packed events give way to the others, so the evening's glance shows tomorrow. */
function getVisibleEvents(snapshot, today) {
  const upcomingEvents = [...snapshot.events, ...snapshot.laterEvents].filter(
    (event) => event.dueDate >= today,
  );
  const openEvents = upcomingEvents.filter((event) => event.dueDate > today || !isAllPacked(event));
  return (openEvents.length > 0 ? openEvents : upcomingEvents).slice(0, SNAPSHOT_EVENT_COUNT);
}

function buildProps(t, items, message, hint) {
  return { items, message, hint, appName: t('common.appName'), themes: THEMES };
}

/**
 * Returns what the widgets show on `today`. The first of `items` also has `relativeDay` and
 * `dateHeading`. `message` and `hint` appear when there are no items.
 */
export function buildWidgetProps(snapshot, today) {
  const t = i18n.getFixedT(snapshot.language);
  const weekLater = addDays(today, DAYS_PER_WEEK);
  const items = getVisibleEvents(snapshot, today).map((event, index) => {
    const texts = formatWidgetEvent(event, snapshot.language);
    // A date tile has room for the month or the weekday.
    const isMonthNeeded = event.dueDate >= weekLater && getMonth(event.dueDate) !== getMonth(today);
    const item = isMonthNeeded ? { ...texts, weekday: '' } : { ...texts, month: '' };
    if (index > 0) return item;
    const relativeDay = formatRelativeDay(t, event.dueDate, today);
    const dateHeading = t('widgets.dateHeading', { relativeDay, date: texts.longDate });
    return { ...item, relativeDay, dateHeading };
  });
  return buildProps(t, items, t('widgets.empty'), t('widgets.emptyHint'));
}

/** Returns props that ask to open the app, for when the widget can't know the next events. */
export function buildExpiredProps(language) {
  const t = i18n.getFixedT(language);
  return buildProps(t, [], t('widgets.expired'), t('widgets.expiredHint'));
}
