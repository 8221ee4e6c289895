import { createSlice } from '@reduxjs/toolkit';
import { getToday } from '../../utils/dates';
import { dataLoaded } from '../actions';

const appSlice = createSlice({
  name: 'app',
  initialState: () => ({
    /** @type {'loading' | 'ready' | 'unreadableData' | 'newerData'} */
    status: 'loading',
    today: getToday(),
    language: 'en',
    isOnline: true,
  }),
  reducers: {
    loadFailed(state, { payload: status }) {
      state.status = status;
    },
    todayChanged(state, { payload: today }) {
      state.today = today;
    },
    languageChanged(state, { payload: language }) {
      state.language = language;
    },
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataLoaded, (state) => {
      state.status = 'ready';
    }),
  selectors: {
    selectAppStatus: (state) => state.status,
    selectToday: (state) => state.today,
    selectLanguage: (state) => state.language,
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { loadFailed, todayChanged, languageChanged, connectivityChanged } = appSlice.actions;
export const { selectAppStatus, selectToday, selectLanguage, selectIsOnline } = appSlice.selectors;
export default appSlice;
