import { addMonths } from './calendar';
import {
  listLikelyMonths,
  resolveDayInMonths,
  resolveFullDate,
  resolveRelativeDate,
} from './resolveDate';

// In a schedule, a day this much smaller than the previous one starts the next month.
const MIN_ROLLOVER_DAY_DROP = 10;

function resolveHeadingMonth({ month, year, monthOffset }, state, context) {
  if (monthOffset !== undefined)
    return addMonths(state.issueMonth ?? context.issueDate, monthOffset);
  if (year) return { year, month };
  return resolveFullDate({ year: null, month, day: 28, weekday: null }, context).date;
}

function resolveDay(token, statement, state, context) {
  if (token.monthOffset !== undefined) {
    return resolveDayInMonths(
      token,
      [resolveHeadingMonth(token, state, context), addMonths(context.issueDate, token.monthOffset)],
      true,
    );
  }
  const likelyMonths = () => listLikelyMonths(token, context);
  if (statement.isSentence || !state.scheduleMonth) {
    const nearbyDate = state.paragraph === statement.paragraph && state.previousDate;
    const statedMonth = nearbyDate || state.issueMonth || state.firstHeadingMonth;
    if (!statedMonth) return resolveDayInMonths(token, likelyMonths(), false);
    return resolveDayInMonths(token, [statedMonth, ...likelyMonths()], true);
  }
  const { scheduleMonth, scheduleDay } = state;
  const isRowStart = token.start === statement.dateGroups[0].start;
  const dayDrop = isRowStart ? scheduleDay - token.day : 0;
  if (dayDrop >= MIN_ROLLOVER_DAY_DROP) {
    return resolveDayInMonths(token, [addMonths(scheduleMonth, 1), scheduleMonth], true);
  }
  const result = resolveDayInMonths(token, [scheduleMonth], true);
  if (result && !result.warning)
    return {
      ...result,
      warning: state.isMonthGuessed && token.weekday === null ? 'monthGuessed' : null,
    };
  // Under its own heading the month is printed, so a wrong weekday does not move the date.
  if (state.isUnderHeading && dayDrop <= 0 && (scheduleDay > 0 || token.day < 20)) return result;
  const otherMonths = state.isUnderHeading
    ? [addMonths(scheduleMonth, dayDrop > 0 ? 1 : -1)]
    : [addMonths(scheduleMonth, 1), ...likelyMonths()];
  const corrected = resolveDayInMonths(token, otherMonths, true);
  return corrected && !corrected.warning && token.weekday !== null ? corrected : result;
}

/** Resolves a listed day from its neighbor, as the 7 in "6月6日・7日" or the 3 in "3-7 June". */
function resolveListedDay(token, neighborDate, direction) {
  const crossesMonth = (token.day - neighborDate.day) * direction < 0;
  return resolveDayInMonths(token, [addMonths(neighborDate, crossesMonth ? direction : 0)], true);
}

function resolveGroup({ tokens }, statement, state, context) {
  const results = [];
  tokens.forEach((token, index) => {
    const previousDate = results[index - 1]?.date;
    const laterToken = tokens.slice(index + 1).find(({ month }) => month !== null);
    const laterDate =
      token.month === null && laterToken?.isDayFirst && resolveFullDate(laterToken, context)?.date;
    if (token.day === null) results.push(resolveRelativeDate(token, context));
    else if (token.month !== null) results.push(resolveFullDate(token, context));
    else if (laterDate) results.push(resolveListedDay(token, laterDate, -1));
    else if (previousDate) results.push(resolveListedDay(token, previousDate, 1));
    else results.push(resolveDay(token, statement, state, context));
  });
  return results.filter((result, index) => result && !tokens[index].isRangeEnd);
}

function enterMonthHeading(statement, state, context) {
  const month = resolveHeadingMonth(statement.monthHeading, state, context);
  if (statement.isMasthead) state.issueMonth ??= month;
  if (statement.isMasthead && state.isUnderHeading) return;
  state.firstHeadingMonth ??= month;
  Object.assign(state, {
    scheduleMonth: month,
    scheduleDay: 0,
    isUnderHeading: !statement.isMasthead,
    isMonthGuessed: false,
  });
}

/** Sets `dates`, a list of `{ date, warning, isYearPrinted }`, on every date group of the page. */
export function resolvePageDates(statements, context) {
  const state = { scheduleMonth: null, scheduleDay: 0, isUnderHeading: false };
  for (const statement of statements) {
    if (statement.monthHeading) enterMonthHeading(statement, state, context);
    if (context.issueStatements.has(statement))
      Object.assign(statement, { text: '', dateGroups: [] });
    for (const group of statement.dateGroups) {
      group.dates = resolveGroup(group, statement, state, context);
      if (group.dates.length === 0) continue;
      const [{ date, warning }] = group.dates;
      state.paragraph = statement.paragraph;
      state.previousDate = date.epochDay >= context.issueDate.epochDay ? date : null;
      if (statement.isSentence || group !== statement.dateGroups[0]) continue;
      state.isUnderHeading &&= state.scheduleMonth.month === date.month;
      Object.assign(state, {
        scheduleMonth: date,
        scheduleDay: date.day,
        isMonthGuessed: warning === 'monthGuessed',
      });
    }
  }
}
