import { openApp, press } from '../support/app';
import { scene } from './scene';

scene('reminder settings', async ({ page, t, capture }) => {
  await openApp(page);
  await press(page, t('tabs.settings'), 'tab');
  for (const mode of ['granted', 'promptGrants', 'denied', 'failing']) {
    await page.evaluate((nextMode) => {
      globalThis.mottaDev.services.reminders.setMode(nextMode);
      // Any change of the settings rebuilds the schedule.
      return globalThis.mottaDev.updateSettings({});
    }, mode);
    await capture(`reminders-${mode}`);
  }
});
