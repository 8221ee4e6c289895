import { isAnyOf } from '@reduxjs/toolkit';
import { syncNow } from '../../sync/syncNow';
import { allDataDeleted, appBackgrounded, appForegrounded, appOpened } from '../actions';
import { connectivityChanged, selectIsOnline } from '../slices/appSlice';
import {
  membershipChanged,
  outboxChanged,
  selectMembership,
  selectSharing,
  syncFailed,
  syncPolled,
  syncSucceeded,
} from '../slices/sharingSlice';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

function getRetryDelay(failureCount, retryAfterMs = 0) {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs, retryAfterMs);
}

const canSync = (state) => selectMembership(state) !== null && selectIsOnline(state);
const isBackingOff = (state) => selectSharing(state).failureCount > 0;

export function startSharingListeners(startListening) {
  let isAppActive = false;

  function syncWhen(isTrigger) {
    startListening({
      predicate: (action, state, previousState) =>
        canSync(state) && isTrigger(action, state, previousState),
      effect: (_, { dispatch }) => dispatch(syncNow()),
    });
  }

  startListening({
    matcher: isAnyOf(appOpened, appForegrounded, appBackgrounded),
    effect: (action) => {
      isAppActive = !appBackgrounded.match(action);
    },
  });

  // These triggers skip the backoff, because the cause of a failure may be gone.
  syncWhen(isAnyOf(appOpened, appForegrounded, membershipChanged));
  syncWhen(
    (action, _, previousState) =>
      connectivityChanged.match(action) && !selectIsOnline(previousState),
  );

  syncWhen((action, state) => syncPolled.match(action) && isAppActive && !isBackingOff(state));
  syncWhen(
    (action, state) =>
      outboxChanged.match(action) && action.payload.queuedCount > 0 && !isBackingOff(state),
  );

  startListening({
    matcher: isAnyOf(syncFailed, syncSucceeded, membershipChanged, appBackgrounded, allDataDeleted),
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (!syncFailed.match(action) || !isAppActive) return;
      const { failureCount } = selectSharing(getState());
      await delay(getRetryDelay(failureCount, action.payload.retryAfterMs));
      if (canSync(getState())) dispatch(syncNow());
    },
  });

  startListening({
    matcher: isAnyOf(appOpened, membershipChanged, allDataDeleted),
    effect: (_, { getState, extra }) =>
      extra.backgroundTask.setEnabled(selectMembership(getState()) !== null),
  });
}
