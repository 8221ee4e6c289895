import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { doesEventMatch, doesNewsletterMatch, parseSearchTerms } from '../../domain/search';
import { compareStrings } from '../../utils/collections';
import { selectEvents } from './eventSelectors';

// The default cache would keep the result of every query that was ever typed.
const createSearchSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
const selectQuery = (_, query) => query;

/** In chronological order. An empty query matches every event. */
export const selectMatchingEvents = createSearchSelector(
  [selectEvents, (state, query) => (query ? state.supplies : null), selectQuery],
  (events, suppliesByEventId, query) => {
    const terms = parseSearchTerms(query);
    return events.filter(
      (event) =>
        terms.length === 0 || doesEventMatch(event, suppliesByEventId[event.id] ?? [], terms),
    );
  },
);

/** Newest first. An empty query matches every newsletter. */
export const selectMatchingNewsletters = createSearchSelector(
  [(state) => state.newsletters, selectQuery],
  (newslettersById, query) => {
    const terms = parseSearchTerms(query);
    return Object.values(newslettersById)
      .filter((newsletter) => terms.length === 0 || doesNewsletterMatch(newsletter, terms))
      .sort((first, second) => compareStrings(second.scannedAt, first.scannedAt));
  },
);
