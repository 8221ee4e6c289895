import { randomUUID } from 'node:crypto';

const UPDATED_AT = '2025-05-01T09:00:00.000Z';

function createChange(type, fields, overrides) {
  return {
    type,
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    revisionId: randomUUID(),
    deletedAt: null,
    fields,
    ...overrides,
  };
}

export function createEventChange(overrides) {
  const fields = {
    title: '遠足',
    dueDate: '2025-05-20',
    time: null,
    note: '',
    childName: 'はな',
    childColor: '#E5484D',
  };
  return createChange('event', fields, overrides);
}

export function createSupplyChange(eventId, overrides) {
  const fields = { eventId, label: '水筒', checked: false, order: 0, checkedAt: null };
  return createChange('supply', fields, overrides);
}

/** Returns a version of the same record that is one second later and has `fields` merged in. */
export function createNextVersion(change, fields) {
  return {
    ...change,
    updatedAt: new Date(Date.parse(change.updatedAt) + 1000).toISOString(),
    revisionId: randomUUID(),
    fields: { ...change.fields, ...fields },
  };
}

export function createTombstone(change) {
  const nextVersion = createNextVersion(change);
  return { ...nextVersion, deletedAt: nextVersion.updatedAt, fields: null };
}
