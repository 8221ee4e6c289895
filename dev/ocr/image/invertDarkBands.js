import { getHeight, getWidth } from '../layout/boxes';
import { findComponents } from './components';
import { WHITE, getPercentile } from './grayImage';

const DARK_RATIO = 0.6;
const MIN_THICKNESS = 16;
const MIN_ASPECT_RATIO = 1.6;
const MIN_DARK_SHARE = 0.6;
const MAX_DARK_SHARE = 0.995;
// Light strokes are narrow. Wide gaps mean that the dark area is a desk around a page.
const MAX_MEAN_GAP = 30;
const EDGE_WIDTH = 2;

function getRowSpans({ runs }) {
  const spans = [];
  for (const run of runs) {
    if (spans.at(-1)?.y === run.y) spans.at(-1).right = run.right;
    else spans.push({ ...run });
  }
  return spans;
}

function isBandWithText(component, spans) {
  const spanArea = spans.reduce((sum, { left, right }) => sum + right - left, 0);
  const thickness = spanArea / getWidth(component);
  const darkShare = component.area / spanArea;
  const gapCount = component.runs.length - spans.length;
  return (
    thickness >= MIN_THICKNESS &&
    getWidth(component) >= thickness * MIN_ASPECT_RATIO &&
    darkShare >= MIN_DARK_SHARE &&
    darkShare <= MAX_DARK_SHARE &&
    gapCount >= 2 * Math.min(thickness, 60) &&
    (spanArea - component.area) / gapCount <= Math.min(MAX_MEAN_GAP, thickness / 4)
  );
}

function invertBand({ width, pixels }, component, spans, paperLevel) {
  const sum = component.runs.reduce(
    (total, { y, left, right }) =>
      total + pixels[y * width + ((left + right) >> 1)] * (right - left),
    0,
  );
  const bandLevel = sum / component.area;
  for (const { y, left, right } of spans) {
    const end = Math.min(width, right + EDGE_WIDTH);
    for (let x = Math.max(0, left - EDGE_WIDTH); x < end; x++) {
      const lightness = Math.max(0, pixels[y * width + x] - bandLevel) / (paperLevel - bandLevel);
      pixels[y * width + x] = paperLevel * (x < left || x >= right ? 1 : 1 - lightness);
    }
  }
}

/** Rewrites light text on dark bands as dark text on paper, in place. */
export function invertDarkBands(image) {
  const paperLevel = Math.min(WHITE, getPercentile(image, 0.995));
  for (const component of findComponents(image, paperLevel * DARK_RATIO)) {
    if (getHeight(component) < MIN_THICKNESS) continue;
    const spans = getRowSpans(component);
    if (isBandWithText(component, spans)) invertBand(image, component, spans, paperLevel);
  }
}
