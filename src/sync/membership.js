import { EMPTY_CHANGES, writeChanges } from '../database/records';
import { membershipRepository } from '../database/repositories/membershipRepository';
import { syncRecordRepository } from '../database/repositories/syncRecordRepository';
import { runTransaction } from '../database/runTransaction';
import { SharingError } from '../services/sharing/SharingError';
import { changesCommitted } from '../state/actions';
import { membershipChanged, outboxChanged, selectMembership } from '../state/slices/sharingSlice';
import { queueChanges } from './outbox';

export const isCurrentMembership = (state, membership) =>
  selectMembership(state)?.id === membership.id;

/** A backup can come from a build or a platform with a provider that this one lacks. */
export function getProvider(sharingProviders, providerName) {
  const provider = sharingProviders[providerName];
  if (!provider) throw new SharingError('forbidden');
  return provider;
}

/**
 * Runs `operation(connection)` under the database's lock, unless `membership` has ended. A response
 * that arrives after leaving, or after "Delete all data", therefore writes nothing.
 */
export const runInMembership =
  (membership, operation) =>
  (_, getState, { database }) =>
    database.runExclusive((connection) =>
      isCurrentMembership(getState(), membership) ? operation(connection) : undefined,
    );

/** Turns sharing on and shares the events that `selectEventsToShare(state)` returns. */
export const beginMembership =
  ({ shareId, provider, role }, selectEventsToShare) =>
  (dispatch, getState, { database, createId }) =>
    database.runExclusive(async (connection) => {
      const state = getState();
      if (selectMembership(state)) throw new SharingError('alreadySharing');
      const membership = { id: createId(), shareId, provider, role, cursor: null, hasEnded: false };
      // `updatedAt` stays, so a version that the family edited since an earlier membership wins.
      const events = selectEventsToShare(state).map((event) => ({ ...event, shareId }));
      const changes = { ...EMPTY_CHANGES, events };
      const outboxCounts = await runTransaction(connection, async () => {
        await membershipRepository.clear(connection);
        await membershipRepository.save(connection, membership);
        await writeChanges(connection, changes);
        return queueChanges(connection, state, changes, createId);
      });
      dispatch(changesCommitted(changes));
      dispatch(membershipChanged(membership));
      if (outboxCounts) dispatch(outboxChanged(outboxCounts));
    });

/** A member drops the received events. Every event that is kept becomes a plain, unshared one. */
function buildUnsharingChanges(state, role) {
  const sharedEvents = Object.values(state.events).filter((event) => event.shareId);
  const isDropped = (event) => role === 'member' && event.isReceived;
  return {
    ...EMPTY_CHANGES,
    events: sharedEvents
      .filter((event) => !isDropped(event))
      .map((event) => ({ ...event, shareId: null, isReceived: false })),
    deletedEvents: sharedEvents.filter(isDropped),
  };
}

/** Turns sharing off on this phone. With `showsNotice`, the status is "ended" until dismissed. */
export const endMembership =
  (membership, { showsNotice = false } = {}) =>
  (dispatch, getState) =>
    dispatch(
      runInMembership(membership, async (connection) => {
        const changes = buildUnsharingChanges(getState(), membership.role);
        const endedMembership = showsNotice ? { ...membership, hasEnded: true } : null;
        await runTransaction(connection, async () => {
          await writeChanges(connection, changes);
          await syncRecordRepository.clear(connection);
          await membershipRepository.clear(connection);
          if (endedMembership) await membershipRepository.save(connection, endedMembership);
        });
        dispatch(membershipChanged(endedMembership));
        dispatch(changesCommitted(changes));
      }),
    );

/** Forgets a membership that has ended, which removes its notice. */
export const dismissEndedMembership =
  () =>
  (dispatch, getState, { database }) =>
    database.runExclusive(async (connection) => {
      if (selectMembership(getState())) return;
      await membershipRepository.clear(connection);
      dispatch(membershipChanged(null));
    });
