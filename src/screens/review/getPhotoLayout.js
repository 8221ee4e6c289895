const LEGIBLE_LINE_HEIGHT = 9;
const MAX_FRAME_WIDTH_RATIO = 0.9;
const HIGHLIGHT_PADDING = 6;

function getScale(photo, viewport, sourceFrame) {
  const coverScale = Math.max(viewport.width / photo.width, viewport.height / photo.height);
  if (!sourceFrame) return coverScale;
  const legibleScale = LEGIBLE_LINE_HEIGHT / sourceFrame.height;
  const fittingScale = (viewport.width * MAX_FRAME_WIDTH_RATIO) / sourceFrame.width;
  return Math.max(coverScale, Math.min(legibleScale, fittingScale));
}

/** Returns the offset that centers `center` in the viewport without exposing the photo's edge. */
function getOffset(center, photoLength, viewportLength) {
  return Math.min(0, Math.max(viewportLength - photoLength, viewportLength / 2 - center));
}

/**
 * Positions `photo` so that it covers `viewport` with `sourceFrame` (in the photo's pixels)
 * centered and legible. Returns both rectangles in the viewport's coordinates.
 */
export function getPhotoLayout(photo, viewport, sourceFrame) {
  const scale = getScale(photo, viewport, sourceFrame);
  const width = photo.width * scale;
  const height = photo.height * scale;
  if (!sourceFrame) return { photoRect: { left: 0, top: 0, width, height }, highlightRect: null };

  const left = getOffset((sourceFrame.left + sourceFrame.width / 2) * scale, width, viewport.width);
  const top = getOffset(
    (sourceFrame.top + sourceFrame.height / 2) * scale,
    height,
    viewport.height,
  );
  return {
    photoRect: { left, top, width, height },
    highlightRect: {
      left: left + sourceFrame.left * scale - HIGHLIGHT_PADDING,
      top: top + sourceFrame.top * scale - HIGHLIGHT_PADDING,
      width: sourceFrame.width * scale + HIGHLIGHT_PADDING * 2,
      height: sourceFrame.height * scale + HIGHLIGHT_PADDING * 2,
    },
  };
}
