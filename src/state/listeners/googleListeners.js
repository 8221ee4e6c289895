import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { i18n } from '../../i18n';
import { logError } from '../../utils/logError';
import { appForegrounded, appOpened, changesCommitted, eventEdited } from '../actions';
import { selectEvent } from '../selectors/eventSelectors';
import {
  selectCanSendRequest,
  selectExportContent,
  selectFailedDeletionCount,
  selectIsExportOutdated,
} from '../selectors/googleSelectors';
import { connectivityChanged } from '../slices/appSlice';
import {
  deletionsFailed,
  deletionsLoaded,
  deletionsRetried,
  editCompared,
} from '../slices/googleSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { snackbarShown } from '../slices/snackbarSlice';
import { drainGoogleQueue } from '../thunks/drainGoogleQueue';
import { loadGoogleDeletions, reconcileGoogleCredentials } from '../thunks/googleThunks';

const INITIAL_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 300_000;
// Long enough to read the confirmation of the local deletion, which the failure replaces.
const DELETION_FAILURE_DELAY_MS = 1500;

const isWorkQueued = (action) =>
  changesCommitted.match(action) &&
  (action.payload.googleDeletions.length > 0 ||
    action.payload.events.some((event) => event.googleSyncState === 'pending'));

const isConnectionChanged = (action) =>
  settingsChanged.match(action) && 'googleConnected' in action.payload;

export function startGoogleListeners(startListening) {
  const queueMutex = new Mutex();

  startListening({
    actionCreator: appOpened,
    effect: async (_, { dispatch }) => {
      await dispatch(reconcileGoogleCredentials()).catch((error) =>
        logError('Reading Google credentials', error),
      );
      await dispatch(loadGoogleDeletions());
    },
  });

  startListening({
    matcher: isAnyOf(
      isWorkQueued,
      isConnectionChanged,
      deletionsLoaded,
      deletionsRetried,
      connectivityChanged,
      appForegrounded,
    ),
    effect: async (_, { dispatch, getState, cancelActiveListeners, delay, signal }) => {
      // A running request is never cancelled, but only the latest trigger continues after it.
      cancelActiveListeners();
      const drainQueue = () => !signal.aborted && dispatch(drainGoogleQueue());
      // Wi-Fi without internet counts as online, so no event announces that Google is back.
      for (let attemptIndex = 0; ; attemptIndex += 1) {
        await queueMutex.runExclusive(drainQueue).catch((error) => logError('Google queue', error));
        if (!selectCanSendRequest(getState())) return;
        await delay(Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS));
      }
    },
  });

  startListening({
    actionCreator: deletionsFailed,
    effect: async (_, { dispatch, getState, cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      await delay(DELETION_FAILURE_DELAY_MS);
      const count = selectFailedDeletionCount(getState());
      if (count === 0) return;
      const message = i18n.t('google.deletions.failed', { count });
      const link = { label: i18n.t('tabs.settings'), href: '/settings' };
      dispatch(snackbarShown({ type: 'error', message, link }));
    },
  });

  startListening({
    actionCreator: eventEdited,
    effect: ({ payload: eventId }, { dispatch, getState }) => {
      const state = getState();
      const event = selectEvent(state, eventId);
      if (!event?.googleEventId) return;
      const content = selectExportContent(state, event);
      dispatch(
        editCompared({ eventId, content, isOutdated: selectIsExportOutdated(state, event) }),
      );
    },
  });
}
