import { containsJapanese } from '../text/patterns';
import { maskTimes } from '../times/findTimes';
import { listEnglishNames } from './englishSentenceTitle';
import { listJapaneseNames } from './japaneseSentenceTitle';

// A common noun, such as "fundraiser", says less than the heading above it.
const GENERIC_NAME =
  /^[a-z][a-z' -]*$|^[A-Z][a-z]+ class$|^School closed$|^(?:お?休み|イベント|会|式|大会|教室|体験|見学|検査|検診|健診|作業|販売|振替日?)$/;
// These only refer back to an event that was named earlier.
export const BARE_NAME =
  /^(?:trip|tour|outing|visit|excursion|event|session|meeting|program(?:me)?|workshop|camp|show|performance|party|(?:sessions|lessons|classes)(?: (?:start|begin))?|標記の?.*|本?会|イベント|式|見学|体験|作業|検査|代金|料金|費用)$/i;
const MIN_SCORE = 1.5;
const MIN_CERTAIN_SCORE = 3;

/**
 * Returns `{ text, isCertain }` for the best name in `sentence`, or null. A name is certain when it
 * ends in a known noun. U+E001 stands for each date.
 */
export function readSentenceTitle(sentence, isDeadline = false) {
  const listNames = containsJapanese(sentence) ? listJapaneseNames : listEnglishNames;
  const best = listNames(maskTimes(sentence), isDeadline).reduce(
    (bestName, name) => (name.text && name.score > (bestName?.score ?? 0) ? name : bestName),
    null,
  );
  if (!best || best.score < (isDeadline ? 1 : MIN_SCORE)) return null;
  return {
    text: best.text[0].toUpperCase() + best.text.slice(1),
    isLesson: Boolean(best.isLesson),
    isBare: BARE_NAME.test(best.text),
    isGeneric: GENERIC_NAME.test(best.text),
    isCertain: best.score >= MIN_CERTAIN_SCORE - (isDeadline ? 0.5 : 0),
  };
}
