import { analyzePage } from './layout/analyzePage';
import { readPage } from './recognition/readPage';
import { toMlKitResult } from './toMlKitResult';

const MAX_EDGE_LENGTH = 2600;

/** Returns the size at which a photo is decoded. More pixels cost time and add no accuracy. */
export function getDecodedSize({ width, height }) {
  const scale = Math.min(1, MAX_EDGE_LENGTH / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Reads a gray `image` and returns ML Kit's result in the pixels of `originalSize`. */
export async function recognizePhoto(engine, { image, originalSize }) {
  const page = analyzePage(image);
  const scale = originalSize.width / image.width;
  const toPixel = (value, limit) => Math.min(limit, Math.max(0, Math.round(value * scale)));
  const toPhotoPoint = (lineX, lineY) => {
    const { x, y } = page.isVertical
      ? page.toSourcePoint(lineY, lineX)
      : page.toSourcePoint(lineX, lineY);
    return { x: toPixel(x, originalSize.width), y: toPixel(y, originalSize.height) };
  };
  return toMlKitResult(await readPage(engine, page), toPhotoPoint);
}
