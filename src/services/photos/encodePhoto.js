import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UnreadablePhotoError } from './UnreadablePhotoError';

// 3000 x 2250 keeps the small print of an A4 page legible to ML Kit. Limiting the area, rather
// than the long edge, also keeps a tall screenshot legible.
const MAX_PIXEL_COUNT = 3000 * 2250;
const JPEG_QUALITY = 0.85;

async function renderImage(context, rotationDegrees) {
  if (rotationDegrees !== 0) context.rotate(rotationDegrees);
  const image = await context.renderAsync().catch((cause) => {
    throw new UnreadablePhotoError('The file cannot be decoded as an image', { cause });
  });
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
  if (scale >= 1) return image;

  const width = Math.round(image.width * scale);
  image.release();
  return context.resize({ width }).renderAsync();
}

/**
 * Writes a JPEG cache copy of the image at `uri`, with upright pixels and no metadata, and
 * resolves with its `{ uri, width, height }`.
 */
export async function encodePhoto(uri, rotationDegrees = 0) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await renderImage(context, rotationDegrees);
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image?.release();
    context.release();
  }
}
