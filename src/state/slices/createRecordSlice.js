import { createSlice } from '@reduxjs/toolkit';
import { indexById } from '../../utils/collections';
import { changesCommitted, dataLoaded } from '../actions';

/**
 * Creates a slice that mirrors one table, as an object keyed by id. `name` and `deletedName` are
 * the table's keys in a change set.
 */
export function createRecordSlice(name, deletedName) {
  return createSlice({
    name,
    initialState: {},
    reducers: {},
    extraReducers: (builder) =>
      builder
        .addCase(dataLoaded, (_, { payload }) => indexById(payload[name]))
        .addCase(changesCommitted, (recordsById, { payload: changes }) => {
          for (const record of changes[name]) recordsById[record.id] = record;
          for (const record of changes[deletedName]) delete recordsById[record.id];
        }),
  });
}
