import { createRepository } from './createRepository';

export const supplyRepository = createRepository({
  table: 'supplies',
  columns: {
    id: 'id',
    eventId: 'event_id',
    label: 'label',
    checked: 'checked',
    order: 'sort_order',
    checkedAt: 'checked_at',
    updatedAt: 'updated_at',
  },
  booleanFields: ['checked'],
});
