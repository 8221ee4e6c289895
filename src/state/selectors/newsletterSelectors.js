import { createSelector } from '@reduxjs/toolkit';
import { getPhotoFileName } from '../../domain/newsletters';
import { groupBy } from '../../utils/collections';
import { selectReading, selectScan } from '../slices/scanSlice';
import { selectEvents } from './eventSelectors';

const NO_EVENTS = [];

export const selectNewsletter = (state, newsletterId) => state.newsletters[newsletterId];

const selectEventsByNewsletterId = createSelector([selectEvents], (events) =>
  groupBy(events, (event) => event.newsletterId),
);

/** In chronological order. */
export const selectEventsOfNewsletter = (state, newsletterId) =>
  selectEventsByNewsletterId(state).get(newsletterId) ?? NO_EVENTS;

/** The photo of a saved newsletter, or of the scan under review. */
export function selectPhotoFileName(state, newsletterId) {
  const scan = selectScan(state);
  if (scan?.id === newsletterId) return scan.photo?.fileName ?? null;
  return selectNewsletter(state, newsletterId)?.photoPath ?? null;
}

/** The photos that a newsletter or a scan in progress refers to. */
export function selectUsedPhotoFileNames(state) {
  const reading = selectReading(state);
  return new Set([
    ...Object.values(state.newsletters).map((newsletter) => newsletter.photoPath),
    selectScan(state)?.photo?.fileName,
    reading && getPhotoFileName(reading.id),
  ]);
}
