import { createSlice } from '@reduxjs/toolkit';

const purchaseSlice = createSlice({
  name: 'purchase',
  initialState: {
    /** @type {'checking' | 'confirmed' | 'unconfirmed'} Whether the store has vouched for `adsRemoved`. */
    entitlementStatus: 'checking',
    /** The store's localized price, once it is known. */
    price: null,
    /** @type {'purchase' | 'restore' | null} */
    activeRequest: null,
    isPaymentPending: false,
  },
  reducers: {
    entitlementConfirmed(state, { payload: adsRemoved }) {
      state.entitlementStatus = 'confirmed';
      if (adsRemoved) state.isPaymentPending = false;
    },
    entitlementCheckFailed(state) {
      if (state.entitlementStatus === 'checking') state.entitlementStatus = 'unconfirmed';
    },
    priceLoaded(state, { payload: price }) {
      state.price = price;
    },
    activeRequestChanged(state, { payload: request }) {
      state.activeRequest = request;
    },
    storeAnswered(state, { payload: status }) {
      if (status !== 'unavailable') state.isPaymentPending = status === 'pending';
    },
  },
  selectors: {
    selectPurchase: (state) => state,
  },
});

export const {
  entitlementConfirmed,
  entitlementCheckFailed,
  priceLoaded,
  activeRequestChanged,
  storeAnswered,
} = purchaseSlice.actions;
export const { selectPurchase } = purchaseSlice.selectors;
export default purchaseSlice;
