import { createSlice } from '@reduxjs/toolkit';
import { dataLoaded } from '../actions';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    hasCompletedOnboarding: false,
    /** @type {'device' | 'ja' | 'en'} */
    language: 'device',
    isMorningReminderEnabled: true,
    reminderTime: '07:00',
    isEveningReminderEnabled: true,
    eveningReminderTime: '20:00',
    hasRequestedNotificationPermission: false,
    adsRemoved: false,
    /** @type {'personalized' | 'nonPersonalized' | null} Null until the user has been asked. */
    adConsent: null,
    googleConnected: false,
    displayName: '',
  },
  reducers: {
    settingsChanged: (state, { payload: changedSettings }) => ({ ...state, ...changedSettings }),
  },
  extraReducers: (builder) =>
    builder.addCase(dataLoaded, (state, { payload }) => ({ ...state, ...payload.settings })),
  selectors: {
    selectSettings: (state) => state,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
export default settingsSlice;
