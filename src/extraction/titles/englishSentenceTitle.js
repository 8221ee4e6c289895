import { flatMap } from '../flatMap';
import { removeParentheses } from '../text/brackets';
import { compileEnding, compilePattern, findMatches, getMatchEnd } from '../text/patterns';
import { PLACE } from '../vocabulary';
import * as en from '../vocabulary/en/events';
import { FUNCTION_WORDS, MONTHS, WEEKDAYS } from '../vocabulary/en/grammar';
import { cleanTitle } from './cleanTitle';

const pattern = compilePattern('i');

const STOP_WORD = `(?:${FUNCTION_WORDS}|${en.EVENT_VERBS}|${en.EVENT_PREDICATES}|\\w+'ll|\\w+'re|don't|forget|remember|reminder|note|return|submit|complete|sign|pay|send|bring|join|come|due|held|next|annual|upcoming|attached|signed|completed|enclosed|short|brief|exciting|wonderful|remaining|outstanding)`;
// A run of content words, which may continue through "of", "and" or "to" into a proper name.
const CONTENT_WORD = String.raw`(?!${STOP_WORD}(?![\w'-]))[\wÀ-ɏ£$][\wÀ-ɏ'/&-]*`;
const PHRASE = compilePattern(
  'gi',
)`(?<![\w'-])(?:(?:end|start) of (?:the )?|back to )?${CONTENT_WORD}(?: (?:& )?${CONTENT_WORD})*`;
const PROPER_NAME =
  /(?<![\w'-])(?:[A-Z][\w'-]*|\d+(?:st|nd|rd|th))(?: (?:(?:of|and|&|the|to|for|with|a|in the|of the) )?(?:[A-Z][\w'-]*|\d\w*))+/g;
const DESTINATION =
  /^ to (?:the )?(?:[A-Z][\w']*(?: (?:of )?[A-Z][\w']*)*|(?<=the )(?:local )?[a-z]+(?: (?:museum|park|centre|center|station|farm|library|patch|garden|pool|church|theat(?:re|er)))?)/;
const PURPOSE = compilePattern(
  'i',
)`^ (?:for|about|on|from|with) (?:the )?${CONTENT_WORD}(?: ${CONTENT_WORD})*`;
const QUOTED_NAME = /(?<=^|\s)['"]( ?[A-Z][^"]{2,40}?)['"](?!\w)/;
const QUOTED_EVENT_NAME = pattern`${QUOTED_NAME.source}(?:( ${en.EVENT_NOUNS}s?\b)|(?<=\b${en.EVENT_NOUNS}.))`;
const VISIT =
  /\b(?:visit(?:ing)?|(?:go|going|travel(?:l?ing)?|walk(?:ing)?|head(?:ing)?) to) ((?:the )?(?:[A-Z][\w']*(?: (?:of )?[A-Z][\w']*)*|(?:local )?(?:zoo|museum|library|farm|park|theat(?:re|er)|aquarium|beach|church)))/;
const EVENT_ENDING = compileEnding`\b${en.EVENT_NOUNS}s?`;
const DEADLINE_ENDING = compileEnding`\b${en.DEADLINE_NOUNS}s?`;
const DEADLINE_PAIR = pattern`\b(?:${CONTENT_WORD} )?${en.DEADLINE_NOUNS}s? (?:and|&) (?:${CONTENT_WORD} )?${en.DEADLINE_NOUNS}s?\b`;
const EVENT_VERB = compileEnding`\b${en.EVENT_VERBS} (?:(?:an?|the|our|their|its|annual) )*`;
const EVENT_PREDICATE = pattern`^ ${en.EVENT_PREDICATES}\b`;
const DEADLINE_VERB =
  /\b(?:return|submit|complete|sign|pay|send(?: in)?|hand in|order|book) (?:\w+ ){0,2}$/i;
const NON_EVENT = pattern`^(?:${en.NON_EVENT_NOUNS}|${MONTHS}|${WEEKDAYS}|\d+|.)$|\b(?:children|students|pupils|parents|families)$|^(?:Mrs?|Ms|Miss|Dr)\b`;
const LEADING_STOP_WORDS = pattern`^(?:(?:${FUNCTION_WORDS}|join|remember|reminder|don't|forget) )+`;

// Set phrases that name an event although they hold no event noun, or more than one noun phrase.
const EVENT_PHRASES = [
  { phrase: QUOTED_NAME, score: 3.5, format: (match) => match[1].trim() },
  { phrase: QUOTED_EVENT_NAME, score: 6.5, format: (match) => match[1].trim() + (match[2] ?? '') },
  { phrase: VISIT, score: 3.2, format: (match) => `Visit to ${match[1]}` },
  {
    phrase: pattern`\b${en.CLOSURE_PHRASES}\b`,
    score: 3.5,
    format: ([text]) => text.replace(/will be |is |^we /i, ''),
  },
  { phrase: pattern`\b${en.TERM_PHRASES}\b`, score: 5, format: ([text]) => text },
];
const DEADLINE_PHRASES = [
  { phrase: DEADLINE_PAIR, score: 4.5, format: ([text]) => text },
  { phrase: /\b(?:deadline|last day) to (?:sign up|\w+)/i, score: 3.5, format: ([text]) => text },
];

function listFixedPhrases(text, phrases) {
  return flatMap(phrases, ({ phrase, score, format }) => {
    const match = phrase.exec(text);
    return match ? { text: format(match), score } : [];
  });
}

function scoreDeadlinePhrase(name, before, after) {
  if (
    !DEADLINE_ENDING.test(name) &&
    /^ (?:(?:must|should|needs? to) be |(?:is|are) due)/.test(after)
  )
    return 2.5;
  const isSubjectOrObject =
    EVENT_PREDICATE.test(after) || /^ due/.test(after) || DEADLINE_VERB.test(before);
  return (
    (DEADLINE_ENDING.test(name) ? 3 : 2 * Number(EVENT_ENDING.test(name))) +
    Number(isSubjectOrObject)
  );
}

function scoreEventPhrase(name, before, after) {
  const isProperName = /^[A-Z\d].* [A-Z]/.test(name);
  const isEventName =
    EVENT_ENDING.test(name) ||
    (isProperName && EVENT_ENDING.test(name.replace(/ (?:of|in the) .*/, '')));
  if (PLACE.test(name) || (!isEventName && /\b(?:in|at) (?:the )?$/.test(before))) return 0;
  const isSubjectOrObject = EVENT_PREDICATE.test(after) || EVENT_VERB.test(before);
  const isBesideDate = /^,? (?:on |is |from )?\uE001/.test(after);
  // The length breaks near ties, in favor of the fuller name.
  return (
    3 * Number(isEventName) +
    Number(isProperName) +
    1.5 * Number(isSubjectOrObject) +
    0.5 * Number(isBesideDate) +
    name.length / 80
  );
}

/**
 * Returns `{ text, score }` for each noun phrase that may name the event or the thing that is due.
 * In `sentence`, U+E001 stands for each date and time.
 */
export function listEnglishNames(sentence, isDeadline) {
  const text = removeParentheses(sentence).replace(/\bin order\b/i, 'so');
  const names = flatMap(
    [...findMatches(PHRASE, text), ...findMatches(PROPER_NAME, text)],
    (match) => {
      const name = match[0].replace(LEADING_STOP_WORDS, '');
      if (NON_EVENT.test(name)) return [];
      const [before, after] = [text.slice(0, match.index), text.slice(getMatchEnd(match))];
      const destination = /(?:trip|visit|excursion|outing|walk)$/i.test(name)
        ? DESTINATION.exec(after)?.[0]
        : null;
      const verb = /^ (?:starts|begins|ends|resumes|reopens|closes)\b/.exec(after)?.[0];
      const purpose = /^(?:meeting|session|workshop|evening|visit|talk)$/i.test(name)
        ? PURPOSE.exec(after)?.[0]
        : null;
      const suffix = destination ?? purpose ?? (verb && !EVENT_ENDING.test(name) ? verb : '');
      return {
        text: cleanTitle(name + suffix),
        score:
          (isDeadline ? scoreDeadlinePhrase : scoreEventPhrase)(name, before, after) +
          Number(Boolean(suffix)),
      };
    },
  );
  return [...names, ...listFixedPhrases(text, isDeadline ? DEADLINE_PHRASES : EVENT_PHRASES)];
}
