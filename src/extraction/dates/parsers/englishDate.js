import { compilePattern, findMatches } from '../../text/patterns';
import { MONTHS, NUMBERED_NOUNS, ORDINAL_SUFFIXES, WEEKDAYS } from '../../vocabulary/en/grammar';
import { parseMonthName, parseWeekday } from '../names';
import { createToken } from './dateToken';

const pattern = compilePattern('gi');

const LEADING_WEEKDAY = String.raw`(?:\b(${WEEKDAYS})\b\.?,?\s?(?:[-–] )?(?:the )?)`;
const TRAILING_WEEKDAY = String.raw`(?: ?\((${WEEKDAYS})\.?\)|,?\s(${WEEKDAYS})(?=\s?[-–:\t]|$))?`;
const YEAR = String.raw`(?:[,-]? ?((?:19|20)\d\d|(?<=-[a-z]{3}-)\d\d)\b)?`;
const NOT_A_TIME = String.raw`(?![:.]\d| ?[ap]\.?m\b|/\d)`;
const DAY = String.raw`(\d{1,2})${ORDINAL_SUFFIXES}?\b${NOT_A_TIME}`;

const DAY_FIRST = pattern`
  ${LEADING_WEEKDAY}?(?<![\d$£:/]|\d\.)\b(\d{1,2})${ORDINAL_SUFFIXES}?(?: of |[\s-])?(${MONTHS})\b${YEAR}${TRAILING_WEEKDAY}`;
const MONTH_FIRST = pattern`${LEADING_WEEKDAY}?\b(${MONTHS})\.? ?(?:the )?${DAY}${YEAR}${TRAILING_WEEKDAY}`;
const DAY_ONLY = pattern`
  ${LEADING_WEEKDAY}${DAY}|(?<=\b(?:on|by|until|from) )the (\d{1,2})${ORDINAL_SUFFIXES}(?! (?:grade|day|of|floor|time|year|annual))
  |^(\d{1,2})${ORDINAL_SUFFIXES}(?=\s?[-–:\t&,]| (?!grade|day|place|annual|and \d\w+ grade)|$)`;
const DATE_WORD = compilePattern(
  'i',
)`${MONTHS}\b|${MONTHS}\d|\b${WEEKDAYS}\b|\d${ORDINAL_SUFFIXES}`;
const NUMBERED_NOUN = compilePattern('i')`\b${NUMBERED_NOUNS} $`;

function createFullToken(match, monthName, dayText, isDayFirst) {
  return createToken(match, {
    year: match[4] ? Number(match[4].padStart(4, '20')) : null,
    month: parseMonthName(monthName),
    day: Number(dayText),
    weekday: parseWeekday(match[1] ?? match[5] ?? match[6]),
    isDayFirst,
  });
}

function isDayFirstDate(match, text) {
  const isVerb =
    /^\d+ (?:may|march)$/.test(match[0]) &&
    /^ [a-z]/.test(text.slice(match.index + match[0].length));
  return !isVerb && !(/^\d+ /.test(match[0]) && NUMBERED_NOUN.test(text.slice(0, match.index)));
}

/** Parses "Friday 12th of June", "Friday, June 12" and "Friday 12th". */
export function parseEnglishDates(text) {
  if (!DATE_WORD.test(text)) return [];
  return [
    ...findMatches(DAY_FIRST, text)
      .filter((match) => isDayFirstDate(match, text))
      .map((match) => createFullToken(match, match[3], match[2], true)),
    ...findMatches(MONTH_FIRST, text).map((match) =>
      createFullToken(match, match[2], match[3], false),
    ),
    ...findMatches(DAY_ONLY, text).map((match) =>
      createToken(match, {
        day: Number(match[2] ?? match[3] ?? match[4]),
        weekday: parseWeekday(match[1]),
      }),
    ),
  ];
}
