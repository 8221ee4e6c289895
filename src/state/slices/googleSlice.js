import { createSlice } from '@reduxjs/toolkit';
import { changesCommitted } from '../actions';

const googleSlice = createSlice({
  name: 'google',
  initialState: {
    /** @type {Record<string, 'pending' | 'failed'>} Mirrors google_deletions, by Google's event id. */
    deletions: {},
    /** The last request got no response, whatever the system reports about the network. */
    isUnreachable: false,
    updateOfferEventId: null,
    /** Each event's export content after its last edit, so that a declined offer isn't repeated. */
    editedContents: {},
  },
  reducers: {
    deletionsLoaded(state, { payload: { ids, status } }) {
      for (const id of ids) state.deletions[id] ??= status;
    },
    deletionsFailed(state, { payload: ids }) {
      for (const id of ids) if (id in state.deletions) state.deletions[id] = 'failed';
    },
    deletionsRetried(state) {
      for (const id of Object.keys(state.deletions)) state.deletions[id] = 'pending';
    },
    deletionsRemoved(state, { payload: ids }) {
      for (const id of ids) delete state.deletions[id];
    },
    reachabilityChanged(state, { payload: isReachable }) {
      state.isUnreachable = !isReachable;
    },
    editCompared(state, { payload: { eventId, content, isOutdated } }) {
      if (isOutdated && content !== state.editedContents[eventId]) {
        state.updateOfferEventId = eventId;
      }
      state.editedContents[eventId] = content;
    },
    updateOfferClosed(state) {
      state.updateOfferEventId = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(changesCommitted, (state, { payload: changes }) => {
      for (const { id } of changes.googleDeletions) state.deletions[id] = 'pending';
    }),
});

export const {
  deletionsLoaded,
  deletionsFailed,
  deletionsRetried,
  deletionsRemoved,
  reachabilityChanged,
  editCompared,
  updateOfferClosed,
} = googleSlice.actions;
export default googleSlice;
