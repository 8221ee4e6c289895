import { createSlice, nanoid } from '@reduxjs/toolkit';

const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: { current: null },
  reducers: {
    snackbarShown: {
      /**
       * @param {{ message: string, type?: 'success' | 'error' | 'info',
       *   link?: { label: string, href: string } }} snackbar
       */
      prepare: (snackbar) => ({ payload: { id: nanoid(), type: 'success', ...snackbar } }),
      reducer(state, { payload }) {
        state.current = payload;
      },
    },
    snackbarDismissed(state) {
      state.current = null;
    },
  },
  selectors: {
    selectSnackbar: (state) => state.current,
  },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
export const { selectSnackbar } = snackbarSlice.selectors;
export default snackbarSlice;
