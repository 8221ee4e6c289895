import moment from 'moment';

const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;
const MAX_CACHED_MONTH_COUNT = 100;

/**
 * @typedef {object} CalendarDate
 * @property {number} year
 * @property {number} month 1 to 12.
 * @property {number} day
 * @property {number} weekday 0 is Sunday.
 * @property {number} epochDay Days since 1970-01-01, for comparison.
 */

// A page has many dates in few months, so moment describes each month once.
const monthCache = new Map();

function describeMonth(year, month) {
  const key = year * 100 + month;
  if (!monthCache.has(key)) {
    if (monthCache.size >= MAX_CACHED_MONTH_COUNT) monthCache.clear();
    const start = moment.utc([year, month - 1]);
    monthCache.set(key, {
      dayCount: start.isValid() ? start.daysInMonth() : 0,
      firstWeekday: start.day(),
      firstEpochDay: start.valueOf() / MILLISECONDS_PER_DAY,
    });
  }
  return monthCache.get(key);
}

/** Returns null for a day that does not exist, such as February 30. */
export function createDate(year, month, day) {
  const { dayCount, firstWeekday, firstEpochDay } = describeMonth(year, month);
  if (!(day >= 1 && day <= dayCount)) return null;
  return {
    year,
    month,
    day,
    weekday: (firstWeekday + day - 1) % DAYS_PER_WEEK,
    epochDay: firstEpochDay + day - 1,
  };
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
  const value = moment.utc([date.year, date.month - 1, date.day]).add(dayCount, 'days');
  return createDate(value.year(), value.month() + 1, value.date());
}

/** Returns the `{ year, month }` that is `monthCount` months after the given one. */
export function addMonths({ year, month }, monthCount) {
  if (monthCount === 0) return { year, month };
  const value = moment.utc([year, month - 1]).add(monthCount, 'months');
  return { year: value.year(), month: value.month() + 1 };
}
