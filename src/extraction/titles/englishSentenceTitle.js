import { removeParentheses } from '../text/brackets';
import { compilePattern, findMatches, getMatchEnd } from '../text/patterns';
import { PLACE } from '../vocabulary';
import * as en from '../vocabulary/en/events';
import { FUNCTION_WORDS, MONTHS, WEEKDAYS } from '../vocabulary/en/grammar';
import { cleanTitle } from './cleanTitle';

const pattern = compilePattern('i');

const STOP_WORD = `(?:${FUNCTION_WORDS}|${en.EVENT_VERBS}|${en.EVENT_PREDICATES}|\\w+'ll|\\w+'re|don't|forget|remember|reminder|note|return|submit|complete|sign|pay|send|bring|join|come|due|held|next|annual|upcoming|attached|signed|completed|enclosed)`;
// A run of content words, which may continue through "of", "and" or "to" into a proper name.
const CONTENT_WORD = String.raw`(?!${STOP_WORD}(?![\w'-]))[\w£$][\w'/&-]*`;
const PHRASE = compilePattern('gi')`(?<![\w'-])${CONTENT_WORD}(?: (?:& )?${CONTENT_WORD})*`;
const PROPER_NAME =
  /(?<![\w'-])[A-Z][\w'-]*(?: (?:(?:of|and|&|the|to|for|with|a|in the|at the|of the) )?(?:[A-Z][\w'-]*|\d\w*))+/g;
const DESTINATION =
  /^ to (?:the )?(?:[A-Z][\w']*(?: (?:of )?[A-Z][\w']*)*|(?:local )?[a-z]+(?: (?:museum|park|centre|center|station|farm))?)/;
const VISIT =
  /\b(?:visit(?:ing)?|(?:go|going|travel(?:l?ing)?|walk(?:ing)?|head(?:ing)?) to) ((?:the )?(?:[A-Z][\w']*(?: (?:of )?[A-Z][\w']*)*|(?:local )?(?:zoo|museum|library|farm|park|theat(?:re|er)|aquarium|beach|church)))/;
const EVENT_ENDING = pattern`\b${en.EVENT_NOUNS}s?$`;
const DEADLINE_ENDING = pattern`\b${en.DEADLINE_NOUNS}s?$`;
const EVENT_VERB = pattern`\b${en.EVENT_VERBS} (?:(?:an?|the|our|their|its|annual) )*$`;
const EVENT_PREDICATE = pattern`^ ${en.EVENT_PREDICATES}\b`;
const DEADLINE_VERB =
  /\b(?:return|submit|complete|sign|pay|send(?: in)?|hand in|order|book) (?:\w+ ){0,2}$/i;
const NON_EVENT = pattern`^(?:${en.NON_EVENT_NOUNS}|${MONTHS}|${WEEKDAYS}|\d+|.)$|\b(?:children|students|pupils|parents|families)$|^(?:Mrs?|Ms|Miss|Dr)\b`;
const LEADING_STOP_WORDS = pattern`^(?:(?:${FUNCTION_WORDS}|join|remember|reminder|don't|forget) )+`;

function scorePhrase(name, before, after, isDeadline) {
  const isProperName = /^[A-Z].* [A-Z]/.test(name);
  const isSubject = EVENT_PREDICATE.test(after);
  if (isDeadline) {
    const roleScore = Number(isSubject || /^ due/.test(after) || DEADLINE_VERB.test(before));
    return (DEADLINE_ENDING.test(name) ? 3 : Number(EVENT_ENDING.test(name)) * 2) + roleScore;
  }
  const isPlace =
    PLACE.test(name) || (/\b(?:in|at) (?:the )?$/.test(before) && !EVENT_ENDING.test(name));
  if (isPlace) return 0;
  const isBesideDate = /^,? (?:on |is |from )?\uE001/.test(after);
  return (
    (EVENT_ENDING.test(name) ? 3 : 0) +
    Number(isProperName) +
    Number(isSubject || EVENT_VERB.test(before)) * 1.5 +
    Number(isBesideDate) / 2 +
    name.length / 1000
  );
}

/**
 * Returns `{ text, score }` for each noun phrase that may name the event or the thing that is due.
 * In `sentence`, U+E001 stands for each date and time.
 */
export function listEnglishNames(sentence, isDeadline) {
  const text = removeParentheses(sentence);
  const names = [...findMatches(PHRASE, text), ...findMatches(PROPER_NAME, text)].flatMap(
    (match) => {
      const name = match[0].replace(LEADING_STOP_WORDS, '');
      if (NON_EVENT.test(name)) return [];
      const [before, after] = [text.slice(0, match.index), text.slice(getMatchEnd(match))];
      const destination = /(?:trip|visit|excursion|outing|walk)$/i.test(name)
        ? DESTINATION.exec(after)?.[0]
        : null;
      const verb = /^ (?:starts|begins|ends|resumes|reopens|closes)\b/.exec(after)?.[0];
      const suffix = destination ?? (verb && !EVENT_ENDING.test(name) ? verb : '');
      return {
        text: cleanTitle(name + suffix),
        score: scorePhrase(name, before, after, isDeadline) + Number(Boolean(suffix)),
      };
    },
  );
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
