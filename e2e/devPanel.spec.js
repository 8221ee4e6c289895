import { expect, test } from '@playwright/test';
import { getControl, openApp, press } from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await press(page, 'Dev panel');
});

test('the dev panel loads the sample family', async ({ page }) => {
  await press(page, 'Load the sample family');
  await expect(getControl(page, 'Haruto', 'radio')).toBeVisible();
});

test('the dev panel switches the mode of a fake', async ({ page }) => {
  await press(getControl(page, 'reminders', 'radiogroup'), 'denied', 'radio');
  expect(await page.evaluate(() => globalThis.mottaDev.services.reminders.getMode())).toBe(
    'denied',
  );
});
