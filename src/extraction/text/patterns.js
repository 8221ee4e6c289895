// Once a date or a time is parsed, later stages see the private-use character U+E001 in its place.
// Patterns spell it \uE001. normalizeText removes it from input, so a page cannot contain it.

export const KANJI = '一-鿿々〆';
export const HIRAGANA = 'ぁ-ゖ';
const KATAKANA = 'ァ-ヺー';
export const JAPANESE = KANJI + HIRAGANA + KATAKANA;

const JAPANESE_CHARACTER = new RegExp(`[${JAPANESE}]`);

/** Template tag: returns the source of a group that matches any line of alternatives. */
export function anyOf(strings, ...values) {
  const lines = String.raw(strings, ...values)
    .trim()
    .split(/\s*\n\s*/);
  return `(?:${lines.join('|')})`;
}

/** Returns a template tag that compiles its text, without line breaks and indentation. */
export function compilePattern(flags = '') {
  return (strings, ...values) =>
    new RegExp(String.raw(strings, ...values).replace(/\n\s*/g, ''), flags);
}

/**
 * Like `compilePattern('i')`, for a test of how a text ends. The pattern is matched backward from
 * the end once, instead of forward from every index.
 */
export function compileEnding(strings, ...values) {
  return new RegExp(`$(?<=${compilePattern()(strings, ...values).source})`, 'i');
}

/** Returns every match of a global `pattern`. Unlike `matchAll`, it does not clone the pattern. */
export function findMatches(pattern, text) {
  const matches = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

export function getMatchEnd(match) {
  return match.index + match[0].length;
}

export function containsJapanese(text) {
  return JAPANESE_CHARACTER.test(text);
}

/** Approximates the printed width of `text`, with a Latin character as 1 and any other as 2. */
export function measureTextWidth(text) {
  let width = text.length;
  for (let index = 0; index < text.length; index += 1) {
    if (text.charCodeAt(index) > 0x2fff) width += 1;
  }
  return width;
}
