import { getWidth } from './layout/boxes';

function getGeometry(line, left, right, toPhotoPoint) {
  const getCorner = (x, y) => toPhotoPoint(x, y + line.slope * (x - line.left));
  const corners = [
    getCorner(left, line.top),
    getCorner(right, line.top),
    getCorner(right, line.bottom),
    getCorner(left, line.bottom),
  ];
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const origin = { left: Math.min(...xs), top: Math.min(...ys) };
  return {
    frame: {
      ...origin,
      width: Math.max(...xs) - origin.left,
      height: Math.max(...ys) - origin.top,
    },
    // A column's corners were transposed, which reversed their clockwise order.
    cornerPoints: line.isVertical ? [corners[0], corners[3], corners[2], corners[1]] : corners,
  };
}

/** Elements are the words of a line, positioned in proportion to their character offsets. */
function createElements(line, toPhotoPoint) {
  const toX = (offset) => line.left + (getWidth(line) * offset) / line.text.length;
  return [...line.text.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    ...getGeometry(line, toX(index), toX(index + text.length), toPhotoPoint),
  }));
}

/**
 * Converts lines with their `text` to ML Kit's result, one block per line.
 * `toPhotoPoint(x, y)` maps line coordinates to pixels of the original photo.
 */
export function toMlKitResult(lines, toPhotoPoint) {
  const blocks = lines.map((line) => {
    const fields = { text: line.text, ...getGeometry(line, line.left, line.right, toPhotoPoint) };
    return { ...fields, lines: [{ ...fields, elements: createElements(line, toPhotoPoint) }] };
  });
  return { text: blocks.map((block) => block.text).join('\n'), blocks };
}
