// Month grids and weekly timetables: tables in which the days run from left to right.
import { parseWeekdayCell } from '../dates/names';
import { flatMap } from '../flatMap';
import { getHeaderRole } from '../text/labels';
import { EVENT_NAME } from '../vocabulary';
import { WEEKDAYS } from '../vocabulary/ja/grammar';
import {
  createDayGrid,
  findDayHeaders,
  isDateLine,
  isWeekdayLine,
  LABEL_COLUMN_INDEX,
  MIN_DAY_COLUMN_COUNT,
  takeBodyRows,
} from './dayGrid';
import { assignLinesToAnchors, getBoundingBox, getMedian, groupIntoRows } from './geometry';
import { concatenateLines } from './paragraphs';
import { createHeaderRow, createImpliedLine, createTableRows } from './tableRow';

const MAX_DAY = 31;
const DAYS_PER_WEEK = 7;
const MAX_LABEL_LINE_COUNT = 4;
const MAX_GRID_ROW_COUNT = 80;

/** Reads a row of days as a week, filling in the numbers that OCR missed. Returns null for other rows. */
function readWeek(row, grid, previousWeek) {
  const dateLines = row.filter(
    (line) => grid.getColumnIndex(line) >= 0 && (isDateLine(line) || line.dateCell?.isBare),
  );
  if (dateLines.length === 0) return null;
  const getFirstDay = (line) => line.dateCell.day - grid.getColumnIndex(line);
  const firstDay = getMedian(dateLines.map(getFirstDay));
  const dayCount = previousWeek ? firstDay - previousWeek.firstDay : DAYS_PER_WEEK;
  const continuesMonth =
    dayCount > 0 && dayCount % DAYS_PER_WEEK === 0 && !(previousWeek && grid.headers[0].dateCell);
  if (!continuesMonth && dateLines.length < MIN_DAY_COLUMN_COUNT) return null;
  const dates = Array.from({ length: grid.columnCount }, (_, index) => {
    const day = firstDay + index;
    const line = dateLines.find((dateLine) => grid.getColumnIndex(dateLine) === index);
    const isPlausible = day >= 1 && day <= MAX_DAY - 3;
    const isMisread =
      line &&
      isPlausible &&
      line.dateCell.isBare &&
      line.dateCell.isAlone &&
      line.dateCell.day !== day &&
      line.dateCell.day < MAX_DAY - DAYS_PER_WEEK;
    if (isMisread) return { ...line, text: String(day) };
    return line ?? (day >= 1 && day <= MAX_DAY ? createImpliedLine(String(day)) : null);
  });
  return { firstDay, dates, lines: row.filter((line) => !dateLines.includes(line)) };
}

function splitIntoWeeks(bodyRows, grid) {
  const weeks = grid.headers[0].dateCell ? [readWeek(grid.headers, grid)] : [];
  for (const row of bodyRows) {
    const week = readWeek(row, grid, weeks.at(-1));
    if (week) weeks.push(week);
    else weeks.at(-1)?.lines.push(...row);
  }
  if (weeks.length > 0) return weeks;
  // A timetable may print only weekdays, and its week in the heading.
  const findHeader = (_, index) => grid.headers.find((line) => grid.getColumnIndex(line) === index);
  return [{ dates: Array.from({ length: grid.columnCount }, findHeader), lines: bodyRows.flat() }];
}

function joinTexts(lines) {
  return lines.map(({ text }) => text).reduce(concatenateLines);
}

function countLabelLines(labelLines, start) {
  for (let count = MAX_LABEL_LINE_COUNT; count > 1; count -= 1) {
    const lines = labelLines.slice(start, start + count);
    const isWrappedLabel =
      lines.length === count &&
      lines.every(({ text }) => !getHeaderRole(text)) &&
      getHeaderRole(joinTexts(lines));
    if (isWrappedLabel) return count;
  }
  let lineCount = 1;
  while (/^[a-z]/.test(labelLines[start + lineCount]?.text ?? '')) lineCount += 1;
  return lineCount;
}

/** Joins the wrapped lines of each row label, such as "Special" above "events", or 持, ち and 物. */
function readRowLabels(labelLines) {
  const labels = [];
  for (let index = 0; index < labelLines.length;) {
    const lines = labelLines.slice(index, index + countLabelLines(labelLines, index));
    labels.push({ ...getBoundingBox(lines), role: getHeaderRole(joinTexts(lines)) });
    index += lines.length;
  }
  return labels;
}

function getCellRole({ role }, cellLines, labels) {
  if (role === 'date' || role === 'weekday' || role === 'month') return null;
  const hasEventRow = labels.some((label) => label.role === 'title');
  const namesEvent =
    !hasEventRow && role !== 'supplies' && cellLines.some(({ text }) => EVENT_NAME.test(text));
  return namesEvent ? 'title' : role;
}

function readDayCells(lines, labels) {
  if (labels.length < 2) return [{ role: 'title', lines }];
  return assignLinesToAnchors(lines, labels).map((cellLines, index) => ({
    role: getCellRole(labels[index], cellLines, labels),
    lines: cellLines,
  }));
}

function getColumnWeekday(index, week, grid) {
  const line = week.lines.find(
    (other) => isWeekdayLine(other) && grid.getColumnIndex(other) === index,
  );
  if (line) return parseWeekdayCell(line.text);
  const [header] = grid.headers;
  if (header.dateCell) return null;
  return (
    (parseWeekdayCell(header.text) + index - grid.getColumnIndex(header) + DAYS_PER_WEEK) %
    DAYS_PER_WEEK
  );
}

function createDayRows(week, grid) {
  const getColumnLines = (index) =>
    groupIntoRows(week.lines.filter((line) => grid.getColumnIndex(line) === index)).flat();
  const labels = readRowLabels(getColumnLines(LABEL_COLUMN_INDEX));
  return flatMap(week.dates, (dateLine, index) => {
    if (!dateLine) return [];
    const weekday = /^\d+日?$/.test(dateLine.text) ? getColumnWeekday(index, week, grid) : null;
    return createTableRows([
      { role: 'date', lines: [dateLine] },
      { role: 'weekday', lines: weekday === null ? [] : [createImpliedLine(WEEKDAYS[weekday])] },
      ...readDayCells(
        getColumnLines(index).filter((line) => !isWeekdayLine(line)),
        labels,
      ),
    ]);
  });
}

/** Returns `{ tables, remainingLines }`. A table is a box with `rows`, one for each day. */
export function extractColumnCalendars(lines) {
  const rows = groupIntoRows(lines);
  const usedLines = new Set();
  const tables = [];
  rows.forEach((row, rowIndex) => {
    const headers = findDayHeaders(row, rows[rowIndex + 1]);
    if (!headers || usedLines.has(headers[0])) return;
    const rowsBelow = rows.slice(rowIndex + 1, rowIndex + MAX_GRID_ROW_COUNT);
    const grid = createDayGrid(headers, rowsBelow);
    if (!grid) return;
    const bodyRows = takeBodyRows(rowsBelow, grid);
    const cornerLines = row.filter(
      (line) => grid.getColumnIndex(line) === LABEL_COLUMN_INDEX && getHeaderRole(line.text),
    );
    const tableLines = [...cornerLines, ...headers, ...bodyRows.flat()];
    tableLines.forEach((line) => usedLines.add(line));
    const dayRows = flatMap(splitIntoWeeks(bodyRows, grid), (week) => createDayRows(week, grid));
    tables.push({
      ...getBoundingBox(tableLines),
      rows: headers[0].dateCell ? dayRows : [createHeaderRow(headers), ...dayRows],
    });
  });
  return { tables, remainingLines: lines.filter((line) => !usedLines.has(line)) };
}
