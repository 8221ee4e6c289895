import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

export class NewerDataVersionError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(`storedVersion=${storedVersion} is newer than supportedVersion=${supportedVersion}`);
    this.name = 'NewerDataVersionError';
  }
}

/** Applies each pending migration in its own transaction, together with its version number. */
export async function migrateDatabase(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDataVersionError(storedVersion, MIGRATIONS.length);
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    await runTransaction(connection, async () => {
      await connection.execAsync(MIGRATIONS[version - 1]);
      await connection.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}
