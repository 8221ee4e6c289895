import { flatMap } from '../../flatMap';
import { compilePattern, containsJapanese, findMatches, getMatchEnd } from '../../text/patterns';
import { EVENT_NAME } from '../../vocabulary';
import * as en from '../../vocabulary/en/grammar';
import * as ja from '../../vocabulary/ja/grammar';
import { ANY_WEEKDAY, parseEraYear, parseWeekday } from '../names';
import { createToken } from './dateToken';

const pattern = compilePattern('gi');

const START = String.raw`(?:\b(${en.WEEKDAYS})\b\.?,?\s)?(?<![\w/$£¥#]|\d[.:])`;
const END = String.raw`(?![\d/%]|[.:]\d|[a-z])日?(?: ?\((${ANY_WEEKDAY})\.?\)|\s(${ANY_WEEKDAY})(?=\s|$))?`;

const YEAR_FIRST = pattern`
  ${START}(?:(令和|平成|[RH])\.? ?(\d{1,2}|元)|((?:19|20)\d\d)) ?[./・年-] ?(\d{1,2}) ?[./・-] ?(\d{1,2})${END}`;
const YEAR_LAST = pattern`${START}(?<!-)(\d{1,2})([./-])(\d{1,2})\3((?:19|20)?\d\d)(?!-\d{3})${END}`;
const YEARLESS = pattern`${START}(\d{1,2})([/.])(\d{1,2})${END}`;

const FRACTION_PREFIX = compilePattern(
  'i',
)`(?:${ja.FRACTION_PREFIXES}|\b${en.FRACTION_PREFIXES} |\d ?と ?|\d |[+=×÷])$`;
const FRACTION_SUFFIX = compilePattern(
  'i',
)`^(?:${ja.FRACTION_SUFFIXES}| ${en.FRACTION_SUFFIXES}\b|[+=×÷])`;
const DATE_PREFIX = compilePattern(
  'i',
)`(?:^|\b${en.DATE_PREPOSITIONS} |\b${en.WEEKDAYS} \(|[:\t,–-] ?|\.\.|・・)$`;
const DATE_SUFFIX = /^(?:\s?[~–-]|[にはの]|まで|から|より|締|〆|\t)/;
const MAX_COMMON_DENOMINATOR = 8;

function hasDateContext(match, text) {
  const before = text.slice(0, match.index);
  const after = text.slice(getMatchEnd(match));
  const [numerator, denominator] = [Number(match[2]), Number(match[4])];
  const isLikeFraction = numerator <= denominator && denominator <= MAX_COMMON_DENOMINATOR;
  if (FRACTION_SUFFIX.test(after)) return false;
  if (FRACTION_PREFIX.test(before)) return !isLikeFraction && /^(?:に|まで|から)/.test(after);
  if (DATE_PREFIX.test(before) || DATE_SUFFIX.test(after)) return true;
  return !isLikeFraction || (after === '' && EVENT_NAME.test(before));
}

function parseYearFirst(match) {
  return createToken(match, {
    year: match[2] ? parseEraYear(match[2], match[3]) : Number(match[4]),
    month: Number(match[5]),
    day: Number(match[6]),
    weekday: parseWeekday(match[1] ?? match[7] ?? match[8]),
  });
}

function parseYearLast(match) {
  return createToken(match, {
    year: Number(match[5].padStart(4, '20')),
    month: Number(match[2]),
    day: Number(match[4]),
    weekday: parseWeekday(match[1] ?? match[6] ?? match[7]),
    isOrderAmbiguous: true,
  });
}

/** 8.29 is a date only beside a weekday or before an event's name, and "Friday 8.30" is a time. */
function isDottedDate(match, text) {
  if (match[5] || (match[1] && match[4].length === 1)) return true;
  const rest = text.slice(getMatchEnd(match));
  return (
    match.index === 0 && /^\s[^年\d]/.test(rest) && containsJapanese(rest) && EVENT_NAME.test(rest)
  );
}

function parseYearless(match, text) {
  const weekday = parseWeekday(match[1] ?? match[5] ?? match[6]);
  if (match[3] === '.' && !isDottedDate(match, text)) return [];
  const isWeak = weekday === null && !hasDateContext(match, text);
  const [month, day] = [Number(match[2]), Number(match[4])];
  return createToken(match, { month, day, weekday, isWeak, isOrderAmbiguous: true });
}

/** Parses 2027/5/12, R9.5.12, 12/5/27, 5/12 and 5.12(水). */
export function parseNumericDates(text) {
  if (!/\d ?[./・-] ?\d/.test(text)) return [];
  const yearlessTokens = flatMap(findMatches(YEARLESS, text), (match) =>
    parseYearless(match, text),
  );
  if (!/[./・年-] ?\d{1,2} ?[./・-]/.test(text)) return yearlessTokens;
  return [
    ...findMatches(YEAR_FIRST, text).map(parseYearFirst),
    ...findMatches(YEAR_LAST, text)
      // 2-11-15 is a street address in Japanese text.
      .filter((match) => match[3] !== '-' || !containsJapanese(text))
      .map(parseYearLast),
    ...yearlessTokens,
  ];
}
