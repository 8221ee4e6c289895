import { ERA_OFFSETS } from '../vocabulary/ja/grammar';
import { addDays, addMonths, createDate } from './calendar';

const MAX_PAST_DAY_COUNT = 60;
export const FAR_FUTURE_DAY_COUNT = 183;
const MIN_YEAR_END_MONTH_COUNT = 9;
const DAYS_PER_WEEK = 7;

/**
 * @typedef {object} DateContext
 * @property {CalendarDate} baseDate The day from which the year of a yearless date is inferred.
 * @property {CalendarDate} issueDate The printed issue date, or else the reference date.
 * @property {boolean} isDayFirst Whether the page reads 3/4 as April 3.
 * @property {boolean} isOrderKnown Whether the page itself shows that order.
 */

function matchesWeekday(date, token) {
  return token.weekday === null || date.weekday === token.weekday;
}

function createResult(date, token, warning = null) {
  if (!date) return null;
  return {
    date,
    isYearPrinted: token.year !== null,
    isConfirmed: token.year !== null || token.weekday !== null,
    warning: matchesWeekday(date, token) ? warning : 'weekdayMismatch',
  };
}

/** A short year may also be a grade, as in 3年5月20日, so it counts only when it is current. */
function inferEraYear(eraYear, baseDate) {
  return [ERA_OFFSETS.令和, ERA_OFFSETS.平成, 2000]
    .map((offset) => offset + eraYear)
    .find((year) => Math.abs(year - baseDate.year) <= 1 && eraYear > 6);
}

/** On a page scanned in January, a December date with last year's weekday, or none, has just passed. */
function findJustPassedDate(token, baseDate) {
  if (token.month < baseDate.month + MIN_YEAR_END_MONTH_COUNT) return null;
  const date = createDate(baseDate.year - 1, token.month, token.day);
  const hasJustPassed = date && baseDate.epochDay - date.epochDay <= MAX_PAST_DAY_COUNT;
  return hasJustPassed && matchesWeekday(date, token) ? date : null;
}

function inferYear(token, baseDate) {
  const { month, day } = token;
  let date = createDate(baseDate.year, month, day);
  if (!date || date.epochDay < baseDate.epochDay - MAX_PAST_DAY_COUNT)
    date = createDate(baseDate.year + 1, month, day);
  if (!date || matchesWeekday(date, token)) return date;
  const dayOffset = date.epochDay - baseDate.epochDay;
  const isFar = dayOffset > FAR_FUTURE_DAY_COUNT;
  // For a date in the coming months, a wrong weekday is likelier than a wrong year.
  if (!isFar && dayOffset >= 0) return date;
  const alternative = createDate(date.year + (isFar ? -1 : 1), month, day);
  return alternative && matchesWeekday(alternative, token) ? alternative : date;
}

export function swapMonthAndDay(token) {
  return { ...token, month: token.day, day: token.month };
}

export function resolveMonthAndDay(token, { baseDate }) {
  const year = token.year ?? (token.eraYear && inferEraYear(token.eraYear, baseDate));
  const date = year
    ? createDate(year, token.month, token.day)
    : (findJustPassedDate(token, baseDate) ?? inferYear(token, baseDate));
  return createResult(date, token);
}

function resolveEitherOrder(token, context) {
  const monthFirst = resolveMonthAndDay(token, context);
  const dayFirst = resolveMonthAndDay(swapMonthAndDay(token), context);
  const [preferred, other] = context.isDayFirst ? [dayFirst, monthFirst] : [monthFirst, dayFirst];
  if (!preferred || !other || token.month === token.day) return preferred ?? other;
  if (context.isOrderKnown) return preferred;
  return { ...preferred, warning: preferred.warning ?? 'ambiguousDateOrder' };
}

/** Resolves a token that prints its month. Returns `{ date, warning, isYearPrinted }` or null. */
export function resolveFullDate(token, context) {
  const canSwap = token.isOrderAmbiguous && !context.isJapanese;
  return canSwap ? resolveEitherOrder(token, context) : resolveMonthAndDay(token, context);
}

/**
 * Resolves a day in the first of `months` that agrees with its weekday. `isMonthPrinted` tells
 * whether the page states `months[0]`; otherwise only a weekday can confirm the month.
 */
export function resolveDayInMonths(token, months, isMonthPrinted) {
  let firstDate = null;
  for (const { year, month } of months) {
    const date = createDate(year, month, token.day);
    if (!date && isMonthPrinted && !firstDate) return null;
    if (date && matchesWeekday(date, token)) {
      return createResult(
        date,
        token,
        isMonthPrinted || token.weekday !== null ? null : 'monthGuessed',
      );
    }
    firstDate ??= date;
  }
  return createResult(firstDate, token);
}

/** Returns the months in which a day without any month context may fall, likeliest first. */
export function listLikelyMonths(token, { issueDate }) {
  const offsets = token.day >= issueDate.day ? [0, 1, 2] : [1, 0, 2];
  return offsets.map((offset) => addMonths(issueDate, offset));
}

function getDaysFromMonday(weekday) {
  return (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

export function resolveRelativeDate(token, context) {
  const issueDate =
    (token.weekStart && resolveFullDate(token.weekStart, context)?.date) || context.issueDate;
  let dayCount = token.dayOffset;
  if (dayCount === undefined) {
    const difference = getDaysFromMonday(token.weekday) - getDaysFromMonday(issueDate.weekday);
    dayCount =
      difference +
      DAYS_PER_WEEK *
        (token.weekOffset ?? Number(token.weekStart ? difference < 0 : difference <= 0));
  }
  return createResult(addDays(issueDate, dayCount), token);
}
