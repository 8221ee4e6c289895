import { Mutex } from 'async-mutex';
import { migrateDatabase } from './migrateDatabase';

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
      await connection.execAsync(
        'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
      );
      isMigrated = true;
    }
    return connection;
  }

  return {
    /** Resolves with the result of `operation(connection)`. A nested call would deadlock. */
    runExclusive: (operation) => mutex.runExclusive(async () => operation(await getConnection())),
  };
}
