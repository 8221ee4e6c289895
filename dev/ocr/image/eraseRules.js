import { getHeight, getWidth } from '../layout/boxes';
import { findComponents } from './components';
import { WHITE } from './grayImage';

// Thin rules blur to a lighter gray than text does.
const RULE_THRESHOLD = 225;
// In text heights. A smaller component may be a character of a headline.
const MIN_COMPONENT_SIZE = 5;
const MIN_RULE_LENGTH = 2.2;

const HORIZONTAL_RULE = 1;
export const VERTICAL_RULE = 2;

function markRuns(marks, isCandidate, { start, stride, length }, minLength, flag) {
  let runLength = 0;
  for (let offset = 0; offset <= length; offset++) {
    if (offset < length && isCandidate[start + offset * stride]) {
      runLength++;
      continue;
    }
    if (runLength >= minLength) {
      for (let step = 1; step <= runLength; step++) marks[start + (offset - step) * stride] |= flag;
    }
    runLength = 0;
  }
}

/**
 * Erases table rules, underlines and frames from a level image, in place. Returns one byte per
 * pixel, in which the `VERTICAL_RULE` bit marks the boundaries between cells.
 */
export function eraseRules(image, textHeight) {
  const { width, height, pixels } = image;
  const isCandidate = new Uint8Array(pixels.length);
  for (const component of findComponents(image, RULE_THRESHOLD)) {
    const size = Math.max(getWidth(component), getHeight(component));
    if (size < textHeight * MIN_COMPONENT_SIZE) continue;
    for (const { y, left, right } of component.runs) {
      isCandidate.fill(1, y * width + left, y * width + right);
    }
  }

  const marks = new Uint8Array(pixels.length);
  const minLength = textHeight * MIN_RULE_LENGTH;
  for (let y = 0; y < height; y++) {
    const row = { start: y * width, stride: 1, length: width };
    markRuns(marks, isCandidate, row, minLength, HORIZONTAL_RULE);
  }
  for (let x = 0; x < width; x++) {
    const column = { start: x, stride: width, length: height };
    markRuns(marks, isCandidate, column, minLength, VERTICAL_RULE);
  }
  for (let index = 0; index < pixels.length; index++) {
    if (!marks[index]) continue;
    // The neighbors hold the rule's blurred edge. A typed array ignores an index out of range.
    pixels[index] = pixels[index - 1] = pixels[index + 1] = WHITE;
    pixels[index - width] = pixels[index + width] = WHITE;
  }
  return marks;
}
