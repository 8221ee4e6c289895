import { createAction, createSlice } from '@reduxjs/toolkit';
import { dataLoaded } from '../actions';
import { selectIsOnline } from './appSlice';

/**
 * @typedef {{ id: string, shareId: string, provider: 'server' | 'icloud',
 *   role: 'owner' | 'member', cursor: string | null, hasEnded: boolean }} Membership
 * @typedef {'off' | 'ended' | 'noAccount' | 'disconnected' | 'offline' | 'storageFull' | 'failed'
 *   | 'syncing' | 'refused' | 'synced'} SyncStatus
 */

const initialState = {
  /** @type {Membership | null} */
  membership: null,
  queuedCount: 0,
  refusedCount: 0,
  /** The code of the last sync's failure, and the number of consecutive failures. */
  errorCode: null,
  failureCount: 0,
  /** The minute of the last successful sync, so that an idle poll leaves the state as it is. */
  syncedAt: null,
  /** Null until fetched. Names are never stored. */
  members: null,
  /** The invitation that the invitation sheet shows. */
  invitation: null,
};

/** A screen that shows shared data asks for a routine sync. */
export const syncPolled = createAction('sharing/syncPolled');

const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    membershipChanged: (_, { payload: membership }) => ({ ...initialState, membership }),
    cursorSaved(state, { payload: cursor }) {
      state.membership.cursor = cursor;
    },
    outboxChanged(state, { payload: { queuedCount, refusedCount } }) {
      Object.assign(state, { queuedCount, refusedCount });
    },
    syncSucceeded(state, { payload: syncedAt }) {
      Object.assign(state, { errorCode: null, failureCount: 0, syncedAt });
    },
    /** Payload: `{ errorCode, retryAfterMs }`. */
    syncFailed(state, { payload }) {
      state.errorCode = payload.errorCode;
      state.failureCount += 1;
    },
    membersLoaded(state, { payload: members }) {
      // The new member has used the invitation's code.
      if (state.members && members.length > state.members.length) state.invitation = null;
      state.members = members;
    },
    invitationChanged(state, { payload: invitation }) {
      state.invitation = invitation;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataLoaded, (state, { payload }) => ({ ...state, ...payload.sharing })),
});

export const selectSharing = (state) => state.sharing;

/** The active membership, or null while sharing is off. */
export const selectMembership = ({ sharing: { membership } }) =>
  membership?.hasEnded ? null : membership;

export const selectShareId = (state) => selectMembership(state)?.shareId ?? null;

/** @returns {SyncStatus} */
export function selectSyncStatus(state) {
  const { membership, errorCode, queuedCount, refusedCount, syncedAt } = state.sharing;
  if (!membership) return 'off';
  if (membership.hasEnded) return 'ended';
  if (errorCode === 'noAccount' || errorCode === 'forbidden') {
    return membership.provider === 'icloud' ? 'noAccount' : 'disconnected';
  }
  if (errorCode === 'offline' || !selectIsOnline(state)) return 'offline';
  if (errorCode) return errorCode === 'shareFull' ? 'storageFull' : 'failed';
  if (queuedCount > 0 || !syncedAt) return 'syncing';
  return refusedCount > 0 ? 'refused' : 'synced';
}

/** The sync status if it needs attention, or null. One failed request is retried silently. */
export function selectSyncProblem(state) {
  const status = selectSyncStatus(state);
  if (['off', 'syncing', 'synced'].includes(status)) return null;
  const isTransient = status === 'failed' || (status === 'offline' && selectIsOnline(state));
  return isTransient && state.sharing.failureCount < 2 ? null : status;
}

export const {
  membershipChanged,
  cursorSaved,
  outboxChanged,
  syncSucceeded,
  syncFailed,
  membersLoaded,
  invitationChanged,
} = sharingSlice.actions;
export default sharingSlice;
