/**
 * `adsRemoved: false` in a PurchaseResult means only that the call granted nothing. Revoke the
 * entitlement on the answer of `getEntitlement` or of a listener, never on a PurchaseResult.
 *
 * @typedef {{ status: 'purchased' | 'alreadyOwned' | 'restored' | 'cancelled' | 'pending'
 *   | 'nothingToRestore' | 'unavailable', adsRemoved: boolean }} PurchaseResult
 * @typedef {{ adsRemoved: boolean }} Entitlement
 *
 * @typedef {object} PurchaseService
 * @property {() => Promise<string | null>} getPrice The store's localized price. Never rejects.
 * @property {() => Promise<PurchaseResult>} buyRemoveAds Never rejects.
 * @property {() => Promise<PurchaseResult>} restore Never rejects. May prompt for a store sign-in.
 * @property {() => Promise<Entitlement>} getEntitlement Rejects if the store cannot be queried.
 *   Call it at launch: it also finishes the purchases completed while the app was closed.
 * @property {(listener: (entitlement: Entitlement) => void) => () => void} addEntitlementListener
 *   Reports late and approved pending purchases and refunds. A value may repeat.
 */

const GRANTING_STATUSES = ['purchased', 'alreadyOwned', 'restored'];

/**
 * @param {object} nativeModule The default export of modules/store-billing.
 * @returns {PurchaseService}
 */
export function createStorePurchaseService(nativeModule, { productId }) {
  const listeners = new Set();
  let grantCount = 0;
  let activePurchase = null;

  function notifyListeners(entitlement) {
    listeners.forEach((listener) => listener(entitlement));
  }

  /** Finishes the product's purchases and returns its state: 'purchased', 'pending' or 'none'. */
  function processPurchases(allPurchases) {
    const purchases = allPurchases.filter((purchase) => purchase.productId === productId);
    for (const { state, isFinished, token } of purchases) {
      // A failure must not withhold the entitlement; the next query retries the same token.
      if (state !== 'pending' && !isFinished) nativeModule.finishPurchase(token).catch(() => {});
    }
    const hasState = (state) => purchases.some((purchase) => purchase.state === state);
    if (!hasState('purchased')) return hasState('pending') ? 'pending' : 'none';
    grantCount += 1;
    return 'purchased';
  }

  async function queryProductState() {
    return processPurchases(await nativeModule.getPurchases());
  }

  async function getEntitlement() {
    const initialGrantCount = grantCount;
    if ((await queryProductState()) === 'purchased') return { adsRemoved: true };
    // Both stores answer from a cache, which is empty offline after a reinstall. A product lookup
    // shows that the store is reachable, so that the empty answer can be trusted.
    if (!(await nativeModule.getPrice(productId))) {
      throw new Error(`The store returned no product for productId=${productId}`);
    }
    // A purchase that completed during this query is more recent than the query's answer.
    return { adsRemoved: grantCount > initialGrantCount };
  }

  async function requestPurchase() {
    const initialState = await queryProductState();
    if (initialState === 'purchased') return 'alreadyOwned';
    if (initialState === 'pending') return 'pending';

    const { status, purchases } = await nativeModule.purchase(productId);
    if (status === 'cancelled' || status === 'pending') return status;
    // Google Play also answers alreadyOwned for a purchase whose payment is pending.
    const isAlreadyOwned = status === 'alreadyOwned';
    const state = isAlreadyOwned ? await queryProductState() : processPurchases(purchases);
    if (state === 'purchased') return isAlreadyOwned ? 'alreadyOwned' : 'purchased';
    return state === 'pending' ? 'pending' : 'unavailable';
  }

  async function requestRestore() {
    if ((await queryProductState()) === 'purchased') return 'restored';
    if ((await nativeModule.syncPurchases()) === 'cancelled') return 'cancelled';
    if ((await queryProductState()) === 'pending') return 'pending';
    return (await getEntitlement()).adsRemoved ? 'restored' : 'nothingToRestore';
  }

  async function createResult(statusPromise) {
    const status = await statusPromise.catch(() => 'unavailable');
    const adsRemoved = GRANTING_STATUSES.includes(status);
    // The caller may have timed out, so a grant also goes to the listeners.
    if (adsRemoved) notifyListeners({ adsRemoved });
    return { status, adsRemoved };
  }

  nativeModule.addListener('onPurchasesChange', ({ purchases }) => {
    if (processPurchases(purchases) === 'purchased') notifyListeners({ adsRemoved: true });
    // A failed query leaves the entitlement unchanged.
    else getEntitlement().then(notifyListeners, () => {});
  });

  return {
    getPrice: async () => (await nativeModule.getPrice(productId).catch(() => null)) ?? null,
    buyRemoveAds() {
      activePurchase ??= createResult(requestPurchase()).finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },
    restore: () => createResult(requestRestore()),
    getEntitlement,
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
