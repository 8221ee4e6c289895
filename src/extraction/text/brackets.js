import { findMatches, getMatchEnd } from './patterns';

const BRACKETED_TEXT = /\([^()]*\)|「[^「」]*」|『[^『』]*』/g;
const MASK_CHARACTER = '\uE000';

/** Hides bracketed text without moving any index, so that patterns match outside brackets only. */
export function maskBrackets(text) {
  if (!/[(「『]/.test(text)) return text;
  return text.replace(
    BRACKETED_TEXT,
    (match) => match[0] + MASK_CHARACTER.repeat(match.length - 2) + match.at(-1),
  );
}

/** Splits `text` at each match of `separator`, a global pattern, that is outside brackets. */
export function splitOutsideBrackets(text, separator) {
  const matches = findMatches(separator, maskBrackets(text));
  const parts = [];
  let start = 0;
  for (let index = 0; index <= matches.length; index += 1) {
    const match = matches[index];
    const part = text.slice(start, match?.index).trim();
    if (part) parts.push(part);
    if (match) start = getMatchEnd(match);
  }
  return parts;
}

export function removeParentheses(text) {
  return text.includes('(') ? text.replace(/\s?\([^()]*(?:\)|$)/g, '').trim() : text;
}

export function hasUnclosedBracket(text) {
  return (
    text.lastIndexOf('(') > text.lastIndexOf(')') || text.lastIndexOf('「') > text.lastIndexOf('」')
  );
}

/** Removes a stray closing parenthesis and closes an open one, as left by a split or by OCR. */
export function balanceParentheses(text) {
  if (!text.includes('(')) return text.replace(/\)/g, '');
  if (text.lastIndexOf('(') < text.lastIndexOf(')')) return text.replace(/(\([^()]*\))\)$/, '$1');
  return text.endsWith('(') ? text.slice(0, -1) : `${text})`;
}
