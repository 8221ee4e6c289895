import { openApp, openRoute, press } from '../support/app';
import { createLongFamily } from './longFamily';
import { scene } from './scene';

const TRIPS = {
  ja: { title: '春の遠足', child: 'はると', supplies: ['水筒', 'ぼうし'] },
  en: { title: 'Spring field trip', child: 'Haruto', supplies: ['Water bottle', 'Hat'] },
};

const setMode = (page, serviceName, mode) =>
  page.evaluate(
    ([name, value]) => globalThis.mottaDev.services[name].setMode(value),
    [serviceName, mode],
  );
const pressAction = (page, t, action) => press(page, t(`google.actions.${action}.accessibleName`));
const dismissSnackbar = (page) => page.getByRole('alert').click();

async function openTrip(page, language) {
  const trip = { ...TRIPS[language], dueDate: '2027-05-20', time: '08:15' };
  const { events } = await openApp(page, { children: [trip.child], events: [trip] });
  await openRoute(page, `/events/${events[0].id}`);
}

scene('google export', async ({ page, t, language, capture }) => {
  await openTrip(page, language);
  await capture('google-none');
  await setMode(page, 'calendarClient', 'serverError');
  await pressAction(page, t, 'add');
  await page.getByRole('alert').waitFor();
  await capture('google-failed');
  await dismissSnackbar(page);
  await setMode(page, 'calendarClient', 'slow');
  await pressAction(page, t, 'retry');
  await capture('google-sending');
  await page.getByText(t('google.status.synced'), { exact: true }).waitFor();
  await capture('google-synced');

  await press(page, t('common.edit'));
  await page.getByRole('textbox').first().fill(createLongFamily(language).events[0].title);
  await press(page, t('common.save'));
  await capture('google-update-offer');
  await press(page, t('google.updateOffer.decline'));
  await page.getByText(t('google.status.outdated')).scrollIntoViewIfNeeded();
  await capture('google-outdated');
  await setMode(page, 'calendarClient', 'offline');
  await pressAction(page, t, 'update');
  await capture('google-pending');

  await openRoute(page, '/settings');
  await capture('google-account-pending');
  await pressAction(page, t, 'disconnect');
  await capture('google-disconnect-pending');
});

scene('google deletion refused', async ({ page, t, language, capture }) => {
  await openTrip(page, language);
  await pressAction(page, t, 'add');
  await page.getByText(t('google.status.synced'), { exact: true }).waitFor();
  await setMode(page, 'calendarClient', 'serverError');
  await press(page, t('common.edit'));
  await press(page, t('common.delete'));
  await press(page.getByRole('dialog'), t('common.delete'));
  await press(page, t('tabs.settings'));
  await capture('google-deletion-notice');
  await press(page, t('google.deletions.review'));
  await capture('google-deletion-dialog');
});

scene('google unavailable', async ({ page, t, capture }) => {
  await openApp(page);
  await setMode(page, 'googleAuth', 'noClientId');
  await press(page, t('tabs.settings'), 'tab');
  await capture('google-unavailable');
});
