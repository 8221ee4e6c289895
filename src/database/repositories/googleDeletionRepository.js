import { createRepository } from './createRepository';

export const googleDeletionRepository = createRepository({
  table: 'google_deletions',
  columns: {
    id: 'id',
  },
});
