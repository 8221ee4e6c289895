import { act, screen } from 'expo-router/testing-library';
import { SLOW_STORE_DELAY_MS } from '../../dev/fakes/fakePurchaseService';
import { readSettings } from '../../src/database/settingsStorage';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, press, renderApp } from '../support/renderApp';

const BUY_BUTTON = 'Remove ads for ¥480';

let services;
const readAdsRemoved = async () => (await readSettings(services.settingsStorage)).adsRemoved;
const getMessage = () => screen.queryByRole('alert')?.props.accessibilityLabel;

async function openSettings(mode = 'ok') {
  ({ services } = await renderApp({ url: '/settings' }));
  services.purchases.setMode(mode);
}

/** The store is unreachable at launch, so the app has not learned of the purchase. */
async function openSettingsAfterOfflineReinstall() {
  services = await createTestServices();
  await services.purchases.setOwned(true);
  services.purchases.setMode('unavailable');
  await renderApp({ url: '/settings', services });
  services.purchases.setMode('ok');
}

afterEach(() => jest.restoreAllMocks());

describe('buying', () => {
  test('removes ads', async () => {
    await openSettings();
    await press(BUY_BUTTON);
    expect(screen.getByText('Thank you for your support')).toBeOnTheScreen();
    expect(await readAdsRemoved()).toBe(true);
  });

  test.each([
    ['cancelled', undefined],
    ['pending', 'Ads will disappear once your payment is approved.'],
    ['unavailable', 'Couldn’t reach the store. Check your connection and try again.'],
  ])('keeps ads when the store answers %s', async (mode, expectedMessage) => {
    await openSettings(mode);
    await press(BUY_BUTTON);
    expect([getMessage(), await readAdsRemoved()]).toEqual([expectedMessage, false]);
  });

  test('removes ads when a pending payment is approved', async () => {
    await openSettings('pending');
    await press(BUY_BUTTON);
    expect(screen.getByText('Waiting for payment')).toBeOnTheScreen();
    await act(() => services.purchases.setOwned(true));
    await advanceTime();
    expect(await readAdsRemoved()).toBe(true);
  });

  test('removes ads when the product is already owned', async () => {
    await openSettingsAfterOfflineReinstall();
    await press('Remove ads');
    expect(getMessage()).toBe('You already own this, so ads are removed.');
    expect(await readAdsRemoved()).toBe(true);
  });

  test('frees the button and keeps ads when the store is slow', async () => {
    await openSettings('slow');
    await press(BUY_BUTTON);
    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeDisabled();
    await advanceTime(20_000);
    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeEnabled();
    expect(getMessage()).toMatch(/^Still waiting for the store/);
    expect(await readAdsRemoved()).toBe(false);
  });

  test('applies a success that arrives after the timeout', async () => {
    await openSettings('slow');
    await press(BUY_BUTTON);
    await advanceTime(SLOW_STORE_DELAY_MS);
    expect(await readAdsRemoved()).toBe(true);
  });

  test('removes ads even if the setting cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await openSettings();
    jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await press(BUY_BUTTON);
    expect(screen.getByText('Thank you for your support')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('removes ads for someone who paid', async () => {
    await openSettingsAfterOfflineReinstall();
    await press('Restore purchase');
    expect(getMessage()).toBe('Purchase restored. Ads are removed.');
    expect(await readAdsRemoved()).toBe(true);
  });

  test('says when there is nothing to restore', async () => {
    await openSettings();
    await press('Restore purchase');
    expect(getMessage()).toBe('No purchase was found for this store account.');
  });

  test('keeps ads removed when the store is unavailable', async () => {
    await openSettings();
    await press(BUY_BUTTON);
    services.purchases.setMode('unavailable');
    await press('Restore purchase');
    expect(await readAdsRemoved()).toBe(true);
  });
});
