import { syncRecordRepository } from '../database/repositories/syncRecordRepository';
import { indexById } from '../utils/collections';
import { createChange, getSyncRecordId, isUnshareTombstone } from './changes';
import { findSharedEdits } from './findSharedEdits';

/** Returns the sync record that queues `edit` in place of `previousRecord`, if there is one. */
export function createQueuedRecord(edit, previousRecord, createId) {
  const ownership = edit.isUnshared ? 'unshared' : 'shared';
  return {
    id: getSyncRecordId(edit),
    eventId: edit.eventId,
    change: createChange(edit, previousRecord?.change, createId()),
    outboxState: 'queued',
    ownership: edit.type === 'event' && edit.isOwnEvent ? ownership : null,
  };
}

/** An event that is shared again or recreated must not regain supplies of its earlier version. */
async function findStaleSupplyEdits(connection, newlySharedEventIds, edits) {
  const editedIds = new Set(edits.map(getSyncRecordId));
  const records = await syncRecordRepository.findByEventIds(connection, newlySharedEventIds);
  return records
    .filter(({ id, change }) => !editedIds.has(id) && (change.fields || isUnshareTombstone(change)))
    .map(({ eventId, change }) => ({ type: change.type, id: change.id, eventId, fields: null }));
}

/**
 * Queues what the change set `changes` alters of the shared records in `state`, inside the caller's
 * transaction. Resolves with the outbox's counts, or with null if it queued nothing.
 */
export async function queueChanges(connection, state, changes, createId) {
  const { edits, newlySharedEventIds } = findSharedEdits(state, changes);
  if (edits.length === 0) return null;
  const allEdits = edits.concat(await findStaleSupplyEdits(connection, newlySharedEventIds, edits));
  const previousRecords = indexById(
    await syncRecordRepository.findByIds(connection, allEdits.map(getSyncRecordId)),
  );
  await syncRecordRepository.saveAll(
    connection,
    allEdits.map((edit) =>
      createQueuedRecord(edit, previousRecords[getSyncRecordId(edit)], createId),
    ),
  );
  return syncRecordRepository.countOutbox(connection);
}

/** Takes `pushedRecords` out of the queue, except those edited during the push. */
export async function acknowledgePush(connection, pushedRecords, refusals) {
  const pushedById = indexById(pushedRecords);
  // A tombstone is refused when its record never got into a full share, which needs no retry.
  const needsRetry = (refusal) =>
    refusal.reason !== 'recordLimit' || pushedById[getSyncRecordId(refusal)].change.fields;
  const refusedIds = new Set(refusals.filter(needsRetry).map(getSyncRecordId));
  const currentRecords = await syncRecordRepository.findByIds(connection, Object.keys(pushedById));
  await syncRecordRepository.saveAll(
    connection,
    currentRecords
      .filter(({ id, change }) => change.revisionId === pushedById[id].change.revisionId)
      .map((record) => ({ ...record, outboxState: refusedIds.has(record.id) ? 'refused' : null })),
  );
}
