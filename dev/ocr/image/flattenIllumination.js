import { eraseDesk } from './eraseDesk';
import {
  WHITE,
  createGrayImage,
  downsampleImage,
  getPercentile,
  renderImage,
  samplePixel,
} from './grayImage';

const CELL_SIZE = 4;
// The window must be wider than the thickest stroke, or that stroke counts as background.
const MIN_WINDOW_RADIUS = 4;
const WINDOW_RADIUS_RATIO = 1 / 150;
// Values above this share of the background are paper grain and JPEG noise.
const PAPER_RATIO = 0.94;
const MAX_INK_LEVEL = 215;
const TARGET_INK_LEVEL = 40;
const MAX_CONTRAST_GAIN = 2.5;

/** Filters each row and transposes the result, so two passes apply a square window. */
function filterRows({ width, height, pixels }, radius, selectValue) {
  return renderImage(height, width, (row, column) => {
    let value = pixels[row * width + column];
    const end = Math.min(width - 1, column + radius);
    for (let x = Math.max(0, column - radius); x <= end; x++) {
      value = selectValue(value, pixels[row * width + x]);
    }
    return value;
  });
}

function filterImage(image, radius, selectValue) {
  return filterRows(filterRows(image, radius, selectValue), radius, selectValue);
}

/** Raises the contrast of pale or blurred print, so that fixed thresholds suit every photo. */
function darkenFaintInk(image) {
  const inkPixels = image.pixels.filter((value) => value < MAX_INK_LEVEL);
  const inkLevel = getPercentile({ pixels: inkPixels }, 0.1);
  const gain = Math.min(MAX_CONTRAST_GAIN, (WHITE - TARGET_INK_LEVEL) / (WHITE - inkLevel));
  if (gain <= 1) return image;
  return { ...image, pixels: image.pixels.map((value) => WHITE - (WHITE - value) * gain) };
}

/**
 * Divides the image by its background (a morphological closing), which turns shadows, tinted
 * cells and the desk white and leaves only strokes dark.
 */
export function flattenIllumination(image) {
  const { width, height, pixels } = image;
  const cells = downsampleImage(image, CELL_SIZE);
  const radius = Math.max(
    MIN_WINDOW_RADIUS,
    Math.round(Math.max(cells.width, cells.height) * WINDOW_RADIUS_RATIO),
  );
  const background = filterImage(filterImage(cells, radius, Math.max), radius, Math.min);
  const toCell = (value, cellCount) =>
    Math.min(cellCount - 1, Math.max(0, (value + 0.5) / CELL_SIZE - 0.5));

  const flattened = createGrayImage(width, height);
  for (let y = 0; y < height; y++) {
    const row = toCell(y, cells.height);
    for (let x = 0; x < width; x++) {
      const paper = samplePixel(background, toCell(x, cells.width), row) * PAPER_RATIO;
      flattened.pixels[y * width + x] = (WHITE * (pixels[y * width + x] + 1)) / (paper + 1);
    }
  }
  eraseDesk(flattened, image);
  return darkenFaintInk(flattened);
}
