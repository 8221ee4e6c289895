import { createSelector } from '@reduxjs/toolkit';
import { compareStrings, findById } from '../../utils/collections';

/** In the order that they were added. */
export const selectChildren = createSelector([(state) => state.children], (childrenById) =>
  Object.values(childrenById).sort(
    (first, second) =>
      compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id),
  ),
);

export const selectChild = (state, childId) => findById(state.children, childId);
