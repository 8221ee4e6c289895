import { shallowEqual } from 'react-redux';
import { getChildAssignment } from '../domain/children';
import { createEventRecord } from '../domain/records';
import { selectStoredSupplies } from '../state/selectors/supplySelectors';
import { selectShareId } from '../state/slices/sharingSlice';
import { groupBy, indexById } from '../utils/collections';
import { foldText } from '../utils/text';
import { getSentSupplyFields, isUnshareTombstone } from './changes';

/** Returns the Event for a sync record, with the local-only fields of `localEvent`. */
function buildEvent(state, localEvent, { change, ownership }) {
  const { childName, childColor, ...content } = change.fields;
  const localChild = state.children[localEvent?.childId];
  const isSameChild = localChild && childName && foldText(localChild.name) === foldText(childName);
  return {
    ...(localEvent ?? createEventRecord({ id: change.id, isReceived: ownership === null })),
    ...content,
    ...(isSameChild
      ? getChildAssignment(localChild.id)
      : { childId: null, sharedChildName: childName, sharedChildColor: childColor }),
    shareId: selectShareId(state),
    updatedAt: change.updatedAt,
  };
}

/**
 * Reports whether the share has every one of `localRecords`, or a later version. An event kept
 * from an earlier membership can then be shared again without sending or losing a private edit.
 */
function isContainedInShare(localRecords, syncRecords) {
  const changesById = indexById(syncRecords.map((record) => record.change));
  return localRecords.every(({ id, updatedAt }) => changesById[id]?.updatedAt >= updatedAt);
}

function addSupplyChanges(changeSet, event, localSupplies, syncRecords) {
  const localById = indexById(localSupplies);
  for (const { change } of syncRecords.filter((record) => record.change.type === 'supply')) {
    const localSupply = localById[change.id];
    if (change.fields) {
      if (localSupply && shallowEqual(getSentSupplyFields(localSupply), change.fields)) continue;
      changeSet.supplies.push({ id: change.id, ...change.fields, updatedAt: change.updatedAt });
    } else if (localSupply && (event.isReceived || !isUnshareTombstone(change))) {
      changeSet.deletedSupplies.push(localSupply);
    }
  }
}

function addEventChanges(changeSet, state, eventId, syncRecords) {
  const eventRecord = syncRecords.find((record) => record.change.type === 'event');
  // Supplies without their event stay in the sync records, and appear if it arrives.
  if (!eventRecord) return;
  const localEvent = state.events[eventId];
  const localSupplies = selectStoredSupplies(state, eventId);

  if (!eventRecord.change.fields) {
    if (!localEvent?.shareId) return;
    const isKept = !localEvent.isReceived && isUnshareTombstone(eventRecord.change);
    if (isKept) changeSet.events.push({ ...localEvent, shareId: null });
    else changeSet.deletedEvents.push(localEvent);
    return;
  }

  const isPrivate = localEvent?.shareId === null;
  if (isPrivate && !isContainedInShare([localEvent, ...localSupplies], syncRecords)) return;
  const event = buildEvent(state, localEvent, eventRecord);
  // An unchanged event keeps its identity, so a pulled tick re-renders only its own card.
  const isChanged = !shallowEqual({ ...event, updatedAt: localEvent?.updatedAt }, localEvent);
  if (isChanged) changeSet.events.push(event);
  addSupplyChanges(changeSet, event, localSupplies, syncRecords);
}

/**
 * Returns the change set that makes the local events agree with `syncRecords`, which are all the
 * sync records of some events. Returns null if they agree already.
 */
export function buildPulledChangeSet(state, syncRecords) {
  const changeSet = { events: [], supplies: [], deletedEvents: [], deletedSupplies: [] };
  for (const [eventId, records] of groupBy(syncRecords, (record) => record.eventId)) {
    addEventChanges(changeSet, state, eventId, records);
  }
  return Object.values(changeSet).some((records) => records.length > 0) ? changeSet : null;
}
