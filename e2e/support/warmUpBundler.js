import { chromium } from '@playwright/test';
import { waitForApp } from './app';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the app once, so that no test spends its timeout on Metro's first bundle. */
export default async function warmUpBundler({ projects }) {
  const { baseURL, launchOptions } = projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  page.setDefaultTimeout(COLD_BUNDLE_TIMEOUT_MS);
  await page.goto(baseURL);
  await waitForApp(page);
  await browser.close();
}
