import { createBundledAdsService } from '../../src/services/ads/bundledAdsService';
import { createModeSwitch } from './createModeSwitch';

/** The bundled AdsService, with a record of its `bannerRequests` and the failures of an ad network. */
export function createFakeAdsService() {
  const bundledService = createBundledAdsService();
  const modeSwitch = createModeSwitch(['ok', 'noFill', 'error']);
  const bannerRequests = [];

  return {
    ...modeSwitch,
    bannerRequests,
    askConsent: bundledService.askConsent,
    async showBanner(request) {
      bannerRequests.push(request);
      if (modeSwitch.getMode() === 'error') throw new Error('showBanner failed with mode=error');
      return modeSwitch.getMode() === 'noFill' ? null : bundledService.showBanner(request);
    },
  };
}
