import { createSlice } from '@reduxjs/toolkit';
import { createCandidate } from '../../domain/candidates';
import { changesCommitted } from '../actions';

/**
 * What was read from one photo or pasted text. Saving it creates the newsletter with this `id`.
 *
 * @typedef {object} Scan
 * @property {string} id
 * @property {{ fileName: string, width: number, height: number } | null} photo
 * @property {string} recognizedText
 * @property {string} scannedAt
 * @property {string | null} childId
 * @property {boolean} isShared
 * @property {import('../../domain/candidates').Candidate[]} candidates
 * @property {number} omittedCount How many candidates exceeded the limit.
 */

const findCandidate = (state, candidateId) =>
  state.current.candidates.find(({ id }) => id === candidateId);

const scanSlice = createSlice({
  name: 'scan',
  initialState: {
    /** @type {{ id: string, uri: string } | null} The photo that is being recognized. */
    reading: null,
    /** @type {Scan | null} */
    current: null,
  },
  reducers: {
    readingStarted(state, { payload: reading }) {
      state.reading = reading;
    },
    readingStopped(state) {
      state.reading = null;
    },
    scanCompleted: (_, { payload: scan }) => ({ reading: null, current: scan }),
    scanClosed(state, { payload: scanId }) {
      if (state.current?.id === scanId) state.current = null;
    },
    scanChildSelected(state, { payload: childId }) {
      state.current.childId = childId;
    },
    scanSharingToggled(state, { payload: isShared }) {
      state.current.isShared = isShared;
    },
    /** Adds a candidate, or edits one, which also counts as checking it. */
    candidateSaved(state, { payload: { id, draft } }) {
      const candidate = findCandidate(state, id);
      if (candidate) Object.assign(candidate, { draft, confidence: 1, warning: null });
      else state.current.candidates.push(createCandidate({ id, draft }));
    },
    candidateRemoved(state, { payload: candidateId }) {
      findCandidate(state, candidateId).isRemoved = true;
    },
    candidateRestored(state, { payload: candidateId }) {
      findCandidate(state, candidateId).isRemoved = false;
    },
    duplicateAllowed(state, { payload: candidateId }) {
      findCandidate(state, candidateId).allowsDuplicate = true;
    },
  },
  extraReducers: (builder) =>
    // A child is saved during a review only through Review's own "Add a child".
    builder.addCase(changesCommitted, (state, { payload: { children } }) => {
      if (state.current && children.length === 1) state.current.childId = children[0].id;
    }),
  selectors: {
    selectReading: (state) => state.reading,
    selectScan: (state) => state.current,
  },
});

export const {
  readingStarted,
  readingStopped,
  scanCompleted,
  scanClosed,
  scanChildSelected,
  scanSharingToggled,
  candidateSaved,
  candidateRemoved,
  candidateRestored,
  duplicateAllowed,
} = scanSlice.actions;
export const { selectReading, selectScan } = scanSlice.selectors;
export default scanSlice;
