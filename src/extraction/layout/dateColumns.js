import { parseWeekdayCell } from '../dates/names';
import {
  compareByCenterY,
  compareByLeft,
  getBoundingBox,
  getHeight,
  overlapsHorizontally,
} from './geometry';

const MAX_ROW_GAP_RATIO = 7;
// Keeps the cost linear on input that is not a real page.
const MAX_COLUMN_COUNT = 200;
const MIN_BARE_DAY_COUNT = 3;
const MIN_ASCENDING_SHARE = 0.6;
const DATE_CELL_CONTINUATION = /^[~(]|^\d{1,2}[:時.]|^\S{1,2}$/;

function isAscending(anchors) {
  const riseCount = anchors.filter(
    (line, index) => index > 0 && line.dateCell.day > anchors[index - 1].dateCell.day,
  ).length;
  return riseCount >= MIN_ASCENDING_SHARE * (anchors.length - 1);
}

function isDateColumn({ anchors }) {
  if (anchors.every(({ dateCell }) => dateCell.isBare))
    return anchors.length >= MIN_BARE_DAY_COUNT && isAscending(anchors);
  return anchors.length >= 2 || anchors[0].dateCell.isAlone;
}

/** The part of a line that holds its date, when the title follows on the same line. */
function getDateBox(line) {
  return line.dateCell.isAlone
    ? line
    : {
        left: line.left,
        right: line.left + 2 * getHeight(line),
        top: line.top,
        bottom: line.bottom,
      };
}

function isBelow(box, { anchors }) {
  return overlapsHorizontally(getDateBox(anchors.at(-1)), box);
}

/** Finds the vertical runs of lines that start with a date, as `{ anchors }`, left to right. */
export function findDateColumns(lines) {
  const columns = [];
  let openColumns = [];
  for (const line of [...lines].sort(compareByCenterY)) {
    openColumns = openColumns.filter(
      ({ anchors }) =>
        line.top - anchors.at(-1).bottom < MAX_ROW_GAP_RATIO * getHeight(anchors.at(-1)),
    );

    if (line.dateCell) {
      const column = openColumns.find((openColumn) => isBelow(getDateBox(line), openColumn));
      if (column) column.anchors.push(line);
      else if (columns.length < MAX_COLUMN_COUNT) {
        columns.push({ anchors: [line] });
        openColumns.push(columns.at(-1));
      }
    } else if (
      openColumns.length > 0 &&
      !DATE_CELL_CONTINUATION.test(line.text) &&
      parseWeekdayCell(line.text) === null
    ) {
      openColumns = openColumns.filter((column) => !isBelow(line, column));
    }
  }
  return columns
    .filter(isDateColumn)
    .map(({ anchors }) => ({
      anchors,
      ...getBoundingBox(anchors.map(getDateBox)),
    }))
    .sort(compareByLeft);
}
