import { containsJapanese } from '../text/patterns';
import { END_WORD, MEETING_WORD, RECEPTION_WORD, START_WORD } from '../vocabulary';
import { findTimes } from './findTimes';

/** How well a time serves as the event's time. A higher rank wins. */
export const TIME_RANK = { end: 0, reception: 1, plain: 2, start: 3, meeting: 4 };

const CLAUSE_BOUNDARY = /[、,;。()/\t]| and | but /;
const UNTIL = /^(?:頃|ごろ)?まで/;
const ARRIVE_BY = /^(?:頃|ごろ)?までに.{0,10}(?:集|登|来|お越)/;
const ARRIVAL_WORD = /集合|登[校園]/;
// How far from a time its cue word may be.
const LEADING_CUE_LENGTH = 30;
const TRAILING_CUE_LENGTHS = { ja: 18, en: 11 };

function rankCue(text) {
  if (text === '') return null;
  if (MEETING_WORD.test(text)) return TIME_RANK.meeting;
  if (END_WORD.test(text)) return TIME_RANK.end;
  if (RECEPTION_WORD.test(text)) return TIME_RANK.reception;
  return START_WORD.test(text) ? TIME_RANK.start : null;
}

/** `clausesBefore` and `clausesAfter` reach to the neighboring times, or to the ends of the text. */
function rankTime({ isRange }, clausesBefore, clausesAfter, { isCueFirst, isFirst, isLast }) {
  const before = clausesBefore.at(-1).slice(-LEADING_CUE_LENGTH);
  const after = clausesAfter[0].slice(
    0,
    TRAILING_CUE_LENGTHS[containsJapanese(clausesAfter[0]) ? 'ja' : 'en'],
  );
  if (ARRIVE_BY.test(after) || (UNTIL.test(after) && ARRIVAL_WORD.test(before)))
    return TIME_RANK.meeting;
  if ((!isRange && UNTIL.test(after)) || before.endsWith('~')) return TIME_RANK.end;
  // A cue between two times belongs to only one of them.
  const ownsBefore = isCueFirst || isFirst || clausesBefore.length > 1;
  const ownsAfter = !isCueFirst || isLast || clausesAfter.length > 1;
  const [rankBefore, rankAfter] = [
    ownsBefore ? rankCue(before) : null,
    ownsAfter ? rankCue(after) : null,
  ];
  return (isCueFirst ? (rankBefore ?? rankAfter) : (rankAfter ?? rankBefore)) ?? TIME_RANK.plain;
}

/** Returns `{ value, rank }` for the start or meeting time in `text`, or null. */
export function findStartTime(text) {
  const times = findTimes(text);
  if (times.length === 0) return null;
  const gaps = [...times, null].map((time, index) =>
    text.slice(times[index - 1]?.end ?? 0, time?.start).split(CLAUSE_BOUNDARY),
  );
  // "受付 9:10 集合 9:20" and "9:10 受付 9:20 集合" each keep one order throughout.
  const isCueFirst = rankCue(gaps[0].at(-1).slice(-LEADING_CUE_LENGTH)) !== null;
  return times.reduce((best, time, index) => {
    const rank = rankTime(time, gaps[index], gaps[index + 1], {
      isCueFirst,
      isFirst: index === 0,
      isLast: index === times.length - 1,
    });
    return rank > (best?.rank ?? TIME_RANK.end) ? { value: time.value, rank } : best;
  }, null);
}
