import { createRepository } from './createRepository';

export const eventRepository = createRepository({
  table: 'events',
  columns: {
    id: 'id',
    title: 'title',
    dueDate: 'due_date',
    time: 'time',
    childId: 'child_id',
    newsletterId: 'newsletter_id',
    note: 'note',
    source: 'source',
    googleEventId: 'google_event_id',
    googleSyncState: 'google_sync_state',
    googleExportedContent: 'google_exported_content',
    shareId: 'share_id',
    isReceived: 'is_received',
    sharedChildName: 'shared_child_name',
    sharedChildColor: 'shared_child_color',
    updatedAt: 'updated_at',
  },
  booleanFields: ['isReceived'],
});
