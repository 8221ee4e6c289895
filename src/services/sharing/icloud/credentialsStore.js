import { Mutex } from 'async-mutex';

const STORAGE_KEY = 'sharing.icloud';

/**
 * @typedef {object} Credentials
 * @property {{ zoneName: string, ownerName: string | null }} zone `ownerName` is null for the owner.
 * @property {string} userRecordName The iCloud account that created or joined the share.
 * @property {number} joinedAt Milliseconds since the epoch.
 * @property {string | null} unsavedDisplayName Null after the first successful write to the zone.
 */

export function createCredentialsStore(secureStorage) {
  const mutex = new Mutex();
  const read = async () => JSON.parse(await secureStorage.getItem(STORAGE_KEY));
  const write = (credentials) => secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));

  return {
    get: () => mutex.runExclusive(read),
    set: (credentials) => mutex.runExclusive(() => write(credentials)),
    clear: () => mutex.runExclusive(() => secureStorage.removeItem(STORAGE_KEY)),
    /** Does nothing if the share was left during the request, so that it stays left. */
    markDisplayNameSaved: ({ zoneName }) =>
      mutex.runExclusive(async () => {
        const credentials = await read();
        if (credentials?.zone.zoneName !== zoneName) return;
        await write({ ...credentials, unsavedDisplayName: null });
      }),
  };
}
