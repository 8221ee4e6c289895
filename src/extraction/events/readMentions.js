import { isRelativeGroup } from '../dates/findDateGroups';
import { flatMap } from '../flatMap';
import { readSupplies } from '../supplies/readSupplies';
import { hasUnclosedBracket } from '../text/brackets';
import { findMatches } from '../text/patterns';
import { findStartTime } from '../times/startTime';
import { getMentionRole } from './mentionRole';
import { isReport } from './reports';

const DATE_MASK = '\uE001';

const RETURN_TRIP =
  /^(?:we|they) (?:will )?(?:return|be back|arrive back)(?: to school)?(?: on)? $/i;
const CLAUSE_BOUNDARY =
  /[、;]|,? (?:and(?! [A-Z])|but|while|followed by|with(?! [A-Z])) |, (?=[a-z])/g;

/**
 * One appearance of a date, or of a list of dates, on the page.
 *
 * @typedef {object} Mention
 * @property {object[]} dates
 * @property {string} role
 * @property {string} text The part of the statement that belongs to this date, with DATE_MASK.
 * @property {?object} time
 * @property {string[]} supplies
 * @property {?object} title `{ text, source }`.
 */

/** Returns the index in the text between two dates at which the second date's part starts. */
function findBoundary(gap, statement, hasTitlesFirst) {
  if (statement.isSentence && gap.startsWith(')')) return 1;
  if (hasUnclosedBracket(gap)) return gap.lastIndexOf('(');
  if (statement.isSentence) {
    const boundaries = findMatches(CLAUSE_BOUNDARY, gap).filter(({ index }) => index > 2);
    return boundaries[0]?.index ?? (hasTitlesFirst ? 0 : gap.length);
  }
  const cueIndex = gap.search(/雨天|予備日|\brain date|(?:,| and| &|、) ?$/i);
  if (cueIndex >= 0) return cueIndex;
  return hasTitlesFirst ? 0 : gap.length;
}

function splitAtDates(statement) {
  const { text, dateGroups } = statement;
  const hasTitlesFirst = dateGroups[0].start > 3 && text.length - dateGroups.at(-1).end < 8;
  let start = 0;
  return dateGroups.map((group, index) => {
    const next = dateGroups[index + 1];
    const end = next
      ? group.end + findBoundary(text.slice(group.end, next.start), statement, hasTitlesFirst)
      : text.length;
    const part = {
      statement,
      group,
      before: text.slice(start, group.start),
      after: text.slice(group.end, end),
      isFirst: index === 0,
    };
    start = end;
    return part;
  });
}

/** A bracketed "(~24日)", or the day of return, only ends an event that started earlier. */
function isRangeEnd({ before, isFirst }, previousPart) {
  // In "23日 14:00登園~24日" the tilde follows a word, so it does not open a range of times.
  if (before === '' && previousPart && /[^\d時分半 ]~ ?$/.test(previousPart.after)) return true;
  return RETURN_TRIP.test(before) || (!isFirst && /(?:~|\buntil |\bthrough )$/.test(before));
}

function isNotificationTime(text, { isSentence }) {
  return (
    isSentence &&
    /(?:メール|連絡|電話|配信)[^、]{0,8}(?:ます|ください)$/.test(text) &&
    !/、/.test(text.replace(/^.{0,6}、/, ''))
  );
}

function isEmptyTableRow({ paragraph, text, dateGroups: [group], label, next }) {
  return (
    paragraph.lines[0].hasTitleCell &&
    !label &&
    group.end - group.start === text.length &&
    next?.startsParagraph !== false
  );
}

/** @returns {Mention[]} */
export function readMentions(statement, context) {
  if (statement.dateGroups.length === 0 || isEmptyTableRow(statement)) return [];
  const parts = splitAtDates(statement);
  return flatMap(parts, (part, index) => {
    const dates = part.group.dates.filter((date) => !isReport(date, part, context));
    if (dates.length === 0 || isRangeEnd(part, parts[index - 1])) return [];
    const text = part.before + DATE_MASK + part.after;
    const role = getMentionRole(part, parts[index + 1]);
    return {
      statement,
      dates,
      role,
      text,
      isRelative: isRelativeGroup(part.group),
      time: role === 'deadline' || isNotificationTime(text, statement) ? null : findStartTime(text),
      supplies: readSupplies(text, statement),
      title: null,
      titleKey: null,
    };
  });
}
