// Usage: node .ci/checkBundles.js OUTPUT_DIRECTORY (of `expo export --source-maps`)
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_MODULE =
  /^\/?(dev|test|e2e|benchmarks)\/|node_modules\/(tesseract|sql\.js|chrono-node)/;

const [outputDirectory] = process.argv.slice(2);
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);

  assert.ok(sources.includes('/src/registerApp.js'), `${bundlePath}.map does not list the app`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE.test(source)),
    [],
    `The ${platform} bundle holds development modules`,
  );
  assert.ok(size < MAX_BUNDLE_BYTES, `${platform}: size=${size} exceeds ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);
}
