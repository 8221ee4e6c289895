// Tesseract's Japanese model lacks ～, ● and ◆, and often misreads ： and /. These symbols matter
// in dates, times and lists, and their shapes are simple, so they are classified geometrically.
import { isSolid } from '../image/components';
import { getFillRatio, getHeight, getSize, getWidth } from '../layout/boxes';

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the mean y of the ink between two shares of the component's width. */
function getMeanY(component, startShare, endShare) {
  const start = component.left + getWidth(component) * startShare;
  const end = component.left + getWidth(component) * endShare;
  const weights = component.runs.map(({ left, right }) =>
    Math.max(0, Math.min(right, end) - Math.max(left, start)),
  );
  return getMean(component.runs.map(({ y }, index) => y * weights[index])) / getMean(weights);
}

function isWaveDash(part, lineHeight) {
  if (getWidth(part) < lineHeight * 0.6 || getHeight(part) > getWidth(part) * 0.45) return false;
  const [start, crest, trough, end] = [0, 0.22, 0.66, 0.88].map((share) =>
    getMeanY(part, share, share + 0.12),
  );
  return trough - crest > getWidth(part) * 0.05 && start > crest && end < trough;
}

function isSlash(part, lineHeight) {
  const { runs } = part;
  const aspectRatio = getWidth(part) / getHeight(part);
  if (getHeight(part) < lineHeight * 0.8 || aspectRatio < 0.25 || aspectRatio > 1.1) return false;
  if (runs.length > getHeight(part) + 1) return false;
  const getCenter = ({ left, right }) => (left + right) / 2;
  const [first, last] = [runs[1], runs.at(-2)];
  const slant = (getCenter(last) - getCenter(first)) / (last.y - first.y);
  const tolerance = Math.max(1.2, getHeight(part) * 0.04);
  return (
    slant < -0.2 &&
    runs
      .slice(1, -1)
      .every(
        (run) =>
          Math.abs(getCenter(run) - getCenter(first) - slant * (run.y - first.y)) <= tolerance,
      )
  );
}

function isColon(cluster, lineHeight) {
  const isDot = (part) =>
    getSize(part) <= lineHeight * 0.33 &&
    getSize(part) <= 1.5 * Math.min(getWidth(part), getHeight(part)) + 1;
  return (
    cluster.parts.length === 2 &&
    cluster.parts.every(isDot) &&
    getWidth(cluster) <= lineHeight * 0.35 &&
    getHeight(cluster) >= lineHeight * 0.33
  );
}

function classifyBullet(part, lineHeight) {
  const minSide = Math.min(getWidth(part), getHeight(part));
  if (minSide < lineHeight * 0.65 || getSize(part) > minSide * 1.15 || !isSolid(part)) return null;
  const fillRatio = getFillRatio(part);
  if (fillRatio > 0.9) return '■';
  if (fillRatio > 0.7) return '●';
  return fillRatio > 0.48 ? '◆' : null;
}

/** Returns the symbol that a cluster of `line` shows, or null for any other character. */
export function classifySymbol(cluster, line) {
  const lineHeight = getHeight(line);
  if (isColon(cluster, lineHeight)) return ':';
  if (cluster.parts.length > 1) return null;
  const [part] = cluster.parts;
  if (isWaveDash(part, lineHeight)) return '～';
  if (isSlash(part, lineHeight)) return '/';
  return classifyBullet(part, lineHeight);
}
