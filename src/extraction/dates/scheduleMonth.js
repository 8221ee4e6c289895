// Follows the month down a page, for days that are printed without one.
import { addMonths } from './calendar';
import { listLikelyMonths, resolveDayInMonths, resolveMonthAndDay } from './resolveDate';

// In a schedule, a day this much smaller than the previous one starts the next month.
const MIN_ROLLOVER_DAY_DROP = 10;
const LAST_WEEKS_START_DAY = 20;
// Every month has this day, and it keeps a month that has just ended in the current year.
const MONTH_PROBE_DAY = 28;

export function createMonthState() {
  return {
    pageMonth: null,
    month: null,
    day: 0,
    isPrinted: false,
    isGuessed: false,
    isInterrupted: false,
  };
}

function resolveMonth({ month, year, monthOffset }, state, context) {
  if (monthOffset !== undefined)
    return addMonths(state.mastheadMonth ?? context.issueDate, monthOffset);
  if (year) return { year, month };
  return resolveMonthAndDay({ year: null, month, day: MONTH_PROBE_DAY, weekday: null }, context)
    .date;
}

/** Updates `state` at a heading, which either names a month or ends the schedule above it. */
export function enterHeading({ monthHeading, isMasthead }, state, context) {
  if (!monthHeading) {
    state.isInterrupted = state.day > 0;
    return;
  }
  const month = resolveMonth(monthHeading, state, context);
  if (isMasthead) state.mastheadMonth ??= month;
  state.pageMonth = state.mastheadMonth ?? state.pageMonth ?? month;
  if (isMasthead && state.isPrinted) return;
  Object.assign(state, {
    month,
    day: 0,
    isPrinted: !isMasthead,
    isGuessed: false,
    isInterrupted: false,
  });
}

export function enterRow({ date, warning }, state) {
  state.isPrinted &&= state.month.month === date.month;
  Object.assign(state, {
    month: date,
    day: date.day,
    isGuessed: warning === 'monthGuessed',
    isInterrupted: false,
  });
}

/** Whether the next row's weekday contradicts `month` too, so that the month is at fault. */
function isContradictedAgain({ next }, month) {
  const token = next?.dateGroups[0]?.tokens[0];
  return (
    token?.month === null &&
    token.day !== null &&
    Boolean(resolveDayInMonths(token, [month], true)?.warning)
  );
}

function listOtherMonths(token, { pageMonth, month }, context) {
  return [pageMonth ?? month, addMonths(month, 1), ...listLikelyMonths(token, context)];
}

function resolveRowDay(token, statement, state, context) {
  const { month, isPrinted, isInterrupted } = state;
  const dayDrop = token.start === statement.dateGroups[0].start ? state.day - token.day : 0;
  if (dayDrop >= MIN_ROLLOVER_DAY_DROP) {
    return resolveDayInMonths(
      token,
      isInterrupted
        ? [...listOtherMonths(token, state, context), month]
        : [addMonths(month, 1), month],
      true,
    );
  }
  const result = resolveDayInMonths(token, [month], true);
  if (token.weekday === null)
    return result && state.isGuessed ? { ...result, warning: 'monthGuessed' } : result;
  if (result && !result.warning) return result;

  // Under its own heading the month is printed, so one wrong weekday does not move the date.
  let otherMonths = [];
  if (!isPrinted || isInterrupted || isContradictedAgain(statement, month))
    otherMonths = listOtherMonths(token, state, context);
  else if (dayDrop > 0) otherMonths = [addMonths(month, 1)];
  else if (state.day === 0 && token.day >= LAST_WEEKS_START_DAY)
    otherMonths = [addMonths(month, -1)];
  const corrected = resolveDayInMonths(token, otherMonths, true);
  return corrected && !corrected.warning ? corrected : result;
}

/** Resolves a day without a month. `nearbyDate` is an earlier date of the same paragraph, if any. */
export function resolveDay(token, statement, state, context, nearbyDate) {
  if (token.monthOffset !== undefined) {
    return resolveDayInMonths(
      token,
      [resolveMonth(token, state, context), addMonths(context.issueDate, token.monthOffset)],
      true,
    );
  }
  if (state.month && !statement.isSentence) return resolveRowDay(token, statement, state, context);
  const statedMonth = nearbyDate ?? state.pageMonth;
  const likelyMonths = listLikelyMonths(token, context);
  return resolveDayInMonths(
    token,
    statedMonth ? [statedMonth, ...likelyMonths] : likelyMonths,
    Boolean(statedMonth),
  );
}
