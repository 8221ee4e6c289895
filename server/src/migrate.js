import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { runMigrations } from './runMigrations.js';

const config = loadConfig(process.env);
await runMigrations(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
