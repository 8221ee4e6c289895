import { flatMap } from '../flatMap';
import { normalizeText } from '../text/normalizeText';
import { measureTextWidth } from '../text/patterns';
import { extractColumnCalendars } from './columnCalendar';
import { markDateCells } from './dateCells';
import { deskewLines } from './deskew';
import { removeFurigana } from './furigana';
import { getHeight, getMedian, getWidth } from './geometry';
import { correctKeystone } from './keystone';
import { joinLinePieces } from './linePieces';
import { sortInReadingOrder } from './readingOrder';
import { extractRowTables } from './rowTable';
import { readTextRows } from './textRows';

function hasFrame({ frame }) {
  return (
    Boolean(frame) &&
    [frame.left, frame.top].every(Number.isFinite) &&
    frame.width > 0 &&
    frame.height > 0
  );
}

function createLine({ text, frame, cornerPoints }) {
  const hasCorners =
    cornerPoints?.length === 4 && cornerPoints.every(({ x, y }) => Number.isFinite(x + y));
  return {
    text: normalizeText(text),
    printedText: text.trim(),
    frame,
    cornerPoints: hasCorners ? cornerPoints : null,
  };
}

function getCharacterWidth(line) {
  return getWidth(line) / Math.max(1, measureTextWidth(line.text));
}

function arrangeLines(deskewedLines) {
  const lines = markDateCells(correctKeystone(removeFurigana(deskewedLines)));
  const lineHeight = getMedian(lines.map(getHeight));
  const calendars = extractColumnCalendars(lines);
  const rowTables = extractRowTables(calendars.remainingLines);
  const textLines = joinLinePieces(rowTables.remainingLines);
  markDateCells(textLines.filter(({ dateCell }) => dateCell === undefined));
  // A line's height varies with its ascenders, so large text must have wide characters too.
  const characterWidth = getMedian(textLines.map(getCharacterWidth));
  for (const line of textLines)
    line.sizeRatio = Math.min(
      getHeight(line) / lineHeight,
      getCharacterWidth(line) / characterWidth,
    );
  const boxes = [...textLines, ...calendars.tables, ...rowTables.tables];
  return flatMap(sortInReadingOrder(boxes, lineHeight), (box) => box.rows ?? box);
}

/** Returns the recognized lines of `recognition`, or none if it holds only `text`. */
export function listRecognizedLines(recognition) {
  return flatMap(recognition.blocks ?? [], (block) => block.lines ?? []).filter(({ text }) =>
    text?.trim(),
  );
}

/**
 * Rebuilds the page as rows in reading order: `{ text, printedText, frame }`. A row of a table
 * starts with its date, and tabs separate its cells.
 */
export function readRows(recognition) {
  const lines = listRecognizedLines(recognition);
  if (lines.length === 0) return readTextRows(recognition.text ?? '');
  const framedLines = lines.filter(hasFrame);
  const unframedText = lines
    .filter((line) => !hasFrame(line))
    .map(({ text }) => text)
    .join('\n');
  const framedRows =
    framedLines.length > 0 ? flatMap(deskewLines(framedLines.map(createLine)), arrangeLines) : [];
  return [...framedRows, ...readTextRows(unframedText)];
}
