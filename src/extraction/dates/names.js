import { compilePattern } from '../text/patterns';
import * as en from '../vocabulary/en/grammar';
import * as ja from '../vocabulary/ja/grammar';

export const JAPANESE_WEEKDAY = `[${ja.WEEKDAYS}]`;
export const ANY_WEEKDAY = `(?:${JAPANESE_WEEKDAY}|${en.WEEKDAYS})`;

const WEEKDAY_CELL = compilePattern('i')`^\(?(${ANY_WEEKDAY})(?:曜日?|\.|・?祝)?\)?$`;

/** Returns 0 (Sunday) to 6 for a weekday's name in either language, or null without a name. */
export function parseWeekday(name) {
  if (!name) return null;
  const index = ja.WEEKDAYS.indexOf(name[0]);
  return index >= 0 ? index : en.WEEKDAY_PREFIXES.indexOf(name.slice(0, 3).toLowerCase());
}

/** Returns the weekday of a cell that holds nothing else, or null. */
export function parseWeekdayCell(text) {
  return parseWeekday(WEEKDAY_CELL.exec(text)?.[1]);
}

export function parseMonthName(name) {
  return en.MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

export function parseEraYear(eraName, yearText) {
  return ja.ERA_OFFSETS[eraName.toUpperCase()] + (yearText === '元' ? 1 : Number(yearText));
}
