import { getHeight, getHorizontalGap, getVerticalGap, getWidth, mergeBoxes } from './boxes';
import { createDisjointSets } from './disjointSets';

// Distances are in text heights.
const MAX_GAP = 1.3;
const MAX_STACKED_GAP = 0.6;
const MAX_FRAGMENT_HEIGHT = 0.6;
const MAX_STACKED_HEIGHT = 1.25;
const MIN_LINE_HEIGHT = 0.35;
// Anything narrower than the digit 1 is a remnant of a rule or of the page's edge.
const MIN_ASPECT_RATIO = 0.24;

const SLOPES = Array.from({ length: 41 }, (_, index) => (index - 20) * 0.002);
const MIN_SLOPED_ASPECT_RATIO = 8;
// Relative to the line's tallest component.
const MIN_HEIGHT_WITH_FURIGANA = 1.3;

function joinNeighbors(groups, areNeighbors, searchDistance) {
  const sorted = [...groups].sort((a, b) => a.top - b.top);
  const sets = createDisjointSets(sorted);
  sorted.forEach((group, index) => {
    const maxTop = group.bottom + searchDistance;
    for (let other = index + 1; sorted[other]?.top < maxTop; other++) {
      if (areNeighbors(group, sorted[other])) sets.joinSets(index, other);
    }
  });
  return sets.listSets().map((members) => ({
    ...mergeBoxes(members),
    parts: members.flatMap((member) => member.parts),
  }));
}

/** Finds the thinnest sloped band around the parts, since perspective tilts lines differently. */
function fitBand(line) {
  const measureBand = (slope) => {
    const getRise = (part) => slope * ((part.left + part.right) / 2 - line.left);
    const top = Math.min(...line.parts.map((part) => part.top - getRise(part)));
    const bottom = Math.max(...line.parts.map((part) => part.bottom - getRise(part)));
    return { ...line, top, bottom, slope };
  };
  const slopes = getWidth(line) > getHeight(line) * MIN_SLOPED_ASPECT_RATIO ? SLOPES : [];
  return slopes
    .map(measureBand)
    .reduce((best, band) => (getHeight(band) < getHeight(best) - 1 ? band : best), measureBand(0));
}

/** Furigana that touches its line would make the line's characters too small to read. */
function dropFurigana(line) {
  const maxHeight = Math.max(...line.parts.map(getHeight));
  if (getHeight(line) < maxHeight * MIN_HEIGHT_WITH_FURIGANA) return line;
  const tallParts = line.parts.filter((part) => getHeight(part) >= maxHeight * 0.7);
  const parts = line.parts.filter((part) => {
    const neighbors = tallParts.filter((tall) => getHorizontalGap(part, tall) < maxHeight * 4);
    return neighbors.length === 0 || (part.top + part.bottom) / 2 > mergeBoxes(neighbors).top;
  });
  return fitBand({ ...mergeBoxes(parts), parts });
}

/**
 * Groups component boxes into horizontal lines, which end at a wide gap or where
 * `areSeparated(a, b)` holds. A line is a box with its `parts` and a `slope`; its `top` and
 * `bottom` apply at its left end.
 */
export function groupLines(boxes, textHeight, areSeparated) {
  const areSideBySide = (a, b) => {
    const [minHeight, maxHeight] = [getHeight(a), getHeight(b)].sort((x, y) => x - y);
    const scale = Math.max(textHeight, Math.min(maxHeight, minHeight * 2));
    const isTrailingComma =
      minHeight < textHeight * MAX_FRAGMENT_HEIGHT &&
      (getHeight(a) < getHeight(b) ? a.top > b.top : b.top > a.top) &&
      getVerticalGap(a, b) < 0 &&
      getHorizontalGap(a, b) < textHeight * 0.3;
    return (
      (-getVerticalGap(a, b) >= minHeight / 2 || isTrailingComma) &&
      getHorizontalGap(a, b) <= scale * MAX_GAP &&
      !areSeparated(a, b)
    );
  };
  // Joins the strokes of a character such as 二 or こ, and the dot of an i.
  const areStacked = (a, b) =>
    Math.min(getHeight(a), getHeight(b)) < textHeight * MAX_FRAGMENT_HEIGHT &&
    getHorizontalGap(a, b) < textHeight * 0.3 &&
    getVerticalGap(a, b) < textHeight * MAX_STACKED_GAP &&
    getHeight(mergeBoxes([a, b])) <=
      Math.max(textHeight * MAX_STACKED_HEIGHT, getHeight(a) * 1.1, getHeight(b) * 1.1);

  let groups = boxes.map((box) => ({ ...mergeBoxes([box]), parts: [box] }));
  groups = joinNeighbors(groups, areSideBySide, 0);
  groups = joinNeighbors(groups, areStacked, textHeight);
  groups = joinNeighbors(groups, areSideBySide, 0);
  return groups
    .map(fitBand)
    .map(dropFurigana)
    .filter((line) => getHeight(line) >= textHeight * MIN_LINE_HEIGHT)
    .filter((line) => getWidth(line) >= getHeight(line) * MIN_ASPECT_RATIO);
}
