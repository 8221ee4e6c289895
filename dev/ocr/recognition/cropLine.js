import { WHITE, getPercentile, renderImage, samplePixel } from '../image/grayImage';
import { getHeight, getWidth } from '../layout/boxes';

// In source pixels: keeps the anti-aliased edge of the strokes.
const BLEED = 2;

function stretchContrast(image) {
  const inkLevel = Math.min(getPercentile(image, 0.005), WHITE / 2);
  const pixels = image.pixels.map((value) => ((value - inkLevel) * WHITE) / (WHITE - inkLevel));
  return { ...image, pixels };
}

/**
 * Renders one line level on white, scaled to `height` pixels. `stretch` widens it, and `margin`
 * is the border as a share of `height`. `toLineX(x)` maps a column of the result back to the page.
 */
export function cropLine(pageImage, line, { height, stretch, margin }) {
  const scale = height / getHeight(line);
  const border = Math.round(height * margin);
  const toLineX = (x) => line.left + (x - border) / (scale * stretch);
  const width = Math.ceil(getWidth(line) * scale * stretch);
  const image = renderImage(width + 2 * border, height + 2 * border, (x, y) => {
    const lineX = toLineX(x + 0.5);
    const lineY = line.top + (y + 0.5 - border) / scale;
    const isInside =
      lineX >= line.left - BLEED &&
      lineX < line.right + BLEED &&
      lineY >= line.top - BLEED &&
      lineY < line.bottom + BLEED;
    if (!isInside) return WHITE;
    return samplePixel(pageImage, lineX - 0.5, lineY - 0.5 + line.slope * (lineX - line.left));
  });
  return { image: stretchContrast(image), toLineX };
}
