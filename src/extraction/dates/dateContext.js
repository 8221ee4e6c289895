import { AUDIENCE, BOILERPLATE, DEADLINE_WORD, EVENT_NAME, MASTHEAD_WORD } from '../vocabulary';
import { inferDateOrder } from './dateOrder';
import { resolveFullDate } from './resolveDate';

const HEADER_STATEMENT_COUNT = 10;
const BYLINE_STATEMENT_COUNT = 3;
const FOOTER_STATEMENT_COUNT = 4;
// A newsletter may be handed out a few days before the date that it bears.
const MAX_ISSUE_LEAD_DAY_COUNT = 4;
const ONLY_TIME = /^(?:[\s\d():,.-]|at|[ap]m)*$/i;
const EVENT_NAME_LENGTH = 12;
const MAX_ISSUE_AGE_DAY_COUNT = 60;

/** Returns how many days after the scan the line's date may be if it is the issue date, or null. */
function getMaxIssueLead(statement, statementCount) {
  const { dateGroups, text, label, index, next } = statement;
  const [{ start, end, tokens }] = dateGroups;
  const isInHeader = index < HEADER_STATEMENT_COUNT;
  if (label)
    return isInHeader && /^(?:date|日付)$/i.test(label.name) && next?.label?.role !== 'time'
      ? 0
      : null;

  const otherText = (text.slice(0, start) + text.slice(end)).trim();
  if (MASTHEAD_WORD.test(otherText)) return MAX_ISSUE_LEAD_DAY_COUNT;
  const hasYear = tokens[0].year !== null || tokens[0].eraYear !== undefined;
  const isAlone = ONLY_TIME.test(otherText);
  const namesEvent =
    EVENT_NAME.test(otherText.slice(-EVENT_NAME_LENGTH)) || DEADLINE_WORD.test(otherText);
  const isLetterhead =
    isAlone || (BOILERPLATE.test(otherText) && !(namesEvent && start === 0 && !hasYear));
  if (hasYear && isInHeader && (isLetterhead || (start > 0 && !namesEvent)))
    return MAX_ISSUE_LEAD_DAY_COUNT;
  if (hasYear && isInHeader) return namesEvent ? null : 0;
  if (
    index < BYLINE_STATEMENT_COUNT &&
    AUDIENCE.test(otherText.replace(/\d+:\d+|第|学(?=年)|\s/g, ''))
  )
    return 0;
  const isInFooter = index >= statementCount - FOOTER_STATEMENT_COUNT;
  return isLetterhead && (hasYear || isInHeader || isInFooter) ? 0 : null;
}

function readIssueDate(statement, statementCount, context) {
  const { dateGroups, isSentence, isTableRow } = statement;
  if (dateGroups.length !== 1 || isSentence || isTableRow) return null;
  const [token] = dateGroups[0].tokens;
  const maxLeadDayCount = token.month === null ? null : getMaxIssueLead(statement, statementCount);
  const date = maxLeadDayCount !== null && resolveFullDate(token, context)?.date;
  return date && date.epochDay - context.baseDate.epochDay <= maxLeadDayCount ? date : null;
}

/** Returns the page's DateContext, and in `issueStatements` the lines that print its issue date. */
export function createDateContext(statements, { referenceDate, region, isJapanese }) {
  const context = {
    baseDate: referenceDate,
    isJapanese,
    ...(isJapanese ? {} : inferDateOrder(statements, referenceDate, region)),
  };
  const datedLines = statements
    .map((statement) => ({ statement, date: readIssueDate(statement, statements.length, context) }))
    .filter(({ date }) => date);
  // A date after the scan is an event if the page bears an earlier date, or no other.
  const dateCount = statements.filter(({ dateGroups }) => dateGroups.length > 0).length;
  const pastLines = datedLines.filter(({ date }) => date.epochDay <= referenceDate.epochDay);
  const issues = pastLines.length > 0 ? pastLines : datedLines.slice(0, dateCount > 1 ? 1 : 0);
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
    isJapanese,
    isDayFirst: context.isDayFirst,
    isOrderKnown: context.isOrderKnown,
    referenceDate,
    baseDate: isOldIssue && isTrusted ? issueDate : referenceDate,
    issueDate: isTrusted ? issueDate : referenceDate,
    isIssueDatePrinted: issues.length > 0 && isTrusted,
    issueStatements: new Set(issues.map(({ statement }) => statement)),
  };
}
