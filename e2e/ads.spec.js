import { expect, test } from '@playwright/test';
import { getControl, getText, openApp, openFreshApp, press, relaunchApp } from './support/app';

const getBanner = (page) => page.getByRole('link', { name: /^Ad: / });

/** Clears the app's storage. The store account, under the "account." prefix, outlives the app. */
async function uninstallApp(page) {
  const { origin } = new URL(page.url());
  // A page of the same origin without the app, which keeps its database files open.
  await page.goto('/status');
  const accountEntries = await page.evaluate(() =>
    Object.entries(localStorage).filter(([key]) => key.startsWith('account.')),
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    accountEntries,
  );
}

/** Sets `hasShownBanner` in each later page as soon as a banner is attached, however briefly. */
function watchForBanner(page) {
  return page.addInitScript(() => {
    globalThis.hasShownBanner = false;
    new MutationObserver(() => {
      globalThis.hasShownBanner ||= document.querySelector('[aria-label^="Ad: "]') !== null;
    }).observe(document, { childList: true, subtree: true });
  });
}

async function skipOnboarding(page) {
  await expect(getControl(page, 'Skip')).toBeVisible();
  await press(page, 'Skip');
  await expect(getControl(page, 'Calendar', 'tab')).toBeVisible();
}

test('acceptance check 10: the purchase hides the banner, also after a reinstall and restore', async ({
  page,
}) => {
  await openApp(page);
  await expect(getBanner(page)).toBeVisible();
  await press(page, 'Settings', 'tab');
  await press(page, 'Remove ads for ¥480');
  await expect(getText(page, 'Ads removed')).toBeVisible();
  await press(page, 'Calendar', 'tab');
  await expect(getControl(page, 'Next month')).toBeVisible();
  await expect(getBanner(page)).toHaveCount(0);

  await uninstallApp(page);
  await watchForBanner(page);
  await openFreshApp(page);
  await skipOnboarding(page);
  await press(page, 'Settings', 'tab');
  await press(page, 'Restore purchase');
  await expect(getText(page, 'Purchase restored. Ads are removed.')).toBeVisible();
  await press(page, 'Calendar', 'tab');
  await expect(getControl(page, 'Next month')).toBeVisible();
  expect(await page.evaluate(() => globalThis.hasShownBanner)).toBe(false);
});

test('consent is asked once after onboarding, and a refusal still shows ads', async ({ page }) => {
  await openFreshApp(page);
  await skipOnboarding(page);
  await press(page, 'No thanks');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await watchForBanner(page);
  await relaunchApp(page);
  await page.waitForFunction(() => globalThis.hasShownBanner);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
