import { createRepository } from './createRepository';

export const childRepository = createRepository({
  table: 'children',
  columns: {
    id: 'id',
    name: 'name',
    color: 'color',
    createdAt: 'created_at',
  },
});
