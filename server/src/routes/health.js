import { Router } from 'express';
import { ApiError } from '../ApiError.js';
import { checkSharesTable } from '../queries/shares.js';

export function createHealthRouter({ pool }) {
  return Router().get('/health', async (_request, response) => {
    await checkSharesTable(pool).catch((cause) => {
      const message = 'The database is unreachable or not migrated';
      throw new ApiError('databaseUnavailable', message, { cause });
    });
    response.json({ status: 'ok' });
  });
}
