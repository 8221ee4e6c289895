import {
  createGoogleEvent,
  deleteGoogleEvent,
  updateGoogleEvent,
} from '../../google/calendarRequests';
import { convertToGoogleEventId } from '../../google/exportContent';
import { i18n } from '../../i18n';
import { logError } from '../../utils/logError';
import { selectEvent } from '../selectors/eventSelectors';
import {
  selectCanSendRequest,
  selectDeletionIds,
  selectExportContent,
  selectIsGoogleConnected,
  selectPendingExports,
} from '../selectors/googleSelectors';
import { deletionsFailed, reachabilityChanged } from '../slices/googleSlice';
import { snackbarShown } from '../slices/snackbarSlice';
import { commitChanges } from './commitChanges';
import { removeGoogleDeletions } from './googleThunks';
import { updateSettings } from './settingsThunks';

/** Errors that concern the whole queue, not one request. */
const isQueueError = (error) => error.code === 'offline' || error.code === 'signedOut';

/**
 * Applies `getFields(state, event)` to the event's current version, which may have been edited or
 * deleted during the request. `updatedAt` is kept, because Google fields are not shared.
 */
const commitGoogleFields = (eventId, getFields) =>
  commitChanges((state) => {
    const event = selectEvent(state, eventId);
    // An event that the editor recreated after a family member's deletion has no Google id.
    return { events: event?.googleEventId ? [{ ...event, ...getFields(state, event) }] : [] };
  });

const sendExport = (event) => async (dispatch, getState, services) => {
  const content = selectExportContent(getState(), event);
  const isUpdate = event.googleExportedContent !== null;
  try {
    const sendRequest = isUpdate ? updateGoogleEvent : createGoogleEvent;
    await sendRequest(services, event.googleEventId, JSON.parse(content));
  } catch (error) {
    if (isQueueError(error)) throw error;
    await dispatch(handleExportRefusal(event, error));
    return;
  }
  await dispatch(
    commitGoogleFields(event.id, (state, currentEvent) => ({
      googleExportedContent: content,
      // An edit during the request keeps the event in the queue.
      googleSyncState: selectExportContent(state, currentEvent) === content ? 'synced' : 'pending',
    })),
  );
};

const handleExportRefusal =
  (event, error) =>
  async (dispatch, _, { createId }) => {
    // An event that was deleted in Google keeps its id there, so adding it again needs a new one.
    const isDeletedInGoogle = error.code === 'notFound';
    // Only an update is repeated at once, which bounds the attempts if inserts answer 404 too.
    const isRepeated = isDeletedInGoogle && event.googleExportedContent !== null;
    const { events } = await dispatch(
      commitGoogleFields(event.id, () => ({
        ...(isDeletedInGoogle && {
          googleEventId: convertToGoogleEventId(createId()),
          googleExportedContent: null,
        }),
        googleSyncState: isRepeated ? 'pending' : 'failed',
      })),
    );
    if (isRepeated || events.length === 0) return;
    logError('Google Calendar export', error);
    const message = i18n.t('google.exportFailed', { title: events[0].title });
    dispatch(snackbarShown({ type: 'error', message }));
  };

const sendDeletion = (id) => async (dispatch, _, services) => {
  try {
    await deleteGoogleEvent(services, id);
  } catch (error) {
    if (isQueueError(error)) throw error;
    logError('Google Calendar deletion', error);
    dispatch(deletionsFailed([id]));
    return;
  }
  await dispatch(removeGoogleDeletions([id]));
};

/** Without an account the queued work fails, so that each item offers a retry, which connects. */
const failQueuedWork = () => async (dispatch, getState) => {
  const deletionIds = selectDeletionIds(getState(), 'pending');
  if (deletionIds.length > 0) dispatch(deletionsFailed(deletionIds));
  if (selectPendingExports(getState()).length === 0) return;
  await dispatch(
    commitChanges((state) => ({
      events: selectPendingExports(state).map((event) => ({ ...event, googleSyncState: 'failed' })),
    })),
  );
};

const handleSignOut =
  () =>
  async (dispatch, getState, { googleAuth }) => {
    if (!selectIsGoogleConnected(getState())) return;
    await googleAuth.clearCredentials();
    await dispatch(updateSettings({ googleConnected: false }));
    dispatch(snackbarShown({ type: 'error', message: i18n.t('google.signIn.expired') }));
  };

/**
 * Sends the queued deletions and exports one at a time, reading the queue again after each, until
 * it is empty or Google is unreachable. Calls must not overlap: a deletion that overtook its
 * event's insert would leave that event in Google.
 */
export const drainGoogleQueue = () => async (dispatch, getState) => {
  while (selectCanSendRequest(getState())) {
    const [deletionId] = selectDeletionIds(getState(), 'pending');
    const [event] = selectPendingExports(getState());
    dispatch(reachabilityChanged(true));
    try {
      await dispatch(deletionId ? sendDeletion(deletionId) : sendExport(event));
    } catch (error) {
      if (!isQueueError(error)) throw error;
      if (error.code === 'signedOut') await dispatch(handleSignOut());
      else dispatch(reachabilityChanged(false));
      break;
    }
  }
  if (!selectIsGoogleConnected(getState())) await dispatch(failQueuedWork());
};
