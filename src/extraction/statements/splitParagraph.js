import { findDateGroups } from '../dates/findDateGroups';
import { JAPANESE_WEEKDAY } from '../dates/names';
import { flatMap } from '../flatMap';
import { splitOutsideBrackets } from '../text/brackets';
import {
  INLINE_LABEL_BOUNDARY,
  parseLabel,
  parseNamedSuppliesLabel,
  splitMarker,
} from '../text/labels';
import { compilePattern, findMatches } from '../text/patterns';
import { SENTENCE_BOUNDARY } from '../text/sentences';

// Bounds the work on one statement. No real sentence or row is this long.
const MAX_STATEMENT_LENGTH = 400;
const STATEMENT_CHUNK = compilePattern(
  'g',
)`[^]{1,${MAX_STATEMENT_LENGTH}}(?=\s|$)|[^]{${MAX_STATEMENT_LENGTH}}`;
const LABEL_HINT = /\D:|[物品【〈《≪<[〔]|もの|用意|持参/;
const ROW_DATE = compilePattern('g')`
  (?<![\d月~(]|[)\d][・、,.]|から)(?:\d{1,2}月)?\d{1,2}日\(${JAPANESE_WEEKDAY}\)(?![にはのかまよでをもとがへ、)])
  |(?<=^|\s)\d{1,2}\s${JAPANESE_WEEKDAY}(?=\s|$)`;
const TRAILING_DATE = compilePattern()`\(${JAPANESE_WEEKDAY}\)[^ぁ-ヺ一-鿿]*$`;
const MIN_RUN_ON_ROW_COUNT = 3;
const MIN_RUN_ON_LENGTH = 24;

function splitAtIndexes(text, starts) {
  return [0, ...starts]
    .map((start, index) => text.slice(start, starts[index]).trim())
    .filter(Boolean);
}

/** A web page's table may arrive as one line: "2日(水)健診 4日(金)遠足8日(火)誕生会". */
function splitRunOnRows(text) {
  if (text.length < MIN_RUN_ON_LENGTH) return text;
  const starts = findMatches(ROW_DATE, text).map(({ index }) => index);
  return starts.length < MIN_RUN_ON_ROW_COUNT || TRAILING_DATE.test(text)
    ? text
    : splitAtIndexes(text, starts);
}

function splitLongText(text) {
  return text.length > MAX_STATEMENT_LENGTH
    ? text
        .match(STATEMENT_CHUNK)
        .map((chunk) => chunk.trim())
        .filter(Boolean)
    : text;
}

function startsOwnLabel(text, start, previousStart) {
  const label = parseLabel(text.slice(start));
  // "Field Trip:" and "Story Time:" are names, although "Trip:" and "Time:" are labels.
  const endsName =
    /^(?:[^\d:]|\d(?= [A-Z]))*[a-z] $/i.test(text.slice(previousStart, start)) &&
    !/^(?:when|where|date)$/i.test(label?.name);
  if (endsName && label?.role !== 'supplies') return false;
  // "What to bring:" must not split again before "bring:".
  const enclosingLabel = parseLabel(splitMarker(text.slice(previousStart)).body);
  return (
    splitMarker(text.slice(previousStart, start)).body !== '' &&
    enclosingLabel?.value.length !== label?.value.length
  );
}

function splitAtLabels(text) {
  if (!LABEL_HINT.test(text)) return text;
  const starts = findMatches(INLINE_LABEL_BOUNDARY, text)
    .map((match) => match.index + 1)
    .filter((start, index, all) => startsOwnLabel(text, start, all[index - 1] ?? 0));
  return splitAtIndexes(text, starts);
}

/** "5月20日の持ち物:水筒" is a date and then its label. */
function splitDatedLabel(text) {
  const subject =
    /\d.*(?:物|もの)/.test(text) && parseNamedSuppliesLabel(splitMarker(text).body)?.subject;
  if (!subject || findDateGroups(subject).length === 0) return text;
  const end = text.indexOf(subject) + subject.length;
  const labelText = text.slice(end).replace(/^[のにで\s]+/, '');
  return parseLabel(labelText) ? [text.slice(0, end), labelText] : text;
}

// Each splitter returns its parts, or the text itself if it finds nothing to split.
const SPLITTERS = [splitRunOnRows, splitLongText, splitAtLabels, splitDatedLabel];

/** Splits a paragraph into its sentences, rows and labelled values. */
export function splitParagraph(text) {
  const sentences = splitOutsideBrackets(text, SENTENCE_BOUNDARY);
  if (text.length < MIN_RUN_ON_LENGTH && !LABEL_HINT.test(text)) return sentences;
  return SPLITTERS.reduce((parts, split) => flatMap(parts, split), sentences);
}
