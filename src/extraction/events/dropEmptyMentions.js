import { EVENT_NAME, LESSON, ROUTINE_DAY } from '../vocabulary';
import { TITLE_SOURCE } from './title';

// On a page with more dates than this, a date without a title is an empty day of a schedule.
const MAX_DATE_COUNT = { withMonth: 20, withoutMonth: 2 };

function isNonEvent({ role, title, statement: { section, label, isSentence } }) {
  const isBirthday = section.isBirthdayList && !EVENT_NAME.test(title?.text);
  const isReturnTime = !isSentence && label?.name === '解散';
  return role === 'cancelled' || isBirthday || isReturnTime;
}

function isEmptyDay({ isSentence, label, isTableRow, dateGroups }, dateCount) {
  if (isTableRow) return true;
  const hasMonth = dateGroups.length === 1 && dateGroups[0].tokens[0].month !== null;
  return (
    !isSentence && !label && dateCount > MAX_DATE_COUNT[hasMonth ? 'withMonth' : 'withoutMonth']
  );
}

function hasContent({ role, title, supplies, statement, isRelative }, dateCount) {
  if (supplies.length > 0) return true;
  if (!title) return !isRelative && role !== 'rainDate' && !isEmptyDay(statement, dateCount);
  // 明日 or "Friday" is too common a word to count without an event's name.
  return (
    !ROUTINE_DAY.test(title.text) &&
    (!isRelative || (title.source >= TITLE_SOURCE.sentence && !LESSON.test(title.text)))
  );
}

/** Returns the mentions that a parent would put on a calendar. */
export function dropEmptyMentions(mentions) {
  return mentions.filter((mention) => !isNonEvent(mention) && hasContent(mention, mentions.length));
}
