// Tesseract's Japanese model lacks ～, □, ● and ◆, and often misreads ： and /. These symbols matter
// in dates, times and lists, and their shapes are simple, so they are classified geometrically.
import { isSolid, listLevels } from '../image/components';
import { findClusters } from '../layout/clusters';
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

/** A blurred dense kanji is solid too, but its gray level varies. */
function isEvenlyInked(image, part) {
  const levels = listLevels(image, part);
  const minLevel = Math.min(...levels);
  return levels.filter((level) => level < minLevel + 50).length > levels.length * 0.6;
}

function isOutline(part) {
  const margin = getWidth(part) * 0.2;
  const isOnEdge = ({ y, left, right }) =>
    y < part.top + margin ||
    y >= part.bottom - margin ||
    right <= part.left + margin ||
    left >= part.right - margin;
  return part.runs.every(isOnEdge) && part.runs.length > getHeight(part) * 1.5;
}

function isSquarish(box) {
  return getSize(box) <= Math.min(getWidth(box), getHeight(box)) * 1.15;
}

function hasStraightTop(part) {
  return part.runs.some((run) => run.y <= part.top + 1 && getWidth(run) > getWidth(part) * 0.8);
}

function isDoubleCircle(cluster, lineHeight) {
  const isRing = (part) =>
    getSize(part) >= lineHeight * 0.35 &&
    isSquarish(part) &&
    !hasStraightTop(part) &&
    part.runs.length > getHeight(part) * 1.4;
  return (
    cluster.parts.length === 2 &&
    isSquarish(cluster) &&
    cluster.parts.every(isRing) &&
    cluster.parts.some(isOutline)
  );
}

function classifyBullet(image, part, lineHeight, { before, after }) {
  if (getHeight(part) < lineHeight * 0.55 || !isSquarish(part)) return null;
  // Only the space around it tells □ from 口.
  if (isOutline(part) && before > 0.5 && after > 0.3) {
    return hasStraightTop(part) ? '□' : '○';
  }
  if (!isSolid(part) || !isEvenlyInked(image, part)) return null;
  const fillRatio = getFillRatio(part);
  if (fillRatio > 0.9) return '■';
  if (fillRatio > 0.7) return '●';
  return fillRatio > 0.48 ? '◆' : null;
}

/** `spacing` is the space `before` and `after` the cluster, in line heights. */
function classifyCluster(image, cluster, lineHeight, spacing) {
  if (isColon(cluster, lineHeight)) {
    // Specks of a faint character lie close to the rest of it.
    if (Math.min(spacing.before, spacing.after) < 0.08) return null;
    return Math.min(spacing.before, spacing.after) > 0.25 && spacing.before + spacing.after > 0.6
      ? '：'
      : ':';
  }
  if (isDoubleCircle(cluster, lineHeight) && spacing.before > 0.5) return '◎';
  if (cluster.parts.length > 1) return null;
  const [part] = cluster.parts;
  if (isWaveDash(part, lineHeight)) return '～';
  if (isSlash(part, lineHeight)) return getWidth(part) > lineHeight * 0.75 ? '／' : '/';
  return classifyBullet(image, part, lineHeight, spacing);
}

/** Returns the clusters of `line`, each with the `symbol` that it shows or null. */
export function findSymbols(image, line) {
  const lineHeight = getHeight(line);
  return findClusters(line).map((cluster, index, clusters) => {
    const spacing = {
      before: (cluster.left - (clusters[index - 1]?.right ?? -Infinity)) / lineHeight,
      after: ((clusters[index + 1]?.left ?? Infinity) - cluster.right) / lineHeight,
    };
    return { ...cluster, symbol: classifyCluster(image, cluster, lineHeight, spacing) };
  });
}
