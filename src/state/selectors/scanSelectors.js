import { createSelector } from '@reduxjs/toolkit';
import { isSameEvent } from '../../domain/candidates';
import { compareStrings } from '../../utils/collections';
import { selectScan } from '../slices/scanSlice';
import { selectChildren } from './childSelectors';
import { selectEventsByDate } from './eventSelectors';

function getStatus(candidate, isOnCalendar) {
  if (candidate.isRemoved) return 'removed';
  return isOnCalendar && !candidate.allowsDuplicate ? 'duplicate' : 'included';
}

/**
 * Lists `{ candidate, status }` by date, with those already on the child's calendar last.
 * `status` is `included`, `duplicate` or `removed`.
 */
export const selectReviewEntries = createSelector(
  [selectScan, selectEventsByDate, selectChildren],
  (scan, eventsByDate, children) =>
    scan.candidates
      .map((candidate) => {
        const { draft } = candidate;
        // The scan's own events don't count, or the list would change while Review closes.
        const isOnCalendar = (eventsByDate.get(draft.dueDate) ?? []).some(
          (event) =>
            event.newsletterId !== scan.id && isSameEvent(draft, scan.childId, event, children),
        );
        return { candidate, isOnCalendar, status: getStatus(candidate, isOnCalendar) };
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
