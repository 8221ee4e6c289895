import { findDateGroups } from '../dates/findDateGroups';
import { uniteFrames } from '../layout/geometry';
import { parseLabel, parseNamedSuppliesLabel, splitMarker } from '../text/labels';
import { isSentence, isTerminatedSentence } from '../text/sentences';
import { splitParagraph } from './splitParagraph';

const FINAL_STOP = /[.!]{1,5}$(?<=[a-z\d)]{2}[.!]{1,5})/;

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
      const label = parseLabel(body) ?? parseNamedSuppliesLabel(body);
      const text = (label ? label.value : body).replace(FINAL_STOP, '');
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
