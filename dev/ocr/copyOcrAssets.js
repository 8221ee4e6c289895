// Copies Tesseract into dev/public/ocr/, which the browser preview serves at /ocr/.
const fs = require('node:fs');
const path = require('node:path');
const { getModelPath } = require('./modelPaths');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'public', 'ocr');
const ASSET_PATHS = [
  require.resolve('tesseract.js/dist/worker.min.js'),
  require.resolve('tesseract.js-core/tesseract-core-simd.wasm.js'),
  getModelPath('jpn'),
  getModelPath('eng'),
];

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const assetPath of ASSET_PATHS) {
  fs.copyFileSync(assetPath, path.join(OUTPUT_DIRECTORY, path.basename(assetPath)));
}
