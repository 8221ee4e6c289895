import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Counts user-perceived characters, so that an emoji sequence counts as one. */
export function countCharacters(text) {
  return countGraphemes(text);
}

/** Returns the first `maxLength` user-perceived characters of `text`. */
export function truncateCharacters(text, maxLength) {
  if (text.length <= maxLength) return text;
  return Array.from(splitGraphemes(text)).slice(0, maxLength).join('');
}

export function getInitial(name) {
  return truncateCharacters(name.trim().toUpperCase(), 1);
}

/** Folds width, case, whitespace and katakana, for search and for equality of labels. */
export function foldText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, '')
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Trims `text` and replaces each run of line breaks or control characters with one space. */
export function toSingleLine(text) {
  return text.replace(/\p{Cc}+/gu, ' ').trim();
}
