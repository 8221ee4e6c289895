import {
  AuthRequest,
  exchangeCodeAsync,
  refreshAsync,
  revokeAsync,
  TokenError,
  TokenResponse,
} from 'expo-auth-session';
import { redirectSystemPath } from '../../app/+native-intent';
import { createGoogleAuth } from '../../src/services/google/googleAuth';
import { createMemoryStorage } from '../support/createMemoryStorage';

jest.mock('expo-auth-session', () => {
  const actual = jest.requireActual('expo-auth-session');
  return {
    TokenError: actual.TokenError,
    TokenResponse: actual.TokenResponse,
    AuthRequest: jest.fn(),
    exchangeCodeAsync: jest.fn(),
    refreshAsync: jest.fn(),
    revokeAsync: jest.fn(),
  };
});

const SCOPE = 'https://www.googleapis.com/auth/calendar.events';
const REDIRECT_URI = 'app.motta.calendar:/oauthredirect';
const CLIENT_IDS = { ios: 'ios-client', android: 'android-client' };
const promptAsync = jest.fn();

const createTokens = (fields) => new TokenResponse({ expiresIn: 3599, scope: SCOPE, ...fields });
const createUnsettledPromise = () => new Promise(() => {});

let secureStorage;
let auth;
const restartAuth = () => createGoogleAuth({ secureStorage, clientIds: CLIENT_IDS });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AuthRequest.mockImplementation(() => ({ codeVerifier: 'verifier', promptAsync }));
  promptAsync.mockResolvedValue({ type: 'success', params: { code: 'code' } });
  exchangeCodeAsync.mockImplementation(async () =>
    createTokens({ accessToken: 'first', refreshToken: 'refresh' }),
  );
  refreshAsync.mockImplementation(async () => createTokens({ accessToken: 'refreshed' }));
  revokeAsync.mockResolvedValue(true);
  secureStorage = createMemoryStorage();
  auth = restartAuth();
});

test('is unavailable without a client id for the platform', () => {
  const clientIds = { android: 'android-client' };
  expect(createGoogleAuth({ secureStorage, clientIds }).isAvailable).toBe(false);
});

describe('signing in', () => {
  test('asks for the calendar events scope only, with PKCE', async () => {
    await auth.signIn();
    expect(AuthRequest).toHaveBeenCalledWith({
      clientId: 'ios-client',
      redirectUri: REDIRECT_URI,
      scopes: [SCOPE],
      usePKCE: true,
    });
  });

  test('exchanges the code with the verifier and no secret', async () => {
    await expect(auth.signIn()).resolves.toBe('connected');
    expect(exchangeCodeAsync.mock.calls[0][0]).toEqual({
      clientId: 'ios-client',
      redirectUri: REDIRECT_URI,
      code: 'code',
      extraParams: { code_verifier: 'verifier' },
    });
  });

  test.each([
    { type: 'cancel' },
    { type: 'dismiss' },
    { type: 'locked' },
    { type: 'error', error: { code: 'access_denied' } },
  ])('counts the result $type as cancelled', async (result) => {
    promptAsync.mockResolvedValue(result);
    await expect(auth.signIn()).resolves.toBe('cancelled');
  });

  test('rejects a redirect whose state does not match', async () => {
    promptAsync.mockResolvedValue({ type: 'error', error: { code: 'state_mismatch' } });
    await expect(auth.signIn()).rejects.toMatchObject({ code: 'refused' });
  });

  test('stores nothing when the calendar scope is not granted', async () => {
    exchangeCodeAsync.mockResolvedValue(createTokens({ refreshToken: 'refresh', scope: '' }));
    await expect(auth.signIn()).resolves.toBe('scopeDenied');
    await expect(auth.hasCredentials()).resolves.toBe(false);
  });

  test('stores nothing when the credentials are erased during the exchange', async () => {
    exchangeCodeAsync.mockImplementation(async () => {
      await auth.signOut();
      return createTokens({ refreshToken: 'refresh' });
    });
    await auth.signIn();
    await expect(auth.hasCredentials()).resolves.toBe(false);
  });

  test('hides the redirect from the router', () => {
    expect(redirectSystemPath({ path: `${REDIRECT_URI}?code=code` })).toBeNull();
  });

  test('passes other links on to the router', () => {
    expect(redirectSystemPath({ path: 'motta://today' })).toBe('motta://today');
  });
});

describe('access tokens', () => {
  beforeEach(() => auth.signIn());

  test('reuses a fresh token', () => expect(auth.getAccessToken()).resolves.toBe('first'));

  test('refreshes an expired token', async () => {
    jest.advanceTimersByTime(3_600_000);
    await expect(auth.getAccessToken()).resolves.toBe('refreshed');
  });

  test('keeps the refresh token across refreshes and restarts', async () => {
    await auth.refreshAccessToken();
    await restartAuth().getAccessToken();
    expect(refreshAsync.mock.lastCall[0]).toEqual({
      clientId: 'ios-client',
      refreshToken: 'refresh',
    });
  });

  test.each([
    ['signedOut', new TokenError({ error: 'invalid_grant' })],
    ['refused', new TokenError({ error: 'internal_failure' })],
    ['offline', new TypeError('Network request failed')],
  ])('reports a failed refresh as %s', async (code, error) => {
    refreshAsync.mockRejectedValue(error);
    await expect(auth.refreshAccessToken()).rejects.toMatchObject({ code });
  });

  test('reports a refresh that times out as offline', async () => {
    refreshAsync.mockImplementation(createUnsettledPromise);
    const result = auth.refreshAccessToken().catch((error) => error);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await result).toMatchObject({ code: 'offline' });
  });

  test('drops a token that arrives after signing out', async () => {
    refreshAsync.mockImplementation(async () => {
      await auth.signOut();
      return createTokens({ accessToken: 'late' });
    });
    await expect(auth.refreshAccessToken()).rejects.toMatchObject({ code: 'signedOut' });
  });

  test('ignores the rejection of a refresh token that was replaced meanwhile', async () => {
    refreshAsync.mockImplementation(async () => {
      await auth.signIn();
      throw new TokenError({ error: 'invalid_grant' });
    });
    await expect(auth.refreshAccessToken()).resolves.toBe('first');
  });
});

describe('signing out', () => {
  beforeEach(() => auth.signIn());

  test('revokes the refresh token', async () => {
    await auth.signOut();
    expect(revokeAsync.mock.lastCall[0]).toEqual({ token: 'refresh' });
  });

  test('deletes the tokens without waiting for the revocation', async () => {
    revokeAsync.mockImplementation(createUnsettledPromise);
    await auth.signOut();
    await expect(auth.getAccessToken()).rejects.toMatchObject({ code: 'signedOut' });
  });
});
