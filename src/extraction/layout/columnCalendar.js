// Month grids and weekly timetables: tables in which the days run from left to right.
import { parseWeekdayCell } from '../dates/names';
import { getHeaderRole } from '../text/labels';
import { EVENT_NAME } from '../vocabulary';
import { WEEKDAYS } from '../vocabulary/ja/grammar';
import {
  assignLinesToAnchors,
  findNearest,
  getBoundingBox,
  getCenterX,
  getHeight,
  getMedian,
  getWidth,
  groupIntoRows,
} from './geometry';
import { createHeaderRow, createImpliedLine, createTableRow } from './tableRow';

const MIN_DAY_COLUMN_COUNT = 4;
const MAX_CELL_WIDTH_RATIO = 1.15;
const MAX_ROW_GAP_RATIO = 3.5;

const isWeekdayLine = (line) => parseWeekdayCell(line.text) !== null;

function findDayHeaders(row) {
  if (row.length < MIN_DAY_COLUMN_COUNT) return null;
  const dateLines = row.filter(({ dateCell }) => dateCell?.isAlone && !dateCell.isBare);
  if (dateLines.length >= MIN_DAY_COLUMN_COUNT) return dateLines;
  const weekdayLines = row.filter(isWeekdayLine);
  const weekdayCount = new Set(weekdayLines.map(({ text }) => text)).size;
  return weekdayCount >= MIN_DAY_COLUMN_COUNT && weekdayCount === weekdayLines.length
    ? weekdayLines
    : null;
}

function createGrid(headers) {
  const centers = headers.map(getCenterX);
  const pitch = getMedian(centers.slice(1).map((center, index) => center - centers[index]));
  const columnCount = Math.round((centers.at(-1) - centers[0]) / pitch) + 1;
  const getColumnIndex = (line) => {
    const nearest = findNearest(headers, (header) =>
      Math.abs(getCenterX(header) - getCenterX(line)),
    );
    return (
      Math.round((getCenterX(nearest) - centers[0]) / pitch) +
      Math.round((getCenterX(line) - getCenterX(nearest)) / pitch)
    );
  };
  return { headers, pitch, columnCount, getColumnIndex };
}

/** Whether `row` is the heading of the text in `nextRow`, rather than the table's last row. */
function isHeadingOf(row, previousRow, nextRow) {
  if (!previousRow || row.some(({ dateCell }) => dateCell)) return false;
  return nextRow[0].top - row[0].bottom < row[0].top - previousRow[0].bottom;
}

/** Returns the rows below the header, up to the first that does not fit the columns. */
function takeBodyRows(rows, grid) {
  const bodyRows = [];
  let bottom = grid.headers[0].bottom;
  for (const row of rows) {
    const lines = row.filter(
      (line) => grid.getColumnIndex(line) >= -1 && grid.getColumnIndex(line) < grid.columnCount,
    );
    if (lines.length === 0) continue;
    const isDayRow = lines.some(({ dateCell }) => dateCell?.isAlone);
    const isFar = lines[0].top - bottom > MAX_ROW_GAP_RATIO * getHeight(lines[0]);
    const isTooWide = lines.some((line) => getWidth(line) > MAX_CELL_WIDTH_RATIO * grid.pitch);
    if (isTooWide && isHeadingOf(bodyRows.at(-1), bodyRows.at(-2), lines)) bodyRows.pop();
    if (
      isTooWide ||
      (isFar && !isDayRow) ||
      (lines.filter(isWeekdayLine).length >= MIN_DAY_COLUMN_COUNT && bodyRows.length > 0)
    )
      break;
    bodyRows.push(lines);
    bottom = lines[0].bottom;
  }
  return bodyRows;
}

/** Returns a date line for each column of a week, filling in the numbers that OCR missed. */
function readWeekDates(row, grid, previousWeek) {
  const dateLines = row.filter(
    (line) =>
      line.dateCell &&
      grid.getColumnIndex(line) >= 0 &&
      (line.dateCell.isAlone || line.dateCell.isBare),
  );
  if (dateLines.length === 0) return null;
  const firstDay = getMedian(
    dateLines.map((line) => line.dateCell.day - grid.getColumnIndex(line)),
  );
  const continuesMonth =
    previousWeek &&
    (firstDay - previousWeek.firstDay) % 7 === 0 &&
    firstDay > previousWeek.firstDay;
  if (previousWeek && !continuesMonth && dateLines.length < MIN_DAY_COLUMN_COUNT) return null;
  const dates = Array.from({ length: grid.columnCount }, (_, index) => {
    const line = dateLines.find((dateLine) => grid.getColumnIndex(dateLine) === index);
    return line ?? (firstDay + index >= 1 ? createImpliedLine(String(firstDay + index)) : null);
  });
  return { firstDay, dates, lines: row.filter((line) => !dateLines.includes(line)) };
}

function splitIntoWeeks(bodyRows, grid) {
  const hasDateHeaders = Boolean(grid.headers[0].dateCell);
  const weeks = hasDateHeaders ? [readWeekDates(grid.headers, grid)] : [];
  for (const row of bodyRows) {
    const week =
      hasDateHeaders &&
      row.filter(({ dateCell }) => dateCell?.isAlone).length < MIN_DAY_COLUMN_COUNT
        ? null
        : readWeekDates(row, grid, weeks.at(-1));
    if (week) weeks.push(week);
    else weeks.at(-1)?.lines.push(...row);
  }
  return weeks;
}

/** Joins the wrapped lines of each row label, such as "Special" above "events". */
function readRowLabels(labelLines) {
  const labels = [];
  for (const line of labelLines) {
    const previous = labels.at(-1);
    if (previous && /^[a-z]/.test(line.text))
      Object.assign(previous, { text: `${previous.text} ${line.text}`, bottom: line.bottom });
    else labels.push({ ...line });
  }
  return labels;
}

function readDayCells(lines, labels) {
  if (labels.length < 2)
    return [{ role: 'title', lines: lines.filter((line) => !isWeekdayLine(line)) }];
  return assignLinesToAnchors(lines, labels).map((cellLines, index) => {
    const role = getHeaderRole(labels[index].text);
    const isUnlabelledEvent =
      !role &&
      cellLines.some(({ text }) => EVENT_NAME.test(text)) &&
      !labels.some(({ text }) => getHeaderRole(text) === 'title');
    return {
      role: isUnlabelledEvent ? 'title' : role === 'date' || role === 'weekday' ? null : role,
      lines: cellLines,
    };
  });
}

function createDayRows(week, grid) {
  const getColumnLines = (index) =>
    groupIntoRows(week.lines.filter((line) => grid.getColumnIndex(line) === index)).flat();
  const labels = readRowLabels(getColumnLines(-1));
  return week.dates.flatMap((dateLine, index) => {
    if (!dateLine) return [];
    const header = grid.headers.find((line) => grid.getColumnIndex(line) === index);
    const weekday = header && /^\d+$/.test(dateLine.text) ? parseWeekdayCell(header.text) : null;
    return createTableRow([
      { role: 'date', lines: [dateLine] },
      { role: 'weekday', lines: weekday === null ? [] : [createImpliedLine(WEEKDAYS[weekday])] },
      ...readDayCells(getColumnLines(index), labels),
    ]);
  });
}

/** Returns `{ tables, remainingLines }`. A table is a box with `rows`, one for each day. */
export function extractColumnCalendars(lines) {
  const rows = groupIntoRows(lines);
  const usedLines = new Set();
  const tables = [];
  rows.forEach((row, rowIndex) => {
    const headers = findDayHeaders(row);
    if (!headers || usedLines.has(headers[0])) return;
    const grid = createGrid(headers);
    if (!(grid.pitch > getHeight(headers[0]))) return;
    const bodyRows = takeBodyRows(rows.slice(rowIndex + 1), grid);
    const weeks = splitIntoWeeks(bodyRows, grid);
    if (weeks.length === 0) return;
    const tableLines = [...headers, ...bodyRows.flat()];
    tableLines.forEach((line) => usedLines.add(line));
    const dayRows = weeks.flatMap((week) => createDayRows(week, grid));
    tables.push({
      ...getBoundingBox(tableLines),
      rows: headers[0].dateCell ? dayRows : [createHeaderRow(headers), ...dayRows],
    });
  });
  return { tables, remainingLines: lines.filter((line) => !usedLines.has(line)) };
}
