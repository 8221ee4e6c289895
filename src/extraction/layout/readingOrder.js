import { parseLabel, splitMarker } from '../text/labels';
import {
  getBoundingBox,
  getCenterY,
  getHeight,
  groupIntoColumns,
  groupIntoRows,
  uniteFrames,
} from './geometry';

const MAX_WORD_GAP_RATIO = 0.9;
const MAX_LABEL_GAP_RATIO = 9;
const MIN_GUTTER_RATIO = 0.5;
const MAX_COLUMN_DEPTH = 6;

function isBareLabel(text) {
  return parseLabel(splitMarker(text).body)?.value === '';
}

function belongsToSameLine(line, nextLine) {
  const gapRatio = (nextLine.left - line.right) / getHeight(line);
  if (gapRatio > MAX_LABEL_GAP_RATIO) return false;
  if (gapRatio < MAX_WORD_GAP_RATIO && Math.min(line.text.length, nextLine.text.length) < 12)
    return true;
  if (line.text.length === 1 && (nextLine.text.length === 1 || gapRatio < 3)) return gapRatio < 4;
  return (isBareLabel(line.text) || line.text.endsWith(':')) && !isBareLabel(nextLine.text);
}

function joinLines(line, nextLine) {
  const isSpacedOutWord =
    /(?:^|[\d\s])\D$/.test(line.text) &&
    /^\D(?:\s|$)/.test(nextLine.text) &&
    !/^[\d\s]*[月火水木金土]$/.test(line.text);
  return {
    ...getBoundingBox([line, nextLine]),
    text: line.text + (isSpacedOutWord ? '' : ' ') + nextLine.text,
    printedText: `${line.printedText} ${nextLine.printedText}`,
    frame: uniteFrames([line, nextLine]),
  };
}

/** Joins the pieces of one printed line, such as a label and its value, that OCR returned apart. */
export function joinLinePieces(lines) {
  return groupIntoRows(lines).flatMap((row) =>
    row.reduce((joined, line) => {
      const previous = joined.at(-1);
      if (previous && belongsToSameLine(previous, line))
        joined[joined.length - 1] = joinLines(previous, line);
      else joined.push(line);
      return joined;
    }, []),
  );
}

function groupIntoBands(boxes, lineHeight) {
  const bands = [];
  for (const box of [...boxes].sort((first, second) => first.top - second.top)) {
    const band = bands.at(-1);
    if (band && box.top < band.bottom - 0.3 * lineHeight) {
      band.items.push(box);
      band.bottom = Math.max(band.bottom, box.bottom);
    } else {
      bands.push({ top: box.top, bottom: box.bottom, items: [box] });
    }
  }
  return bands;
}

/** Returns the bands around `bands[index]` through which one gutter runs, as `{ start, end }`. */
function findColumnRegion(bands, index, minStart, minGap) {
  let columns = groupIntoColumns(bands[index].items, minGap);
  if (columns.length < 2) return null;
  const addBand = (band) => {
    const extended = groupIntoColumns([...columns, ...band.items], minGap);
    const keepsGutter = extended.some(
      (column, position) =>
        position > 0 &&
        columns.some((old) => old.right <= extended[position - 1].right) &&
        columns.some((old) => old.left >= column.left),
    );
    if (keepsGutter) columns = extended.map(({ left, right }) => ({ left, right }));
    return keepsGutter;
  };
  let [start, end] = [index, index + 1];
  while (end < bands.length && addBand(bands[end])) end += 1;
  while (start > minStart && addBand(bands[start - 1])) start -= 1;
  // A heading just above full-width text belongs to that text, not to the left column.
  const last = bands[end - 1];
  const headsNextBand =
    end < bands.length &&
    end - 1 > index &&
    last.items.length === 1 &&
    bands[end].top - last.bottom < last.top - bands[end - 2].bottom;
  return { start, end: headsNextBand ? end - 1 : end };
}

/** Sorts lines and tables as a reader follows them: down each column, then across. */
export function sortInReadingOrder(boxes, lineHeight, depth = 0) {
  const minGap = MIN_GUTTER_RATIO * lineHeight;
  const bands = groupIntoBands(boxes, lineHeight);
  const sortBand = ({ items }) =>
    items.sort((first, second) => getCenterY(first) - getCenterY(second));
  const sorted = [];
  let start = 0;
  for (let index = 0; index < bands.length && depth < MAX_COLUMN_DEPTH; index += 1) {
    const region = bands[index].items.length > 1 && findColumnRegion(bands, index, start, minGap);
    if (!region) continue;
    sorted.push(...bands.slice(start, region.start).flatMap(sortBand));
    const regionBoxes = bands.slice(region.start, region.end).flatMap(({ items }) => items);
    for (const { items } of groupIntoColumns(regionBoxes, minGap))
      sorted.push(...sortInReadingOrder(items, lineHeight, depth + 1));
    start = region.end;
    index = region.end - 1;
  }
  return [...sorted, ...bands.slice(start).flatMap(sortBand)];
}
