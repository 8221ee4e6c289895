import { createModeSwitch, waitForDelay } from './createModeSwitch';

const OWNERSHIP_KEY = 'fakeStore.removeAds';
const PRICE = '¥480';
export const SLOW_STORE_DELAY_MS = 30_000;

/**
 * A PurchaseService whose store account is kept in `storage`. `setOwned(isOwned)` stands for what
 * happens outside the app: an approved payment, a purchase on another phone, or a refund.
 */
export function createFakePurchaseService({ storage }) {
  const modeSwitch = createModeSwitch(['ok', 'cancelled', 'pending', 'unavailable', 'slow']);
  const listeners = new Set();

  const readOwnership = async () => (await storage.getItem(OWNERSHIP_KEY)) === 'true';

  async function setOwned(isOwned) {
    await storage.setItem(OWNERSHIP_KEY, String(isOwned));
    listeners.forEach((listener) => listener({ adsRemoved: isOwned }));
  }

  /** Resolves with the mode that the request started in. */
  async function contactStore() {
    const mode = modeSwitch.getMode();
    if (mode === 'slow') await waitForDelay(SLOW_STORE_DELAY_MS);
    return mode;
  }

  async function grant(status) {
    await setOwned(true);
    return { status, adsRemoved: true };
  }

  return {
    ...modeSwitch,
    setOwned,
    getPrice: async () => ((await contactStore()) === 'unavailable' ? null : PRICE),
    async buyRemoveAds() {
      const mode = await contactStore();
      if (mode !== 'unavailable' && (await readOwnership())) return grant('alreadyOwned');
      if (mode === 'ok' || mode === 'slow') return grant('purchased');
      return { status: mode, adsRemoved: false };
    },
    async restore() {
      const mode = await contactStore();
      if (mode !== 'unavailable' && (await readOwnership())) return grant('restored');
      const status = mode === 'ok' || mode === 'slow' ? 'nothingToRestore' : mode;
      return { status, adsRemoved: false };
    },
    async getEntitlement() {
      if ((await contactStore()) === 'unavailable') {
        throw new Error('getEntitlement failed with mode=unavailable');
      }
      return { adsRemoved: await readOwnership() };
    },
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
