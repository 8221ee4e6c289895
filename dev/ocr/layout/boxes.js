// A box is `{ left, top, right, bottom }` in pixels. `right` and `bottom` are exclusive.

export const getWidth = (box) => box.right - box.left;
export const getHeight = (box) => box.bottom - box.top;
export const getSize = (box) => Math.max(getWidth(box), getHeight(box));

/** The share of the box that is ink, for a box with an `area`. */
export const getFillRatio = (box) => box.area / (getWidth(box) * getHeight(box));

/** Negative when the boxes overlap horizontally. */
export const getHorizontalGap = (a, b) => Math.max(a.left, b.left) - Math.min(a.right, b.right);

/** Negative when the boxes overlap vertically. */
export const getVerticalGap = (a, b) => Math.max(a.top, b.top) - Math.min(a.bottom, b.bottom);

export function mergeBoxes(boxes) {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** Swaps the axes, so that code written for rows also handles columns. */
export function transposeBox({ left, top, right, bottom, area }) {
  return { left: top, top: left, right: bottom, bottom: right, area };
}
