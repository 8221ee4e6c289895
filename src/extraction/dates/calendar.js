import moment from 'moment';

const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * @typedef {object} CalendarDate
 * @property {number} year
 * @property {number} month 1 to 12.
 * @property {number} day
 * @property {number} weekday 0 is Sunday.
 * @property {number} epochDay Days since 1970-01-01, for comparison.
 */

function toCalendarDate(value) {
  if (!value.isValid()) return null;
  return {
    year: value.year(),
    month: value.month() + 1,
    day: value.date(),
    weekday: value.day(),
    epochDay: value.valueOf() / MILLISECONDS_PER_DAY,
  };
}

/** Returns null for a day that does not exist, such as February 30. */
export function createDate(year, month, day) {
  return toCalendarDate(moment.utc([year, month - 1, day]));
}

/** Returns null unless `text` is an existing day in the form YYYY-MM-DD. */
export function parseIsoDate(text) {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return match && createDate(Number(match[1]), Number(match[2]), Number(match[3]));
}

export function formatIsoDate({ year, month, day }) {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function addDays(date, dayCount) {
  return toCalendarDate(moment.utc(date.epochDay * MILLISECONDS_PER_DAY).add(dayCount, 'days'));
}

/** Returns the `{ year, month }` that is `monthCount` months after the given one. */
export function addMonths({ year, month }, monthCount) {
  if (monthCount === 0) return { year, month };
  const value = moment.utc([year, month - 1]).add(monthCount, 'months');
  return { year: value.year(), month: value.month() + 1 };
}
