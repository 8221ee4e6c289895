import { FAR_FUTURE_DAY_COUNT } from '../dates/resolveDate';
import { compilePattern } from '../text/patterns';
import { EVENT_NAME } from '../vocabulary';
import { PAST_MARKERS as ENGLISH_PAST_MARKERS } from '../vocabulary/en/grammar';
import * as ja from '../vocabulary/ja/grammar';

const pattern = compilePattern('i');

const PAST_TENSE = pattern`${ja.PAST_MARKERS}|(?<!${ja.ANNOUNCEMENTS}(?:し|いたし|致し)?)${ja.PAST_ENDINGS}|\b${ENGLISH_PAST_MARKERS}\b`;
const NON_PAST = /ます|です|ください|\b(?:will|is|are|please|must|should|due)\b/i;
const PAST_CLAUSE = pattern`^[^、]*(?:、[^、]*)?(?<!${ja.ANNOUNCEMENTS}(?:し|いたし|致し)?)${ja.PAST_ENDINGS}$`;
const ENGLISH_PAST_CLAUSE = pattern`^(?!.*\b(?:is|are|be|been|will|please|if|by)\b).*\b(?:[a-z]+ed|${ENGLISH_PAST_MARKERS})\b.* on $`;
const PAST_MODIFIER = pattern`^${ja.PAST_MODIFIERS}|^ last year`;
const BIRTH_OR_REVISION =
  /生年月日|例\)|\b(?:born|birth|rev\.?|revised|updated|as of)\b[^.]{0,20}$/i;
const LAST_YEAR = /(?:昨年度?|去年)[のは]?、?$|\blast year,? on $/i;
const PAST_ROW = /\blast (?:week|year)|の様子/i;
// A month's table may start a few days before its issue date; older rows are a record.
const MAX_STALE_ROW_DAY_COUNT = 10;
const MAX_TIMESTAMP_INDEX = 3;
const MAX_PAST_DAY_COUNT = 366;

/** A web page may run its posting date into its first sentence. */
function isTimestamp({ statement, after }) {
  return statement.index < MAX_TIMESTAMP_INDEX && statement.isSentence && /^\s/.test(after);
}

/** A past day without a month resolves to next month, so only its own clause shows that it is past. */
function isPastDay({ group, before, after }) {
  const [{ month, day }] = group.tokens;
  if (month !== null || day === null) return false;
  return PAST_MODIFIER.test(after) || PAST_CLAUSE.test(after) || ENGLISH_PAST_CLAUSE.test(before);
}

function isPastRow({ statement, before, after }, dayOffset, context) {
  const isStale = context.isIssueDatePrinted && dayOffset < -MAX_STALE_ROW_DAY_COUNT;
  return isStale || PAST_ROW.test(before + after) || /報告/.test(statement.section.heading?.text);
}

function isPastSentence({ before, after }, dayOffset, context) {
  if (PAST_TENSE.test(before + after)) return true;
  // Without an issue date, "遠足は5月6日です" may be on an old page, and stays as a flagged candidate.
  const isAnnouncement =
    !context.isIssueDatePrinted && NON_PAST.test(before + after) && !/\bour $/i.test(before);
  return dayOffset < 0 && !isAnnouncement;
}

/** Whether the date belongs to a report of something done, a birth date or the like. */
export function isReport({ date, isYearPrinted }, part, context) {
  const dayOffset = date.epochDay - context.issueDate.epochDay;
  const isHistory =
    dayOffset < -MAX_PAST_DAY_COUNT &&
    (part.statement.isSentence || !EVENT_NAME.test(part.before + part.after));
  if (isHistory || LAST_YEAR.test(part.before) || BIRTH_OR_REVISION.test(part.before)) return true;
  const isRolledForward = !isYearPrinted && dayOffset > FAR_FUTURE_DAY_COUNT;
  if (dayOffset > 0 && !isRolledForward) return isPastDay(part);
  if (PAST_MODIFIER.test(part.after) || (isYearPrinted && isTimestamp(part))) return true;
  return (part.statement.isSentence ? isPastSentence : isPastRow)(part, dayOffset, context);
}
