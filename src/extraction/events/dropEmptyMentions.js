import { EVENT_NAME, LESSON, ROUTINE_DAY } from '../vocabulary';
import { TITLE_SOURCE } from './title';

// On a page with more dates than this, a date without a title is an empty day of a schedule.
const MAX_DATE_COUNT = { withMonth: 20, withoutMonth: 2 };
// The page's own name, number or posting date.
const IMPRINT =
  /^(?:(?:最終)?(?:公開|更新|投稿|掲載|作成|発行|配信)日時?|配信|更新|投稿|発行|送信|.{0,6}(?:だより|便り)|(?:vol(?:ume|\.)?|issue)(?: \d.*)?|(?:last )?(?:posted|published|updated))$/i;

function isNonEvent({ role, title, statement: { section, label, isSentence } }) {
  const isBirthday = section.isBirthdayList && !EVENT_NAME.test(title?.text);
  const isReturnTime = !isSentence && label?.name === '解散';
  const isImprint = title?.source === TITLE_SOURCE.row && IMPRINT.test(title.text);
  return role === 'cancelled' || isImprint || isBirthday || isReturnTime;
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
  if (role === 'deadline' && title.text === statement.section.title) return true;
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
