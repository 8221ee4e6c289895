import { createSelector } from '@reduxjs/toolkit';
import { getPackingProgress } from '../../domain/supplies';
import { addDays } from '../../utils/dates';
import { selectToday } from '../slices/appSlice';
import { selectEventsByDate } from './eventSelectors';
import { selectSupplies } from './supplySelectors';

/** Today and tomorrow, as `{ date, events }`, without a day that has no events. */
export const selectPackingDays = createSelector(
  [selectToday, selectEventsByDate],
  (today, eventsByDate) =>
    [today, addDays(today, 1)]
      .filter((date) => eventsByDate.has(date))
      .map((date) => ({ date, events: eventsByDate.get(date) })),
);

function selectPackingProgress(state) {
  const events = selectPackingDays(state).flatMap((day) => day.events);
  return getPackingProgress(events.flatMap((event) => selectSupplies(state, event.id)));
}

export const selectRemainingCount = (state) => selectPackingProgress(state).remainingCount;
export const selectIsEverythingPacked = (state) => selectPackingProgress(state).isAllPacked;
