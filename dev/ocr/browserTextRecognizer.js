import { renderImage } from './image/grayImage';
import { createTesseractEngine } from './recognition/tesseractEngine';
import { getDecodedSize, recognizePhoto } from './recognizePhoto';

// copyOcrAssets.js provides these files. tesseract.js would fetch an omitted one from a CDN.
const WORKER_OPTIONS = {
  workerPath: '/ocr/worker.min.js',
  // The smaller LSTM-only core logs an error for each legacy setting in the Japanese model.
  corePath: '/ocr/tesseract-core-simd.wasm.js',
  langPath: '/ocr',
};

async function loadBitmap(uri) {
  try {
    const response = await fetch(uri);
    return await createImageBitmap(await response.blob());
  } catch (cause) {
    throw new Error(`Cannot decode the image at ${uri.slice(0, 60)}: ${cause.message}`, { cause });
  }
}

async function decodePhoto(uri) {
  const bitmap = await loadBitmap(uri);
  const originalSize = { width: bitmap.width, height: bitmap.height };
  const { width, height } = getDecodedSize(originalSize);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const { data } = context.getImageData(0, 0, width, height);
  const image = renderImage(width, height, (x, y) => {
    const offset = (y * width + x) * 4;
    return 0.2126 * data[offset] + 0.7152 * data[offset + 1] + 0.0722 * data[offset + 2];
  });
  return { image, originalSize };
}

/** ML Kit's stand-in for the browser preview. `recognize` takes a data: or blob: URI. */
export function createBrowserTextRecognizer() {
  const engine = createTesseractEngine(() => WORKER_OPTIONS);
  return { recognize: async (uri) => recognizePhoto(engine, await decodePhoto(uri)) };
}
