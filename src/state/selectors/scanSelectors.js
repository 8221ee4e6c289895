import { createSelector } from '@reduxjs/toolkit';
import { getAddition, isSameEvent } from '../../domain/candidates';
import { compareStrings } from '../../utils/collections';
import { selectScan } from '../slices/scanSlice';
import { selectChildren } from './childSelectors';
import { selectEventsByDate } from './eventSelectors';

function getStatus(candidate, isOnCalendar, addition) {
  if (candidate.isRemoved) return 'removed';
  if (!isOnCalendar || candidate.allowsDuplicate) return 'included';
  return addition ? 'update' : 'duplicate';
}

/**
 * Lists `{ candidate, status, addition }` by date, with those already on the child's calendar
 * last. `status` is `included`, `update`, `duplicate` or `removed`.
 */
export const selectReviewEntries = createSelector(
  [selectScan, selectEventsByDate, selectChildren, (state) => state.supplies],
  (scan, eventsByDate, children, suppliesByEventId) =>
    scan.candidates
      .map((candidate) => {
        const { draft } = candidate;
        // The scan's own events don't count, or the list would change while Review closes.
        const savedEvent = (eventsByDate.get(draft.dueDate) ?? []).find(
          (event) =>
            event.newsletterId !== scan.id && isSameEvent(draft, scan.childId, event, children),
        );
        const isOnCalendar = Boolean(savedEvent);
        const addition =
          savedEvent && getAddition(draft, savedEvent, suppliesByEventId[savedEvent.id] ?? []);
        return {
          candidate,
          isOnCalendar,
          addition,
          status: getStatus(candidate, isOnCalendar, addition),
        };
      })
      .sort(
        (first, second) =>
          first.isOnCalendar - second.isOnCalendar ||
          compareStrings(first.candidate.draft.dueDate, second.candidate.draft.dueDate),
      ),
);

/** The candidates that Save creates events from. */
export const selectIncludedCandidates = createSelector([selectReviewEntries], (entries) =>
  entries.filter(({ status }) => status === 'included').map(({ candidate }) => candidate),
);

/** What Save adds to events that are already on the calendar. */
export const selectAdditions = createSelector([selectReviewEntries], (entries) =>
  entries.filter(({ status }) => status === 'update').map(({ addition }) => addition),
);
