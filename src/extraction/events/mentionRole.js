import { compilePattern } from '../text/patterns';
import { CANCELLATION, DEADLINE_WORD, POSTPONEMENT, RAIN_WORD } from '../vocabulary';
import { POSTPONEMENTS as ENGLISH_POSTPONEMENTS } from '../vocabulary/en/grammar';
import { DEADLINE_VERBS } from '../vocabulary/ja/events';
import * as ja from '../vocabulary/ja/grammar';

const pattern = compilePattern('i');

const DEADLINE_AFTER = pattern`^(?:[^、\uE001]{0,8}(?:まで|迄)(?:に(?!.{0,6}(?:登[校園]|集合|来て|お越し|戻り|帰り|終わり))|$|\)|で[すお]|と(?:な|し)|[^、]{0,12}${DEADLINE_VERBS})|[^、\uE001]{0,4}${ja.DEADLINE_WORDS}|中に)`;
const DEADLINE_BEFORE =
  /\b(?:by|before|due(?: back| in)?(?: on)?|no later than|(?:orders|entries|bookings|applications|nominations|registrations?|sales|store) (?:will )?closes?(?: on)?)(?: \S+ on)?:? $/i;
const ROW_DEADLINE = /^[^\t]{0,14}(?:締|〆|しめきり|期限)|^ ?まで|\bdue\b/i;
const CONDITION = /場合|ことがあ|可能性|かどうか|[とに]なっても|か延期|\b(?:if|may|might)\b(?! \d)/;
const NEW_DATE_AFTER = pattern`^[^、]{0,12}?(?:[にへ]、?(?:日程を)?(?:${ja.POSTPONEMENTS}|実施|行い|なり)|となり)`;
const NEW_DATE_BEFORE = pattern`\b${ENGLISH_POSTPONEMENTS}\b.*\b(?:to|until|for):? $|\bnow (?:\w+ ){0,3}$`;
const CALLED_OFF = pattern`(?:${ja.CANCELLATIONS}|延期)(?:し|と|に|いた|させ|です|$)|\b(?:is|are|was|been|be) (?:now )?(?:cancell?ed|called off|postponed)(?! for)`;

function isCalledOff({ before, after, statement: { text } }, nextPart) {
  const isChanged = CANCELLATION.test(text) || POSTPONEMENT.test(text);
  if (!isChanged || RAIN_WORD.test(text) || CONDITION.test(text)) return false;
  if (NEW_DATE_AFTER.test(after) || NEW_DATE_BEFORE.test(before)) return false;
  const isReplaced =
    nextPart &&
    (NEW_DATE_AFTER.test(nextPart.after) || NEW_DATE_BEFORE.test(after + nextPart.before));
  return Boolean(isReplaced) || CALLED_OFF.test(after);
}

/** Returns 'event', 'deadline', 'rainDate', or 'cancelled' for a date that no longer holds. */
export function getMentionRole(part, nextPart) {
  const { before, after, statement, isFirst } = part;
  const labelRole = statement.label?.role;
  if (labelRole === 'rainDate' || labelRole === 'deadline') return labelRole;
  if (!statement.isSentence && isFirst && before === '')
    return ROW_DEADLINE.test(after) ? 'deadline' : 'event';
  if (RAIN_WORD.test(before) || /^[^、\uE001]{0,3}予備日/.test(after)) return 'rainDate';
  if (statement.isSentence && isCalledOff(part, nextPart)) return 'cancelled';
  const isDeadline =
    DEADLINE_AFTER.test(after) ||
    DEADLINE_BEFORE.test(before) ||
    DEADLINE_WORD.test(before.slice(-40).replace(/due to/gi, ''));
  return isDeadline ? 'deadline' : 'event';
}
