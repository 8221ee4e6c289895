import { openApp, openFreshApp, press } from '../support/app';
import { scene } from './scene';

scene('onboarding', async ({ page, t, capture }) => {
  await openFreshApp(page);
  for (const panel of ['scan', 'calendar', 'checklist']) {
    await page.getByText(t(`onboarding.panels.${panel}.title`)).waitFor();
    await capture(`onboarding-${panel}`);
    await press(page, t('onboarding.next'));
  }
  await capture('onboarding-child');
  await press(page, t('onboarding.start'));
  await capture('onboarding-child-invalid');
});

scene('calendar', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await press(page, /^(5月20日|Thu, May 20)/);
  await capture('calendar');
  await press(page, t('calendar.nextMonth'));
  await press(page, /^(はると|Haruto)$/, 'radio');
  await capture('calendar-next-month-filtered');
  await press(page, t('calendar.addEvent'));
  await capture('calendar-add-sheet');
});

scene('all events', async ({ page, t, language, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await press(page, t('allEvents.title'));
  await capture('all-events-upcoming');
  await press(page, t('allEvents.past'), 'radio');
  await capture('all-events-past');
  await press(page, t('allEvents.upcoming'), 'radio');
  await page.getByRole('searchbox').fill({ ja: '水筒', en: 'bottle' }[language]);
  await capture('all-events-search');
  await page.getByRole('searchbox').fill({ ja: 'なわとび', en: 'rope' }[language]);
  await capture('all-events-no-results');
});

scene('empty screens', async ({ page, t, capture }) => {
  await openApp(page);
  await capture('calendar-empty');
  await press(page, t('tabs.children'), 'tab');
  await capture('children-empty');
  await press(page, t('tabs.calendar'), 'tab');
  await press(page, t('allEvents.title'));
  await capture('all-events-empty');
});
