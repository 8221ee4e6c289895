import { getControl, openApp, openRoute, press, relaunchApp } from '../support/app';
import { createLongFamily } from './longFamily';
import { scene } from './scene';

const TRIP_CARD = /^(春の遠足|Spring field trip)/;

scene('today', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await press(page, t('tabs.today'), 'tab');
  await capture('today');
  const uncheckedSupplies = page.getByRole('checkbox', { checked: false });
  while ((await uncheckedSupplies.count()) > 0) await uncheckedSupplies.last().click();
  await page.getByText(t('today.bannerTitle')).scrollIntoViewIfNeeded();
  await capture('today-all-packed');
  await page.clock.setSystemTime('2027-05-23T19:30:00+09:00');
  await relaunchApp(page);
  await capture('today-empty');
});

scene('event detail and editor', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await press(page, /^(5月20日|Thu, May 20)/);
  await press(page, TRIP_CARD);
  await capture('event-detail');
  await press(page, t('common.edit'));
  await capture('event-editor');
  await press(page, t('common.delete'));
  await capture('event-delete-dialog');
  await press(page, t('common.cancel'));
  await getControl(page, t('editor.title'), 'textbox').clear();
  await press(page, t('common.save'));
  await capture('event-editor-invalid');
  await press(page, t('common.close'));
  await capture('event-discard-dialog');
});

scene('new event', async ({ page, t, language, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await openRoute(page, '/events/new');
  await capture('event-new');
  await getControl(page, t('editor.title'), 'textbox').fill(
    { ja: '卒業式', en: 'Graduation' }[language],
  );
  await press(page, new RegExp(`^${t('editor.date')}`));
  await page.locator('input[type=date]').fill('2028-03-17');
  await press(page, t('common.done'));
  await press(page, t('common.save'));
  await capture('calendar-saved');
});

scene('children', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await press(page, t('tabs.children'), 'tab');
  await capture('children');
  await press(page, /^(ゆい|Yui)/);
  await capture('child-editor');
  await press(page, t('childEditor.delete'));
  await capture('child-delete-dialog');
});

scene('settings', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await press(page, t('tabs.settings'), 'tab');
  await capture('settings');
  await press(page, t('settings.deleteAllData'));
  await capture('settings-delete-dialog');
  await press(page, t('common.cancel'));
  await press(page, t('privacy.title'));
  await capture('privacy');
  await press(page, t('common.back'));
  await press(page, new RegExp(`^${t('settings.language')}`));
  await capture('settings-language');
});

scene('errors', async ({ page, t, capture }) => {
  await openApp(page);
  await openRoute(page, '/events/deleted');
  await capture('event-not-found');
  await page.evaluate(() => localStorage.setItem('motta.settings', '{"version":99}'));
  await page.reload();
  await getControl(page, t('common.tryAgain')).waitFor();
  await capture('data-from-newer-version');
  await page.evaluate(() => localStorage.setItem('motta.settings', '{'));
  await press(page, t('common.tryAgain'));
  await capture('data-unreadable');
});

scene('longest texts', async ({ page, t, language, capture }) => {
  const { children, events } = await openApp(page, createLongFamily(language));
  await capture('long-calendar');
  const routes = {
    today: '/today',
    children: '/children',
    'all-events': '/events',
    'event-detail': `/events/${events[1].id}`,
    'event-editor': `/events/${events[1].id}/edit`,
    'child-editor': `/child/${children[0].id}`,
  };
  for (const [name, href] of Object.entries(routes)) {
    await openRoute(page, href);
    await capture(`long-${name}`);
  }
  await press(page, t('childEditor.delete'));
  await capture('long-child-delete-dialog');
});
