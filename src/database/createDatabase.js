import { Mutex } from 'async-mutex';
import { migrateDatabase } from './migrateDatabase';

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  -- Overwrites deleted text, for "Delete all data".
  PRAGMA secure_delete = ON;
  -- Up to 32 MB. Random ids spread a large sync over more index pages than the default 2 MB holds.
  PRAGMA cache_size = -32000;
`;

/**
 * Wraps the app's one SQLite connection, which is opened and migrated on first use.
 * expo-sqlite lets any concurrent query join an open transaction, so all access is serialized.
 */
export function createDatabase(openConnection) {
  const mutex = new Mutex();
  let connection = null;
  let isMigrated = false;

  async function getConnection() {
    connection ??= await openConnection();
    if (!isMigrated) {
      await migrateDatabase(connection);
      await connection.execAsync(CONNECTION_SETTINGS);
      isMigrated = true;
    }
    return connection;
  }

  return {
    /** Resolves with the result of `operation(connection)`. A nested call would deadlock. */
    runExclusive: (operation) => mutex.runExclusive(async () => operation(await getConnection())),
  };
}
