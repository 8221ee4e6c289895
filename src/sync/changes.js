import { getEventChild } from '../domain/children';
import { createUpdatedAt } from './mergeRule';

/**
 * The `deletedAt` of a tombstone for a record that was unshared, not deleted. Such a tombstone
 * removes only the copies that were received.
 */
const NEVER_DELETED = new Date(0).toISOString();

export function isUnshareTombstone(change) {
  return change.deletedAt === NEVER_DELETED;
}

export function getSyncRecordId({ type, id }) {
  return `${type}/${id}`;
}

/** Everything of an event that leaves the phone. */
export function getSentEventFields(event, children) {
  const { title, dueDate, time, note } = event;
  // A received event goes back with its sender's child, not with this phone's namesake.
  const child =
    event.isReceived && event.sharedChildName
      ? { name: event.sharedChildName, color: event.sharedChildColor }
      : getEventChild(event, children);
  const childName = child?.name ?? null;
  return { title, dueDate, time, note, childName, childColor: child?.color ?? null };
}

/** Everything of a supply that leaves the phone. */
export function getSentSupplyFields({ eventId, label, checked, order, checkedAt }) {
  return { eventId, label, checked, order, checkedAt };
}

/**
 * Returns the Change for a local edit, which replaces `previousChange` if there is one.
 *
 * @param {{ type: string, id: string, fields: object | null, editTime?: number,
 *   isUnshared?: boolean }} edit `fields` is null for a tombstone; `editTime` defaults to now.
 */
export function createChange(edit, previousChange, revisionId) {
  const { type, id, fields, editTime, isUnshared } = edit;
  const updatedAt = createUpdatedAt(previousChange?.updatedAt, editTime);
  const tombstoneTime = isUnshared ? NEVER_DELETED : updatedAt;
  return { type, id, updatedAt, revisionId, deletedAt: fields ? null : tombstoneTime, fields };
}
