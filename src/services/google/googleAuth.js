import {
  AuthRequest,
  exchangeCodeAsync,
  refreshAsync,
  revokeAsync,
  TokenError,
  TokenResponse,
} from 'expo-auth-session';
import { Platform } from 'react-native';
import { GoogleError } from '../../google/GoogleError';
import { withTimeout } from '../../utils/withTimeout';
import { getRedirectUri } from './redirectUri';

/**
 * @typedef {object} GoogleAuth
 * @property {boolean} isAvailable False in a build without a client id for this platform.
 * @property {() => Promise<'connected' | 'cancelled' | 'scopeDenied'>} signIn
 * @property {() => Promise<string>} getAccessToken Refreshes a token that is about to expire.
 * @property {() => Promise<string>} refreshAccessToken
 * @property {() => Promise<boolean>} hasCredentials
 * @property {() => Promise<void>} clearCredentials Deletes the tokens on this phone.
 * @property {() => Promise<void>} signOut Also revokes them, without waiting for the network.
 */

const SCOPE = 'https://www.googleapis.com/auth/calendar.events';
const REFRESH_TOKEN_KEY = 'google.refreshToken';
const REQUEST_TIMEOUT_MS = 20_000;
const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
  revocationEndpoint: 'https://oauth2.googleapis.com/revoke',
};

function convertToGoogleError(error) {
  if (!(error instanceof TokenError)) return new GoogleError('offline', { message: error.message });
  const code = error.code === 'invalid_grant' ? 'signedOut' : 'refused';
  return new GoogleError(code, { reason: error.code });
}

function awaitTokens(tokenRequest) {
  return withTimeout(tokenRequest, REQUEST_TIMEOUT_MS).catch((error) =>
    Promise.reject(convertToGoogleError(error)),
  );
}

/** @returns {GoogleAuth} The refresh token is kept in `secureStorage`, the access token in memory. */
export function createGoogleAuth({ secureStorage, clientIds }) {
  const clientId = clientIds?.[Platform.OS];
  let tokens = null;
  // Changes with the credentials, so that a response for earlier ones is recognized and dropped.
  let credentialsVersion = 0;

  const readRefreshToken = () => secureStorage.getItem(REFRESH_TOKEN_KEY);

  async function storeTokens(newTokens) {
    tokens = newTokens;
    // The response to a refresh normally has no refresh token, and the stored one stays valid.
    if (tokens.refreshToken) await secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
  }

  async function signIn() {
    const initialVersion = credentialsVersion;
    const redirectUri = getRedirectUri();
    const request = new AuthRequest({ clientId, redirectUri, scopes: [SCOPE], usePKCE: true });
    const { type, params, error } = await request.promptAsync(DISCOVERY);
    if (type === 'error' && error.code !== 'access_denied') {
      throw new GoogleError('refused', { reason: error.code });
    }
    if (type !== 'success') return 'cancelled';

    const extraParams = { code_verifier: request.codeVerifier };
    const newTokens = await awaitTokens(
      exchangeCodeAsync({ clientId, redirectUri, code: params.code, extraParams }, DISCOVERY),
    );
    if (credentialsVersion !== initialVersion) return 'cancelled';
    if (!newTokens.scope.split(' ').includes(SCOPE)) return 'scopeDenied';
    credentialsVersion += 1;
    await storeTokens(newTokens);
    return 'connected';
  }

  async function refreshAccessToken() {
    const initialVersion = credentialsVersion;
    const refreshToken = await readRefreshToken();
    if (!refreshToken) throw new GoogleError('signedOut');
    const [result] = await Promise.allSettled([
      awaitTokens(refreshAsync({ clientId, refreshToken }, DISCOVERY)),
    ]);
    if (credentialsVersion !== initialVersion) return getAccessToken();
    if (result.status === 'rejected') throw result.reason;
    await storeTokens(result.value);
    return result.value.accessToken;
  }

  async function getAccessToken() {
    return tokens && TokenResponse.isTokenFresh(tokens) ? tokens.accessToken : refreshAccessToken();
  }

  async function clearCredentials() {
    credentialsVersion += 1;
    tokens = null;
    await secureStorage.removeItem(REFRESH_TOKEN_KEY);
  }

  async function signOut() {
    const refreshToken = await readRefreshToken();
    await clearCredentials();
    // If revocation fails, the grant stays listed in the Google account, with no token to use it.
    if (refreshToken) revokeAsync({ token: refreshToken }, DISCOVERY).catch(() => {});
  }

  return {
    isAvailable: Boolean(clientId),
    signIn,
    getAccessToken,
    refreshAccessToken,
    hasCredentials: async () => Boolean(await readRefreshToken()),
    clearCredentials,
    signOut,
  };
}
