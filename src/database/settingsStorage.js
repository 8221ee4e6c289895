import { NewerDataVersionError } from './migrateDatabase';

export const SETTINGS_KEY = 'motta.settings';
const SETTINGS_VERSION = 1;

/** Resolves with the stored settings, or null on a first launch. */
export async function readSettings(storage) {
  const json = await storage.getItem(SETTINGS_KEY);
  if (json === null) return null;
  const { version, ...settings } = JSON.parse(json);
  if (version > SETTINGS_VERSION) throw new NewerDataVersionError(version, SETTINGS_VERSION);
  return settings;
}

export function writeSettings(storage, settings) {
  return storage.setItem(SETTINGS_KEY, JSON.stringify({ version: SETTINGS_VERSION, ...settings }));
}

export function eraseSettings(storage) {
  return storage.removeItem(SETTINGS_KEY);
}
