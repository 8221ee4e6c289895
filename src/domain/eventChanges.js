import { indexById } from '../utils/collections';
import { foldText } from '../utils/text';
import { REMOTE_CHILD_ID, getChildAssignment } from './children';
import { createEventRecord, createSupplyRecord, reviseRecord } from './records';

const CONTENT_FIELDS = ['title', 'dueDate', 'time', 'note'];

/**
 * Returns the `{ event, supplies }` records of a new event.
 *
 * @param {import('./eventDraft').EventDraft} draft
 * @param {{ id: string, shareId: string | null, newsletterId?: string }} context `shareId` is
 *   the active share's.
 */
export function buildNewEvent(draft, { id, shareId, newsletterId = null }) {
  const event = createEventRecord({
    id,
    ...Object.fromEntries(CONTENT_FIELDS.map((field) => [field, draft[field]])),
    childId: draft.childId === REMOTE_CHILD_ID ? null : draft.childId,
    shareId: draft.isShared ? shareId : null,
    newsletterId,
    source: newsletterId ? 'scan' : 'manual',
  });
  const supplies = draft.supplies.map((supply, order) =>
    createSupplyRecord({ ...supply, eventId: id, order }),
  );
  return { event, supplies };
}

function getEditedFields(initialDraft, draft, shareId) {
  const isEdited = (field) => draft[field] !== initialDraft[field];
  return {
    ...Object.fromEntries(CONTENT_FIELDS.filter(isEdited).map((field) => [field, draft[field]])),
    ...(isEdited('childId') && getChildAssignment(draft.childId)),
    ...(isEdited('isShared') && { shareId: draft.isShared ? shareId : null }),
  };
}

const getNextOrder = (supplies) => Math.max(-1, ...supplies.map((supply) => supply.order)) + 1;

function buildSupplyChanges(eventId, storedSupplies, initialRows, rows) {
  const storedById = indexById(storedSupplies);
  const initialById = indexById(initialRows);
  const rowsById = indexById(rows);
  const deletedSupplies = storedSupplies.filter(({ id }) => initialById[id] && !rowsById[id]);
  const firstNewOrder = getNextOrder(storedSupplies);

  const supplies = rows
    .filter(({ id, label }) => initialById[id]?.label !== label)
    .map(({ id, label }, index) => {
      if (storedById[id]) return reviseRecord(storedById[id], { label });
      // A supply that was removed and typed again keeps its tick.
      const { checked = false, checkedAt = null } =
        deletedSupplies.find((supply) => foldText(supply.label) === foldText(label)) ?? {};
      const order = firstNewOrder + index;
      return createSupplyRecord({ id, eventId, label, order, checked, checkedAt });
    });
  return { supplies, deletedSupplies };
}

/**
 * Returns the change set of an edit. Only the differences between `initialDraft` and `draft` are
 * applied, so ticks and whatever a family member changed while the editor was open are kept.
 */
export function buildEventEdit({ event, supplies, initialDraft, draft, shareId }) {
  const editedFields = getEditedFields(initialDraft, draft, shareId);
  return {
    events: Object.keys(editedFields).length > 0 ? [reviseRecord(event, editedFields)] : [],
    ...buildSupplyChanges(event.id, supplies, initialDraft.supplies, draft.supplies),
  };
}

/** Returns the `{ event, supplies }` records that apply an addition from a later newsletter. */
export function buildEventAddition(event, storedSupplies, addition, newsletterId) {
  const firstOrder = getNextOrder(storedSupplies);
  return {
    event: reviseRecord(event, {
      time: event.time ?? addition.time,
      newsletterId: event.newsletterId ?? newsletterId,
    }),
    supplies: addition.supplies.map((supply, index) =>
      createSupplyRecord({ ...supply, eventId: event.id, order: firstOrder + index }),
    ),
  };
}

/** Returns the records that bring back an edited event that has gone, with its ticks and child. */
export function buildRecreatedEvent(draft, original, shareId) {
  const { event, supplies } = buildNewEvent(draft, { id: original.event.id, shareId });
  const { sharedChildName, sharedChildColor } = original.event;
  const originalById = indexById(original.supplies);
  return {
    events: [
      draft.childId === REMOTE_CHILD_ID ? { ...event, sharedChildName, sharedChildColor } : event,
    ],
    supplies: supplies.map((supply) => {
      const { checked, checkedAt } = originalById[supply.id] ?? supply;
      return { ...supply, checked, checkedAt };
    }),
  };
}

/** Returns the change set that deletes `events`, optionally with their Google Calendar copies. */
export function buildEventDeletion(events, deleteFromGoogle) {
  const exportedEvents = deleteFromGoogle ? events.filter((event) => event.googleEventId) : [];
  return {
    deletedEvents: events,
    googleDeletions: exportedEvents.map((event) => ({ id: event.googleEventId })),
  };
}
