import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

export async function runMigrations(databaseUrl, logger) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    // Instances that are deployed together migrate one after another.
    advisoryLockMode: 'wait',
    logger,
  });
}
