import { compilePattern } from '../text/patterns';
import { MONTHS } from '../vocabulary/en/grammar';
import { RELATIVE_MONTH_OFFSETS } from '../vocabulary/ja/grammar';
import { parseEraYear, parseMonthName } from './names';

const JAPANESE_MONTH = compilePattern()`
  (?:(?:(令和|平成)(\d{1,2}|元)|(\d{4}))年 ?)?(?<!\d)(\d{1,2})(?:月?[・、~]\d{1,2})? ?月
  (?=$| ?[^\d\s]{0,3}の?行事|[\s)】〉》≫>\]〕(]|号|の?(?:主な|おもな)?(?:行事|予定|よてい|ぎょうじ|こよみ|スケジュール|カレンダー|イベント|日程)|の?.{0,4}(?:だより|予定))`;
const RELATIVE_MONTH = compilePattern()`(${Object.keys(RELATIVE_MONTH_OFFSETS).join('|')})の`;
const ENGLISH_MONTH = compilePattern(
  'i',
)`\b(${MONTHS})\b(?! (?:we|I|be|day|fair)\b)(?:,? (20\d\d))?`;

/** Reads "6月の予定", "来月の行事" or "February 2027" as `{ month, year }` or `{ monthOffset }`. */
export function parseMonthHeading(text) {
  const japanese = JAPANESE_MONTH.exec(text);
  if (japanese) {
    const year = japanese[1] ? parseEraYear(japanese[1], japanese[2]) : Number(japanese[3]) || null;
    const month = Number(japanese[4]);
    return month >= 1 && month <= 12 ? { month, year } : null;
  }
  const relative = RELATIVE_MONTH.exec(text);
  if (relative) return { monthOffset: RELATIVE_MONTH_OFFSETS[relative[1]] };
  const english = ENGLISH_MONTH.exec(text);
  if (!english || /^[a-z]/.test(english[1])) return null;
  return { month: parseMonthName(english[1]), year: Number(english[2]) || null };
}
