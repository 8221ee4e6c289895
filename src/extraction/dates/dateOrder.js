import { flatMap } from '../flatMap';
import { BRITISH_USAGE } from '../vocabulary/en/grammar';
import { resolveMonthAndDay, swapMonthAndDay } from './resolveDate';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'JP', 'CN', 'KR', 'TW'];
const BRITISH_WORD = new RegExp(BRITISH_USAGE, 'i');
const MAX_ISSUE_AGE_DAY_COUNT = 7;
// A numeric date outweighs the order of a date in words, which writers mix more freely.
const NUMERIC_WEIGHT = 10;

/** Scores one reading of a numeric date: it exists, fits its weekday, and may be the issue date. */
function scoreReading(token, baseDate, mayBeIssueDate) {
  const result = resolveMonthAndDay(token, { baseDate });
  if (!result) return 0;
  const age = baseDate.epochDay - result.date.epochDay;
  const isIssueDate =
    mayBeIssueDate && token.year !== null && age >= 0 && age <= MAX_ISSUE_AGE_DAY_COUNT;
  return 1 + Number(!result.warning) + Number(isIssueDate);
}

/** Returns a positive weight if `token` shows that the day comes first, a negative one if not. */
function weighToken(token, baseDate, mayBeIssueDate) {
  if (token.month === null) return 0;
  if (token.isOrderAmbiguous) {
    const score = (reading) => scoreReading(reading, baseDate, mayBeIssueDate);
    return NUMERIC_WEIGHT * Math.sign(score(swapMonthAndDay(token)) - score(token));
  }
  if (token.isDayFirst === undefined) return 0;
  return token.isDayFirst ? 1 : -1;
}

/** Tells whether an English page reads 3/4 as April 3, and whether its own dates show that. */
export function inferDateOrder(statements, baseDate, region) {
  const weight = flatMap(statements, ({ dateGroups }) =>
    flatMap(dateGroups, ({ tokens }) => tokens),
  ).reduce((total, token, index) => total + weighToken(token, baseDate, index === 0), 0);
  if (weight !== 0) return { isDayFirst: weight > 0, isOrderKnown: true };
  const isDayFirstRegion = Boolean(region) && !MONTH_FIRST_REGIONS.includes(region.toUpperCase());
  return {
    isDayFirst: isDayFirstRegion || statements.some(({ text }) => BRITISH_WORD.test(text)),
    isOrderKnown: false,
  };
}
