const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const port = Number(process.env.MOTTA_TEST_PORT ?? 8091);

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './e2e/support/warmUpBundler.js',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx expo start dev --localhost --port ${port}`,
    url: `http://localhost:${port}/status`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    stderr: 'ignore',
  },
});
