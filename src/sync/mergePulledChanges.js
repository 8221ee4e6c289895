import { syncRecordRepository } from '../database/repositories/syncRecordRepository';
import { indexById } from '../utils/collections';
import { getSyncRecordId } from './changes';
import { isNewerVersion } from './mergeRule';
import { createQueuedRecord } from './outbox';
import { parseChange } from './parseChange';

/** Returns the sync record that replaces `current` because of `change`, or null to keep it. */
function mergeChange(change, current, createId) {
  if (current && !isNewerVersion(change, current.change)) return null;
  const sentEventId = change.type === 'event' ? change.id : change.fields?.eventId;
  const eventId = current?.eventId ?? sentEventId ?? null;
  // A supply never moves to another event.
  if (sentEventId && sentEventId !== eventId) return null;

  // A member edited the event before learning that this phone unshared it. Unsharing prevails.
  if (current?.ownership === 'unshared' && change.fields) {
    const edit = { ...change, eventId, fields: null, isUnshared: true, isOwnEvent: true };
    return createQueuedRecord(edit, { change }, createId);
  }
  const ownership = current?.ownership ?? null;
  return { id: getSyncRecordId(change), eventId, change, outboxState: null, ownership };
}

/**
 * Stores each valid pulled change that is newer than the known version, inside the caller's
 * transaction. Resolves with the ids of the events that they belong to.
 */
export async function mergePulledChanges(connection, pulledChanges, createId) {
  const changes = pulledChanges.map(parseChange).filter(Boolean);
  const knownRecords = indexById(
    await syncRecordRepository.findByIds(connection, changes.map(getSyncRecordId)),
  );
  const mergedRecords = {};
  for (const change of changes) {
    const id = getSyncRecordId(change);
    const record = mergeChange(change, mergedRecords[id] ?? knownRecords[id], createId);
    if (record) mergedRecords[id] = record;
  }
  const records = Object.values(mergedRecords);
  await syncRecordRepository.saveAll(connection, records);
  return [...new Set(records.map((record) => record.eventId).filter(Boolean))];
}
