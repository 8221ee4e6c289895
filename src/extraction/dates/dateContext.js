import { BOILERPLATE, DEADLINE_WORD, EVENT_NAME, MASTHEAD_WORD } from '../vocabulary';
import { resolveFullDate } from './resolveDate';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'JP', 'CN', 'KR', 'TW'];
const MAX_MONTH = 12;
const HEADER_STATEMENT_COUNT = 10;
const FOOTER_STATEMENT_COUNT = 4;
// A newsletter may be handed out a few days before the date that it bears.
const MAX_ISSUE_LEAD_DAY_COUNT = 4;
const MAX_ISSUE_AGE_DAY_COUNT = 60;

/** Returns a positive weight if `token` shows that the day comes first, a negative one if not. */
function weighDateOrder(token) {
  if (token.month === null) return 0;
  if (!token.isOrderAmbiguous)
    return token.isDayFirst === undefined ? 0 : token.isDayFirst ? 1 : -1;
  if (token.month > MAX_MONTH) return 10;
  return token.day > MAX_MONTH ? -10 : 0;
}

function inferDateOrder(statements, region) {
  const weight = statements
    .flatMap(({ dateGroups }) => dateGroups.flatMap(({ tokens }) => tokens))
    .reduce((total, token) => total + weighDateOrder(token), 0);
  if (weight !== 0) return { isDayFirst: weight > 0, isOrderKnown: true };
  const isDayFirst = Boolean(region) && !MONTH_FIRST_REGIONS.includes(region.toUpperCase());
  return { isDayFirst, isOrderKnown: false };
}

function readIssueDate(statement, index, statements, context) {
  const { dateGroups, text, label, isSentence, isTableRow } = statement;
  if (dateGroups.length !== 1 || isSentence || isTableRow) return null;
  const [{ start, end, tokens }] = dateGroups;
  const isInHeader = index < HEADER_STATEMENT_COUNT;
  if (tokens[0].month === null || (label && !(isInHeader && /^date$/i.test(label.name))))
    return null;

  const otherText = (text.slice(0, start) + text.slice(end)).trim();
  const hasMastheadWord = MASTHEAD_WORD.test(otherText);
  const hasYear = tokens[0].year !== null || tokens[0].eraYear !== undefined;
  const isAtEdge = isInHeader || index >= statements.length - FOOTER_STATEMENT_COUNT;
  const isAlone = !/[^\s\d():,.-]/.test(otherText);
  const isLetterhead = BOILERPLATE.test(otherText) && !EVENT_NAME.test(otherText);
  const isMasthead =
    hasYear &&
    isInHeader &&
    start > 0 &&
    !EVENT_NAME.test(otherText) &&
    !DEADLINE_WORD.test(otherText);
  if (!hasMastheadWord && !isMasthead && !((isAlone || isLetterhead) && (isAtEdge || hasYear)))
    return null;

  const date = resolveFullDate(tokens[0], context)?.date;
  if (!date) return null;
  const leadDayCount = date.epochDay - context.baseDate.epochDay;
  const maxLeadDayCount =
    hasMastheadWord || (hasYear && isInHeader && !label) ? MAX_ISSUE_LEAD_DAY_COUNT : 0;
  return leadDayCount <= maxLeadDayCount ? date : null;
}

/** Returns the page's DateContext, and in `issueStatements` the lines that print its issue date. */
export function createDateContext(statements, { referenceDate, region, isJapanese }) {
  const context = { baseDate: referenceDate, isJapanese, ...inferDateOrder(statements, region) };
  const issues = statements
    .map((statement, index) => ({
      statement,
      date: readIssueDate(statement, index, statements, context),
    }))
    .filter(({ date }) => date);
  // A footer may print an older date, such as a form's revision.
  const issueDate =
    issues.reduce(
      (latest, { date }) => (!latest || date.epochDay > latest.epochDay ? date : latest),
      null,
    ) ?? referenceDate;
  const isOldIssue = referenceDate.epochDay - issueDate.epochDay > MAX_ISSUE_AGE_DAY_COUNT;
  const isInHeader = issues.some(({ statement }) => statement.index < HEADER_STATEMENT_COUNT);
  const isTrusted = !isOldIssue || isInHeader;
  return {
    ...context,
    referenceDate,
    baseDate: isOldIssue && isTrusted ? issueDate : referenceDate,
    issueDate: isTrusted ? issueDate : referenceDate,
    isIssueDatePrinted: issues.length > 0 && isTrusted,
    issueStatements: new Set(issues.map(({ statement }) => statement)),
  };
}
