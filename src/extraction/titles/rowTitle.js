import { isSupplyList } from '../supplies/splitSupplyList';
import { maskBrackets, removeParentheses, splitOutsideBrackets } from '../text/brackets';
import { compilePattern, containsJapanese, findMatches } from '../text/patterns';
import { countWords, isSentence } from '../text/sentences';
import { findTimes } from '../times/findTimes';
import { AUDIENCE, EMPTY_VALUE, EVENT_NAME, PLACE } from '../vocabulary';
import { WEEKDAYS } from '../vocabulary/en/grammar';
import * as ja from '../vocabulary/ja/grammar';
import { cleanTitle } from './cleanTitle';

const pattern = compilePattern('i');

const FIELD_SEPARATOR =
  /[\t\uE001→⇒•]|\s[-–/]\s|–|\.{2,}|・{2,}|(?<!\d):|;|,\s(?=[a-z])|\s@\s?|!\s/g;
const TIME_CUE = `(?:${ja.MEETING_WORDS}|${ja.RECEPTION_WORDS}|${ja.END_WORDS}|開始|開演|開会|開式|出発|登校|登園)`;
const WORDS_BEFORE_TIME = pattern`(?:,? ?\b(?:(?:starts?|starting|begins?|meet|from|at|by|between) )+|(?<=^|[\s(、])${TIME_CUE}[ :]?)$`;
const WORDS_AFTER_TIME = pattern`^(?:頃|ごろ|から|より|まで|[~ ])*(?:\S{0,6}${TIME_CUE}(?=$|[\s)、]))?`;
const FILLER = pattern`
  ^(?:まで.*|から|より|[にはを] .*|解散|頃|予定|午前中?|午後|終日|同時刻|\d泊\d日|第?\d[回日]目?|午[前後]の部|(?:day|session) \d|雨天.*|小雨.*|[\d・~-]+(?:時間目|校時)|[A-Z○×△◎]|[ -@[-\x60{-~\u2010-\u3004\u3008-\u3020・ー]*|.|all day|${WEEKDAYS}|TB[ACD]|am|pm|on|by|from|and|(?:in|at) .*)$`;
const TRAILING_WORDS =
  /(?: (?:on|by|from|at|is|are|w\/[cb]|week (?:of|beginning|commencing))| (?:in|at) the [a-z ]+|まで|は|(?:の開催)?について|の(?:お知らせ|ご案内))$/;
const CATEGORY = /^(?:学校|園|学年)?(?:予定|行事)$/;
const SCHOOL_NAME = /^\w+(?: \w+)? (?:elementary|primary|academy)(?: school)?$/i;
const DESCRIPTION_START =
  /, | (?:(?:to be|with|for|in|at|will|from|where|which|please)\b|(?<=[A-Z]\w+ )(?=[A-Z][a-z]+ (?!with|for|and|in|at|on|to|from)[a-z]+ [a-z]))/g;
const MAX_ENGLISH_WORD_COUNT = 6;
const MAX_JAPANESE_TITLE_LENGTH = 18;
const MAX_JOINED_TITLE_LENGTH = 24;

function replaceTimesWithTabs(text) {
  return findTimes(text).reduceRight(
    (result, { start, end }) =>
      `${result.slice(0, start).replace(WORDS_BEFORE_TIME, '')}\t${result.slice(end).replace(WORDS_AFTER_TIME, '')}`,
    text,
  );
}

/** A long English field is a name and then its description, which starts at a verb or preposition. */
function dropEnglishDescription(field) {
  if (!field.includes(', ') && countWords(removeParentheses(field)) <= MAX_ENGLISH_WORD_COUNT)
    return field;
  const cut = findMatches(DESCRIPTION_START, maskBrackets(field)).find(
    ({ index }) =>
      EVENT_NAME.test(field.slice(0, index)) && !/^(?:an? )?\w+$/i.test(field.slice(0, index)),
  );
  return field.slice(0, cut?.index).replace(/^an? /, '');
}

/** Drops the place, the supplies and other notes that follow a Japanese title after a space. */
function dropTrailingNotes(field) {
  if (!containsJapanese(field)) return dropEnglishDescription(field);
  const words = splitOutsideBrackets(field, / /g);
  const noteIndex = words.findIndex(
    (word, index) =>
      isSentence(word) ||
      (index > 0 &&
        !EVENT_NAME.test(word) &&
        (PLACE.test(word) || isSupplyList(word) || /持参|円|^[○×△◎-]$/.test(word))) ||
      (index > 0 &&
        words.slice(0, index + 1).join('').length > MAX_JAPANESE_TITLE_LENGTH &&
        EVENT_NAME.test(words.slice(0, index).join(' '))),
  );
  return (noteIndex < 0 ? words : words.slice(0, noteIndex)).join(' ');
}

export function isPlace(text) {
  return PLACE.test(removeParentheses(text)) && !EVENT_NAME.test(text);
}

function isTitleField(field) {
  return (
    !FILLER.test(field) &&
    !SCHOOL_NAME.test(field) &&
    !CATEGORY.test(field) &&
    !isSentence(field) &&
    !(EMPTY_VALUE.test(field) && !/^no /i.test(field))
  );
}

/** Returns the title among the fields of a schedule row, or null. U+E001 stands for a date. */
export function readRowTitle(rowText) {
  // A date that ends a cell belongs to that cell's words: "Open all day | Bookings close 25 June".
  const text = rowText
    .replace(/^(\uE001?\s?)\(([^()]+)\)$/, (match, date, note) =>
      EVENT_NAME.test(note) ? date + note : match,
    )
    .replace(/^.*\t(?=[^\t]*[a-z]{3}[^\t]* \uE001$)/, '');
  const fields = splitOutsideBrackets(replaceTimesWithTabs(text), FIELD_SEPARATOR)
    .map((field) => cleanTitle(dropTrailingNotes(field)).replace(TRAILING_WORDS, ''))
    .filter(isTitleField);
  const [first, second] = fields.filter((field) => !isPlace(field));
  // A place alone, as in "May 20 Library", is the last resort.
  if (!first) return fields[0] ?? null;
  if (AUDIENCE.test(first)) return second ? `${first} ${second}` : null;
  const isSecondEvent =
    second &&
    containsJapanese(second) &&
    second !== first &&
    EVENT_NAME.test(second) &&
    first.length + second.length < MAX_JOINED_TITLE_LENGTH;
  return isSecondEvent ? `${first}・${second}` : first;
}
