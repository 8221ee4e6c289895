import { addMonths } from './calendar';
import { resolveDayInMonths, resolveFullDate, resolveRelativeDate } from './resolveDate';
import { createMonthState, enterHeading, enterRow, resolveDay } from './scheduleMonth';

/** Resolves a listed day from its neighbor, as the 7 in "6月6日・7日" or the 3 in "3-7 June". */
function resolveListedDay(token, neighborDate, direction) {
  const crossesMonth = (token.day - neighborDate.day) * direction < 0;
  return resolveDayInMonths(token, [addMonths(neighborDate, crossesMonth ? direction : 0)], true);
}

/** Returns null for an impossible date, and undefined for a day whose month the group does not give. */
function resolveToken(tokens, index, previous, context) {
  const token = tokens[index];
  if (token.day === null) return resolveRelativeDate(token, context);
  if (token.month !== null) return resolveFullDate(token, context);
  const laterToken = tokens.find(({ month }, laterIndex) => laterIndex > index && month !== null);
  const laterDate = laterToken?.isDayFirst && resolveFullDate(laterToken, context)?.date;
  if (laterDate) return resolveListedDay(token, laterDate, -1);
  const result = previous && resolveListedDay(token, previous.date, 1);
  if (result && previous.warning === 'monthGuessed') result.warning = previous.warning;
  return result;
}

/** In "6日・20日(火)" only the last day has the weekday that confirms the month. */
function resolveFirstDay(tokens, index, resolveLoneDay) {
  const [token, last] = [tokens[index], tokens.at(-1)];
  const lastResult =
    token.weekday === null &&
    last.weekday !== null &&
    last.month === null &&
    last.day !== null &&
    resolveLoneDay(last);
  return lastResult && !lastResult.warning
    ? resolveListedDay(token, lastResult.date, -1)
    : resolveLoneDay(token);
}

function resolveGroup({ tokens }, context, resolveLoneDay) {
  const results = [];
  let previous;
  tokens.forEach((token, index) => {
    const result = resolveToken(tokens, index, previous, context);
    previous = result === undefined ? resolveFirstDay(tokens, index, resolveLoneDay) : result;
    if (previous && !token.isRangeEnd) results.push(previous);
  });
  return results;
}

/** Sets `dates`, a list of resolved dates, on every date group of the page. */
export function resolvePageDates(statements, context) {
  const state = createMonthState();
  let nearbyDate = null;
  for (const statement of statements) {
    if (statement.monthHeading || statement.isHeading) enterHeading(statement, state, context);
    if (statement.startsParagraph) nearbyDate = null;
    if (context.issueStatements.has(statement))
      Object.assign(statement, { text: '', dateGroups: [] });
    for (const group of statement.dateGroups) {
      const earlierDate = nearbyDate;
      group.dates = resolveGroup(group, context, (token) =>
        resolveDay(token, statement, state, context, earlierDate),
      );
      const [first] = group.dates;
      if (!first) continue;
      nearbyDate = first.date.epochDay >= context.issueDate.epochDay ? first.date : null;
      if (!statement.isSentence && group === statement.dateGroups[0]) enterRow(first, state);
    }
  }
}
