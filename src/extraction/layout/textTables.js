// Tables in text without frames, whose cells are separated by a delimiter or by spaces.
import { parseWeekdayCell } from '../dates/names';
import { flatMap } from '../flatMap';
import { getHeaderRole } from '../text/labels';
import { normalizeText } from '../text/normalizeText';
import { findTimes } from '../times/findTimes';
import { END_WORD } from '../vocabulary';
import { markDateCells } from './dateCells';
import { createTableRows } from './tableRow';

// Only a delimiter keeps empty cells. A delimiter inside quotes is text.
const DELIMITERS = [/\t|[|｜│]/, /;(?=(?:[^"]*"[^"]*")*[^"]*$)/, /,(?=(?:[^"]*"[^"]*")*[^"]*$)/];
const SPACE_SEPARATORS = [/[ \u00A0]{2,}|\u3000+/, /\s+/];
const SEPARATORS = [...DELIMITERS, ...SPACE_SEPARATORS];
// A header names its date column, or lists at least three dates.
const HEADER_HINT = /^\D*(?:日|いつ|date|day|when)|(?:\d+\D+){2}\d/i;
const MAX_HEADER_LENGTH = 120;
const MAX_TABLE_LINE_LENGTH = 400;
const MAX_COLUMN_COUNT = 12;
const MIN_DAY_COLUMN_COUNT = 3;

export function createTextLine(printedText) {
  return {
    text: normalizeText(printedText),
    printedText: printedText.trim(),
    frame: null,
    dateCell: null,
    followsBlankLine: false,
  };
}

function splitCells(rawText, separator) {
  if (!DELIMITERS.includes(separator)) return rawText.trim().split(separator);
  return rawText
    .replace(/^\s*\||\|\s*$/g, '')
    .split(separator)
    .map((text) => text.replace(/^\s*"(.*)"\s*$/, '$1'));
}

function createCell(role, line) {
  return { role, lines: line?.text ? [line] : [] };
}

function readColumnRoles(cells) {
  if (/^\d/.test(cells[0].text)) return null;
  const roles = cells.map(({ text }) => getHeaderRole(text));
  const unknownCells = cells.filter((_, index) => !roles[index]);
  const isHeader =
    roles.includes('date') &&
    unknownCells.length <= Math.min(1, cells.length - 2) &&
    !unknownCells.some(({ text }) => /\d/.test(text));
  return isHeader
    ? roles.map((role) => role ?? (roles.includes('title') ? 'notes' : 'title'))
    : null;
}

/** Returns `{ separator, cells, roles }` for column headers, `{ separator, dayCells }` for a row of dates, or null. */
export function readHeader(rawText) {
  if (
    rawText.length > MAX_HEADER_LENGTH ||
    /[。:：]/.test(rawText) ||
    !HEADER_HINT.test(rawText.normalize('NFKC'))
  )
    return null;
  for (const separator of SEPARATORS) {
    const texts = splitCells(rawText, separator);
    if (texts.length < 2 || texts.length > MAX_COLUMN_COUNT) continue;
    const cells = markDateCells(texts.map(createTextLine));
    const dayCells = cells.filter(({ dateCell }) => dateCell?.isAlone && !dateCell.isBare);
    const isDateRow = dayCells.length >= Math.max(MIN_DAY_COLUMN_COUNT, cells.length - 1);
    if (isDateRow && !rawText.includes(',')) return { separator, dayCells };
    const roles = readColumnRoles(cells);
    if (roles) return { separator, cells, roles };
  }
  return null;
}

/** Between spaces an empty cell leaves no trace, so only a complete row can be aligned. */
function splitIntoColumns(rawText, { roles, separator }) {
  const texts = splitCells(rawText, separator);
  if (texts.length > 1 && DELIMITERS.includes(separator)) return texts;
  return [separator, ...SPACE_SEPARATORS]
    .map((other) => splitCells(rawText, other))
    .find(({ length }) => length === roles.length);
}

function fitsColumn({ text }, role, headerText) {
  if (role === 'weekday') return text === '' || parseWeekdayCell(text) !== null;
  // Split at spaces, a time may have slipped out of the date's cell into the next column.
  return role !== 'other' || END_WORD.test(headerText) || findTimes(text).length === 0;
}

/** Returns the rows of one line of a table, or null if its cells do not fit the header. */
export function readTableLine(rawText, header) {
  const { roles, cells: headerCells } = header;
  const texts = rawText.length <= MAX_TABLE_LINE_LENGTH && splitIntoColumns(rawText, header);
  if (!texts) return null;
  const lines = markDateCells(texts.map(createTextLine));
  const fitsHeader = lines.every((line, index) =>
    fitsColumn(line, roles[index], headerCells[index]?.text),
  );
  if (!fitsHeader || !lines[roles.indexOf('date')]?.dateCell) return null;
  // Two half-month tables side by side repeat their first column.
  const tables = [];
  roles.forEach((role, index) => {
    if (index === 0 || (role === 'date' && roles[0] === 'date')) tables.push([]);
    tables.at(-1).push(createCell(role, lines[index]));
  });
  return flatMap(tables, createTableRows);
}

/** Reads the labelled rows below a row of dates. Returns `{ rows, lineCount }`. */
export function readTimetable(rawTexts, { dayCells, separator }) {
  const isDelimited = DELIMITERS.includes(separator);
  const cellsByDay = dayCells.map((line) => [createCell('date', line)]);
  let lineCount = 0;
  for (const rawText of rawTexts) {
    const lines = splitCells(rawText, separator).map(createTextLine);
    if (lines.length < 2 || (!isDelimited && /。|\. /.test(rawText))) break;
    lineCount += 1;
    const role = getHeaderRole(lines[0].text);
    if (role === 'date' || !(isDelimited || lines.length === dayCells.length + 1)) continue;
    cellsByDay.forEach((cells, index) => cells.push(createCell(role, lines[index + 1])));
  }
  return { rows: flatMap(cellsByDay, createTableRows), lineCount };
}
