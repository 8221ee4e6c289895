import { getFillRatio, getSize } from '../layout/boxes';
import { findComponents } from './components';
import { WHITE } from './grayImage';

// Thin rules blur to a lighter gray than text does.
const RULE_THRESHOLD = 225;
// In text heights. A smaller component may be a character of a headline.
const MIN_COMPONENT_SIZE = 5;
const MIN_RULE_LENGTH = 2.2;

const MAX_CORNER_FILL_RATIO = 0.45;
const CORNER_REACH = 4;

const HORIZONTAL_RULE = 1;
const VERTICAL_RULE = 2;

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
 * Erases table rules, underlines and frames from a level image, in place. Returns where they
 * were, for `hasRuleBetween` and `isFrameCorner`.
 */
export function eraseRules(image, textHeight) {
  const { width, height, pixels } = image;
  const isCandidate = new Uint8Array(pixels.length);
  for (const component of findComponents(image, RULE_THRESHOLD)) {
    if (getSize(component) < textHeight * MIN_COMPONENT_SIZE) continue;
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
  return { width, marks };
}

/** Tells whether a vertical rule ran between two boxes of one row. */
export function hasRuleBetween({ width, marks }, a, b) {
  const y = Math.floor((Math.max(a.top, b.top) + Math.min(a.bottom, b.bottom)) / 2);
  for (let x = Math.min(a.right, b.right); x < Math.max(a.left, b.left); x++) {
    if (marks[y * width + x] & VERTICAL_RULE) return true;
  }
  return false;
}

/** Tells whether a component is the arc that joined two rules of a rounded frame. */
export function isFrameCorner({ width, marks }, component) {
  let touchedRules = 0;
  for (const { y, left, right } of component.runs) {
    for (let row = y - CORNER_REACH; row <= y + CORNER_REACH; row++) {
      for (let x = left - CORNER_REACH; x < right + CORNER_REACH; x++) {
        touchedRules |= marks[row * width + x];
      }
    }
  }
  return (
    touchedRules === (HORIZONTAL_RULE | VERTICAL_RULE) &&
    getFillRatio(component) < MAX_CORNER_FILL_RATIO
  );
}
