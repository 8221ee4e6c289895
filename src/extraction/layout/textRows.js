// Text without frames: one row a line, with tables rebuilt from tabs, bars or wide spaces.
import { flatMap } from '../flatMap';
import { getHeaderRole } from '../text/labels';
import { normalizeText } from '../text/normalizeText';
import { findTimes } from '../times/findTimes';
import { END_WORD } from '../vocabulary';
import { markDateCells } from './dateCells';
import { joinStackedCells } from './stackedCells';
import { createHeaderRow, createTableRows } from './tableRow';

// Only a delimiter keeps empty cells. A delimiter inside quotes is text.
const DELIMITERS = [/\t|[|｜│]/, /;(?=(?:[^"]*"[^"]*")*[^"]*$)/, /,(?=(?:[^"]*"[^"]*")*[^"]*$)/];
const SPACE_SEPARATORS = [/[ \u00A0]{2,}|\u3000+/, /\s+/];
const MAX_TABLE_LINE_LENGTH = 400;
const RULE_LINE = /^[\s|:=_─━-]*$/;
const MIN_DAY_COLUMN_COUNT = 3;

function createLine(printedText) {
  return { text: normalizeText(printedText), printedText: printedText.trim(), frame: null };
}

function splitCells(rawText, separator) {
  if (!DELIMITERS.includes(separator)) return rawText.trim().split(separator);
  return rawText
    .replace(/^\s*\||\|\s*$/g, '')
    .split(separator)
    .map((text) => text.replace(/^\s*"(.*)"\s*$/, '$1'));
}

function createCells(texts) {
  return markDateCells(texts.map(createLine));
}

function readHeader(rawText) {
  if (rawText.length > 120 || /[。:：]/.test(rawText)) return null;
  for (const separator of [...DELIMITERS, ...SPACE_SEPARATORS]) {
    const texts = splitCells(rawText, separator);
    if (texts.length < 2 || texts.length > 12) continue;
    const cells = createCells(texts);
    const dayCells = cells.filter(({ dateCell }) => dateCell?.isAlone && !dateCell.isBare);
    if (
      dayCells.length >= MIN_DAY_COLUMN_COUNT &&
      dayCells.length >= cells.length - 1 &&
      !rawText.includes(',')
    )
      return { separator, dayCells };
    const roles = cells.map(({ text }) => getHeaderRole(text));
    const hasValue =
      cells.some(({ text }) => /\d\D*\d/.test(text) && !getHeaderRole(text)) ||
      /^\d/.test(cells[0].text);
    if (
      !hasValue &&
      roles.includes('date') &&
      roles.filter(Boolean).length >= Math.max(2, roles.length - 1)
    ) {
      return {
        separator,
        cells,
        roles: roles.map((role) => role ?? (roles.includes('title') ? 'notes' : 'title')),
      };
    }
  }
  return null;
}

function toCell(role, line) {
  return { role, lines: line?.text ? [line] : [] };
}

/** Returns one row for each date of a table line, or null if its cells do not fit the header. */
function readTableLine(rawText, { roles, separator, cells: headerCells }) {
  if (rawText.length > MAX_TABLE_LINE_LENGTH) return null;
  // Between spaces an empty cell leaves no trace, so only a complete row can be aligned.
  const texts = [separator, ...SPACE_SEPARATORS]
    .map((candidate) => splitCells(rawText, candidate))
    .find(
      ({ length }, index) =>
        length === roles.length || (index === 0 && DELIMITERS.includes(separator) && length > 1),
    );
  if (!texts) return null;
  const lines = createCells(texts);
  // Split at spaces, a time may have slipped out of the date's cell into the next column.
  const isShifted = (line, index) =>
    roles[index] === 'other' &&
    findTimes(line.text).length > 0 &&
    !END_WORD.test(headerCells[index].text);
  if (lines.some(isShifted)) return null;
  const starts = flatMap(roles, (role, index) =>
    index === 0 || (role === roles[0] && role === 'date') ? [index] : [],
  );
  const rows = starts.map((start, index) =>
    roles
      .slice(start, starts[index + 1])
      .map((role, offset) => toCell(role, lines[start + offset])),
  );
  const hasDate = (cells) =>
    cells.some(({ role, lines: [line] }) => role === 'date' && line?.dateCell);
  const hasTitle = (cells) =>
    cells.every(({ role, lines: [line] }) => role !== 'weekday' || !line || line.text.length <= 9);
  return hasDate(rows[0]) && hasTitle(rows[0]) ? flatMap(rows, createTableRows) : null;
}

/** Reads the labelled rows below a row of dates. Returns `{ rows, lineCount }`. */
function readTimetable(rawTexts, { dayCells, separator }) {
  const cellsByDay = dayCells.map((line) => [toCell('date', line)]);
  let lineCount = 0;
  for (const rawText of rawTexts) {
    const lines = splitCells(rawText, separator).map(createLine);
    if (lines.length < 2 || (!DELIMITERS.includes(separator) && /。|\. /.test(rawText))) break;
    lineCount += 1;
    const role = getHeaderRole(lines[0].text);
    const isComplete = DELIMITERS.includes(separator) || lines.length === dayCells.length + 1;
    if (isComplete && role !== 'date')
      cellsByDay.forEach((cells, index) => cells.push(toCell(role, lines[index + 1])));
  }
  return { rows: flatMap(cellsByDay, createTableRows), lineCount };
}

export function readTextRows(text) {
  const rawTexts = text.split(/\r\n|[\n\r\u2028\u2029]/);
  const rows = [];
  let header = null;
  for (let index = 0; index < rawTexts.length; index += 1) {
    const rawText = rawTexts[index];
    if (RULE_LINE.test(rawText)) continue;
    const newHeader = readHeader(rawText);
    if (newHeader?.dayCells) {
      const timetable = readTimetable(rawTexts.slice(index + 1, index + 30), newHeader);
      rows.push(...timetable.rows);
      index += timetable.lineCount;
    } else if (newHeader) {
      header = newHeader;
      rows.push(createHeaderRow(header.cells));
    } else {
      const followsBlankLine = index > 0 && rawTexts[index - 1].trim() === '';
      rows.push(
        ...((header && readTableLine(rawText, header)) ??
          markDateCells([{ ...createLine(rawText), followsBlankLine }])),
      );
    }
  }
  return joinStackedCells(rows);
}
