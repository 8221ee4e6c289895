import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;

export function createPool(config, logger) {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the share lock of an instance that lost power during a transaction.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients only.
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}

/** Resolves with the result of `operation(client)` after its transaction has committed. */
export async function runTransaction(pool, operation) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
