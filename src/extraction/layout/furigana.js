import { HIRAGANA, KANJI } from '../text/patterns';
import { compareByCenterY, getCenterY, getHeight, overlapsHorizontally } from './geometry';

const KANA_ONLY = new RegExp(`^[${HIRAGANA}ー\\s]+$`);
const HAS_KANJI = new RegExp(`[${KANJI}]`);
const MAX_HEIGHT_RATIO = 0.7;
const MAX_LOOKAHEAD_LINE_COUNT = 20;

function isReadingOf(line, baseLine) {
  const baseHeight = getHeight(baseLine);
  return (
    getHeight(line) < MAX_HEIGHT_RATIO * baseHeight &&
    getCenterY(baseLine) - getCenterY(line) < baseHeight &&
    overlapsHorizontally(line, baseLine) &&
    HAS_KANJI.test(baseLine.text)
  );
}

/** Removes the small kana that are printed above kanji as a reading aid. */
export function removeFurigana(lines) {
  const sortedLines = [...lines].sort(compareByCenterY);
  return sortedLines.filter(
    (line, index) =>
      !KANA_ONLY.test(line.text) ||
      !sortedLines
        .slice(index + 1, index + MAX_LOOKAHEAD_LINE_COUNT)
        .some((baseLine) => isReadingOf(line, baseLine)),
  );
}
