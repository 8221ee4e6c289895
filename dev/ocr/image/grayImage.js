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
