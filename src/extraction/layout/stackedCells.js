// Text copied from a PDF or a web page often lists a table one cell a line, by row or by column.
import { parseWeekdayCell } from '../dates/names';
import { getHeaderRole, isBareLabel } from '../text/labels';
import { normalizeText } from '../text/normalizeText';
import { JAPANESE } from '../text/patterns';
import { isSentence } from '../text/sentences';
import { EVENT_NAME } from '../vocabulary';
import { markDateCells } from './dateCells';

const MIN_COLUMN_LENGTH = 3;
const MIN_VERTICAL_TEXT_LENGTH = 6;
const SINGLE_CHARACTER = new RegExp(`^[${JAPANESE}、。「」()]$`);

const isDate = (row) => Boolean(row?.dateCell?.isAlone);
const isWeekday = (row) => Boolean(row) && parseWeekdayCell(row.text) !== null;
const startsWithWeekday = (row) => isWeekday(row) || /^\(?[日月火水木金土]\)?\s/.test(row.text);
const isMonth = (row) => /^\d{1,2}月$/.test(row?.text);
const isLabel = (row) => isBareLabel(row.text);
const isTitle = (row) =>
  Boolean(row?.text) &&
  !row.dateCell &&
  !row.isTableRow &&
  !isSentence(row.text) &&
  (!getHeaderRole(row.text) || EVENT_NAME.test(row.text)) &&
  !isWeekday(row);

function joinRows(rows, separator) {
  const text = normalizeText(rows.map((row) => row.text).join(separator));
  const printedText = rows.map((row) => row.printedText).join(separator && ' ');
  return markDateCells([
    { text, printedText, frame: null, followsBlankLine: rows[0].followsBlankLine },
  ])[0];
}

function countRun(rows, start, predicate) {
  let end = start;
  while (end < rows.length && predicate(rows[end])) end += 1;
  return end - start;
}

/** A column of `count` cells from `start`, after its header if it has one. Returns its start or -1. */
function findColumn(rows, start, count, predicate, allowsLonger) {
  const first =
    start +
    Number(
      Boolean(rows[start]?.text && getHeaderRole(rows[start].text) && !predicate(rows[start])),
    );
  const length = countRun(rows.slice(first, first + 2 * count + 1), 0, predicate);
  return length === count || (allowsLonger && length > count) ? first : -1;
}

/** Pairs a run of key cells at `start` with the run of as many value cells that follows it. */
function zipColumns(rows, start, { isKey, isValue, separator, isValueFirst, allowsLonger }) {
  if (!isKey(rows[start]) || (start > 0 && isKey(rows[start - 1]))) return;
  const count = countRun(rows, start, isKey);
  const first =
    count >= MIN_COLUMN_LENGTH
      ? findColumn(
          rows,
          start + count,
          count,
          isValue,
          allowsLonger?.(rows.slice(start + count, start + 2 * count)),
        )
      : -1;
  if (first < 0) return;
  const zipped = rows
    .slice(start, start + count)
    .map((row, index) =>
      joinRows(isValueFirst ? [rows[first + index], row] : [row, rows[first + index]], separator),
    );
  rows.splice(start, first + count - start, ...zipped);
}

const namesEvents = (rows) =>
  rows.filter(({ text }) => EVENT_NAME.test(text)).length > rows.length / 2;
const isEventTitle = (row) => !row.dateCell && EVENT_NAME.test(row.text) && isTitle(row);

const COLUMN_PAIRS = [
  { isKey: isMonth, isValue: (row) => Boolean(row.dateCell), separator: ' ' },
  { isKey: isDate, isValue: startsWithWeekday, separator: ' ' },
  { isKey: startsWithWeekday, isValue: isDate, separator: ' ', isValueFirst: true },
  {
    isKey: (row) => isDate(row) && !row.dateCell.isBare,
    isValue: isTitle,
    separator: '\t',
    allowsLonger: namesEvents,
  },
  { isKey: isEventTitle, isValue: (row) => isDate(row) && !row.dateCell.isBare, separator: '\t' },
  {
    isKey: isLabel,
    isValue: (row) => !isLabel(row) && !row.isTableRow,
    separator: ' ',
    allowsLonger: (rows) => rows.some(({ dateCell }) => dateCell),
  },
];

/** Joins a day with the weekday in the next line, and vertical text that has one character a line. */
function joinFragments(rows, index) {
  const [row, next] = [rows[index], rows[index + 1]];
  const isDayAndWeekday = isDate(row) && isWeekday(next) && !/[(a-z]|\d [^\d]$/.test(row.text);
  const isWeekdayAndDay =
    isWeekday(row) && row.text.length > 1 && isDate(next) && /^\d/.test(next.text);
  if (isDayAndWeekday || isWeekdayAndDay) rows.splice(index, 2, joinRows([row, next], ' '));
  if (SINGLE_CHARACTER.test(rows[index - 1]?.text)) return;
  const count = countRun(rows, index, (other) => SINGLE_CHARACTER.test(other.text));
  if (count >= MIN_VERTICAL_TEXT_LENGTH && !rows.slice(index, index + count).every(isWeekday)) {
    rows.splice(index, count, joinRows(rows.slice(index, index + count), ''));
  }
}

/** Rejoins the cells of each table row in `stackedRows`, which have no geometry. */
export function joinStackedCells(stackedRows) {
  const rows = [...stackedRows];
  for (let index = 0; index < rows.length; index += 1) {
    if (rows[index].isTableRow) continue;
    for (const pair of COLUMN_PAIRS) zipColumns(rows, index, pair);
    joinFragments(rows, index);
  }
  return rows;
}
