import { createUpdatedAt } from '../sync/mergeRule';

/** Returns an Event record; `fields` needs at least `id`, `title` and `dueDate`. */
export function createEventRecord(fields) {
  return {
    time: null,
    childId: null,
    newsletterId: null,
    note: '',
    source: 'manual',
    googleEventId: null,
    googleSyncState: 'none',
    googleExportedContent: null,
    shareId: null,
    isReceived: false,
    sharedChildName: null,
    sharedChildColor: null,
    updatedAt: createUpdatedAt(),
    ...fields,
  };
}

/** Returns a SupplyItem record; `fields` needs at least `id`, `eventId`, `label` and `order`. */
export function createSupplyRecord(fields) {
  return { checked: false, checkedAt: null, updatedAt: createUpdatedAt(), ...fields };
}

/** Returns the next version of an Event or a SupplyItem. */
export function reviseRecord(record, fields) {
  return { ...record, ...fields, updatedAt: createUpdatedAt(record.updatedAt) };
}

export function reviseSupplyCheck(supply, checked) {
  return reviseRecord(supply, { checked, checkedAt: checked ? new Date().toISOString() : null });
}
