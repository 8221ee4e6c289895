import { createSlice } from '@reduxjs/toolkit';

const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {
    /** @type {'granted' | 'requestable' | 'denied' | null} Null until the system has answered. */
    permission: null,
    hasSchedulingFailed: false,
  },
  reducers: {
    permissionRead(state, { payload: permission }) {
      state.permission = permission;
    },
    schedulingSucceeded(state) {
      state.hasSchedulingFailed = false;
    },
    schedulingFailed(state) {
      state.hasSchedulingFailed = true;
    },
  },
  selectors: {
    selectHasSchedulingFailed: (state) => state.hasSchedulingFailed,
  },
});

/** Android still allows a prompt after one refusal, but the app takes that refusal as final. */
export function selectNotificationPermission({ reminders, settings }) {
  const isRefused =
    reminders.permission === 'requestable' && settings.hasRequestedNotificationPermission;
  return isRefused ? 'denied' : reminders.permission;
}

export const { permissionRead, schedulingSucceeded, schedulingFailed } = remindersSlice.actions;
export const { selectHasSchedulingFailed } = remindersSlice.selectors;
export default remindersSlice;
