import { compilePattern, findMatches, getMatchEnd } from '../../text/patterns';
import * as ja from '../../vocabulary/ja/grammar';
import { JAPANESE_WEEKDAY, parseWeekday } from '../names';
import { createToken } from './dateToken';

const PATTERN = compilePattern('g')`
  (?:(${Object.keys(ja.RELATIVE_MONTH_OFFSETS).join('|')})の? ?)?
  (?<![\d:/])(\d{1,2})(?:日?\((${JAPANESE_WEEKDAY})\)|日(?!${ja.DURATION_SUFFIXES}))`;
const DURATION_PREFIX = compilePattern()`${ja.DURATION_PREFIXES} ?$`;
const DATE_PARTICLE = /^(?:に(?!\d|[一つ])|は|まで|から|より|の[^うお間])/;
const ROW_SEPARATOR = /^(?:[\s:(~・、,.-]|$)/;

function hasDateContext(match, text) {
  const before = text.slice(0, match.index);
  const after = text.slice(getMatchEnd(match));
  if (DURATION_PREFIX.test(before.slice(-4))) return false;
  // In a sentence, 1日 nearly always means "one day".
  if (DATE_PARTICLE.test(after)) return match[2] !== '1' || before === '';
  if (before === '') return match[2] !== '1' || ROW_SEPARATOR.test(after);
  return /(?:[\s/(:.]|\d[・、,~-])$/.test(before) && /^(?:[\s:)~・、]|$)/.test(after);
}

/** Parses a day without a month: 12日(月), 12(月), 来月5日 and, where context allows, 12日. */
export function parseJapaneseDays(text) {
  if (!/\d[日(]/.test(text)) return [];
  return findMatches(PATTERN, text).map((match) =>
    createToken(match, {
      day: Number(match[2]),
      weekday: parseWeekday(match[3]),
      monthOffset: ja.RELATIVE_MONTH_OFFSETS[match[1]],
      isDayFirst: true,
      isWeak: !match[1] && !match[3] && !hasDateContext(match, text),
    }),
  );
}
