import { compareByCenterY, getCenterY, getHeight } from './geometry';

const MAX_EDGE_OFFSET_RATIO = 0.3;
const MAX_ROW_DISTANCE_RATIO = 3;
const MAX_LOOKAHEAD_LINE_COUNT = 24;
const MIN_PAIR_COUNT = 8;

/** Pairs each line with the next one below that starts at the same edge. */
function listEdgeSteps(lines) {
  const steps = [];
  lines.forEach((line, index) => {
    const height = getHeight(line);
    const end = Math.min(lines.length, index + MAX_LOOKAHEAD_LINE_COUNT);
    for (let otherIndex = index + 1; otherIndex < end; otherIndex += 1) {
      const dx = lines[otherIndex].left - line.left;
      const dy = getCenterY(lines[otherIndex]) - getCenterY(line);
      if (dy > MAX_ROW_DISTANCE_RATIO * height) break;
      if (dy > height / 2 && Math.abs(dx) < MAX_EDGE_OFFSET_RATIO * height) {
        steps.push({ x: line.left, dx, dy });
        break;
      }
    }
  });
  return steps;
}

/**
 * Makes columns vertical. A page photographed at an angle narrows toward its far edge, so the lean
 * of its left edges is fitted as a linear function of x and then removed.
 */
export function correctKeystone(unsortedLines) {
  const lines = [...unsortedLines].sort(compareByCenterY);
  const steps = listEdgeSteps(lines);
  if (steps.length < MIN_PAIR_COUNT) return lines;
  const sum = (getValue) => steps.reduce((total, step) => total + getValue(step), 0);
  const totalHeight = sum(({ dy }) => dy);
  const meanX = sum(({ x, dy }) => x * dy) / totalHeight;
  const meanLean = sum(({ dx }) => dx) / totalHeight;
  // The added term keeps the gradient near zero when all edges are at one margin.
  const variance =
    sum(({ x, dy }) => dy * (x - meanX) ** 2) + totalHeight * (3 * getHeight(lines[0])) ** 2;
  const gradient = sum(({ x, dx, dy }) => (x - meanX) * (dx - meanLean * dy)) / variance;
  const centerY = (lines[0].top + lines.at(-1).bottom) / 2;
  for (const line of lines) {
    const offsetY = getCenterY(line) - centerY;
    line.left -= offsetY * (meanLean + gradient * (line.left - meanX));
    line.right -= offsetY * (meanLean + gradient * (line.right - meanX));
  }
  return lines;
}
