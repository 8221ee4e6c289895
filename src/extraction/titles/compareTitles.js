import { foldText } from '../../utils/text';
import { removeParentheses } from '../text/brackets';

/** The share of its character sequences that the shorter title must have in common with the longer. */
export const MIN_SIMILARITY = { sameEvent: 0.7, reference: 0.6 };
const FOLDED_TITLE = /^[一-鿿ぁ-ねは-ん\d]+$/;
const MIN_KEY_LENGTH = 2;

/** Returns the form of a title in which titles are compared. */
export function createTitleKey(title) {
  if (FOLDED_TITLE.test(title)) return title;
  return foldText(
    removeParentheses(title)
      .replace(/\byear (?=\d)/gi, 'y')
      .replace(/\b(?:the|our|to|of|and)\b|s\b/gi, ''),
  ).replace(/[「」『』・、,.'"!&:の-]/g, '');
}

export function containsKey(key, partKey) {
  return partKey.length >= MIN_KEY_LENGTH && key.includes(partKey);
}

/** Whether two title keys name the same event, as 遠足 and 春の遠足 do. */
export function areKeysSimilar(firstKey, secondKey, minSimilarity = MIN_SIMILARITY.reference) {
  const [shorter, longer] =
    firstKey.length < secondKey.length ? [firstKey, secondKey] : [secondKey, firstKey];
  if (shorter.length < MIN_KEY_LENGTH) return false;
  const step = /^[ -~]+$/.test(shorter) ? 4 : 2;
  const grams = Array.from({ length: Math.max(1, shorter.length - step + 1) }, (_, index) =>
    shorter.slice(index, index + step),
  );
  return grams.filter((gram) => longer.includes(gram)).length >= minSimilarity * grams.length;
}

/** Whether two Japanese title keys end in the same noun, as 動物園遠足 and 延期後の遠足 do. */
export function haveSameEnding(firstKey, secondKey) {
  return /[一-鿿]{2}$/.test(firstKey) && firstKey.slice(-2) === secondKey.slice(-2);
}
