import * as en from '../vocabulary/en/grammar';
import * as ja from '../vocabulary/ja/grammar';
import { removeParentheses } from './brackets';
import { compilePattern, containsJapanese } from './patterns';

const JAPANESE_PREDICATE = compilePattern()`${ja.PREDICATE_ENDINGS}[ねよか]?(?:[。!?♪、\s]|$)|。`;
const ENGLISH_VERB = compilePattern(
  'i',
)`\b${en.FINITE_VERBS}\b|^${en.IMPERATIVES} (?:an?|the|your|all|us|in|at) `;
const MIN_SENTENCE_WORD_COUNT = 3;
const MIN_TERMINATED_WORD_COUNT = 7;
const LOWERCASE_WORDS = /(?: [a-z]+\b.*?){3}/;

export const SENTENCE_BOUNDARY = compilePattern('g')`
  。|(?<=[すねよういんたか])[!?]{1,5}(?![」』)])|(?!^)※(?!\d[、,・]|\d$)
  |(?=[.!?])(?<!\b${en.ABBREVIATIONS}|\b[A-Z]|\.\.)(?<!^\d{1,2})[.!?]{1,5}"?\s+(?=\*?["A-Z])`;

export function countWords(text) {
  let wordCount = 1;
  for (let index = text.indexOf(' '); index >= 0; index = text.indexOf(' ', index + 1))
    wordCount += 1;
  return wordCount;
}

function isTitleCase(text) {
  return (
    /[a-z]/.test(text) &&
    !/(?:^|\s)(?!(?:and|the|for|to|of|with|in|at|on|a|[ap]m)\b)[a-z]/.test(text)
  );
}

/** Tells a clause with a verb from a noun phrase, such as a heading or a schedule row. */
export function isSentence(text) {
  const outerText = removeParentheses(text);
  if (containsJapanese(outerText)) return JAPANESE_PREDICATE.test(outerText);
  return (
    countWords(outerText) >= MIN_SENTENCE_WORD_COUNT &&
    ENGLISH_VERB.test(outerText) &&
    !isTitleCase(outerText)
  );
}

/** Like `isSentence`, for a `text` that ends in a full stop, where no known verb is needed. */
export function isTerminatedSentence(text) {
  if (containsJapanese(text)) return /[をがはに]/.test(text);
  return (
    countWords(text) >= MIN_TERMINATED_WORD_COUNT &&
    !/\t| [-–] /.test(text) &&
    LOWERCASE_WORDS.test(text)
  );
}
