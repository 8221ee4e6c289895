/** Wednesday evening in Tokyo, the time zone of the browser tests. */
export const DEFAULT_NOW = '2027-05-19T19:30:00+09:00';
const RETURNING_USER_SETTINGS = { hasCompletedOnboarding: true, adConsent: 'nonPersonalized' };

export function waitForApp(page) {
  return page.waitForFunction(() => globalThis.mottaDev?.store.getState().app.status === 'ready');
}

/** Opens the app as on a first launch. The clock starts at `now`, unless that is null. */
export async function openFreshApp(page, { now = DEFAULT_NOW } = {}) {
  if (now) await page.clock.setSystemTime(now);
  await page.goto('/');
  await waitForApp(page);
}

/**
 * Opens Calendar as a returning user. `children` and `events` are described as for `seedRecords`,
 * and the result is the saved change set.
 */
export async function openApp(page, { now, settings, children, events, hasSampleFamily } = {}) {
  await openFreshApp(page, { now });
  const changes = await page.evaluate(
    async (options) => {
      const { updateSettings, seedRecords, loadSampleFamily } = globalThis.mottaDev;
      await updateSettings(options.settings);
      if (options.hasSampleFamily) await loadSampleFamily();
      return seedRecords(options);
    },
    { settings: { ...RETURNING_USER_SETTINGS, ...settings }, children, events, hasSampleFamily },
  );
  await page.getByRole('tab').first().waitFor();
  return changes;
}

/** Reloads the page once the queued writes have finished. */
export async function relaunchApp(page) {
  await page.evaluate(() => globalThis.mottaDev.waitForWrites());
  await page.reload();
  await waitForApp(page);
}

/** Navigates without reloading, as a link would. */
export function openRoute(page, href) {
  return page.evaluate((target) => globalThis.mottaDev.router.navigate(target), href);
}

/** Finds the visible control with this accessible name; a string must match whole. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

/** Finds visible text; screens beneath the current one stay in the page. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function press(page, name, role) {
  return getControl(page, name, role).click();
}
