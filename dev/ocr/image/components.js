import { createDisjointSets } from '../layout/disjointSets';
import { WHITE } from './grayImage';

/** Gray level below which a pixel of a flattened image is ink. */
export const INK_THRESHOLD = 185;

function findRuns({ width, height, pixels }, threshold) {
  const runs = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[y * width + x] >= threshold) continue;
      const left = x;
      while (x < width && pixels[y * width + x] < threshold) x++;
      runs.push({ y, left, right: x });
    }
  }
  return runs;
}

function createComponent(runs) {
  const component = { left: Infinity, right: 0, top: runs[0].y, bottom: runs.at(-1).y + 1 };
  let area = 0;
  for (const { left, right } of runs) {
    component.left = Math.min(component.left, left);
    component.right = Math.max(component.right, right);
    area += right - left;
  }
  return { ...component, area, runs };
}

/**
 * Returns the 8-connected components of pixels darker than `threshold`. Each is a box with its
 * `area` in pixels and its horizontal `runs` in row order.
 */
export function findComponents(image, threshold = INK_THRESHOLD) {
  const runs = findRuns(image, threshold);
  const sets = createDisjointSets(runs);
  let firstAbove = 0;
  runs.forEach(({ y, left, right }, index) => {
    while (runs[firstAbove].y < y - 1) firstAbove++;
    while (runs[firstAbove].y < y && runs[firstAbove].right < left) firstAbove++;
    for (let above = firstAbove; runs[above].y < y && runs[above].left <= right; above++) {
      sets.joinSets(index, above);
    }
  });
  return sets.listSets().map(createComponent);
}

/** Returns the gray levels of a component's pixels. */
export function listLevels({ width, pixels }, { runs }) {
  return runs.flatMap(({ y, left, right }) => [
    ...pixels.subarray(y * width + left, y * width + right),
  ]);
}

/** Paints the components white, in place. */
export function eraseComponents({ width, pixels }, components) {
  for (const { y, left, right } of components.flatMap(({ runs }) => runs)) {
    pixels.fill(WHITE, y * width + left, y * width + right);
  }
}

/** Tells whether a component has no hole or notch: its rows widen once and then narrow. */
export function isSolid({ runs, top, bottom }) {
  // A ragged edge may add a run at the top and at the bottom.
  if (runs.length > bottom - top + 2) return false;
  const lengths = runs.map(({ left, right }) => right - left);
  const variation = lengths.reduce(
    (sum, length, index) => sum + Math.abs(length - (lengths[index - 1] ?? 0)),
    lengths.at(-1),
  );
  return variation <= 2.5 * Math.max(...lengths);
}
