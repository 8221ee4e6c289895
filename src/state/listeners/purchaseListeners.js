import { isAnyOf } from '@reduxjs/toolkit';
import { allDataDeleted, appForegrounded, appOpened } from '../actions';
import { selectAreAdsRemoved } from '../selectors/adSelectors';
import { connectivityChanged, selectIsOnline } from '../slices/appSlice';
import { selectPurchase } from '../slices/purchaseSlice';
import { applyEntitlement, checkEntitlement, setAdsRemoved } from '../thunks/purchaseThunks';

export function startPurchaseListeners(startListening) {
  let removeEntitlementListener = null;

  startListening({
    actionCreator: appOpened,
    effect: (_, { dispatch, extra: { purchases } }) => {
      removeEntitlementListener?.();
      removeEntitlementListener = purchases.addEntitlementListener((entitlement) =>
        dispatch(applyEntitlement(entitlement)),
      );
      return dispatch(checkEntitlement());
    },
  });

  startListening({
    actionCreator: allDataDeleted,
    effect: async (_, { dispatch, getOriginalState }) => {
      // The purchase belongs to the store account, so it stands even if the store can't be reached.
      await dispatch(setAdsRemoved(selectAreAdsRemoved(getOriginalState())));
      await dispatch(checkEntitlement());
    },
  });

  startListening({
    matcher: isAnyOf(connectivityChanged, appForegrounded),
    effect: async (_, { dispatch, getState }) => {
      const isUnconfirmed = selectPurchase(getState()).entitlementStatus === 'unconfirmed';
      if (isUnconfirmed && selectIsOnline(getState())) await dispatch(checkEntitlement());
    },
  });
}
