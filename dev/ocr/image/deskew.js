import { INK_THRESHOLD } from './components';
import { renderImage, samplePixel } from './grayImage';

const DEGREE = Math.PI / 180;
const MAX_SKEW = 15 * DEGREE;
const COARSE_STEP = 0.5 * DEGREE;
const FINE_STEP = 0.1 * DEGREE;
const MAX_POINT_COUNT = 40_000;
// A rotation blurs the image, so it must sharpen the projections by at least this factor.
const MIN_GAIN = 1.03;
const BIN_SIZE = 3;

function sampleInkPoints({ width, pixels }) {
  const indexes = [];
  for (let index = 0; index < pixels.length; index++) {
    if (pixels[index] < INK_THRESHOLD) indexes.push(index);
  }
  const stride = Math.ceil(indexes.length / MAX_POINT_COUNT);
  return indexes
    .filter((_, position) => position % stride === 0)
    .map((index) => ({ x: index % width, y: Math.floor(index / width) }));
}

/** The sum of squares of both projections peaks when rows or columns align with the axes. */
function scoreAngle(points, angle, extent) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const rows = new Float64Array(Math.ceil((2 * extent) / BIN_SIZE));
  const columns = new Float64Array(rows.length);
  for (const { x, y } of points) {
    rows[Math.floor((y * cos - x * sin + extent) / BIN_SIZE)]++;
    columns[Math.floor((x * cos + y * sin + extent) / BIN_SIZE)]++;
  }
  return rows.reduce((sum, count, bin) => sum + count ** 2 + columns[bin] ** 2, 0);
}

function estimateSkew(image) {
  const points = sampleInkPoints(image);
  const extent = image.width + image.height;
  const levelScore = scoreAngle(points, 0, extent);
  let best = { angle: 0, score: levelScore };
  for (const [range, step] of [
    [MAX_SKEW, COARSE_STEP],
    [COARSE_STEP, FINE_STEP],
  ]) {
    const center = best.angle;
    for (let angle = center - range; angle <= center + range; angle += step) {
      const score = scoreAngle(points, angle, extent);
      if (score > best.score) best = { angle, score };
    }
  }
  return best.score > levelScore * MIN_GAIN ? best.angle : 0;
}

/** Levels a flattened image. `toSourcePoint(x, y)` maps a point of the result back to `source`. */
export function deskewImage(source) {
  const angle = estimateSkew(source);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const width = Math.ceil(source.width * cos + source.height * Math.abs(sin));
  const height = Math.ceil(source.height * cos + source.width * Math.abs(sin));
  const toSourcePoint = (x, y) => ({
    x: (x - width / 2) * cos - (y - height / 2) * sin + source.width / 2,
    y: (x - width / 2) * sin + (y - height / 2) * cos + source.height / 2,
  });
  const image = renderImage(width, height, (x, y) => {
    const point = toSourcePoint(x, y);
    return samplePixel(source, point.x, point.y);
  });
  return { image, toSourcePoint };
}
