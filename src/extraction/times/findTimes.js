import { compilePattern, containsJapanese, findMatches, getMatchEnd } from '../text/patterns';
import { END_WORD, MEETING_WORD, RECEPTION_WORD, START_WORD } from '../vocabulary';

const MERIDIEM = String.raw`(?: ?([ap])\.?m\b\.?| ?(noon))`;
const TIME = compilePattern('gi')`
  (午前|午後|朝|夜|夕方|ごぜん|ごご|\b[AP]M ?)?(?<![\d$£:]|\d\.)(\d{1,2})
  (?:(?:時(?![間限])|じ(?=はん|\d|から))(?:(\d{1,2})[分ふぷ]?ん?|(半|はん))?|([:.])([0-5]\d)(?![\d%]|\.\d)${MERIDIEM}?|${MERIDIEM}| o'clock
  |(?= ?(?:[-–~]|to|until) ?\d{1,2}(?:[:.]\d\d)? ?(?:[ap]\.?m\b|noon)|[~-]\d{1,2}時(?!間)))
  |正午|\b(?:noon|midday)\b`;
const TIME_HINT = /\d ?[:.時じapno]|正午|noon|midday/i;
const RANGE_GAP = /^\s?(?:[-–~ー]|to|until|till|and|から|より)\s?$/i;
const CLAUSE_BOUNDARY = /[、,;。()/\t]| and | but /;
const NOON_HOUR = 12;
// School events do not start before 7:00, so a smaller hour without am or pm is in the afternoon.
const EARLIEST_MORNING_HOUR = 7;
const EARLIEST_MEETING_HOUR = 6;
const EVENING_WORD = /night|evening|disco|quiz|dinner|concert/i;

/** How well a time serves as the event's time. A higher rank wins. */
export const TIME_RANK = { end: 0, reception: 1, plain: 2, start: 3, meeting: 4 };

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
  const isEvening = hour <= EARLIEST_MORNING_HOUR + 1 && !rangeEnd && EVENING_WORD.test(text);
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

function rankCue(text) {
  if (MEETING_WORD.test(text)) return TIME_RANK.meeting;
  if (END_WORD.test(text)) return TIME_RANK.end;
  if (RECEPTION_WORD.test(text)) return TIME_RANK.reception;
  return START_WORD.test(text) ? TIME_RANK.start : null;
}

function rankTime(before, after, isCueFirst) {
  if (/^(?:頃|ごろ)?まで(?!に.{0,8}(?:集|登|来|お越))/.test(after) || /~$/.test(before))
    return TIME_RANK.end;
  if (/^(?:頃|ごろ)?までに/.test(after)) return TIME_RANK.meeting;
  const [nearCue, farCue] = isCueFirst ? [before, after] : [after, before];
  return rankCue(nearCue) ?? rankCue(farCue) ?? TIME_RANK.plain;
}

/** Finds the times in `text` as `{ start, end, value, rank }`. A range counts as its start. */
export function findTimes(text) {
  if (!TIME_HINT.test(text)) return [];
  const parsedTimes = findMatches(TIME, text).map(parseMatch);
  const spans = [];
  for (let index = 0; index < parsedTimes.length; index += 1) {
    const time = parsedTimes[index];
    const next = parsedTimes[index + 1];
    const rangeEnd = next && RANGE_GAP.test(text.slice(time.end, next.start)) ? next : null;
    if (rangeEnd) index += 1;
    const hasContext = rangeEnd || /(?:\b(?:at|from|by)|@) ?$/i.test(text.slice(0, time.start));
    if (time.hour > 23 || time.minute > 59 || (time.needsContext && !hasContext)) continue;
    spans.push({
      start: time.start,
      end: (rangeEnd ?? time).end,
      value: formatTime(time, rangeEnd, text),
      isRange: Boolean(rangeEnd),
    });
  }
  let isCueFirst = null;
  return spans.map((span, index) => {
    const before = text
      .slice(spans[index - 1]?.end ?? 0, span.start)
      .split(CLAUSE_BOUNDARY)
      .at(-1);
    const after = text.slice(span.end, spans[index + 1]?.start).split(CLAUSE_BOUNDARY)[0];
    // "受付 9:10 集合 9:20" and "9:10 受付 9:20 集合" each keep one order throughout.
    isCueFirst ??= rankCue(before.slice(-30)) !== null;
    const isShared = (neighbor, cue) =>
      neighbor &&
      cue.length ===
        Math.abs(neighbor.end < span.end ? span.start - neighbor.end : neighbor.start - span.end);
    const ownBefore = !isCueFirst && isShared(spans[index - 1], before) ? '' : before.slice(-30);
    const ownAfter =
      isCueFirst && isShared(spans[index + 1], after)
        ? ''
        : after.slice(0, /^[ -~]*$/.test(after) ? 11 : 18);
    const rank = rankTime(
      ownBefore,
      span.isRange ? ownAfter.replace(/^(?:頃|ごろ)?まで/, '') : ownAfter,
      isCueFirst,
    );
    return { ...span, rank };
  });
}

/** Returns the earliest-printed time of the highest rank, or null if all are end times. */
export function selectStartTime(times) {
  return times.reduce(
    (best, time) => (time.rank > (best?.rank ?? TIME_RANK.end) ? time : best),
    null,
  );
}

/** Replaces each time in `text` with U+E001, the placeholder that also stands for a date. */
export function maskTimes(text) {
  return findTimes(text).reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}\uE001${result.slice(end)}`,
    text,
  );
}
