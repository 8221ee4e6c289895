import { cropLine } from './cropLine';

const RENDERING = { height: 32, stretch: 1, margin: 0.3 };

/** Reads one line of `pageImage`. Returns `{ text, confidence }`. */
export async function readLine(engine, pageImage, line, language) {
  const { image } = cropLine(pageImage, line, RENDERING);
  const reading = await engine.readImage(image, language, false);
  return reading.text ? reading : engine.readImage(image, language, true);
}
