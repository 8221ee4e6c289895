const path = require('node:path');
const baseConfig = require('../../playwright.config');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const LOCALES = { ja: 'ja-JP', en: 'en-US' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const projects = Object.entries(LOCALES).flatMap(([language, locale]) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      use: { locale, colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  outputDir: path.join(PROJECT_ROOT, 'test-results'),
  globalSetup: '../support/warmUpBundler.js',
  webServer: { ...baseConfig.webServer, cwd: PROJECT_ROOT },
  projects,
};
