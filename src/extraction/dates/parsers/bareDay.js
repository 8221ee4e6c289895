import { compilePattern, findMatches } from '../../text/patterns';
import { ANY_WEEKDAY, parseWeekday } from '../names';
import { createToken } from './dateToken';

const WEEKDAY_END = String.raw`(?:曜日?|\.)?\)?(?=\s|$)`;
const DAY_AND_WEEKDAY = compilePattern(
  'gi',
)`(?<=^|\s)(\d{1,2})\s*\(?(${ANY_WEEKDAY})${WEEKDAY_END}`;
const MONTH_DAY_AND_WEEKDAY = compilePattern(
  'i',
)`^(\d{1,2})月?\s(\d{1,2})\s+\(?(${ANY_WEEKDAY})${WEEKDAY_END}`;
const WEEKDAY_AND_DAY = compilePattern('i')`^(${ANY_WEEKDAY})\s(\d{1,2})(?=\s|$)`;
const LEADING_DAY =
  /^(\d{1,2})(?: ?[-–~&・,] ?\d{1,2})?(?=\s|:\s|$|(?![年月日時分歳才人名回組階円個本枚番位点件週限期つかヶ]|学[期年]|校時)[ぁ-ヺ一-鿿「(])/;

/**
 * Parses the day numbers of a schedule row: "3 木 歯科検診" or "17 Book swap". A number without a
 * weekday is weak, and counts only in an ascending run of rows.
 */
export function parseBareDays(text) {
  if (!/^(?:\d{1,2}(?:[^\d/.月日]|月 |$)|\S+ \d)/.test(text)) return [];
  const withMonth = MONTH_DAY_AND_WEEKDAY.exec(text);
  if (withMonth) {
    const [month, day] = [Number(withMonth[1]), Number(withMonth[2])];
    return [createToken(withMonth, { month, day, weekday: parseWeekday(withMonth[3]) })];
  }
  const reversed = WEEKDAY_AND_DAY.exec(text);
  if (reversed) {
    return [
      createToken(reversed, { day: Number(reversed[2]), weekday: parseWeekday(reversed[1]) }),
    ];
  }
  if (!/^\d/.test(text)) return [];
  const matches = findMatches(DAY_AND_WEEKDAY, text).filter((match) => !/\d月$/.test(match[0]));
  if (matches[0]?.index === 0) {
    return matches.map((match) =>
      createToken(match, { day: Number(match[1]), weekday: parseWeekday(match[2]) }),
    );
  }
  const leading = LEADING_DAY.exec(text);
  return leading
    ? [createToken(leading, { day: Number(leading[1]), isWeak: true, isBare: true })]
    : [];
}
