import { balanceParentheses } from '../text/brackets';
import { BULLETS } from '../text/labels';
import { compilePattern, JAPANESE } from '../text/patterns';
import { AUDIENCE, EVENT_NAME, GENERIC_HEADING, MASTHEAD_WORD, NOTICE_SUFFIX } from '../vocabulary';
import { MONTHS } from '../vocabulary/en/grammar';

const DECORATION = String.raw`[\s${BULLETS}※#【】〈〉《》≪≫<>[\]~:;,、。./!?=→@&–_-]|[\uD83C-\uD83E][\uDC00-\uDFFF]|[\u2600-\u27BF]`;
const EDGE_DECORATION = compilePattern(
  'g',
)`^(?:${DECORATION}|\))+|(?<!${DECORATION})(?:${DECORATION}|\()+$`;
const MONTH_ONLY = compilePattern(
  'i',
)`^(?:(?:\S+年 ?)?\d+月|${MONTHS}(?: \d{4})?|.* [-–~•] ${MONTHS}\.? \d{4})$`;
const PLAIN_TITLE = compilePattern()`^(?:[${JAPANESE}\w]+|[A-Za-z]+(?: [A-Za-z]+)+)$`;
const MAX_QUALIFIER_LENGTH = 10;

function isQualifier(text) {
  return (
    text.length <= MAX_QUALIFIER_LENGTH &&
    (AUDIENCE.test(text) || /^(?:\d|予備日)[^:時円]{0,4}$|予備日/.test(text))
  );
}

/** Trims decoration and drops bracketed notes, except for a grade or class. */
export function cleanTitle(text) {
  if (PLAIN_TITLE.test(text)) return text;
  const title = balanceParentheses(text.replace(EDGE_DECORATION, ''))
    .replace(/ ?\(([^()]*)\)/g, (match, note) => (isQualifier(note) ? match : ' '))
    .replace(/[【】〈〉《》]|\s+/g, ' ')
    .replace(/(?<=[^ -~]) (\d+) (?=[^ -~])|(?<=^\d+) (?=[^ -~])/g, '$1')
    .replace(EDGE_DECORATION, '');
  return title.replace(/^[「『"']([^「」]*)[」』"']$/, '$1');
}

/** Returns the event's name in a heading such as 遠足のお知らせ, or null if it names none. */
export function readHeadingTitle(text) {
  const heading = cleanTitle(
    text.replace(/^(?:(?:令和|平成)?[\d元]+年度|20\d\d(?:[-/]\d+)?) ?/, ''),
  );
  const plannedEvent = /^(?:今年度の)?(.+)の(?:予定|日程)(?:について)?$/.exec(heading)?.[1];
  if (plannedEvent && EVENT_NAME.test(plannedEvent) && !/休み$/.test(plannedEvent))
    return plannedEvent;
  if (GENERIC_HEADING.test(heading) || MONTH_ONLY.test(heading) || MASTHEAD_WORD.test(heading))
    return null;
  const title = cleanTitle(
    heading
      .replace(NOTICE_SUFFIX, '')
      .replace(
        /^(?:保護者の(?:方|皆様)へ|.*のお知らせと|[^ ]{1,6}!(?=.{4})|重要 |reminder:|save the date:) ?/i,
        '',
      ),
  );
  return title.length > 1 && !GENERIC_HEADING.test(title) && !/\d月$/.test(title) ? title : null;
}
