import { compilePattern, containsJapanese, findMatches, getMatchEnd } from '../text/patterns';
import { MEETING_WORD } from '../vocabulary';

const MERIDIEM = String.raw`(?: ?([ap])\.?m\b\.?| ?(noon))`;
const TIME = compilePattern('gi')`
  (午前|午後|朝|夜|夕方|ごぜん|ごご|\b[AP]M ?)?(?<![\d$£:]|\d\.)(\d{1,2})
  (?:(?:時(?![間限])|じ(?=はん|\d|から))(?:(\d{1,2})[分ふぷ]?ん?|(半|はん))?|([:.])([0-5]\d)(?![\d%]|\.\d)${MERIDIEM}?|${MERIDIEM}| o'clock
  |(?= ?(?:[-–~]|to|until) ?\d{1,2}(?:[:.]\d\d)? ?(?:[ap]\.?m\b|noon)|[~-]\d{1,2}時(?!間)))
  |正午|\b(?:noon|midday)\b`;
const TIME_HINT = /\d(?:[:.]\d|[時じ]| ?(?:[ap]\.?m|o'))|正午|noon|midday/i;
const RANGE_GAP = /^\s?(?:[-–~ー]|to|until|till|and|から|より)\s?$/i;
const NOON_HOUR = 12;
// School events do not start before 7:00, so a smaller hour without am or pm is in the afternoon.
const EARLIEST_MORNING_HOUR = 7;
const EARLIEST_MEETING_HOUR = 6;
const EVENING_WORD =
  /night|evening|disco|quiz|dinner|concert|\bP[T&][AOC]\b|(?:board|council) meeting/i;

function parseMatch(match) {
  const [, prefix, hour, minute, half, separator, clockMinute] = match;
  const suffix = match[7] ?? match[8] ?? match[9] ?? match[10];
  const marker = prefix ?? suffix;
  return {
    start: match.index,
    end: getMatchEnd(match),
    hour: hour ? Number(hour) : NOON_HOUR,
    minute: half ? 30 : Number(minute ?? clockMinute ?? 0),
    isAfternoon: marker ? /^(?:午後|夜|夕方|ごご|p|n)/i.test(marker) : null,
    hasColon: separator === ':',
    // 8.40 may be a decimal, so it needs am, pm, a preposition or a range.
    needsContext: separator === '.' && !marker,
  };
}

function formatTime({ hour, minute, isAfternoon, hasColon }, rangeEnd, text) {
  const endsInAfternoon = rangeEnd?.isAfternoon && hour <= rangeEnd.hour % NOON_HOUR;
  const isEvening =
    hour <= EARLIEST_MORNING_HOUR + 1 &&
    EVENING_WORD.test(text) &&
    rangeEnd?.isAfternoon !== false &&
    !containsJapanese(text) &&
    !/breakfast|morning|coffee/i.test(text);
  // Japanese pages write 6:50 on the 24-hour clock.
  const isEarlyMorning =
    hour >= EARLIEST_MEETING_HOUR &&
    containsJapanese(text) &&
    (hasColon || MEETING_WORD.test(text));
  const addsHalfDay =
    isAfternoon ??
    (endsInAfternoon || isEvening || (hour < EARLIEST_MORNING_HOUR && !isEarlyMorning));
  const fullHour = addsHalfDay && hour < NOON_HOUR ? hour + NOON_HOUR : hour;
  return `${String(fullHour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Finds the times in `text` as `{ start, end, value, isRange }`. A range counts as its start. */
export function findTimes(text) {
  if (!TIME_HINT.test(text)) return [];
  const parsedTimes = findMatches(TIME, text).map(parseMatch);
  const times = [];
  for (let index = 0; index < parsedTimes.length; index += 1) {
    const [time, next] = [parsedTimes[index], parsedTimes[index + 1]];
    const rangeEnd = next && RANGE_GAP.test(text.slice(time.end, next.start)) ? next : null;
    if (rangeEnd) index += 1;
    const lacksContext =
      time.needsContext &&
      !rangeEnd &&
      !/(?:\b(?:at|from|by)|@) ?$/i.test(text.slice(0, time.start)) &&
      text[time.end] !== '~';
    if (time.hour > 23 || time.minute > 59 || lacksContext) continue;
    times.push({
      start: time.start,
      end: (rangeEnd ?? time).end,
      value: formatTime(time, rangeEnd, text),
      isRange: Boolean(rangeEnd),
    });
  }
  return times;
}

/** Replaces each time in `text` with U+E001, the placeholder that also stands for a date. */
export function maskTimes(text) {
  return findTimes(text).reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}\uE001${result.slice(end)}`,
    text,
  );
}
