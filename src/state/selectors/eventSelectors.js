import { createSelector } from '@reduxjs/toolkit';
import { REMOTE_CHILD_ID, getEventChild } from '../../domain/children';
import { compareStrings, findById, groupBy } from '../../utils/collections';
import { selectToday } from '../slices/appSlice';
import { selectChildren } from './childSelectors';

// Within a day, timed events come first.
const compareEvents = (first, second) =>
  compareStrings(first.dueDate, second.dueDate) ||
  compareStrings(first.time ?? '24:00', second.time ?? '24:00') ||
  compareStrings(first.title, second.title) ||
  compareStrings(first.id, second.id);

export const selectEvent = (state, eventId) => findById(state.events, eventId);

/** All events, in chronological order. */
export const selectEvents = createSelector([(state) => state.events], (eventsById) =>
  Object.values(eventsById).sort(compareEvents),
);

export const selectEventsByDate = createSelector([selectEvents], (events) =>
  groupBy(events, (event) => event.dueDate),
);

/** The events due on or after `date`, in chronological order. */
export const selectEventsFrom = createSelector([selectEvents, (_, date) => date], (events, date) =>
  events.filter((event) => event.dueDate >= date),
);

/** The `{ id, name, color }` that `event` is shown with, or null. */
export const selectEventChild = createSelector(
  [(_, event) => event, selectChildren],
  getEventChild,
);

export const selectEventsOfChild = createSelector(
  [selectEvents, selectChildren, (_, childId) => childId],
  (events, children, childId) =>
    events.filter((event) => getEventChild(event, children)?.id === childId),
);

/** The children of upcoming received events who are not registered on this phone, one a name. */
export const selectRemoteChildren = createSelector(
  [(state) => selectEventsFrom(state, selectToday(state)), selectChildren],
  (events, children) => {
    const remoteChildren = events
      .map((event) => getEventChild(event, children))
      .filter((child) => child?.id === REMOTE_CHILD_ID);
    return Array.from(groupBy(remoteChildren, (child) => child.name).values(), ([child]) => child);
  },
);
