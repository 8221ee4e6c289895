import { mock } from 'node:test';
import pg from 'pg';

/** Returns how many SQL statements this process sends while `operation` runs. */
export async function countStatements(operation) {
  const query = mock.method(pg.Client.prototype, 'query');
  try {
    await operation();
    return query.mock.callCount();
  } finally {
    query.mock.restore();
  }
}
