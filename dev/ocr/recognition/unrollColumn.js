// The Japanese model reads only horizontal text. A column's boxes are transposed (see
// analyzePage), so here x runs down the page and y runs to the right.
import { WHITE, createGrayImage, samplePixel } from '../image/grayImage';
import { getFillRatio, getHeight, getSize, getWidth } from '../layout/boxes';
import { findClusters, getLineTop, mergeParts } from '../layout/clusters';

// In column thicknesses.
const MAX_CHARACTER_LENGTH = 1.04;
const MIN_SPACE_LENGTH = 0.95;

function isPunctuation(box, column) {
  const offset = box.top - getLineTop(column, box.left);
  return getSize(box) < getHeight(column) * 0.4 && offset > getHeight(column) * 0.5;
}

function isBracket(box, column) {
  const length = getWidth(box) / getHeight(column);
  const isWide = getHeight(box) > getHeight(column) * 0.55;
  return (
    box.parts.length === 1 && isWide && length > 0.17 && length < 0.4 && getFillRatio(box) < 0.35
  );
}

function isLongVowelMark(box, column) {
  return getWidth(box) > getHeight(column) * 0.65 && getHeight(box) < getHeight(column) * 0.3;
}

/** Joins clusters into the fewest, and then the most compact, characters. */
function findCharacters(column) {
  const clusters = findClusters(column);
  // The space above an opening bracket tells it from the top stroke of a character such as 前.
  const standsAlone = clusters.map(
    (box, index) =>
      isPunctuation(box, column) ||
      (isBracket(box, column) && box.left - clusters[index - 1]?.right > getHeight(column) / 2),
  );
  const best = [{ cost: 0, characters: [] }];
  clusters.forEach((_, end) => {
    best[end + 1] = { cost: Infinity };
    for (let start = end; start >= 0; start--) {
      const members = clusters.slice(start, end + 1);
      const character = mergeParts(members.flatMap(({ parts }) => parts));
      const length = getWidth(character) / getHeight(column);
      const isJoinable =
        length <= MAX_CHARACTER_LENGTH && !standsAlone.slice(start, end + 1).includes(true);
      if (start < end && !isJoinable) break;
      const cost = best[start].cost + 1 + length / 2;
      if (cost < best[end + 1].cost) {
        best[end + 1] = { cost, characters: [...best[start].characters, character] };
      }
    }
  });
  return best.at(-1).characters;
}

/** Returns the page pixel for an offset from the center of the character's cell in the row. */
function createCellSampler(pageImage, character, column) {
  const along = (character.left + character.right) / 2;
  const across = getLineTop(column, along) + getHeight(column) / 2;
  const sample = (pageX, pageY) =>
    Math.abs(pageY - along) <= getWidth(character) / 2 + 1
      ? samplePixel(pageImage, pageX, pageY)
      : WHITE;
  if (isPunctuation(character, column)) {
    const shift = getHeight(column) * 0.33;
    return (dx, dy) => sample(across + dx + 2 * shift, along + dy - shift);
  }
  if (isBracket(character, column) || isLongVowelMark(character, column)) {
    // Vertical text prints these turned by 90°.
    return (dx, dy) => sample(across - dy, along + dx);
  }
  return (dx, dy) => sample(across + dx, along + dy);
}

/** Sets the characters of a column side by side. Returns the `image` and its one `line`. */
export function unrollColumn(pageImage, column) {
  const cellSize = Math.round(getHeight(column));
  const cells = findCharacters(column).flatMap((character, index, characters) => {
    const previous = characters[index - 1];
    const hasSpace =
      previous &&
      !isPunctuation(previous, column) &&
      character.left - previous.right > getHeight(column) * MIN_SPACE_LENGTH;
    const sampler = createCellSampler(pageImage, character, column);
    return hasSpace ? [() => WHITE, sampler] : [sampler];
  });

  const image = createGrayImage(cells.length * cellSize, cellSize);
  const center = (cellSize - 1) / 2;
  for (let y = 0; y < cellSize; y++) {
    for (let x = 0; x < image.width; x++) {
      const sampleCell = cells[Math.floor(x / cellSize)];
      image.pixels[y * image.width + x] = sampleCell((x % cellSize) - center, y - center);
    }
  }
  return { image, line: { left: 0, right: image.width, top: 0, bottom: cellSize, slope: 0 } };
}
