import moment from 'moment';

/** A calendar date is a `YYYY-MM-DD` string, and a month a `YYYY-MM` string. */
export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

/**
 * Returns `date` as a moment in UTC, where every day has 24 hours. The engine's ISO parser is used
 * because moment's is many times slower, and lists and schedules parse hundreds of dates.
 */
export function parseDate(date) {
  return moment.utc(Date.parse(date));
}

export function getToday() {
  return moment().format(DATE_FORMAT);
}

/** Returns the date, in the device's time zone, of an ISO timestamp or a `Date`. */
export function getLocalDate(instant) {
  return moment(instant).format(DATE_FORMAT);
}

/** Returns the instant of `date` at `time` in the device's time zone. */
export function getLocalInstant(date, time) {
  return new Date(`${date}T${time}:00`);
}

export function getMillisecondsUntilMidnight() {
  return moment().add(1, 'day').startOf('day').diff(moment());
}

export function addDays(date, dayCount) {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

export function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getNextMonth(date) {
  return parseDate(date).add(1, 'month').format('YYYY-MM');
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

/** Returns the Sunday-first weeks of `month`, with null for the days of other months. */
export function getMonthWeeks(month) {
  const firstDay = parseDate(`${month}-01`);
  const leadingCount = firstDay.day();
  const dayCount = firstDay.daysInMonth();
  const getDate = (day) =>
    day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
  return Array.from({ length: Math.ceil((leadingCount + dayCount) / 7) }, (_, weekIndex) =>
    Array.from({ length: 7 }, (__, weekday) => getDate(weekIndex * 7 + weekday - leadingCount + 1)),
  );
}
