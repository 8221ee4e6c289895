import { googleDeletionRepository } from '../../database/repositories/googleDeletionRepository';
import { convertToGoogleEventId } from '../../google/exportContent';
import { i18n } from '../../i18n';
import { logError } from '../../utils/logError';
import { selectEvent } from '../selectors/eventSelectors';
import { selectDeletionIds, selectIsGoogleConnected } from '../selectors/googleSelectors';
import { selectIsOnline } from '../slices/appSlice';
import { deletionsLoaded, deletionsRemoved, deletionsRetried } from '../slices/googleSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { snackbarShown } from '../slices/snackbarSlice';
import { commitChanges } from './commitChanges';
import { updateSettings } from './settingsThunks';

/** Resolves with 'connected', 'cancelled', or the key of a message under `google.signIn`. */
async function requestSignIn(googleAuth, isOnline) {
  if (!googleAuth.isAvailable) return 'unavailable';
  if (!isOnline) return 'offline';
  try {
    return await googleAuth.signIn();
  } catch (error) {
    if (error.code === 'offline') return 'offline';
    logError('Google sign-in', error);
    return 'failed';
  }
}

/** Signs in unless connected, and resolves with whether the account is connected afterwards. */
export const connectGoogle =
  () =>
  async (dispatch, getState, { googleAuth }) => {
    if (selectIsGoogleConnected(getState())) return true;
    const result = await requestSignIn(googleAuth, selectIsOnline(getState()));
    if (result === 'connected') {
      await dispatch(updateSettings({ googleConnected: true }));
      dispatch(deletionsRetried());
    } else if (result !== 'cancelled') {
      const type = result === 'failed' ? 'error' : 'info';
      dispatch(snackbarShown({ type, message: i18n.t(`google.signIn.${result}`) }));
    }
    return result === 'connected';
  };

/** Exported events keep their Google ids, so connecting again creates no duplicates. */
export const disconnectGoogle =
  () =>
  async (dispatch, _, { googleAuth }) => {
    await dispatch(updateSettings({ googleConnected: false }));
    await googleAuth.signOut();
  };

/** For "Delete all data": it neither waits for the network nor writes, since the disk may be full. */
export const eraseGoogleCredentials =
  () =>
  async (dispatch, _, { googleAuth }) => {
    dispatch(settingsChanged({ googleConnected: false }));
    await googleAuth.signOut();
  };

/** Makes the setting and the stored credentials agree at launch. */
export const reconcileGoogleCredentials =
  () =>
  async (dispatch, getState, { googleAuth }) => {
    // The iOS keychain outlives an uninstall, and a backup restores the setting without the token.
    if (!selectIsGoogleConnected(getState())) await googleAuth.clearCredentials();
    else if (!googleAuth.isAvailable || !(await googleAuth.hasCredentials())) {
      await dispatch(updateSettings({ googleConnected: false }));
    }
  };

/** Queues the event for adding or updating, after connecting if necessary. */
export const exportEvent =
  (eventId) =>
  async (dispatch, _, { createId }) => {
    if (!(await dispatch(connectGoogle()))) return;
    await dispatch(
      commitChanges((state) => {
        const event = selectEvent(state, eventId);
        if (!event) return {};
        // The id is stored before the first request, so no repetition can create a second event.
        const googleEventId = event.googleEventId ?? convertToGoogleEventId(createId());
        return { events: [{ ...event, googleEventId, googleSyncState: 'pending' }] };
      }),
    );
  };

/** A deletion that failed before a restart is attempted again, if the account is connected. */
export const loadGoogleDeletions =
  () =>
  (dispatch, getState, { database }) =>
    database.runExclusive(async (connection) => {
      const ids = (await googleDeletionRepository.findAll(connection)).map(({ id }) => id);
      const status = selectIsGoogleConnected(getState()) ? 'pending' : 'failed';
      dispatch(deletionsLoaded({ ids, status }));
    });

export const removeGoogleDeletions =
  (ids) =>
  (dispatch, _, { database }) =>
    database.runExclusive(async (connection) => {
      const deletions = ids.map((id) => ({ id }));
      await googleDeletionRepository.deleteAll(connection, deletions);
      dispatch(deletionsRemoved(ids));
    });

export const retryFailedDeletions = () => async (dispatch) => {
  if (await dispatch(connectGoogle())) dispatch(deletionsRetried());
};

/** Leaves those events in Google Calendar. */
export const discardFailedDeletions = () => (dispatch, getState) =>
  dispatch(removeGoogleDeletions(selectDeletionIds(getState(), 'failed')));
