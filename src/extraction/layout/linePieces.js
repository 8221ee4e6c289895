import { parseWeekdayCell } from '../dates/names';
import { flatMap } from '../flatMap';
import { isKnownSupply } from '../supplies/splitSupplyList';
import { isBareLabel, MAX_LABEL_LENGTH, splitMarker } from '../text/labels';
import { isSentence } from '../text/sentences';
import { BOILERPLATE, MASTHEAD_WORD, PLACE } from '../vocabulary';
import {
  assignLinesToAnchors,
  getBoundingBox,
  getCenterY,
  getHeight,
  groupIntoRows,
  isOnSameRow,
  overlapsHorizontally,
  uniteFrames,
} from './geometry';
import { joinSupplyRows } from './supplyRows';

// Gaps are measured in line heights.
const MAX_WORD_GAP = 0.9;
const MAX_DATE_GAP = 4.5;
const MAX_LABEL_GAP = 10;
const MAX_STACKED_LABEL_GAP = 20;
const MAX_WORD_LENGTH = 12;
const TIME_ONLY =
  /^\d{1,2}[:.時](?:\d\d分?)?(?: ?[ap]m)?(?: ?[~–-] ?(?:\d{1,2}[:.]\d\d(?: ?[ap]m)?)?)?$/i;
const DAY_AND_WEEKDAY = /^\d{1,2} \(?[日月火水木金土]\)?$/;
const MAX_JOINED_LENGTH = 200;
const NEARBY_LINE_COUNT = 12;

function isFieldName({ text }) {
  return isBareLabel(text) || (text.length < MAX_LABEL_LENGTH && /:$|^\w+ due$/.test(text));
}

function isDateTitle({ text }) {
  return (
    !isFieldName({ text }) &&
    !isSentence(text) &&
    !MASTHEAD_WORD.test(text) &&
    !BOILERPLATE.test(text)
  );
}

function belongsToSameLine(line, nextLine) {
  const gap = (nextLine.left - line.right) / getHeight(line);
  if (TIME_ONLY.test(line.text) && gap < MAX_LABEL_GAP) return !TIME_ONLY.test(nextLine.text);
  if (gap > MAX_DATE_GAP || line.text.length > MAX_JOINED_LENGTH) return false;
  if (gap < MAX_WORD_GAP && Math.min(line.text.length, nextLine.text.length) < MAX_WORD_LENGTH)
    return true;
  // One or two rows are too few to be found as a table.
  if (line.dateCell?.isBare && line.dateCell.isAlone && parseWeekdayCell(nextLine.text) !== null)
    return true;
  if (DAY_AND_WEEKDAY.test(line.text)) return !nextLine.dateCell && isDateTitle(nextLine);
  if (/^(?:\d ?)?\D$|^\d$/.test(line.text)) return nextLine.text.length === 1 || gap < 3;
  if (line.dateCell?.isAlone && !line.dateCell.isBare)
    return (
      !nextLine.dateCell &&
      !splitMarker(nextLine.text).marker &&
      isDateTitle(nextLine) &&
      !PLACE.test(nextLine.text)
    );
  return (
    Boolean(nextLine.dateCell?.isAlone) &&
    !nextLine.dateCell.isBare &&
    !line.dateCell &&
    isDateTitle(line)
  );
}

function joinLines(line, nextLine) {
  const isSpacedOutWord =
    /(?:^|[\d\s])[^\d\s]$/.test(line.text) && /^\D(?:\s|$)/.test(nextLine.text);
  return {
    ...getBoundingBox([line, nextLine]),
    text: line.text + (isSpacedOutWord ? '' : ' ') + nextLine.text,
    printedText: `${line.printedText} ${nextLine.printedText}`,
    frame: uniteFrames([line, nextLine]),
  };
}

function joinRowPieces(row) {
  const joined = [];
  for (const line of row) {
    const previous = joined.at(-1);
    if (previous && belongsToSameLine(previous, line))
      joined[joined.length - 1] = joinLines(previous, line);
    else joined.push(line);
  }
  return joined;
}

/** Finds the known labels, and the other short lines that are stacked between two of them. */
function findLabels(lines) {
  const knownLabels = lines.filter(isFieldName);
  const labels = new Set(knownLabels);
  knownLabels.forEach((label, index) => {
    const height = getHeight(label);
    const isAligned = (line) =>
      Math.abs(line.left - label.left) < height / 2 && line.top > label.top;
    const nextLabel = knownLabels.slice(index + 1, index + NEARBY_LINE_COUNT).find(isAligned);
    if (!nextLabel || nextLabel.top - label.top > MAX_LABEL_GAP * height) return;
    const between = lines
      .slice(lines.indexOf(label) + 1, lines.indexOf(nextLabel))
      .filter(isAligned);
    const hasValue = (line) =>
      lines
        .slice(lines.indexOf(line) + 1, lines.indexOf(line) + 2)
        .some((other) => isOnSameRow(line, other));
    if (
      between.every(
        (line) =>
          line.text.length < MAX_LABEL_LENGTH &&
          !line.dateCell &&
          !/^[^\dA-Za-z一-鿿ぁ-ヺ]/.test(line.text) &&
          !isKnownSupply(line.text) &&
          hasValue(line),
      )
    ) {
      between.forEach((line) => labels.add(line));
    }
  });
  return labels;
}

/** Returns the first line of the value to the right of `label`, which may be centered beside it. */
function findValueLine(label, nearbyLines, labels) {
  const height = getHeight(label);
  const getOffset = (line) => getCenterY(line) - getCenterY(label);
  const [beside] = nearbyLines
    .filter((line) => line.left >= label.right && Math.abs(getOffset(line)) < 0.8 * height)
    .sort((first, second) => first.left - second.left);
  if (!beside || labels.has(beside) || beside.left - label.right > MAX_STACKED_LABEL_GAP * height)
    return null;
  const isStacked = nearbyLines.some(
    (line) =>
      labels.has(line) &&
      Math.abs(line.left - label.left) < height &&
      Math.abs(getOffset(line)) < 3 * height,
  );
  if (!isStacked && beside.left - label.right > MAX_LABEL_GAP * height) return null;
  const headsLineBelow = nearbyLines.some(
    (line) =>
      !labels.has(line) &&
      !/^\d/.test(line.text) &&
      overlapsHorizontally(line, label) &&
      line.right < beside.left &&
      getOffset(line) > 0 &&
      getOffset(line) < 2 * height,
  );
  if (headsLineBelow && beside.left - label.right > MAX_DATE_GAP * height) return null;

  const lineAbove = nearbyLines.findLast(
    (line) => overlapsHorizontally(line, label) && getOffset(line) < 0,
  );
  const valueLines = nearbyLines.filter(
    (line) =>
      Math.abs(line.left - beside.left) < height &&
      getOffset(line) < 0.8 * height &&
      (!lineAbove || line.top > lineAbove.top),
  );
  const [firstLine] = lineAbove ? assignLinesToAnchors(valueLines, [lineAbove, label])[1] : [];
  return firstLine ?? beside;
}

/** Joins the pieces of one printed line, such as a label and its value, that OCR returned apart. */
export function joinLinePieces(pieces) {
  const lines = joinSupplyRows(groupIntoRows(pieces).map(joinRowPieces), joinLines);
  const labels = findLabels(lines);
  const replacements = new Map();
  lines.forEach((label, index) => {
    if (!labels.has(label)) return;
    const nearbyLines = lines
      .slice(Math.max(0, index - NEARBY_LINE_COUNT), index + NEARBY_LINE_COUNT)
      .filter((line) => line !== label);
    const value = findValueLine(label, nearbyLines, labels);
    if (!value || replacements.has(value)) return;
    const labelText = label.text.replace(/:?$/, ':');
    replacements.set(label, []).set(value, {
      ...joinLines(label, value),
      text: `${labelText} ${value.text}`,
      top: value.top,
      bottom: value.bottom,
    });
  });
  return flatMap(lines, (line) => replacements.get(line) ?? line);
}
