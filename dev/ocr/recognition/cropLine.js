import { WHITE, getPercentile, renderImage, samplePixel } from '../image/grayImage';
import { getHeight, getWidth } from '../layout/boxes';

// In source pixels: keeps the anti-aliased edge of the strokes.
const BLEED = 2;
export const LINE_HEIGHT = 36;

function stretchContrast(image) {
  const inkLevel = Math.min(getPercentile(image, 0.005), WHITE / 2);
  const pixels = image.pixels.map((value) => ((value - inkLevel) * WHITE) / (WHITE - inkLevel));
  return { ...image, pixels };
}

/**
 * Renders one line level on white, scaled to `LINE_HEIGHT` pixels. `stretch` widens it, and `margin`
 * is the border as a share of `LINE_HEIGHT`.
 */
export function cropLine(pageImage, line, { stretch, margin }) {
  const scale = LINE_HEIGHT / getHeight(line);
  const border = Math.round(LINE_HEIGHT * margin);
  const width = Math.ceil(getWidth(line) * scale * stretch);
  const image = renderImage(width + 2 * border, LINE_HEIGHT + 2 * border, (x, y) => {
    const lineX = line.left + (x + 0.5 - border) / (scale * stretch);
    const lineY = line.top + (y + 0.5 - border) / scale;
    const isInside =
      lineX >= line.left - BLEED &&
      lineX < line.right + BLEED &&
      lineY >= line.top - BLEED &&
      lineY < line.bottom + BLEED;
    if (!isInside) return WHITE;
    return samplePixel(pageImage, lineX - 0.5, lineY - 0.5 + line.slope * (lineX - line.left));
  });
  return stretchContrast(image);
}
