import { getMonth, getNextMonth } from '../utils/dates';

/** Calendar shows the current month and the next one. */
export function isInCalendarRange(date, today) {
  return [getMonth(today), getNextMonth(today)].includes(getMonth(date));
}
