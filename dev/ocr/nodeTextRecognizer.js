import sharp from 'sharp';
import { getModelDirectory } from './modelPaths';
import { createTesseractEngine } from './recognition/tesseractEngine';
import { getDecodedSize, recognizePhoto } from './recognizePhoto';

async function decodePhoto(filePath) {
  try {
    const photo = sharp(filePath, { autoOrient: true });
    const originalSize = (await photo.metadata()).autoOrient;
    const size = getDecodedSize(originalSize);
    const bytes = await photo
      .resize({ ...size, fit: 'fill' })
      .flatten({ background: 'white' })
      .grayscale()
      .raw()
      .toBuffer();
    return { image: { ...size, pixels: new Uint8ClampedArray(bytes) }, originalSize };
  } catch (cause) {
    throw new Error(`Cannot decode the image at ${filePath}: ${cause.message}`, { cause });
  }
}

/** ML Kit's stand-in for Node. Call `terminate` when done, or its workers keep Node running. */
export function createNodeTextRecognizer() {
  const engine = createTesseractEngine((language) => ({ langPath: getModelDirectory(language) }));
  return {
    recognize: async (filePath) => recognizePhoto(engine, await decodePhoto(filePath)),
    terminate: engine.terminate,
  };
}
