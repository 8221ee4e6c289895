import { parseMonthHeading } from '../dates/monthHeading';
import { parseWeekdayCell } from '../dates/names';
import { isSupplyList } from '../supplies/splitSupplyList';
import { getHeaderRole, parseLabel, splitMarker } from '../text/labels';
import { isSentence } from '../text/sentences';
import { findTimes } from '../times/findTimes';
import { AUDIENCE, EVENT_NAME, LESSON, PLACE } from '../vocabulary';
import { findNearest, getCenterX, getCenterY } from './geometry';

const MAX_TITLE_DISTANCE_RATIO = 14;
const MAX_BULLET_DISTANCE_RATIO = 4;
const MAX_MONTH_CELL_LENGTH = 9;

function isMostly(lines, predicate) {
  return lines.filter(predicate).length > lines.length / 2;
}

function getDistance(first, second) {
  return Math.max(0, first.left - second.right, second.left - first.right);
}

function getColumnHeaderRole({ header }) {
  return header ? getHeaderRole(header.text) : null;
}

function inferRoleFromContent({ items }) {
  if (isMostly(items, ({ text }) => parseWeekdayCell(text) !== null)) return 'weekday';
  if (
    isMostly(
      items,
      ({ text }) =>
        text.length <= MAX_MONTH_CELL_LENGTH &&
        /^(?:\d+月|[A-Za-z]+)$/.test(text) &&
        parseMonthHeading(text),
    )
  )
    return 'month';
  if (
    isMostly(
      items,
      ({ text }) => findTimes(text)[0]?.start === 0 && findTimes(text)[0].end >= text.length - 2,
    )
  )
    return 'time';
  if (
    isMostly(
      items,
      ({ text }) =>
        text.length === 1 || AUDIENCE.test(text) || LESSON.test(text) || PLACE.test(text),
    )
  )
    return 'other';
  return null;
}

/** Gives each header to the column nearest to it, because headers are often centered over left-aligned cells. */
function attachHeaders(columns, headerLines, lineHeight) {
  for (const header of headerLines) {
    const column = findNearest(
      columns,
      (other) =>
        getDistance(other, header) + Math.abs(getCenterX(other) - getCenterX(header)) / 100,
    );
    const isCloser =
      !column.header || getDistance(column, header) < getDistance(column, column.header);
    if (isCloser && getDistance(column, header) < MAX_TITLE_DISTANCE_RATIO * lineHeight)
      column.header = header;
  }
}

function isAlignedWithRows({ items }, { anchors }, lineHeight) {
  const getOffset = (line, anchor) => Math.abs(getCenterY(line) - getCenterY(anchor));
  const alignedCount = items.filter((line) =>
    anchors.some((anchor) => getOffset(line, anchor) < 0.8 * lineHeight),
  ).length;
  return alignedCount >= Math.min(items.length / 2, anchors.length);
}

/** Without a header, a column of labels, prose or distant bullets is other text beside the dates. */
function canHoldTitles(column, { edgeColumn, lineHeight }, isRightSide) {
  const { items } = column;
  if (!isRightSide) return !items.some(({ text }) => isSentence(text) || splitMarker(text).marker);
  const isDistant = getDistance(column, edgeColumn) > MAX_BULLET_DISTANCE_RATIO * lineHeight;
  return !(
    isDistant && isMostly(items, ({ text }) => splitMarker(text).marker || isSentence(text))
  );
}

function inferRole(column, table, { isRightSide, isBeforeKnownHeader }) {
  const { dateColumn, lineHeight, hasTitle, edgeColumn } = table;
  const contentRole = inferRoleFromContent(column);
  const headerRole = getColumnHeaderRole(column);
  if (contentRole === 'weekday' || contentRole === 'month') return contentRole;
  // A table may give each grade its own column of events.
  const isGradeColumn =
    column.header && AUDIENCE.test(column.header.text) && !/^\d$/.test(column.header.text);
  if (isGradeColumn) return contentRole || table.hasTitleHeader ? 'other' : 'title';
  if (headerRole) return headerRole === 'date' ? 'time' : headerRole;
  if (isBeforeKnownHeader && hasTitle) return 'other';
  const isNear = getDistance(column, edgeColumn) < MAX_TITLE_DISTANCE_RATIO * lineHeight;
  if (!isNear || !isAlignedWithRows(column, dateColumn, lineHeight)) return null;
  if (!isRightSide && isMostly(column.items, ({ text }) => parseLabel(text))) return null;
  if (contentRole)
    return contentRole === 'time' && column.header && !EVENT_NAME.test(column.header.text)
      ? 'other'
      : contentRole;
  if (!hasTitle) return canHoldTitles(column, table, isRightSide) ? 'title' : null;
  const isSupplyColumn = isMostly(
    column.items,
    ({ text }) => parseLabel(text)?.value || isSupplyList(text),
  );
  const isSideBox = column.items.some(
    ({ text }) => splitMarker(text).marker || parseLabel(text)?.value === '',
  );
  return isRightSide && isSupplyColumn && !isSideBox ? 'notes' : null;
}

/**
 * Returns the columns on both sides of `dateColumn` that belong to its table, each with a `role`.
 * The first column that does not belong, such as the page's other text column, ends the table.
 */
export function assignColumnRoles({
  dateColumn,
  sideColumns,
  headerLines,
  otherAnchors,
  lineHeight,
}) {
  const ownColumn = { ...dateColumn };
  attachHeaders([ownColumn, ...sideColumns], headerLines, lineHeight);
  const isNumberColumn = dateColumn.anchors.every(({ dateCell }) => dateCell.isBare);
  if (
    isNumberColumn &&
    ownColumn.header &&
    !['date', 'weekday'].includes(getHeaderRole(ownColumn.header.text))
  )
    return [];

  const hasOwnTitles = isMostly(dateColumn.anchors, ({ dateCell }) => !dateCell.isAlone);
  const hasTitleHeader = sideColumns.some(
    ({ header, items }) =>
      header && getHeaderRole(header.text) === 'title' && !otherAnchors.has(items[0]),
  );
  const table = {
    dateColumn,
    lineHeight,
    hasTitleHeader,
    hasTitle: hasOwnTitles || hasTitleHeader,
  };
  const columns = [];
  for (const isRightSide of [true, false]) {
    const side = sideColumns.filter(
      (column) => getCenterX(column) > getCenterX(dateColumn) === isRightSide,
    );
    table.edgeColumn = dateColumn;
    if (!isRightSide) side.reverse();
    for (const [index, column] of side.entries()) {
      const isBeforeKnownHeader = side.slice(index + 1).some(getColumnHeaderRole);
      const isOtherTable =
        column.items.filter((line) => otherAnchors.has(line)).length > column.items.length / 4 &&
        !['month', 'deadline', 'other'].includes(getColumnHeaderRole(column));
      const role = isOtherTable
        ? null
        : inferRole(column, table, { isRightSide, isBeforeKnownHeader });
      if (!role) break;
      columns.push({ ...column, role });
      table.hasTitle ||= role === 'title';
      table.edgeColumn = column;
    }
  }
  return table.hasTitle || (!isNumberColumn && columns.some(({ header }) => header)) ? columns : [];
}
