import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { closeOnSignal, startServer } from './server.js';

const config = loadConfig(process.env);
closeOnSignal(await startServer(config, createLogger(config.LOG_LEVEL)));
