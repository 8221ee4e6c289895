import { EMPTY_CHANGES, writeChanges } from '../database/records';
import { membershipRepository } from '../database/repositories/membershipRepository';
import { syncRecordRepository } from '../database/repositories/syncRecordRepository';
import { runTransaction } from '../database/runTransaction';
import { changesCommitted } from '../state/actions';
import { cursorSaved, outboxChanged } from '../state/slices/sharingSlice';
import { buildPulledChangeSet } from './buildPulledChangeSet';
import { isCurrentMembership, runInMembership } from './membership';
import { mergePulledChanges } from './mergePulledChanges';

/** Writes pulled changes and the cursor that follows them in one transaction. */
const commitPull =
  (membership, pulledChanges, cursor) =>
  (dispatch, getState, { createId }) =>
    dispatch(
      runInMembership(membership, async (connection) => {
        const { changes, outboxCounts } = await runTransaction(connection, async () => {
          const eventIds = await mergePulledChanges(connection, pulledChanges, createId);
          const syncRecords = await syncRecordRepository.findByEventIds(connection, eventIds);
          const changeSet = buildPulledChangeSet(getState(), syncRecords);
          const fullChangeSet = changeSet && { ...EMPTY_CHANGES, ...changeSet };
          if (fullChangeSet) await writeChanges(connection, fullChangeSet);
          await membershipRepository.save(connection, { ...membership, cursor });
          return {
            changes: fullChangeSet,
            outboxCounts: await syncRecordRepository.countOutbox(connection),
          };
        });
        dispatch(cursorSaved(cursor));
        if (changes) dispatch(changesCommitted(changes));
        dispatch(outboxChanged(outboxCounts));
      }),
    );

/**
 * Pulls every page after the membership's cursor. The store's reaction to a commit takes time in
 * proportion to all the data, so each commit waits for as many changes as all earlier ones
 * together. The first page appears at once, and a long pull stays linear.
 */
export const pullChanges = (membership, provider) => async (dispatch, getState) => {
  let { cursor } = membership;
  let committedCount = 0;
  let pendingChanges = [];
  let hasMore = true;

  while (hasMore && isCurrentMembership(getState(), membership)) {
    const page = await provider.pull(cursor);
    ({ cursor, hasMore } = page);
    pendingChanges.push(...page.changes);
    const isIdle = pendingChanges.length === 0 && cursor === membership.cursor;
    if (isIdle || (hasMore && pendingChanges.length < committedCount)) continue;
    await dispatch(commitPull(membership, pendingChanges, cursor));
    committedCount += pendingChanges.length;
    pendingChanges = [];
  }
};
