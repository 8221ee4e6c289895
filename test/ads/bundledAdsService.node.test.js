import { existsSync } from 'node:fs';
import path from 'node:path';
import { BANNERS } from '../../src/ads/banners';
import { createBundledAdsService } from '../../src/services/ads/bundledAdsService';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');

async function listRotation(usage) {
  const service = createBundledAdsService();
  const requests = BANNERS.map((_, rotationIndex) => service.showBanner({ usage, rotationIndex }));
  return [...new Set((await Promise.all(requests)).map((banner) => banner.id))];
}

test('rotates through every banner without consent', async () => {
  expect(await listRotation(null)).toEqual(BANNERS.map((banner) => banner.id));
});

test('leaves out the features that a consenting user already uses', async () => {
  const usage = { childCount: 2, hasScanned: true, isSharing: true };
  expect(await listRotation(usage)).toEqual(['removeAds', 'checklist']);
});

test.each(BANNERS.filter((banner) => banner.href))('$id leads to an existing route', ({ href }) => {
  const routeFiles = [`${href}.js`, `${href}/index.js`, `(tabs)${href}.js`];
  expect(routeFiles.some((file) => existsSync(path.join(APP_DIRECTORY, file)))).toBe(true);
});
