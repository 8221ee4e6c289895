import { BANNERS } from '../../ads/banners';

/**
 * @typedef {import('../../ads/banners').Banner} Banner
 * @typedef {import('../../ads/banners').Usage} Usage
 *
 * @typedef {object} AdsService
 * @property {(showDialog: () => Promise<boolean>) => Promise<'personalized' | 'nonPersonalized'>} askConsent
 *   `showDialog` opens the app's consent dialog and resolves with whether the user agreed.
 * @property {(request: { usage: Usage | null, rotationIndex: number }) => Promise<Banner | null>} showBanner
 *   `usage` is null without consent. Resolves with null if there is nothing to show.
 */

/** @returns {AdsService} Rotates the banners bundled with the app, and uses no network. */
export function createBundledAdsService() {
  return {
    askConsent: async (showDialog) => ((await showDialog()) ? 'personalized' : 'nonPersonalized'),
    async showBanner({ usage, rotationIndex }) {
      const banners = usage ? BANNERS.filter((banner) => banner.isRelevant(usage)) : BANNERS;
      const { id, illustration, href } = banners[rotationIndex % banners.length];
      return { id, illustration, href };
    },
  };
}
