import { SharingError } from './SharingError';

const STORAGE_KEY = 'sharing.server.credentials';

/**
 * @typedef {object} ServerCredentials
 * @property {string} token The bearer token.
 * @property {boolean} isConfirmed False until the server's registration of the token is received.
 */

/** Secure storage can fail, for example in a background task while the phone is locked. */
async function accessStorage(operation) {
  try {
    return await operation();
  } catch (cause) {
    throw new SharingError('unavailable', { cause });
  }
}

export function createCredentialStore({ secureStorage, createId }) {
  async function save(credentials) {
    await accessStorage(() => secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)));
    return credentials;
  }

  return {
    /** @returns {Promise<ServerCredentials | null>} */
    load: () =>
      accessStorage(async () => JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? 'null')),
    /** Saves a token of 244 random bits before its first use, so that a retry sends the same one. */
    create: () => save({ token: (createId() + createId()).replace(/-/g, ''), isConfirmed: false }),
    confirm: (token) => save({ token, isConfirmed: true }),
    clear: () => accessStorage(() => secureStorage.removeItem(STORAGE_KEY)),
  };
}
