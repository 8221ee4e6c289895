import { readSettings } from '../../src/database/settingsStorage';
import { selectIsGoogleConnected } from '../../src/state/selectors/googleSelectors';
import { deleteAllData } from '../../src/state/thunks/deleteAllData';
import { disconnectGoogle } from '../../src/state/thunks/googleThunks';
import { createTestServices } from '../support/createTestServices';
import { SLOW_RESPONSE_MS } from '../support/fakeCalendarClient';
import { createGooglePhone } from './createGooglePhone';

let phone;
const isConnected = () => selectIsGoogleConnected(phone.getState());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('exporting while disconnected', () => {
  beforeEach(async () => {
    phone = await createGooglePhone({ isConnected: false });
  });

  test('connects first', async () => {
    await phone.exportEvent();
    expect([isConnected(), phone.getEvent().googleSyncState]).toEqual([true, 'synced']);
  });

  test.each([
    ['cancelled', undefined],
    ['scopeDenied', 'To add events, allow Motta to use your calendar when you connect.'],
    ['offline', 'You’re offline. Go online to connect your Google account.'],
    ['noClientId', 'Google Calendar isn’t available in this version of Motta.'],
  ])('changes nothing when the sign-in result is %s', async (mode, expectedMessage) => {
    phone.googleAuth.setMode(mode);
    await phone.exportEvent();
    expect([isConnected(), phone.getEvent().googleSyncState]).toEqual([false, 'none']);
    expect(phone.getMessage()).toBe(expectedMessage);
  });

  test('opens no browser while the phone is offline', async () => {
    const signIn = jest.spyOn(phone.googleAuth, 'signIn');
    await phone.setOnline(false);
    await phone.exportEvent();
    expect(signIn).not.toHaveBeenCalled();
  });

  test('reports a sign-in error', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(phone.googleAuth, 'signIn').mockRejectedValue(new Error('No browser is installed'));
    await phone.exportEvent();
    expect(phone.getMessage()).toBe('Couldn’t connect to Google. Please try again.');
  });
});

test('deletes a token that an earlier installation left in the keychain', async () => {
  const services = await createTestServices();
  await services.googleAuth.signIn();
  phone = await createGooglePhone({ services, isConnected: false });
  expect(await services.googleAuth.hasCredentials()).toBe(false);
});

describe('while connected', () => {
  beforeEach(async () => {
    phone = await createGooglePhone();
  });

  test('disconnects at launch if a backup restored the setting without the token', async () => {
    await phone.googleAuth.clearCredentials();
    await phone.restart();
    expect(isConnected()).toBe(false);
  });

  test('disconnects and fails the export when access was revoked', async () => {
    phone.googleAuth.setMode('revoked');
    await phone.exportEvent();
    expect([isConnected(), phone.getEvent().googleSyncState]).toEqual([false, 'failed']);
    expect(phone.getMessage()).toMatch(/connection has ended/);
  });

  test('stays connected when a token refresh cannot reach Google', async () => {
    phone.googleAuth.setMode('offline');
    await phone.exportEvent();
    expect([isConnected(), phone.getEvent().googleSyncState]).toEqual([true, 'pending']);
  });

  test('disconnecting turns a pending export into a failed one', async () => {
    await phone.setOnline(false);
    await phone.exportEvent();
    await phone.dispatch(disconnectGoogle());
    await phone.setOnline(true);
    expect(phone.getEvent().googleSyncState).toBe('failed');
    expect(await phone.getGoogleTitles()).toEqual([]);
  });

  test('records a request that succeeds after disconnecting', async () => {
    phone.calendarClient.setMode('slow');
    await phone.exportEvent();
    await phone.dispatch(disconnectGoogle());
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(phone.getEvent().googleSyncState).toBe('synced');
  });

  test('deleting all data erases the credentials', async () => {
    await phone.dispatch(deleteAllData());
    expect(await phone.googleAuth.hasCredentials()).toBe(false);
  });

  test('a response that arrives after deleting all data stores nothing', async () => {
    phone.calendarClient.setMode('slow');
    await phone.exportEvent();
    await phone.dispatch(deleteAllData());
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
    expect(await phone.connection.getAllAsync('SELECT * FROM events')).toEqual([]);
    expect(await readSettings(phone.settingsStorage)).toBeNull();
  });
});
