import { randomUUID } from 'node:crypto';

export function createEvent({ fields, ...overrides } = {}) {
  return {
    type: 'event',
    id: randomUUID(),
    updatedAt: '2027-05-01T09:00:00.000Z',
    revisionId: randomUUID(),
    deletedAt: null,
    fields: {
      title: '遠足',
      dueDate: '2027-05-20',
      time: null,
      note: '',
      childName: 'はな',
      childColor: '#E5484D',
      ...fields,
    },
    ...overrides,
  };
}

export function createEvents(count) {
  return Array.from({ length: count }, () => createEvent());
}

/** Returns the version that the app creates when its clock is behind `change.updatedAt`. */
export function createNextVersion(change, fields) {
  return {
    ...change,
    updatedAt: new Date(Date.parse(change.updatedAt) + 1).toISOString(),
    revisionId: randomUUID(),
    fields: { ...change.fields, ...fields },
  };
}

export function createTombstone(change) {
  const nextVersion = createNextVersion(change);
  return { ...nextVersion, deletedAt: nextVersion.updatedAt, fields: null };
}
