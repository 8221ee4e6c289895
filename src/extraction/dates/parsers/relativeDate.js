import { compilePattern, findMatches } from '../../text/patterns';
import * as ja from '../../vocabulary/ja/grammar';
import { JAPANESE_WEEKDAY, parseWeekday } from '../names';
import { createToken } from './dateToken';

const pattern = compilePattern('gi');

const JAPANESE_DAY = pattern`(${Object.keys(ja.RELATIVE_DAY_OFFSETS).join('|')})(?![へを]|香|なろ)`;
const JAPANESE_WEEK = pattern`
  (?:(${Object.keys(ja.RELATIVE_WEEK_OFFSETS).join('|')})|今度|次)の?[ 、]?(${JAPANESE_WEEKDAY})曜日?|(?<![週・、と~第\d])(${JAPANESE_WEEKDAY})曜日(?=に(?!は)|まで)`;
const ENGLISH_DAY = /\b(?:(tomorrow)|tonight|(?<=due )today)\b/gi;
const ENGLISH_WEEK =
  /(?:\b(this coming|this|next|by|due|on) |(?<=^|: )(?=\w+ (?:is|will be) ))((?:mon|tues|wednes|thurs|fri|satur|sun)day)\b(?!'s)( next week)?/gi;
const RECURRENCE = /毎週|隔週|毎月|\b(?:every|each (?:week|\w+day)|weekly)\b/i;
const RELATIVE_WORD =
  /[明本今後]日|あ(?:した|す|さって)|曜|tomorrow|tonight|(?:mon|tues|nes|thurs|fri|tur|sun|to)day/i;

function getEnglishWeekOffset(match) {
  return match[3] || match[1]?.toLowerCase() === 'next' ? 1 : undefined;
}

/** Parses days relative to the issue date: 明日, 来週の火曜日, "tomorrow" and "next Tuesday". */
export function parseRelativeDates(text) {
  if (!RELATIVE_WORD.test(text) || RECURRENCE.test(text)) return [];
  return [
    ...findMatches(JAPANESE_DAY, text)
      .map((match) => createToken(match, { dayOffset: ja.RELATIVE_DAY_OFFSETS[match[1]] }))
      .filter(
        ({ dayOffset, end }) => dayOffset > 0 || /^(?:まで|中に|が?締|が?〆)/.test(text.slice(end)),
      ),
    ...findMatches(JAPANESE_WEEK, text).map((match) =>
      createToken(match, {
        weekday: parseWeekday(match[2] ?? match[3]),
        weekOffset: ja.RELATIVE_WEEK_OFFSETS[match[1]],
      }),
    ),
    ...findMatches(ENGLISH_DAY, text).map((match) =>
      createToken(match, { dayOffset: match[1] ? 1 : 0 }),
    ),
    ...findMatches(ENGLISH_WEEK, text).map((match) =>
      createToken(match, {
        start: /^(?:by|due|on)$/i.test(match[1]) ? match.index + match[1].length + 1 : match.index,
        weekday: parseWeekday(match[2]),
        weekOffset: getEnglishWeekOffset(match),
      }),
    ),
  ];
}
