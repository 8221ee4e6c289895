import { containsJapanese } from '../text/patterns';
import { findTimes } from '../times/findTimes';
import { listEnglishNames } from './englishSentenceTitle';
import { listJapaneseNames } from './japaneseSentenceTitle';

const MIN_SCORE = 1.5;
const MIN_CERTAIN_SCORE = 3;

function maskTimes(text) {
  return findTimes(text).reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}\uE001${result.slice(end)}`,
    text,
  );
}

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
    isCertain: best.score >= MIN_CERTAIN_SCORE,
  };
}
