import { getMatchEnd } from '../../text/patterns';

/**
 * The printed parts of one date. A part that is not printed is null.
 *
 * @typedef {object} DateToken
 * @property {number} start Index of the first character in the text.
 * @property {number} end
 * @property {?number} year
 * @property {?number} month
 * @property {?number} day
 * @property {?number} weekday
 * @property {boolean} [isOrderAmbiguous] `month` and `day` may be swapped, as in 3/4.
 * @property {boolean} [isDayFirst] The day is printed before the month.
 * @property {boolean} [isWeak] It is a date only when listed with another date.
 * @property {boolean} [isBare] It is a number alone at the start of a row.
 * @property {boolean} isRangeEnd
 * @property {number} [eraYear] A year without its era's name.
 * @property {number} [monthOffset] Months from the issue date.
 * @property {number} [weekOffset] Weeks from the issue date.
 * @property {DateToken} [weekStart] The first day of the week in which `weekday` falls.
 * @property {number} [dayOffset] Days from the issue date.
 */

/** @returns {DateToken} */
export function createToken(match, parts) {
  // Listing every part gives all tokens one shape, which keeps reading them fast.
  return {
    start: parts.start ?? match.index,
    end: getMatchEnd(match),
    year: parts.year ?? null,
    month: parts.month ?? null,
    day: parts.day ?? null,
    weekday: parts.weekday ?? null,
    isOrderAmbiguous: parts.isOrderAmbiguous,
    isDayFirst: parts.isDayFirst,
    isWeak: parts.isWeak,
    isBare: parts.isBare,
    isRangeEnd: false,
    eraYear: parts.eraYear,
    monthOffset: parts.monthOffset,
    weekOffset: parts.weekOffset,
    dayOffset: parts.dayOffset,
  };
}
