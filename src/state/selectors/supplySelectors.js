import { createSelector } from '@reduxjs/toolkit';

const NO_SUPPLIES = [];

/** The supplies of an event as SQLite holds them. Change sets are built from these. */
export const selectStoredSupplies = (state, eventId) => state.supplies[eventId] ?? NO_SUPPLIES;

/** The supplies of an event as the user sees them, including ticks that are being written. */
export const selectSupplies = createSelector(
  [selectStoredSupplies, (state, eventId) => state.pendingChecks[eventId]],
  (supplies, pendingChecks) =>
    pendingChecks
      ? supplies.map((supply) => {
          const check = pendingChecks[supply.id];
          return check ? { ...supply, checked: check.checked } : supply;
        })
      : supplies,
  { devModeChecks: { identityFunctionCheck: 'never' } },
);
