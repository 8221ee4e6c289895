import { LINE_HEIGHT, cropLine } from './cropLine';
import { dropSpuriousCharacters } from './dropSpuriousCharacters';
import { mergeReadings } from './vote';

// Tried in order until two agree. Tesseract scales a raw line by its margin, any other by its text.
const RENDERINGS = {
  jpn: [
    { stretch: 0.85, margin: 0.15, isRaw: true },
    { stretch: 1, margin: 0.3, isRaw: false },
    { stretch: 0.85, margin: 0.3, isRaw: false },
    { stretch: 1, margin: 0.3, isRaw: true },
    { stretch: 1.1, margin: 0.45, isRaw: true },
  ],
  // A narrowed English line loses its spaces.
  eng: [
    { stretch: 1.15, margin: 0.3, isRaw: false },
    { stretch: 1.15, margin: 0.2, isRaw: true },
    { stretch: 1, margin: 0.3, isRaw: false },
    { stretch: 1, margin: 0.3, isRaw: true },
  ],
};
const MIN_UNCONFIRMED_CONFIDENCE = 93;
const MIN_AGREEING_CONFIDENCE = 80;

const removeSpaces = (text) => text.replace(/ /g, '');

/** Reads `segment`, a box of `image` with a `slope`, once. Returns `{ text, confidence }`. */
export async function readOnce(
  engine,
  image,
  segment,
  language,
  rendering = RENDERINGS[language][0],
) {
  const crop = cropLine(image, segment, rendering);
  const reading = await engine.readImage(crop, language, rendering.isRaw);
  const text = dropSpuriousCharacters(reading, LINE_HEIGHT * rendering.stretch);
  return { text, confidence: reading.confidence };
}

/** Like `readOnce`, but reads several renderings and returns their consensus. */
export async function readSegment(engine, image, segment, language) {
  const readings = [];
  for (const rendering of RENDERINGS[language]) {
    const reading = await readOnce(engine, image, segment, language, rendering);
    if (!reading.text) continue;
    if (readings.length === 0 && reading.confidence >= MIN_UNCONFIRMED_CONFIDENCE) return reading;
    const match = readings.find(({ text }) => removeSpaces(text) === removeSpaces(reading.text));
    const confidence = Math.max(match?.confidence, reading.confidence);
    if (match && confidence >= MIN_AGREEING_CONFIDENCE) return { text: match.text, confidence };
    readings.push(reading);
  }
  return readings.length > 0 ? mergeReadings(readings) : { text: '', confidence: 0 };
}
