// What the position and width of two lines say about wrapping, with or without frames.
import { measureTextWidth } from '../text/patterns';
import { isSentence } from '../text/sentences';
import { getHeight, getWidth, overlapsHorizontally } from './geometry';

const MIN_FULL_LINE_WIDTH = 28;
const MIN_FULL_LINE_SHARE = 0.8;
const NEIGHBOR_LINE_COUNT = 3;
const MAX_LINE_GAP_RATIO = 1.2;
const MAX_SIZE_DIFFERENCE = 0.35;
const MAX_HEIGHT_RATIO = 1.6;
// A neighbor that is indented or wider than this belongs to another column.
const MAX_INDENT_RATIO = 8;
const MAX_WIDTH_RATIO = 1.7;

const hasGeometry = (line) => line.top !== undefined;

export function isDirectlyBelow(line, nextLine) {
  if (!hasGeometry(line)) return !nextLine.followsBlankLine;
  const maxHeight = Math.max(getHeight(line), getHeight(nextLine));
  return (
    overlapsHorizontally(line, nextLine) &&
    nextLine.top > line.top &&
    nextLine.top - line.bottom < MAX_LINE_GAP_RATIO * maxHeight &&
    maxHeight < MAX_HEIGHT_RATIO * Math.min(getHeight(line), getHeight(nextLine)) &&
    Math.abs(line.sizeRatio - nextLine.sizeRatio) < MAX_SIZE_DIFFERENCE
  );
}

function isInSameColumn(line, other) {
  return (
    hasGeometry(other) &&
    Math.abs(other.left - line.left) < MAX_INDENT_RATIO * getHeight(line) &&
    getWidth(other) < MAX_WIDTH_RATIO * getWidth(line)
  );
}

/** Whether the line reaches the right edge of its column, as far as its neighbors show that edge. */
export function isFullLine(rows, index) {
  const [line, nextLine] = [rows[index], rows[index + 1]];
  const textWidth = measureTextWidth(line.text);
  if (textWidth < MIN_FULL_LINE_WIDTH) return false;
  const neighbors = rows.slice(
    Math.max(0, index - NEIGHBOR_LINE_COUNT),
    index + NEIGHBOR_LINE_COUNT + 1,
  );
  if (hasGeometry(line)) {
    const edge = Math.max(
      ...neighbors.filter((other) => isInSameColumn(line, other)).map(({ right }) => right),
    );
    return getWidth(line) >= MIN_FULL_LINE_SHARE * (edge - line.left);
  }
  const comparedLines = isSentence(nextLine.text) ? [nextLine] : neighbors;
  return comparedLines.every(
    ({ text }) => textWidth >= MIN_FULL_LINE_SHARE * measureTextWidth(text),
  );
}
