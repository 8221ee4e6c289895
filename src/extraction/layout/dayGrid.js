// The columns and extent of a table in which the days run from left to right.
import { parseWeekdayCell } from '../dates/names';
import { findNearest, getCenterX, getHeight, getMedian, getWidth } from './geometry';

export const MIN_DAY_COLUMN_COUNT = 4;
/** The column to the left of the first day, which holds a timetable's row labels. */
export const LABEL_COLUMN_INDEX = -1;

const DAYS_PER_WEEK = 7;
const MAX_ROW_LENGTH = 40;
const MAX_CELL_WIDTH_RATIO = 1.15;
const MAX_ROW_GAP_RATIO = 3.5;

export const isWeekdayLine = (line) => parseWeekdayCell(line.text) !== null;
export const isDateLine = (line) => Boolean(line.dateCell?.isAlone);

function findWeekdayHeaders(row) {
  const lines = row.filter(isWeekdayLine);
  const isComplete = new Set(lines.map(({ text }) => text)).size === lines.length;
  return isComplete && lines.length >= MIN_DAY_COLUMN_COUNT ? lines : null;
}

/** Returns the lines of `row` that head day columns: dates, weekdays, or numbers above weekdays. */
export function findDayHeaders(row, nextRow = []) {
  if (row.length < MIN_DAY_COLUMN_COUNT || row.length > MAX_ROW_LENGTH) return null;
  const acceptsNumbers = findWeekdayHeaders(nextRow)?.every(({ text }) => !/\d/.test(text));
  const dateLines = row.filter(
    (line) => isDateLine(line) && (acceptsNumbers || !line.dateCell.isBare),
  );
  return dateLines.length >= MIN_DAY_COLUMN_COUNT ? dateLines : findWeekdayHeaders(row);
}

/** OCR often misses a lone 日 or 土, so day numbers beyond the headers add their column. */
function countMissedColumns(rows, getIndex, columnCount) {
  const indexes = rows.flat().filter(isDateLine).map(getIndex);
  const hasColumn = (index) => indexes.filter((other) => other === index).length >= 2;
  const before = Number(
    columnCount < DAYS_PER_WEEK && hasColumn(-1) && indexes.length > 2 * DAYS_PER_WEEK,
  );
  return { before, after: Number(columnCount + before < DAYS_PER_WEEK && hasColumn(columnCount)) };
}

/** Returns null if the headers are too close together to be columns. */
export function createDayGrid(headers, rowsBelow) {
  const centers = headers.map(getCenterX);
  const pitch = getMedian(centers.slice(1).map((center, index) => center - centers[index]));
  if (!(pitch > getHeight(headers[0]))) return null;
  const getIndex = (line) => {
    const x = getCenterX(line);
    const nearest = findNearest(centers, (center) => Math.abs(center - x));
    return Math.round((nearest - centers[0]) / pitch) + Math.round((x - nearest) / pitch);
  };
  const headerSpan = getIndex(headers.at(-1)) + 1;
  const { before, after } = countMissedColumns(rowsBelow, getIndex, headerSpan);
  const columnCount = before + headerSpan + after;
  // Row labels may be further left than one column's width.
  const getColumnIndex = (line) => {
    const index = getIndex(line) + before;
    return index === LABEL_COLUMN_INDEX - 1 && getWidth(line) < pitch ? LABEL_COLUMN_INDEX : index;
  };
  return columnCount <= 2 * DAYS_PER_WEEK ? { headers, pitch, columnCount, getColumnIndex } : null;
}

/** Whether `row` is the heading of the text in `nextRow`, rather than the table's last row. */
function isHeadingOf(row, previousRow, nextRow) {
  if (!previousRow || row.some(({ dateCell }) => dateCell)) return false;
  return nextRow[0].top - row[0].bottom < row[0].top - previousRow[0].bottom;
}

/** Returns the rows below the headers, up to the first that does not fit the columns. */
export function takeBodyRows(rows, { headers, pitch, columnCount, getColumnIndex }) {
  const bodyRows = [];
  for (const row of rows) {
    const lines = row.filter(
      (line) => getColumnIndex(line) >= LABEL_COLUMN_INDEX && getColumnIndex(line) < columnCount,
    );
    if (lines.length === 0) continue;
    const gap = lines[0].top - (bodyRows.at(-1) ?? headers)[0].bottom;
    if (
      gap > MAX_ROW_GAP_RATIO * getHeight(lines[0]) &&
      !lines.some(isDateLine) &&
      lines.length < MIN_DAY_COLUMN_COUNT
    )
      break;
    const isTooWide =
      lines.some((line) => getWidth(line) > MAX_CELL_WIDTH_RATIO * pitch) &&
      lines.filter(isDateLine).length < 2;
    const startsNextGrid = !headers[0].dateCell && findWeekdayHeaders(lines);
    if (isTooWide || startsNextGrid) {
      if (isHeadingOf(bodyRows.at(-1), bodyRows.at(-2), lines)) bodyRows.pop();
      break;
    }
    bodyRows.push(lines);
  }
  return bodyRows;
}
