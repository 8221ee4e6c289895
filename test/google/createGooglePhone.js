import { createDraftFromEvent } from '../../src/domain/eventDraft';
import { appOpened } from '../../src/state/actions';
import { selectEvent } from '../../src/state/selectors/eventSelectors';
import { selectStoredSupplies } from '../../src/state/selectors/supplySelectors';
import { connectivityChanged } from '../../src/state/slices/appSlice';
import { selectSnackbar } from '../../src/state/slices/snackbarSlice';
import { deleteEvent, editEvent } from '../../src/state/thunks/eventThunks';
import { connectGoogle, exportEvent } from '../../src/state/thunks/googleThunks';
import { createTestStore } from '../support/createTestStore';

const TRIP = { title: 'Field trip', dueDate: '2027-05-20', child: 'Haruto', supplies: ['Hat'] };

/** Opens the app, without UI, on a phone with one event. Needs fake timers. */
export async function createGooglePhone({ isConnected = true, services } = {}) {
  const app = await createTestStore({ services, children: ['Haruto'], events: [TRIP] });
  const eventId = app.events[0].id;
  let { store } = app;

  /** Also runs what the action starts, up to the first timer. */
  async function dispatch(action) {
    const result = await store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
    return result;
  }

  const getState = () => store.getState();
  const getEvent = () => selectEvent(getState(), eventId);

  await dispatch(appOpened());
  if (isConnected) await dispatch(connectGoogle());
  return {
    ...app.services,
    childId: app.children[0].id,
    dispatch,
    getState,
    getEvent,
    getMessage: () => selectSnackbar(getState())?.message,
    getGoogleTitles: async () =>
      (await app.services.calendarClient.listEvents()).map((event) => event.summary),
    getQueuedDeletions: () => app.services.connection.getAllAsync('SELECT * FROM google_deletions'),
    setOnline: (isOnline) => dispatch(connectivityChanged(isOnline)),
    exportEvent: () => dispatch(exportEvent(eventId)),
    deleteEvent: (deleteFromGoogle = true) => dispatch(deleteEvent(eventId, { deleteFromGoogle })),
    editEvent(fields) {
      const draft = createDraftFromEvent(getEvent(), selectStoredSupplies(getState(), eventId));
      return dispatch(editEvent(eventId, draft, { ...draft, ...fields }));
    },
    async restart() {
      jest.clearAllTimers();
      ({ store } = await createTestStore({ services: app.services }));
      await dispatch(appOpened());
    },
  };
}
