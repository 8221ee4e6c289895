import { flatMap } from '../flatMap';
import { parseLabel, splitMarker } from '../text/labels';
import { isSentence } from '../text/sentences';
import { BOILERPLATE, MASTHEAD_WORD } from '../vocabulary';
import { getBoundingBox, getWidth, groupIntoRows } from './geometry';

const GUTTER_OFFSET_RATIO = 0.4;
const MAX_HEADER_LINE_COUNT = 2;
const TITLE_SIZE_RATIO = 1.4;
const MIN_HEADING_GAP_RATIO = 0.3;
// These two keep the cost linear on input that is not a real page.
const MAX_GUTTER_COUNT = 40;
const MAX_RECURSION_DEPTH = 8;

function startsSection({ text, sizeRatio }) {
  const { marker, body } = splitMarker(text ?? '');
  return sizeRatio > 1.1 || /[\d■◆◎]/.test(marker) || parseLabel(body) !== null;
}

/** Returns the x of each possible gutter: just left of a box that has another box beside it. */
function listGutters(boxes, lineHeight) {
  const gutters = new Map();
  boxes.forEach((box, index) => {
    const neighbors = boxes.slice(Math.max(0, index - 3), index + 4);
    const x = box.left - GUTTER_OFFSET_RATIO * lineHeight;
    const key = Math.round((2 * (x - boxes[0].left)) / lineHeight);
    if (neighbors.some(({ right }) => right < x))
      gutters.set(key, Math.min(x, gutters.get(key) ?? x));
  });
  return [...gutters.values()].slice(0, MAX_GUTTER_COUNT);
}

function sumWidths(boxes) {
  return boxes.reduce((total, box) => total + getWidth(box) * (box.rows?.length ?? 1), 0);
}

/** A page's title or issue date at the top right is not the start of the right column. */
function isPageHeader({ text, sizeRatio, rows }) {
  return (
    !rows &&
    (sizeRatio > TITLE_SIZE_RATIO ||
      (!isSentence(text) &&
        (MASTHEAD_WORD.test(text) ||
          BOILERPLATE.test(text) ||
          /\d[年月/.]\d|\b20\d\d$/.test(text))))
  );
}

function createRegion(boxes, firstIndex, end, x) {
  let start = firstIndex;
  while (
    start < end - 1 &&
    boxes[start].left >= x &&
    boxes[start].bottom <= boxes[start + 1].top &&
    (isPageHeader(boxes[start]) || (boxes[start + 1].rows && boxes[start + 1].left < x))
  )
    start += 1;
  const left = boxes.slice(start, end).filter((box) => box.left < x);
  const right = boxes.slice(start, end).filter((box) => box.left >= x);
  if (left.length === 0 || (right.every(isPageHeader) && right.length <= MAX_HEADER_LINE_COUNT))
    return null;
  const [leftBounds, rightBounds] = [getBoundingBox(left), getBoundingBox(right)];
  if (leftBounds.bottom <= rightBounds.top || rightBounds.bottom <= leftBounds.top) return null;
  return { start, end, left, right, score: Math.min(sumWidths(left), sumWidths(right)) };
}

/** Beside short cells, as opposed to a column of prose, a heading spans the whole page. */
function splitAtHeadings(boxes, region, x, lineHeight) {
  if (region.right.some(({ text, rows, dateCell }) => rows || dateCell || isSentence(text)))
    return [region];
  const starts = [region.start];
  for (let index = region.start + 1; index < region.end; index += 1) {
    const box = boxes[index];
    const isAlone =
      box.top - boxes[index - 1].bottom > MIN_HEADING_GAP_RATIO * lineHeight &&
      !(boxes[index + 1]?.top < box.bottom - MIN_HEADING_GAP_RATIO * lineHeight);
    if (box.left < x && isAlone && startsSection(box)) starts.push(index);
  }
  return starts.map((start, index) =>
    createRegion(boxes, start, starts[index + 1] ?? region.end, x),
  );
}

/** Returns the runs of `boxes` that no box crosses at `x` and that have text on both sides. */
function listRegions(boxes, x, lineHeight) {
  const regions = [];
  let start = 0;
  for (let index = 0; index <= boxes.length; index += 1) {
    const box = boxes[index];
    if (box && !(box.left < x && box.right > x)) continue;
    // A heading just above full-width text belongs to that text, not to a column.
    const [previous, last] = [boxes[index - 2], boxes[index - 1]];
    const headsNextBox = box && previous && box.top - last.bottom < last.top - previous.bottom;
    const region =
      index - start > 1 && createRegion(boxes, start, headsNextBox ? index - 1 : index, x);
    if (region) regions.push(...splitAtHeadings(boxes, region, x, lineHeight));
    start = index + 1;
  }
  return regions.filter(Boolean);
}

function sortByRow(boxes, lineHeight) {
  // A table is placed by its first row.
  const firstRows = boxes.map((box) => ({
    box,
    left: box.left,
    top: box.top,
    bottom: box.rows ? box.top + lineHeight : box.bottom,
  }));
  return flatMap(groupIntoRows(firstRows), (row) => row.map(({ box }) => box));
}

/** Sorts lines and tables as a reader follows them: down each column, then across. */
export function sortInReadingOrder(unsortedBoxes, lineHeight, depth = 0) {
  if (unsortedBoxes.length < 2) return unsortedBoxes;
  const boxes = depth === 0 ? sortByRow(unsortedBoxes, lineHeight) : unsortedBoxes;
  if (depth >= MAX_RECURSION_DEPTH) return boxes;
  const regions = [];
  const candidates = flatMap(listGutters(boxes, lineHeight), (x) =>
    listRegions(boxes, x, lineHeight),
  );
  for (const region of candidates.sort((first, second) => second.score - first.score)) {
    if (regions.every(({ start, end }) => region.end <= start || region.start >= end))
      regions.push(region);
  }
  if (regions.length === 0) return boxes;
  regions.sort((first, second) => first.start - second.start);
  const parts = flatMap(regions, ({ start, left, right }, index) => [
    boxes.slice(regions[index - 1]?.end ?? 0, start),
    left,
    right,
  ]);
  return flatMap([...parts, boxes.slice(regions.at(-1).end)], (part) =>
    sortInReadingOrder(part, lineHeight, depth + 1),
  );
}
