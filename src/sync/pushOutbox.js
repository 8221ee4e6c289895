import { syncRecordRepository } from '../database/repositories/syncRecordRepository';
import { MAX_PUSH_CHANGE_COUNT } from '../services/sharing/sharingService';
import { outboxChanged, selectSharing } from '../state/slices/sharingSlice';
import { runInMembership } from './membership';
import { acknowledgePush } from './outbox';

/** Sends the queued changes in batches. A push is idempotent, so a failed batch stays queued. */
export const pushOutbox = (membership, provider) => async (dispatch, getState) => {
  while (selectSharing(getState()).queuedCount > 0) {
    const records = await dispatch(
      runInMembership(membership, (connection) =>
        syncRecordRepository.findQueued(connection, MAX_PUSH_CHANGE_COUNT),
      ),
    );
    if (!records) return;
    const { refused } = await provider.push(records.map((record) => record.change));
    await dispatch(
      runInMembership(membership, async (connection) => {
        await acknowledgePush(connection, records, refused);
        dispatch(outboxChanged(await syncRecordRepository.countOutbox(connection)));
      }),
    );
  }
};
