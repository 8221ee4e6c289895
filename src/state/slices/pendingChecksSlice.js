import { createSlice } from '@reduxjs/toolkit';

/** Ticks that are on screen but not yet committed: `{ [eventId]: { [supplyId]: check } }`. */
const pendingChecksSlice = createSlice({
  name: 'pendingChecks',
  initialState: {},
  reducers: {
    checkRequested(state, { payload: check }) {
      state[check.eventId] ??= {};
      state[check.eventId][check.supplyId] = check;
    },
    checkSettled(state, { payload: { eventId, supplyId, requestId } }) {
      // A later tap on the same supply stays pending until its own write settles.
      if (state[eventId]?.[supplyId]?.requestId !== requestId) return;
      delete state[eventId][supplyId];
      if (Object.keys(state[eventId]).length === 0) delete state[eventId];
    },
  },
});

export const { checkRequested, checkSettled } = pendingChecksSlice.actions;
export default pendingChecksSlice;
