// Android may report frames without corner points. The page's skew must then come from alignment.
import { getMedian } from './geometry';

const MAX_SKEW_DEGREES = 6;
const STEP_DEGREES = 0.2;
const TOLERANCE_RATIO = 0.12;
const MIN_LINE_COUNT = 6;
// A skew must align the page clearly better than no skew does.
const MIN_IMPROVEMENT_RATIO = 1.15;

/** Returns the size of the text that, rotated by `angle`, fills `frame`. */
function getTextSize({ width, height }, angle) {
  const [cos, sin] = [Math.cos(angle), Math.abs(Math.sin(angle))];
  const scale = cos * cos - sin * sin;
  return {
    width: (width * cos - height * sin) / scale,
    height: (height * cos - width * sin) / scale,
  };
}

function getCenter({ left, top, width, height }) {
  return { x: left + width / 2, y: top + height / 2 };
}

/** Sums how close each value is to the next, so that values in tight clusters score highest. */
function scoreClusters(values, tolerance) {
  const sorted = Float64Array.from(values).sort();
  return sorted.reduce(
    (total, value, index) =>
      index === 0 ? 0 : total + Math.max(0, 1 - (value - sorted[index - 1]) / tolerance),
    0,
  );
}

function scoreAngle(frames, angle, tolerance) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const sizes = frames.map((frame) => getTextSize(frame, angle));
  if (sizes.some(({ width, height }) => width <= 0 || height <= 0)) return 0;
  const centers = frames.map(getCenter);
  const rows = centers.map(({ x, y }) => y * cos - x * sin);
  const leftEdges = centers.map(({ x, y }, index) => x * cos + y * sin - sizes[index].width / 2);
  return [rows, leftEdges, sizes.map(({ height }) => height)].reduce(
    (total, values) => total + scoreClusters(values, tolerance),
    0,
  );
}

function estimateAngle(frames) {
  const tolerance =
    TOLERANCE_RATIO * getMedian(frames.map(({ width, height }) => Math.min(width, height)));
  let best = { angle: 0, score: MIN_IMPROVEMENT_RATIO * scoreAngle(frames, 0, tolerance) };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += STEP_DEGREES) {
    const angle = (degrees * Math.PI) / 180;
    const score = scoreAngle(frames, angle, tolerance);
    if (score > best.score) best = { angle, score };
  }
  return best.angle;
}

function createCornerPoints(frame, angle) {
  const { x, y } = getCenter(frame);
  const { width, height } = getTextSize(frame, angle);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) => {
    const [dx, dy] = [(signX * width) / 2, (signY * height) / 2];
    return { x: x + dx * cos - dy * sin, y: y + dx * sin + dy * cos };
  });
}

/** Sets `cornerPoints` on the lines that lack them. */
export function addCornerPoints(lines) {
  const bareLines = lines.filter(({ cornerPoints }) => !cornerPoints);
  const angle =
    bareLines.length >= MIN_LINE_COUNT ? estimateAngle(bareLines.map(({ frame }) => frame)) : 0;
  for (const line of bareLines) line.cornerPoints = createCornerPoints(line.frame, angle);
  return lines;
}
