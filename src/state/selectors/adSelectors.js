import { selectPurchase } from '../slices/purchaseSlice';
import { selectSettings } from '../slices/settingsSlice';
import { selectShareId } from '../slices/sharingSlice';
import { selectChildren } from './childSelectors';

export const selectAreAdsRemoved = (state) => selectSettings(state).adsRemoved;

/** After a reinstall only the store knows who paid, so the banner waits for its answer or a timeout. */
export const selectCanShowAds = (state) =>
  !selectAreAdsRemoved(state) && selectPurchase(state).entitlementStatus !== 'checking';

/** Consent is asked only once the store has confirmed that the user has not paid. */
export const selectNeedsAdConsent = (state) =>
  !selectAreAdsRemoved(state) &&
  selectPurchase(state).entitlementStatus === 'confirmed' &&
  selectSettings(state).adConsent === null;

/**
 * Everything that personalization may use, or null without consent. The consent text lists it.
 *
 * @returns {import('../../ads/banners').Usage | null}
 */
export function selectAdUsage(state) {
  if (selectSettings(state).adConsent !== 'personalized') return null;
  return {
    childCount: selectChildren(state).length,
    hasScanned: Object.keys(state.newsletters).length > 0,
    isSharing: Boolean(selectShareId(state)),
  };
}
