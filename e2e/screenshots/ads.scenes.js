import { BANNERS } from '../../src/ads/banners';
import { getControl, openApp, press } from '../support/app';
import { scene } from './scene';

const PRICE = '¥480';

const setStoreMode = (page, mode) =>
  page.evaluate((value) => globalThis.mottaDev.services.purchases.setMode(value), mode);

scene('banners', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleFamily: true, settings: { adConsent: null } });
  await capture('ads-consent');
  await press(page, t('ads.consent.decline'));
  for (const { id } of BANNERS) {
    await capture(`ads-banner-${id}`);
    await press(page, t('tabs.today'), 'tab');
    await press(page, t('tabs.calendar'), 'tab');
  }
  await page.getByRole('link').click();
  await capture('ads-sheet');
});

scene('purchase', async ({ page, t, capture }) => {
  const buyLabel = t('purchase.removeAdsFor', { price: PRICE });
  await openApp(page);
  await press(page, t('tabs.settings'), 'tab');
  await getControl(page, t('ads.personalize.title'), 'switch').scrollIntoViewIfNeeded();
  await capture('ads-settings');
  await setStoreMode(page, 'pending');
  await press(page, buyLabel);
  await capture('ads-payment-pending');
  await setStoreMode(page, 'ok');
  await press(page, buyLabel);
  await capture('ads-removed');
});
