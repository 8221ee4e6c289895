// Usage: npm run --silent extract -- [--reference-date YYYY-MM-DD] [--region CODE] FILE...
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import moment from 'moment';

import { extractCandidates } from '../../src/extraction';

const USAGE =
  'Usage: npm run --silent extract -- [--reference-date YYYY-MM-DD] [--region CODE] FILE...';

let textRecognizer = null;

async function readText(filePath) {
  // `fatal` rejects text in another encoding, which would otherwise read as a page without dates.
  return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
}

async function recognizePhoto(filePath) {
  const { createNodeTextRecognizer } = await import('../ocr/nodeTextRecognizer');
  textRecognizer ??= await createNodeTextRecognizer();
  return textRecognizer.recognize(filePath);
}

async function readInput(filePath) {
  const extension = path.extname(filePath).toLowerCase();
  if (extension === '.txt') return { recognition: { text: await readText(filePath) } };
  if (extension !== '.json') return { recognition: await recognizePhoto(filePath) };
  const { referenceDate, recognition, text } = JSON.parse(await readText(filePath));
  if (!recognition && typeof text !== 'string')
    throw new Error('The JSON has neither "recognition" nor "text"');
  return { referenceDate, recognition: recognition ?? { text } };
}

async function extractFile(filePath, options) {
  const input = await readInput(filePath);
  const referenceDate =
    options['reference-date'] ?? input.referenceDate ?? moment().format('YYYY-MM-DD');
  const startTime = performance.now();
  const { candidates } = extractCandidates(input.recognition, {
    referenceDate,
    region: options.region,
  });
  return { file: filePath, candidates, durationMs: performance.now() - startTime };
}

async function runCommand() {
  const { values: options, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: { 'reference-date': { type: 'string' }, region: { type: 'string' } },
  });
  if (filePaths.length === 0) throw new Error(USAGE);
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(await extractFile(filePath, options)));
    } catch (error) {
      console.error(`${filePath}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  await textRecognizer?.terminate();
}

runCommand().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
