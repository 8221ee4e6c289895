// Tables in which the days run from top to bottom.
import { parseMonthHeading } from '../dates/monthHeading';
import { parseWeekdayCell } from '../dates/names';
import { flatMap } from '../flatMap';
import { getHeaderRole } from '../text/labels';
import { findDateColumns } from './dateColumns';
import {
  assignLinesToAnchors,
  compareByCenterY,
  findNearest,
  getBoundingBox,
  getCenterX,
  getCenterY,
  getHeight,
  getMedian,
  groupIntoColumns,
  groupIntoRows,
  isOnSameRow,
  overlapsHorizontally,
} from './geometry';
import { assignColumnRoles } from './tableColumns';
import { createHeaderRow, createImpliedLine, createTableRows } from './tableRow';

const MAX_HEADER_DISTANCE_RATIO = 4;
const MAX_LINE_PITCH_RATIO = 1.45;

function findHeaderLines(dateColumn, lines, lineHeight) {
  const linesAbove = lines.filter(
    (line) =>
      getCenterY(line) < dateColumn.top &&
      dateColumn.top - line.bottom < MAX_HEADER_DISTANCE_RATIO * lineHeight,
  );
  const isHeaderRow = (row) =>
    row.filter(({ text }) => getHeaderRole(text) && !parseMonthHeading(text)).length >=
    Math.max(2, row.length / 2);
  return groupIntoRows(linesAbove).findLast(isHeaderRow) ?? [];
}

/** Returns the lines level with the date column, and those that continue its last row's cells. */
function findBodyLines(dateColumn, lines, headerLines, lineHeight) {
  const top = headerLines[0]?.bottom ?? dateColumn.top - 0.3 * lineHeight;
  const bodyLines = [];
  for (const line of lines) {
    const y = getCenterY(line);
    if (y <= top) continue;
    if (y > dateColumn.bottom + MAX_HEADER_DISTANCE_RATIO * lineHeight) break;
    const lineAbove =
      y > dateColumn.bottom + 0.3 * lineHeight &&
      bodyLines.findLast((other) => overlapsHorizontally(other, line));
    const spansColumns =
      overlapsHorizontally(line, dateColumn) && line.right > dateColumn.right + lineHeight;
    const continuesCell =
      lineAbove && !spansColumns && y - getCenterY(lineAbove) < MAX_LINE_PITCH_RATIO * lineHeight;
    if (lineAbove === false || continuesCell) bodyLines.push(line);
  }
  return bodyLines;
}

/** A month cell spans its rows, so each run of ascending days takes the month printed beside it. */
function assignMonths(monthLines, anchors) {
  const runs = [];
  anchors.forEach((anchor, index) => {
    if (index === 0 || anchor.dateCell?.day < anchors[index - 1].dateCell?.day) runs.push([]);
    runs.at(-1).push(anchor);
  });
  return flatMap(runs, (run) => {
    const { top, bottom } = getBoundingBox(run);
    const runMonths = monthLines
      .filter((line) => line.bottom > top && line.top < bottom)
      .sort(compareByCenterY);
    return run.map((anchor) => {
      const monthLine = runMonths.findLast((line) => line.top < getCenterY(anchor)) ?? runMonths[0];
      return monthLine
        ? [createImpliedLine(/^\d+$/.test(monthLine.text) ? `${monthLine.text}月` : monthLine.text)]
        : [];
    });
  });
}

/** A weekday cell with no day beside it marks a row whose number OCR missed. */
function listRowAnchors({ anchors }, columns) {
  const weekdayLines = columns.find(({ role }) => role === 'weekday')?.items ?? [];
  const orphans = weekdayLines.filter(
    (line) =>
      parseWeekdayCell(line.text) !== null &&
      !isOnSameRow(
        line,
        findNearest(anchors, (anchor) => Math.abs(anchor.top - line.top)),
      ),
  );
  return [...anchors, ...orphans].sort(compareByCenterY);
}

function readTable(dateColumn, lines, otherAnchors) {
  const lineHeight = getMedian(dateColumn.anchors.map(getHeight));
  const headerLines = findHeaderLines(dateColumn, lines, lineHeight);
  const hasDateHeader = headerLines.some((line) => overlapsHorizontally(line, dateColumn));
  if (dateColumn.anchors.length === 1 && !hasDateHeader) return null;
  const anchorSet = new Set(dateColumn.anchors);
  const bodyLines = findBodyLines(dateColumn, lines, headerLines, lineHeight).filter(
    (line) => !anchorSet.has(line),
  );
  const isInDateColumn = (line) =>
    overlapsHorizontally(line, dateColumn) && getCenterX(line) < dateColumn.right;
  const sideColumns = groupIntoColumns(
    bodyLines.filter((line) => !isInDateColumn(line)),
    0,
  );
  const columns = assignColumnRoles({
    dateColumn,
    sideColumns,
    headerLines,
    otherAnchors,
    lineHeight,
  });
  if (columns.length === 0) return null;

  const anchors = listRowAnchors(dateColumn, columns);
  columns.push({
    role: 'date',
    left: dateColumn.left,
    items: [...dateColumn.anchors, ...bodyLines.filter(isInDateColumn)],
  });
  columns.sort((first, second) => first.left - second.left);
  const cellsByColumn = columns.map(({ role, items }) =>
    (role === 'month' ? assignMonths : assignLinesToAnchors)(items, anchors),
  );
  const rows = flatMap(anchors, (_, rowIndex) =>
    createTableRows(
      columns.map(({ role }, columnIndex) => ({
        role,
        lines: cellsByColumn[columnIndex][rowIndex],
      })),
    ),
  );
  const bounds = getBoundingBox(flatMap(columns, ({ items }) => items));
  const ownHeaders = headerLines.filter(
    (line) => overlapsHorizontally(line, bounds) || columns.some(({ header }) => header === line),
  );
  const tableLines = [...ownHeaders, ...flatMap(columns, ({ items }) => items)];
  return {
    ...getBoundingBox(tableLines),
    rows: [createHeaderRow(ownHeaders), ...rows],
    lines: tableLines,
  };
}

/** Returns `{ tables, remainingLines }`. A table is a box with `rows`, one for each date. */
export function extractRowTables(lines) {
  let remainingLines = [...lines].sort(compareByCenterY);
  const usedLines = new Set();
  const tables = [];
  const isBare = ({ anchors }) => anchors.every(({ dateCell }) => dateCell.isBare);
  const dateColumns = findDateColumns(lines);
  // Printed dates go first, so that a column of week numbers beside them is not read as days.
  for (const dateColumn of [
    ...dateColumns.filter((column) => !isBare(column)),
    ...dateColumns.filter(isBare),
  ]) {
    if (usedLines.has(dateColumn.anchors[0])) continue;
    const otherAnchors = new Set(
      flatMap(
        dateColumns.filter(
          (column) => column !== dateColumn && (isBare(dateColumn) || !isBare(column)),
        ),
        ({ anchors }) => anchors,
      ),
    );
    const table = readTable(dateColumn, remainingLines, otherAnchors);
    if (!table) continue;
    tables.push(table);
    table.lines.forEach((line) => usedLines.add(line));
    remainingLines = remainingLines.filter((line) => !usedLines.has(line));
  }
  return { tables, remainingLines };
}
