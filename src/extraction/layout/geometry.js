/**
 * A recognized line on the deskewed page.
 *
 * @typedef {object} Line
 * @property {string} text Normalized text.
 * @property {string} printedText
 * @property {?object} frame The frame in the original image.
 * @property {number} left
 * @property {number} right
 * @property {number} top
 * @property {number} bottom
 */

export const getHeight = (box) => box.bottom - box.top;
export const getWidth = (box) => box.right - box.left;
export const getCenterX = (box) => (box.left + box.right) / 2;
export const getCenterY = (box) => (box.top + box.bottom) / 2;

export const compareByCenterY = (first, second) => getCenterY(first) - getCenterY(second);
export const compareByLeft = (first, second) => first.left - second.left;

export function overlapsHorizontally(first, second) {
  return first.left < second.right && second.left < first.right;
}

export function isOnSameRow(first, second) {
  const distance = Math.abs(getCenterY(first) - getCenterY(second));
  return distance < 0.5 * Math.min(getHeight(first), getHeight(second));
}

export function getMedian(values) {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)];
}

export function findNearest(items, getDistance) {
  return items.reduce(
    (best, item) => (getDistance(item) < getDistance(best) ? item : best),
    items[0],
  );
}

export function getBoundingBox(boxes) {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}

function convertFrameToBox({ left, top, width, height }) {
  return { left, top, right: left + width, bottom: top + height };
}

/** Returns the image frame that covers the frames of `items`, or null if none has one. */
export function uniteFrames(items) {
  if (items.length === 1) return items[0].frame;
  const boxes = items.filter(({ frame }) => frame).map(({ frame }) => convertFrameToBox(frame));
  if (boxes.length === 0) return null;
  const bounds = getBoundingBox(boxes);
  return { left: bounds.left, top: bounds.top, width: getWidth(bounds), height: getHeight(bounds) };
}

/** Groups lines into rows, top to bottom, each sorted left to right. */
export function groupIntoRows(lines) {
  const rows = [];
  for (const line of [...lines].sort(compareByCenterY)) {
    const row = rows.at(-1);
    if (row && isOnSameRow(row[0], line)) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort(compareByLeft));
}

/** Groups boxes into columns, `{ left, right, items }`, that are at least `minGap` apart. */
export function groupIntoColumns(boxes, minGap) {
  const columns = [];
  for (const box of [...boxes].sort(compareByLeft)) {
    const column = columns.at(-1);
    if (column && box.left < column.right + minGap) {
      column.items.push(box);
      column.right = Math.max(column.right, box.right);
    } else {
      columns.push({ left: box.left, right: box.right, items: [box] });
    }
  }
  return columns;
}

/**
 * Distributes one column's `lines` among the table rows of `anchors`. Between two anchors the row
 * border is the widest vertical gap, which holds for both top-aligned and centered cells.
 */
export function assignLinesToAnchors(lines, anchors) {
  const cells = anchors.map(() => []);
  const remainingLines = [...lines].sort(compareByCenterY);
  anchors.forEach((anchor, index) => {
    const nextAnchor = anchors[index + 1];
    if (!nextAnchor) {
      cells[index].push(...remainingLines);
      return;
    }
    const nextY = getCenterY(nextAnchor);
    let previousY = getCenterY(anchor);
    let widest = { gap: -Infinity, lineCount: 0 };
    for (let lineCount = 0; previousY < nextY; lineCount += 1) {
      const line = remainingLines[lineCount];
      const y = line ? Math.min(getCenterY(line), nextY) : nextY;
      // Of equal gaps the last wins, because evenly spaced lines hang from their anchor.
      if (y - previousY > widest.gap - 0.1 * getHeight(anchor))
        widest = { gap: y - previousY, lineCount };
      previousY = Math.max(previousY, y);
    }
    cells[index].push(...remainingLines.splice(0, widest.lineCount));
  });
  return cells;
}
