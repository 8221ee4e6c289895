import { GoogleError } from '../../src/google/GoogleError';
import { createModeSwitch } from './createModeSwitch';

const CREDENTIALS_KEY = 'fakeGoogle.credentials';

/**
 * A GoogleAuth that signs in without a browser. `cancelled` and `scopeDenied` apply to signing in,
 * `revoked` to tokens, and `offline` to both.
 */
export function createFakeGoogleAuth({ storage }) {
  const modeSwitch = createModeSwitch([
    'ok',
    'cancelled',
    'scopeDenied',
    'offline',
    'revoked',
    'noClientId',
  ]);
  const { getMode } = modeSwitch;
  let refreshCount = 0;

  const hasCredentials = async () => (await storage.getItem(CREDENTIALS_KEY)) !== null;
  const clearCredentials = () => storage.removeItem(CREDENTIALS_KEY);

  async function getAccessToken() {
    if (getMode() === 'offline') throw new GoogleError('offline');
    if (getMode() === 'revoked' || !(await hasCredentials())) throw new GoogleError('signedOut');
    return `access-token-${refreshCount}`;
  }

  const auth = {
    ...modeSwitch,
    async signIn() {
      if (getMode() === 'offline') throw new GoogleError('offline');
      if (getMode() === 'cancelled' || getMode() === 'scopeDenied') return getMode();
      if (getMode() === 'revoked') modeSwitch.setMode('ok');
      await storage.setItem(CREDENTIALS_KEY, 'granted');
      return 'connected';
    },
    getAccessToken,
    refreshAccessToken() {
      refreshCount += 1;
      return getAccessToken();
    },
    getRefreshCount: () => refreshCount,
    hasCredentials,
    clearCredentials,
    signOut: clearCredentials,
  };
  // Babel would evaluate a getter in the literal once, because of the spread.
  return Object.defineProperty(auth, 'isAvailable', { get: () => getMode() !== 'noClientId' });
}
