import { createRepository } from './createRepository';

/**
 * @typedef {object} SyncRecord
 * @property {string} id See `getSyncRecordId`.
 * @property {string | null} eventId
 * @property {import('../../services/sharing/sharingService').Change} change
 * @property {'queued' | 'refused' | null} outboxState
 * @property {'shared' | 'unshared' | null} ownership
 */

const { findWhere, saveAll } = createRepository({
  table: 'sync_records',
  columns: {
    id: 'id',
    eventId: 'event_id',
    change: 'change',
    outboxState: 'outbox_state',
    ownership: 'ownership',
  },
  jsonFields: ['change'],
});

async function findWhereIn(connection, column, values) {
  if (values.length === 0) return [];
  const condition = `${column} IN (SELECT value FROM json_each(?))`;
  return findWhere(connection, condition, [JSON.stringify(values)]);
}

export const syncRecordRepository = {
  saveAll,
  findByIds: (connection, ids) => findWhereIn(connection, 'id', ids),
  /** Finds the records of these events and of their supplies. */
  findByEventIds: (connection, eventIds) => findWhereIn(connection, 'event_id', eventIds),
  findQueued: (connection, limit) =>
    findWhere(connection, "outbox_state = 'queued' LIMIT ?", [limit]),
  /** Resolves with `{ queuedCount, refusedCount }`. */
  countOutbox: (connection) =>
    connection.getFirstAsync(
      `SELECT count(*) FILTER (WHERE outbox_state = 'queued') AS "queuedCount",
              count(*) FILTER (WHERE outbox_state = 'refused') AS "refusedCount"
       FROM sync_records WHERE outbox_state IS NOT NULL`,
    ),
  requeueRefused: (connection) =>
    connection.runAsync(
      "UPDATE sync_records SET outbox_state = 'queued' WHERE outbox_state = 'refused'",
    ),
  clear: (connection) => connection.runAsync('DELETE FROM sync_records'),
};
