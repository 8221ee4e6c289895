import { getHeight } from '../layout/boxes';
import { getLineTop } from '../layout/clusters';
import { readSegment } from './readSegment';
import { findSymbols } from './symbols';

const JAPANESE_CHARACTER = /[\u3040-\u30fa\u4e00-\u9fff]/g;
// Below this, the other language's model gets a try.
const MIN_TRUSTED_CONFIDENCE = 75;
const LANGUAGE_SWITCH_MARGIN = 8;

export function countJapaneseCharacters(text) {
  return text.match(JAPANESE_CHARACTER)?.length ?? 0;
}

/** Reads the text between the symbols piece by piece. `symbols[i]` belongs to `clusters[i]`. */
async function readAroundSymbols(readBox, line, clusters, symbols) {
  const readings = [];
  let text = '';
  let startIndex = 0;
  for (let index = 0; index <= clusters.length; index++) {
    if (index < clusters.length && !symbols[index]) continue;
    if (index > startIndex) {
      const { left } = clusters[startIndex];
      const top = getLineTop(line, left);
      const { right } = clusters[index - 1];
      readings.push(await readBox({ ...line, left, right, top, bottom: top + getHeight(line) }));
      text += readings.at(-1).text;
    }
    text += symbols[index] ?? '';
    startIndex = index + 1;
  }
  return { text, confidence: Math.max(0, ...readings.map(({ confidence }) => confidence)) };
}

async function readJapaneseLine(readBox, image, line) {
  const clusters = findSymbols(image, line);
  const symbols = clusters.map(({ symbol }) => symbol);
  // Cutting at : and / removes the digits' context, so it is done only when one was misread.
  const isNarrow = (symbol) => symbol === ':' || symbol === '/';
  const wideSymbols = symbols.map((symbol) => (isNarrow(symbol) ? null : symbol));
  const reading = await readAroundSymbols(readBox, line, clusters, wideSymbols);
  const narrowCount = [...reading.text].filter(isNarrow).length;
  if (narrowCount >= symbols.filter(isNarrow).length) return reading;
  const cutReading = await readAroundSymbols(readBox, line, clusters, symbols);
  // The left stroke of ハ has the shape of a slash, but no digits around it.
  return /\d[/:]\d/.test(cutReading.text) ? cutReading : reading;
}

/** Latin letters resemble most of the symbols, so only a leading bullet is classified. */
async function readEnglishLine(readBox, image, line) {
  const clusters = findSymbols(image, line);
  const { symbol } = clusters[0];
  if (!['□', '■', '●', '◆'].includes(symbol)) return readBox(line);
  return readAroundSymbols(readBox, line, clusters, [`${symbol} `]);
}

/** Reads one `line` of `image`, preferring `language`. Returns `{ text, confidence }`. */
export async function readLine(engine, image, line, language) {
  const readBox = async (box) => {
    const reading = await readSegment(engine, image, box, language);
    if (reading.confidence >= MIN_TRUSTED_CONFIDENCE) return reading;
    const other = await readSegment(engine, image, box, language === 'jpn' ? 'eng' : 'jpn');
    return other.confidence > reading.confidence + LANGUAGE_SWITCH_MARGIN ? other : reading;
  };
  return language === 'jpn'
    ? readJapaneseLine(readBox, image, line)
    : readEnglishLine(readBox, image, line);
}
