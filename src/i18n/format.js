import moment from 'moment';
import 'moment/locale/ja';
import { countDaysBetween, isSameYear, parseDate } from '../utils/dates';

// Importing a locale also makes it the global one.
moment.locale('en');

/** Formats `date` with the pattern `dateFormats.<formatName>` of the language that `t` uses. */
export function formatDate(t, date, formatName) {
  return parseDate(date)
    .locale(t('dateFormats.momentLocale'))
    .format(t(`dateFormats.${formatName}`));
}

/** Formats `date` with its weekday, and with its year when that differs from the year of `today`. */
export function formatDay(t, date, today) {
  return formatDate(t, date, isSameYear(date, today) ? 'monthDayWeekday' : 'full');
}

export function formatRelativeDay(t, date, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('relativeDay.today');
  if (dayCount === 1) return t('relativeDay.tomorrow');
  if (dayCount === -1) return t('relativeDay.yesterday');
  return dayCount > 0
    ? t('relativeDay.future', { dayCount })
    : t('relativeDay.past', { dayCount: -dayCount });
}

/** Formats `HH:mm` without a leading zero. */
export function formatTime(time) {
  return time.replace(/^0/, '');
}

export function formatList(t, items) {
  return items.join(t('common.listSeparator'));
}

/** Returns the Sunday-first weekday abbreviations. */
export function getWeekdayNames(t) {
  return moment.localeData(t('dateFormats.momentLocale')).weekdaysShort();
}
