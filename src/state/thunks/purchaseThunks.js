import { i18n } from '../../i18n';
import { logError } from '../../utils/logError';
import { withTimeout } from '../../utils/withTimeout';
import { selectAreAdsRemoved } from '../selectors/adSelectors';
import {
  activeRequestChanged,
  entitlementCheckFailed,
  entitlementConfirmed,
  priceLoaded,
  selectPurchase,
  storeAnswered,
} from '../slices/purchaseSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { snackbarShown } from '../slices/snackbarSlice';
import { updateSettings } from './settingsThunks';

const ENTITLEMENT_TIMEOUT_MS = 5000;
const STORE_REQUEST_TIMEOUT_MS = 20_000;
const SNACKBAR_TYPE_BY_STATUS = {
  purchased: 'success',
  alreadyOwned: 'success',
  restored: 'success',
  pending: 'info',
  nothingToRestore: 'info',
  slow: 'info',
  unavailable: 'error',
};

/** Takes effect before it is stored. If the write fails, the next launch asks the store again. */
export const setAdsRemoved = (adsRemoved) => async (dispatch, getState) => {
  if (adsRemoved === selectAreAdsRemoved(getState())) return;
  dispatch(settingsChanged({ adsRemoved }));
  await dispatch(updateSettings({ adsRemoved })).catch((error) =>
    logError('Storing adsRemoved', error),
  );
};

export const applyEntitlement =
  ({ adsRemoved }) =>
  async (dispatch) => {
    // The setting changes first, because the confirmation releases the banner.
    const write = dispatch(setAdsRemoved(adsRemoved));
    dispatch(entitlementConfirmed(adsRemoved));
    await write;
  };

/** A failure or a timeout leaves `adsRemoved` unchanged. An answer after the timeout still applies. */
export const checkEntitlement =
  () =>
  async (dispatch, _, { purchases }) => {
    const check = purchases
      .getEntitlement()
      .then((entitlement) => dispatch(applyEntitlement(entitlement)));
    await withTimeout(check, ENTITLEMENT_TIMEOUT_MS).catch(() =>
      dispatch(entitlementCheckFailed()),
    );
  };

export const loadPrice =
  () =>
  async (dispatch, _, { purchases }) => {
    const price = await purchases.getPrice();
    if (price) dispatch(priceLoaded(price));
  };

const announceStatus = (status) =>
  snackbarShown({
    type: SNACKBAR_TYPE_BY_STATUS[status],
    message: i18n.t(`purchase.results.${status}`),
  });

/** The timeout only frees the buttons: the user may still be in the store's sheet. */
const runStoreRequest =
  (request, sendRequest) =>
  async (dispatch, getState, { purchases }) => {
    if (selectPurchase(getState()).activeRequest) return;
    dispatch(activeRequestChanged(request));
    const resultPromise = sendRequest(purchases);
    await withTimeout(resultPromise, STORE_REQUEST_TIMEOUT_MS).catch(() =>
      dispatch(announceStatus('slow')),
    );
    dispatch(activeRequestChanged(null));

    const { status, adsRemoved } = await resultPromise;
    dispatch(storeAnswered(status));
    if (status !== 'cancelled') dispatch(announceStatus(status));
    // A false `adsRemoved` means only that this request granted nothing.
    if (adsRemoved) await dispatch(applyEntitlement({ adsRemoved }));
  };

export const buyRemoveAds = () =>
  runStoreRequest('purchase', (purchases) => purchases.buyRemoveAds());

export const restorePurchase = () => runStoreRequest('restore', (purchases) => purchases.restore());
