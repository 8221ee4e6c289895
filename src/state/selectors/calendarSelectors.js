import { createSelector } from '@reduxjs/toolkit';
import { isInCalendarRange } from '../../domain/calendarRange';
import { getEventChild } from '../../domain/children';
import { getMonthWeeks } from '../../utils/dates';
import { selectToday } from '../slices/appSlice';
import { selectChild, selectChildren } from './childSelectors';
import { selectEventsByDate } from './eventSelectors';

/** Falls back to today when a change of month has put the selection out of range. */
export function selectSelectedDate(state) {
  const today = selectToday(state);
  const { selectedDate } = state.calendar;
  return selectedDate && isInCalendarRange(selectedDate, today) ? selectedDate : today;
}

export const selectFilterChildId = (state) =>
  selectChild(state, state.calendar.filterChildId)?.id ?? null;

/** Maps each date of `month` to its `{ event, child }` entries that pass the filter. */
export const selectMonthEntries = createSelector(
  [(_, month) => month, selectEventsByDate, selectChildren, selectFilterChildId],
  (month, eventsByDate, children, filterChildId) => {
    const getEntries = (date) =>
      (eventsByDate.get(date) ?? [])
        .map((event) => ({ event, child: getEventChild(event, children) }))
        .filter(({ child }) => filterChildId === null || child?.id === filterChildId);
    const dates = getMonthWeeks(month).flat().filter(Boolean);
    return new Map(dates.map((date) => [date, getEntries(date)]));
  },
);

/** The child that new events start with: the one that Calendar is filtered to, or the first. */
export const selectDefaultChildId = (state) =>
  selectFilterChildId(state) ?? selectChildren(state)[0]?.id ?? null;
