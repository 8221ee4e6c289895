import { createSlice } from '@reduxjs/toolkit';

const calendarSlice = createSlice({
  name: 'calendar',
  // A null `selectedDate` follows today, and a null `filterChildId` shows everyone.
  initialState: { selectedDate: null, filterChildId: null },
  reducers: {
    dateSelected(state, { payload: date }) {
      state.selectedDate = date;
    },
    childFilterSelected(state, { payload: childId }) {
      state.filterChildId = childId;
    },
  },
});

export const { dateSelected, childFilterSelected } = calendarSlice.actions;
export default calendarSlice;
