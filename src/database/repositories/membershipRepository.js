import { createRepository } from './createRepository';

const { findAll, saveAll } = createRepository({
  table: 'memberships',
  columns: {
    id: 'id',
    shareId: 'share_id',
    provider: 'provider',
    role: 'role',
    cursor: 'cursor',
    hasEnded: 'has_ended',
  },
  booleanFields: ['hasEnded'],
});

export const membershipRepository = {
  find: async (connection) => (await findAll(connection))[0] ?? null,
  save: (connection, membership) => saveAll(connection, [membership]),
  clear: (connection) => connection.runAsync('DELETE FROM memberships'),
};
