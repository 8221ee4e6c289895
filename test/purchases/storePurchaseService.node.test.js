import { createStorePurchaseService } from '../../src/services/purchases/storePurchaseService';

const productId = 'remove_ads';
const PURCHASE = { productId, token: 'token-1', state: 'purchased', isFinished: false };
const PENDING_PURCHASE = { ...PURCHASE, state: 'pending' };
const STORE_ERROR = new Error('Store unavailable');

const flushPromises = () => new Promise(setImmediate);

let nativeModule, service, listener;

async function emitPurchases(purchases) {
  const [, handleEvent] = nativeModule.addListener.mock.calls[0];
  handleEvent({ purchases });
  await flushPromises();
}

beforeEach(() => {
  nativeModule = {
    getPrice: jest.fn().mockResolvedValue('¥480'),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchase: jest.fn().mockResolvedValue({ status: 'completed', purchases: [PURCHASE] }),
    finishPurchase: jest.fn().mockResolvedValue(),
    syncPurchases: jest.fn().mockResolvedValue('completed'),
    addListener: jest.fn(),
  };
  service = createStorePurchaseService(nativeModule, { productId });
  listener = jest.fn();
  service.addEntitlementListener(listener);
});

describe('getPrice', () => {
  it("returns the store's localized price", async () => {
    expect(await service.getPrice()).toBe('¥480');
    expect(nativeModule.getPrice).toHaveBeenCalledWith(productId);
  });

  it('returns null when the store fails', async () => {
    nativeModule.getPrice.mockRejectedValue(STORE_ERROR);
    expect(await service.getPrice()).toBeNull();
  });
});

describe('buyRemoveAds', () => {
  it('grants and finishes a completed purchase', async () => {
    expect(await service.buyRemoveAds()).toEqual({ status: 'purchased', adsRemoved: true });
    expect(nativeModule.finishPurchase.mock.calls).toEqual([[PURCHASE.token]]);
  });

  it('reports the grant to listeners, for a caller that timed out', async () => {
    await service.buyRemoveAds();
    expect(listener.mock.calls).toEqual([[{ adsRemoved: true }]]);
  });

  it('grants the purchase when finishing it fails', async () => {
    nativeModule.finishPurchase.mockRejectedValue(STORE_ERROR);
    expect(await service.buyRemoveAds()).toEqual({ status: 'purchased', adsRemoved: true });
  });

  it.each([
    ['cancelled', { status: 'cancelled', purchases: [] }],
    ['pending', { status: 'pending', purchases: [] }],
    ['pending', { status: 'completed', purchases: [PENDING_PURCHASE] }],
    ['unavailable', { status: 'completed', purchases: [] }],
  ])('returns %s and grants nothing for %j', async (status, outcome) => {
    nativeModule.purchase.mockResolvedValue(outcome);
    expect(await service.buyRemoveAds()).toEqual({ status, adsRemoved: false });
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    [PURCHASE, { status: 'alreadyOwned', adsRemoved: true }],
    [PENDING_PURCHASE, { status: 'pending', adsRemoved: false }],
  ])('opens no payment sheet when the store has %j', async (purchase, expectedResult) => {
    nativeModule.getPurchases.mockResolvedValue([purchase]);
    expect(await service.buyRemoveAds()).toEqual(expectedResult);
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  it.each([
    [PURCHASE, { status: 'alreadyOwned', adsRemoved: true }],
    [PENDING_PURCHASE, { status: 'pending', adsRemoved: false }],
  ])('verifies an alreadyOwned answer against %j', async (purchase, expectedResult) => {
    nativeModule.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([purchase]);
    nativeModule.purchase.mockResolvedValue({ status: 'alreadyOwned', purchases: [] });
    expect(await service.buyRemoveAds()).toEqual(expectedResult);
  });

  it('returns unavailable when the store fails, and can be retried', async () => {
    nativeModule.purchase.mockRejectedValueOnce(STORE_ERROR);
    expect(await service.buyRemoveAds()).toEqual({ status: 'unavailable', adsRemoved: false });
    expect(await service.buyRemoveAds()).toEqual({ status: 'purchased', adsRemoved: true });
  });

  it('opens one payment sheet for concurrent calls', async () => {
    await Promise.all([service.buyRemoveAds(), service.buyRemoveAds()]);
    expect(nativeModule.purchase).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  it('restores a known purchase without a sign-in prompt', async () => {
    nativeModule.getPurchases.mockResolvedValue([PURCHASE]);
    expect(await service.restore()).toEqual({ status: 'restored', adsRemoved: true });
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  it('restores a purchase that appears after syncing', async () => {
    nativeModule.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([PURCHASE]);
    expect(await service.restore()).toEqual({ status: 'restored', adsRemoved: true });
  });

  it('returns nothingToRestore when the account has no purchase', async () => {
    expect(await service.restore()).toEqual({ status: 'nothingToRestore', adsRemoved: false });
  });

  it('returns pending for an unpaid purchase', async () => {
    nativeModule.getPurchases.mockResolvedValue([PENDING_PURCHASE]);
    expect(await service.restore()).toEqual({ status: 'pending', adsRemoved: false });
  });

  it('returns cancelled when the sign-in prompt is dismissed', async () => {
    nativeModule.syncPurchases.mockResolvedValue('cancelled');
    expect(await service.restore()).toEqual({ status: 'cancelled', adsRemoved: false });
  });

  it.each(['getPurchases', 'syncPurchases', 'getPrice'])(
    'returns unavailable when %s fails',
    async (functionName) => {
      nativeModule[functionName].mockRejectedValue(STORE_ERROR);
      expect(await service.restore()).toEqual({ status: 'unavailable', adsRemoved: false });
    },
  );
});

describe('getEntitlement', () => {
  it('finishes only the unfinished purchases', async () => {
    const finishedPurchase = { ...PURCHASE, token: 'token-2', isFinished: true };
    nativeModule.getPurchases.mockResolvedValue([PURCHASE, finishedPurchase]);
    expect(await service.getEntitlement()).toEqual({ adsRemoved: true });
    expect(nativeModule.finishPurchase.mock.calls).toEqual([[PURCHASE.token]]);
  });

  it("ignores another product's purchase", async () => {
    nativeModule.getPurchases.mockResolvedValue([{ ...PURCHASE, productId: 'other' }]);
    expect(await service.getEntitlement()).toEqual({ adsRemoved: false });
  });

  it.each(['getPurchases', 'getPrice'])('rejects when %s fails', async (functionName) => {
    nativeModule[functionName].mockRejectedValue(STORE_ERROR);
    await expect(service.getEntitlement()).rejects.toBe(STORE_ERROR);
  });

  it('rejects when the store lists neither a purchase nor the product', async () => {
    nativeModule.getPrice.mockResolvedValue(null);
    await expect(service.getEntitlement()).rejects.toThrow('productId=remove_ads');
  });

  it('keeps a purchase that completes during the query', async () => {
    nativeModule.getPurchases.mockImplementationOnce(() => service.buyRemoveAds().then(() => []));
    expect(await service.getEntitlement()).toEqual({ adsRemoved: true });
  });
});

describe('addEntitlementListener', () => {
  it('reports and finishes an approved pending purchase', async () => {
    await emitPurchases([PURCHASE]);
    expect(listener.mock.calls).toEqual([[{ adsRemoved: true }]]);
    expect(nativeModule.finishPurchase).toHaveBeenCalledWith(PURCHASE.token);
  });

  it('reports a refund', async () => {
    await emitPurchases([{ ...PURCHASE, state: 'revoked' }]);
    expect(listener.mock.calls).toEqual([[{ adsRemoved: false }]]);
  });

  it('queries the store when the app enters the foreground', async () => {
    nativeModule.getPurchases.mockResolvedValue([PURCHASE]);
    await emitPurchases([]);
    expect(listener.mock.calls).toEqual([[{ adsRemoved: true }]]);
  });

  it('reports nothing when the query fails', async () => {
    nativeModule.getPurchases.mockRejectedValue(STORE_ERROR);
    await emitPurchases([]);
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const removedListener = jest.fn();
    service.addEntitlementListener(removedListener)();
    await emitPurchases([PURCHASE]);
    expect(removedListener).not.toHaveBeenCalled();
  });
});
