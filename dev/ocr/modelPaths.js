// CommonJS, because copyOcrAssets.js runs in plain Node.
const path = require('node:path');

/** Returns the path of the installed Tesseract model for `language` ('jpn' or 'eng'). */
function getModelPath(language) {
  return require.resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  );
}

function getModelDirectory(language) {
  return path.dirname(getModelPath(language));
}

module.exports = { getModelDirectory, getModelPath };
