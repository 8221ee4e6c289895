import { createRepository } from './createRepository';

export const newsletterRepository = createRepository({
  table: 'newsletters',
  columns: {
    id: 'id',
    photoPath: 'photo_path',
    recognizedText: 'recognized_text',
    scannedAt: 'scanned_at',
    childId: 'child_id',
  },
});
