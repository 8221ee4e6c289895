import { getHeight, getWidth } from '../layout/boxes';
import { cleanText } from './cleanText';
import { countJapaneseCharacters, readLine } from './readLine';
import { readOnce, readSegment } from './readSegment';
import { unrollColumn } from './unrollColumn';

const SAMPLE_LINE_COUNT = 5;
// Upright print scores above 80; sideways and upside-down print scores far lower.
const MIN_PAGE_CONFIDENCE = 62;
const MIN_LINE_CONFIDENCE = 40;
const MIN_JAPANESE_SHARE = 0.15;
// A line of strokes and punctuation alone is a remnant of a rule or a picture.
const HAS_CONTENT = /(?![ノへー])[\p{L}\p{N}]/u;

/** Returns the page's language, or null when its longest lines are illegible. */
async function detectLanguage(engine, page) {
  // Pictures also yield lines, but not long and thin ones.
  const getAspectRatio = (line) => getWidth(line) / getHeight(line);
  const sampleLines = [...page.lines]
    .sort((a, b) => getAspectRatio(b) - getAspectRatio(a))
    .slice(0, SAMPLE_LINE_COUNT);
  const readings = [];
  for (const pageLine of sampleLines) {
    const { image, line } = page.isVertical
      ? unrollColumn(page.image, pageLine)
      : { image: page.image, line: pageLine };
    readings.push(await readOnce(engine, image, line, 'jpn'));
  }
  const legible = readings.filter(({ confidence }) => confidence >= MIN_PAGE_CONFIDENCE);
  if (legible.length === 0 && readings.length === SAMPLE_LINE_COUNT) return null;
  const isJapanese = ({ text }) =>
    countJapaneseCharacters(text) >= text.length * MIN_JAPANESE_SHARE;
  return readings.some(isJapanese) ? 'jpn' : 'eng';
}

function readColumn(engine, pageImage, column) {
  const { image, line } = unrollColumn(pageImage, column);
  return readSegment(engine, image, line, 'jpn');
}

/** Returns the legible lines of an analyzed page, each with its `text`. */
export async function readPage(engine, page) {
  const language = await detectLanguage(engine, page);
  if (!language) return [];
  const lines = [];
  for (const line of page.lines) {
    const { text, confidence } = page.isVertical
      ? await readColumn(engine, page.image, line)
      : await readLine(engine, page.image, line, language);
    if (!HAS_CONTENT.test(text) || confidence < MIN_LINE_CONFIDENCE) continue;
    lines.push({ ...line, text: cleanText(text, language), isVertical: page.isVertical });
  }
  return page.isVertical ? lines.reverse() : lines;
}
