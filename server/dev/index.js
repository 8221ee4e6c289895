import { loadConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { runMigrations } from '../src/runMigrations.js';
import { closeOnSignal, startServer } from '../src/server.js';
import { createDatabaseIfMissing, describeDatabaseError } from './databaseAdmin.js';

const config = loadConfig({ ...process.env, NODE_ENV: 'development' });
const logger = createLogger(config.LOG_LEVEL);

function exitWithMessage(message) {
  console.error(`\n${message}\nEverything in the app except family sharing works without it.\n`);
  process.exit(1);
}

await createDatabaseIfMissing(config.DATABASE_URL).catch((error) =>
  exitWithMessage(describeDatabaseError(config.DATABASE_URL, error)),
);
await runMigrations(config.DATABASE_URL, logger.child({}, { level: 'warn' }));
const server = await startServer(config, logger).catch((error) =>
  exitWithMessage(`The sharing server cannot listen on PORT=${config.PORT}: ${error.message}`),
);
closeOnSignal(server);
