import { createSlice } from '@reduxjs/toolkit';
import { compareStrings, groupBy } from '../../utils/collections';
import { changesCommitted, dataLoaded } from '../actions';

const getEventId = (supply) => supply.eventId;

// The id breaks the tie when two phones append a supply at the same time.
const compareSupplies = (first, second) =>
  first.order - second.order || compareStrings(first.id, second.id);

function excludeSupplies(supplies = [], excludedSupplies) {
  const excludedIds = new Set(excludedSupplies.map((supply) => supply.id));
  return supplies.filter((supply) => !excludedIds.has(supply.id));
}

/** Ordered supplies by event id. They are apart from the events so that a tick leaves those as they are. */
export default createSlice({
  name: 'supplies',
  initialState: {},
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(dataLoaded, (_, { payload }) => {
        const groups = groupBy(payload.supplies, getEventId);
        groups.forEach((supplies) => supplies.sort(compareSupplies));
        return Object.fromEntries(groups);
      })
      .addCase(changesCommitted, (state, { payload: changes }) => {
        for (const [eventId, saved] of groupBy(changes.supplies, getEventId)) {
          state[eventId] = [...excludeSupplies(state[eventId], saved), ...saved].sort(
            compareSupplies,
          );
        }
        for (const [eventId, deleted] of groupBy(changes.deletedSupplies, getEventId)) {
          state[eventId] = excludeSupplies(state[eventId], deleted);
        }
        for (const event of changes.deletedEvents) delete state[event.id];
      }),
});
