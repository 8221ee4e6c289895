import { createAction } from '@reduxjs/toolkit';

// Actions that several slices or listeners react to.

/** Payload: `{ settings, children, newsletters, events, supplies, sharing }`. */
export const dataLoaded = createAction('app/dataLoaded');
/** The stored data is in the store and the UI is mounted. A background launch skips this. */
export const appOpened = createAction('app/opened');
export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');
/** Payload: a change set that SQLite has committed. */
export const changesCommitted = createAction('data/changesCommitted');
/** The user saved new events, from the editor or from Review. */
export const eventsCreated = createAction('data/eventsCreated');
/** Payload: the id of the event that the user edited. */
export const eventEdited = createAction('data/eventEdited');
/** Every slice except `app` returns to its initial state. */
export const allDataDeleted = createAction('data/allDataDeleted');
