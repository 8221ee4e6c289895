// A gray image is `{ width, height, pixels }`: one byte per pixel, row by row, 0 black, 255 white.

export const WHITE = 255;

export function createGrayImage(width, height) {
  return { width, height, pixels: new Uint8ClampedArray(width * height).fill(WHITE) };
}

/** Interpolates bilinearly. Coordinates outside the image yield white. */
export function samplePixel({ width, height, pixels }, x, y) {
  if (x < 0 || y < 0 || x > width - 1 || y > height - 1) return WHITE;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const index = top * width + left;
  const xStep = left < width - 1 ? 1 : 0;
  const below = top < height - 1 ? index + width : index;
  const upper = pixels[index] + (pixels[index + xStep] - pixels[index]) * (x - left);
  const lower = pixels[below] + (pixels[below + xStep] - pixels[below]) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** Builds an image whose pixel at (x, y) is `getValue(x, y)`. */
export function renderImage(width, height, getValue) {
  const image = createGrayImage(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) image.pixels[y * width + x] = getValue(x, y);
  }
  return image;
}

/** Averages each square of `cellSize` pixels into one pixel. */
export function downsampleImage({ width, height, pixels }, cellSize) {
  return renderImage(Math.ceil(width / cellSize), Math.ceil(height / cellSize), (column, row) => {
    let sum = 0;
    for (let y = row * cellSize; y < (row + 1) * cellSize; y++) {
      for (let x = column * cellSize; x < (column + 1) * cellSize; x++) {
        sum += pixels[Math.min(y, height - 1) * width + Math.min(x, width - 1)];
      }
    }
    return sum / cellSize ** 2;
  });
}

/** Returns the gray level below which `fraction` of the pixels lie. */
export function getPercentile({ pixels }, fraction) {
  const histogram = new Uint32Array(WHITE + 1);
  for (let index = 0; index < pixels.length; index++) histogram[pixels[index]]++;
  let pixelCount = 0;
  return histogram.findIndex((count) => (pixelCount += count) > pixels.length * fraction);
}

/** Encodes binary PGM, which Tesseract reads and which needs no codec in either environment. */
export function encodePgm({ width, height, pixels }) {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n${WHITE}\n`);
  const bytes = new Uint8Array(header.length + pixels.length);
  bytes.set(header);
  bytes.set(pixels, header.length);
  return bytes;
}
