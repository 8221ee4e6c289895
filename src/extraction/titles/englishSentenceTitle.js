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
const CONTENT_WORD = String.raw`(?!${STOP_WORD}(?![\w'-]))[\w£$][\w'/&-]*`;
const PHRASE = compilePattern(
  'gi',
)`(?<![\w'-])(?:(?:end|start) of (?:the )?|back to )?${CONTENT_WORD}(?: (?:& )?${CONTENT_WORD})*`;
const PROPER_NAME =
  /(?<![\w'-])(?:[A-Z][\w'-]*|\d+(?:st|nd|rd|th))(?: (?:(?:of|and|&|the|to|for|with|a|in the|of the) )?(?:[A-Z][\w'-]*|\d\w*))+/g;
const DESTINATION =
  /^ to (?:the )?(?:[A-Z][\w']*(?: (?:of )?[A-Z][\w']*)*|(?:local )?[a-z]+(?: (?:museum|park|centre|center|station|farm))?)/;
const PURPOSE = compilePattern(
  'i',
)`^ (?:for|about|on) (?:the )?${CONTENT_WORD}(?: ${CONTENT_WORD})*`;
const QUOTED_NAME = compilePattern()`(?<=^|\s|\ba)['"]( ?[A-Z][^"]{2,40}?)['"](?!\w)( ${en.EVENT_NOUNS}s?\b)?`;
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

function scoreDeadlinePhrase(name, before, after) {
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
  // The length only breaks ties, in favor of the fuller name.
  return (
    3 * Number(isEventName) +
    Number(isProperName) +
    1.5 * Number(isSubjectOrObject) +
    0.5 * Number(isBesideDate) +
    name.length / 1000
  );
}

/**
 * Returns `{ text, score }` for each noun phrase that may name the event or the thing that is due.
 * In `sentence`, U+E001 stands for each date and time.
 */
export function listEnglishNames(sentence, isDeadline) {
  const text = removeParentheses(sentence);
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
      const purpose = /^(?:meeting|session|workshop|evening)$/i.test(name)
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
  const pair = isDeadline && DEADLINE_PAIR.exec(text);
  if (pair) names.push({ text: pair[0], score: 4.5 });
  const action = isDeadline && /\b(?:deadline|last day) to (?:sign up|\w+)/i.exec(text);
  if (action) names.push({ text: action[0], score: 3.5 });
  const quoted = !isDeadline && QUOTED_NAME.exec(text);
  if (quoted)
    names.push({
      text: quoted[1].trim() + (quoted[2] ?? ''),
      score: quoted[2] || EVENT_ENDING.test(quoted[1]) ? 6.5 : 3.5,
    });
  const visit = !isDeadline && VISIT.exec(text);
  if (visit) names.push({ text: `Visit to ${visit[1]}`, score: 4 });
  const closure =
    /\b(?:no school|school (?:will be |is )?(?:closed|reopens|resumes)|early (?:dismissal|release))\b/i.exec(
      text,
    );
  if (closure) names.push({ text: closure[0].replace(/will be |is /, ''), score: 3.5 });
  const termDate =
    /\b(?:first|last|final) day of \w+(?: \d)?|\bend of (?:the )?(?:term|year)(?: \d)?(?= (?:is|will|on))/i.exec(
      text,
    );
  if (termDate) names.push({ text: termDate[0], score: 5 });
  return names;
}
