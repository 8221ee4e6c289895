import moment from 'moment';
import { SharingError } from '../services/sharing/SharingError';
import { selectMembership, syncFailed, syncSucceeded } from '../state/slices/sharingSlice';
import { createCoalescingThunk } from '../state/thunks/createCoalescingThunk';
import { logError } from '../utils/logError';
import { endMembership, getProvider, isCurrentMembership } from './membership';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';

const exchangeChanges = (membership, provider) => async (dispatch) => {
  try {
    await dispatch(pushOutbox(membership, provider));
  } catch (error) {
    // Full iCloud storage blocks writing only.
    if (error.code === 'shareFull') await dispatch(pullChanges(membership, provider));
    throw error;
  }
  await dispatch(pullChanges(membership, provider));
};

async function runSync(dispatch, getState, { sharingProviders }) {
  const membership = selectMembership(getState());
  if (!membership) return;
  const isCurrent = () => isCurrentMembership(getState(), membership);
  try {
    const provider = getProvider(sharingProviders, membership.provider);
    await dispatch(exchangeChanges(membership, provider)).catch(async (error) => {
      if (error.code !== 'shareEnded' || !isCurrent()) throw error;
      // The credentials go last, because only with them can the answer be received again.
      await dispatch(endMembership(membership, { showsNotice: true }));
      await provider.clearCredentials();
    });
    if (isCurrent()) dispatch(syncSucceeded(moment().startOf('minute').toISOString()));
  } catch (error) {
    const isSharingError = error instanceof SharingError;
    if (!isSharingError) logError('Sync', error);
    const errorCode = isSharingError ? error.code : 'storage';
    if (isCurrent()) dispatch(syncFailed({ errorCode, retryAfterMs: error.retryAfterMs }));
  }
}

/** Pushes the outbox, then pulls. Never rejects: the outcome is in the sharing slice. */
export const syncNow = createCoalescingThunk('Sync', runSync);
