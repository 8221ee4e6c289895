import { OEM, PSM, createWorker } from 'tesseract.js';
import { encodePgm } from '../image/grayImage';

const CONFIG = {
  // Tesseract otherwise writes its diagnostics to console.error.
  debug_file: '/dev/null',
  preserve_interword_spaces: '1',
  tessedit_do_invert: '0',
};

function listCharacters({ blocks }) {
  return blocks
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .flatMap((word) => word.symbols)
    .map(({ text, confidence, bbox }) => ({ text, confidence, left: bbox.x0, right: bbox.x1 }));
}

/**
 * Owns one Tesseract worker per language ('jpn' or 'eng'), each created on first use with the
 * asset paths from `getWorkerOptions(language)`.
 */
export function createTesseractEngine(getWorkerOptions) {
  const workers = new Map();

  function getWorker(language) {
    if (!workers.has(language)) {
      const worker = new Promise((resolve, reject) => {
        // createWorker reports a missing language file only through errorHandler.
        const errorHandler = (cause) => {
          workers.delete(language);
          reject(new Error(`Tesseract failed for language "${language}": ${cause}`));
        };
        const options = { ...getWorkerOptions(language), cacheMethod: 'none', errorHandler };
        createWorker(language, OEM.LSTM_ONLY, options, CONFIG).then(resolve, errorHandler);
      });
      workers.set(language, worker);
    }
    return workers.get(language);
  }

  return {
    /** Reads an image of one line. Returns its `text`, `characters` and `confidence` (0 to 100). */
    async readImage(image, language, isRaw) {
      const worker = await getWorker(language);
      const { data } = await worker.recognize(
        encodePgm(image),
        {
          tessedit_pageseg_mode: isRaw ? PSM.RAW_LINE : PSM.SINGLE_LINE,
        },
        { blocks: true },
      );
      return { text: data.text, confidence: data.confidence, characters: listCharacters(data) };
    },

    async terminate() {
      const started = [...workers.values()];
      workers.clear();
      await Promise.all(started.map(async (worker) => (await worker).terminate()));
    },
  };
}
