import { mergeBoxes } from './boxes';

/** Returns the box around `parts`, with their total `area`. */
export function mergeParts(parts) {
  return { ...mergeBoxes(parts), area: parts.reduce((sum, { area }) => sum + area, 0), parts };
}

/** Splits a line at every column without ink. A cluster is at most one character wide. */
export function findClusters(line) {
  const clusters = [];
  for (const part of [...line.parts].sort((a, b) => a.left - b.left)) {
    const overlapsPrevious = part.left < clusters.at(-1)?.right;
    clusters.push(mergeParts(overlapsPrevious ? [...clusters.pop().parts, part] : [part]));
  }
  return clusters;
}

/** Returns the y coordinate of the top edge of a sloped line at `x`. */
export function getLineTop(line, x) {
  return line.top + line.slope * (x - line.left);
}
