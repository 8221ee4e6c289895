import { shallowEqual } from 'react-redux';
import { selectChildren } from '../state/selectors/childSelectors';
import { selectStoredSupplies } from '../state/selectors/supplySelectors';
import { groupBy, indexById } from '../utils/collections';
import { getSentEventFields, getSentSupplyFields } from './changes';

const getEventId = (supply) => supply.eventId;

function applyToList(records, savedRecords = [], deletedRecords = []) {
  const recordsById = indexById([...records, ...savedRecords]);
  for (const { id } of deletedRecords) delete recordsById[id];
  return Object.values(recordsById);
}

/** Lists what the family sees of an event: nothing, or the event and its supplies. */
function listSentRecords(event, supplies, children) {
  if (!event?.shareId) return [];
  // A child's rename leaves `updatedAt` as it is, so it cannot overwrite a real edit made elsewhere.
  const eventEditTime = Date.parse(event.updatedAt);
  return [
    {
      type: 'event',
      id: event.id,
      fields: getSentEventFields(event, children),
      editTime: eventEditTime,
    },
    ...supplies.map((supply) => ({
      type: 'supply',
      id: supply.id,
      fields: getSentSupplyFields(supply),
      editTime: Math.max(Date.parse(supply.updatedAt), eventEditTime),
    })),
  ];
}

function compareSentRecords(previousRecords, nextRecords, isUnshared) {
  const previousById = indexById(previousRecords);
  const nextById = indexById(nextRecords);
  return [
    ...nextRecords.filter(({ id, fields }) => !shallowEqual(fields, previousById[id]?.fields)),
    ...previousRecords
      .filter(({ id }) => !nextById[id])
      .map(({ type, id }) => ({ type, id, fields: null, isUnshared })),
  ];
}

/**
 * Compares what the family sees before and after the change set `changes`. Returns `edits`, as
 * `createChange` takes them plus `eventId` and `isOwnEvent`, and `newlySharedEventIds`.
 */
export function findSharedEdits(state, changes) {
  const previousChildren = selectChildren(state);
  const nextChildren = applyToList(previousChildren, changes.children, changes.deletedChildren);
  const isChildEdited = [...changes.children, ...changes.deletedChildren].some(
    (child) => state.children[child.id],
  );
  const savedEvents = indexById(changes.events);
  const deletedEvents = indexById(changes.deletedEvents);
  const savedSupplies = groupBy(changes.supplies, getEventId);
  const deletedSupplies = groupBy(changes.deletedSupplies, getEventId);
  const eventIds = new Set([
    ...Object.keys({ ...savedEvents, ...deletedEvents, ...(isChildEdited && state.events) }),
    ...savedSupplies.keys(),
    ...deletedSupplies.keys(),
  ]);

  const edits = [];
  const newlySharedEventIds = [];
  for (const eventId of eventIds) {
    const previousEvent = state.events[eventId];
    const nextEvent = deletedEvents[eventId] ? null : (savedEvents[eventId] ?? previousEvent);
    if (!previousEvent?.shareId && !nextEvent?.shareId) continue;
    if (!previousEvent?.shareId) newlySharedEventIds.push(eventId);

    const previousSupplies = selectStoredSupplies(state, eventId);
    const nextSupplies = applyToList(
      previousSupplies,
      savedSupplies.get(eventId),
      deletedSupplies.get(eventId),
    );
    const eventEdits = compareSentRecords(
      listSentRecords(previousEvent, previousSupplies, previousChildren),
      listSentRecords(nextEvent, nextSupplies, nextChildren),
      nextEvent?.shareId === null,
    );
    const isOwnEvent = !(nextEvent ?? previousEvent).isReceived;
    for (const edit of eventEdits) edits.push({ ...edit, eventId, isOwnEvent });
  }
  return { edits, newlySharedEventIds };
}
