import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  describeDatabaseError,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { loadConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { runMigrations } from '../../src/runMigrations.js';
import { startServer } from '../../src/server.js';

export const TEST_ENVIRONMENT = {
  NODE_ENV: 'test',
  HOST: '127.0.0.1',
  LOG_LEVEL: 'error',
  REQUESTS_PER_MINUTE: '100000000',
  CREATIONS_PER_HOUR: '100000000',
  CODE_GUESSES_PER_HOUR: '100000000',
};

/** Creates and migrates a uniquely named database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `motta_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL, name);
  await createDatabaseIfMissing(url).catch((error) => {
    throw new Error(describeDatabaseError(url, error));
  });
  await runMigrations(url, createLogger('error'));
  return { url, drop: () => dropDatabase(url) };
}

/** Starts the server in this process, on a free port unless `port` is given. */
export async function startTestServer(database, { environment, logger, port = 0 } = {}) {
  const config = loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: database.url, ...environment });
  const server = await startServer(
    { ...config, PORT: port },
    logger ?? createLogger(config.LOG_LEVEL),
  );
  return { ...server, baseUrl: `http://127.0.0.1:${server.port}` };
}
