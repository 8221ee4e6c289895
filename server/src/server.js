import { once } from 'node:events';
import { createApp } from './app.js';
import { createPool } from './database.js';
import { deleteStaleInvitations } from './queries/invitations.js';
import { deleteExpiredRateLimits } from './queries/rateLimits.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

function scheduleCleanup(pool, logger) {
  return setInterval(() => {
    Promise.all([deleteStaleInvitations(pool), deleteExpiredRateLimits(pool)]).catch((error) =>
      logger.error({ err: error }, 'Deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);
}

/** Stops accepting connections and waits up to SHUTDOWN_TIMEOUT_MS for requests in progress. */
async function drainConnections(httpServer) {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Resolves with `{ port, pool, close }` once the server listens. */
export async function startServer(config, logger) {
  const pool = createPool(config, logger);
  const httpServer = createApp({ config, pool, logger }).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');
  const { port } = httpServer.address();
  const cleanupTimer = scheduleCleanup(pool, logger);
  logger.info({ port }, 'Server listening');

  async function close() {
    clearInterval(cleanupTimer);
    await drainConnections(httpServer);
    await pool.end();
    logger.info('Server closed');
  }
  return { port, pool, close };
}

/** Calls `server.close` once, although npm and a terminal may both deliver the signal. */
export function closeOnSignal(server) {
  let closePromise;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closePromise ??= server.close();
    });
  }
}
