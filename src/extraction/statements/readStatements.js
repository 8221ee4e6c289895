import { flatMap } from '../flatMap';
import { findDateGroups } from '../dates/findDateGroups';
import { JAPANESE_WEEKDAY } from '../dates/names';
import { uniteFrames } from '../layout/geometry';
import { splitOutsideBrackets } from '../text/brackets';
import {
  INLINE_LABEL_BOUNDARY,
  parseLabel,
  parseNamedSuppliesLabel,
  splitMarker,
} from '../text/labels';
import { compilePattern, findMatches } from '../text/patterns';
import { isSentence, isTerminatedSentence, SENTENCE_BOUNDARY } from '../text/sentences';

// Bounds the work on one statement. No real sentence or row is this long.
const MAX_STATEMENT_LENGTH = 400;
const LABEL_HINT = /\D:|[物品【〈《≪<[〔]|もの/;
const ROW_DATE = compilePattern('g')`
  (?<![\d月~(]|[)\d][・、,.]|から)(?:\d{1,2}月)?\d{1,2}日\(${JAPANESE_WEEKDAY}\)(?![にはのかまよでをもとがへ、)])
  |(?<=^|\s)\d{1,2}\s${JAPANESE_WEEKDAY}(?=\s|$)`;
const MIN_RUN_ON_ROW_COUNT = 3;
const MIN_RUN_ON_LENGTH = 24;
const STATEMENT_CHUNK = new RegExp(
  `[^]{1,${MAX_STATEMENT_LENGTH}}(?=\\s|$)|[^]{${MAX_STATEMENT_LENGTH}}`,
  'g',
);

/**
 * A sentence, a schedule row, a heading, or a label with its value.
 *
 * @typedef {object} Statement
 * @property {number} index Position on the page.
 * @property {string} text Without its marker and label.
 * @property {string} marker Its bullet or item number, or ''.
 * @property {?object} label `{ role, name, subject }`.
 * @property {boolean} isSentence
 * @property {boolean} startsParagraph
 * @property {object[]} dateGroups
 * @property {?object} monthHeading The month that it announces. This and the rest are set by refiners.
 * @property {boolean} isMasthead
 * @property {boolean} isHeading
 * @property {boolean} isListItem It continues the list of a supplies label.
 * @property {boolean} isTaken It is the title of the date in the line above.
 * @property {?object} section
 */

function splitAtLabels(text) {
  const starts = findMatches(INLINE_LABEL_BOUNDARY, text)
    .map((match) => match.index + 1)
    // "What to bring:" must not split again before "bring:".
    .filter((start, index, all) => {
      const previous = splitMarker(text.slice(all[index - 1] ?? 0, start)).body;
      return (
        previous !== '' &&
        parseLabel(splitMarker(text.slice(all[index - 1] ?? 0)).body)?.value.length !==
          parseLabel(text.slice(start))?.value.length
      );
    });
  return [0, ...starts].map((start, index) => text.slice(start, starts[index]).trim());
}

/** "5月20日の持ち物:水筒" is a date and then its label. */
function splitDatedLabel(text) {
  const subject = /\d/.test(text) && readLabel(splitMarker(text).body)?.subject;
  if (!subject || findDateGroups(subject).length === 0) return [text];
  const end = text.indexOf(subject) + subject.length;
  const labelText = text.slice(end).replace(/^[のにで\s]+/, '');
  return parseLabel(labelText) ? [text.slice(0, end), labelText] : [text];
}

/** A web page's table may arrive as one line: "2日(水)健診 4日(金)遠足8日(火)誕生会". */
function splitRunOnRows(text) {
  const starts =
    text.length > MIN_RUN_ON_LENGTH ? findMatches(ROW_DATE, text).map(({ index }) => index) : [];
  if (starts.length < MIN_RUN_ON_ROW_COUNT || /\([日月火水木金土]\)[^ぁ-ヺ一-鿿]*$/.test(text))
    return [text];
  return [0, ...starts]
    .map((start, index) => text.slice(start, starts[index]).trim())
    .filter(Boolean);
}

function splitSentence(text) {
  if (text.length > MAX_STATEMENT_LENGTH)
    return flatMap(text.match(STATEMENT_CHUNK), (chunk) => splitSentence(chunk.trim()));
  if (!LABEL_HINT.test(text)) return text || [];
  return flatMap(splitAtLabels(text), splitDatedLabel).filter(Boolean);
}

function splitParagraph(text) {
  return flatMap(
    flatMap(splitOutsideBrackets(text, SENTENCE_BOUNDARY), splitRunOnRows),
    splitSentence,
  );
}

function readLabel(body) {
  const label = parseLabel(body);
  if (label) return label;
  const named = /物|もの|bring|pack|list|need/i.test(body) && parseNamedSuppliesLabel(body);
  return named &&
    !isSentence(body.slice(0, body.length - named.value.length)) &&
    !/\b(?:please|should|to|will)$/i.test(named.subject)
    ? { role: 'supplies', name: '', ...named }
    : null;
}

function getFrame({ lines, lineEnds }, start, end) {
  if (lines.length === 1) return lines[0].frame;
  return uniteFrames(
    lines.filter((_, index) => lineEnds[index] > start && (lineEnds[index - 1] ?? 0) < end),
  );
}

/** @returns {Statement[]} */
export function readStatements(paragraphs) {
  const statements = [];
  for (const paragraph of paragraphs) {
    let end = 0;
    for (const part of splitParagraph(paragraph.text)) {
      const start = paragraph.text.indexOf(part, end);
      const startsParagraph = end === 0;
      end = start + part.length;
      const { marker, body } = splitMarker(part);
      const label = readLabel(body);
      const text = (label ? label.value : body).replace(/[.!]{1,5}$(?<=[a-z\d)]{2}[.!]{1,5})/, '');
      const hasFullStop = /[。.!]/.test(paragraph.text.slice(end - 1, end + 1));
      statements.push({
        index: statements.length,
        text,
        marker: paragraph.text[start - 1] === '※' ? '※' : marker,
        label,
        isSentence: isSentence(text) || (hasFullStop && !label && isTerminatedSentence(text)),
        startsParagraph,
        paragraph,
        isTableRow: Boolean(paragraph.lines[0].isTableRow),
        sizeRatio: paragraph.lines[0].sizeRatio ?? 1,
        frame: getFrame(paragraph, start, end),
        dateGroups: findDateGroups(text),
        previous: statements.at(-1),
        next: undefined,
        monthHeading: null,
        isMasthead: false,
        isHeading: false,
        isListItem: false,
        isTaken: false,
        section: null,
      });
    }
  }
  for (const statement of statements) statement.next = statements[statement.index + 1];
  return statements;
}
