import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { SLOW_STORE_DELAY_MS } from '../../dev/fakes/fakePurchaseService';
import { readSettings } from '../../src/database/settingsStorage';
import { deleteAllData } from '../../src/state/thunks/deleteAllData';
import { updateSettings } from '../../src/state/thunks/settingsThunks';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, press, renderApp } from '../support/renderApp';

const BUY_BUTTON = 'Remove ads for ¥480';
const UNASKED = { adConsent: null };

const queryBanner = () => screen.queryByRole('link', { name: /^Ad: / });
const queryConsentDialog = () => screen.queryByText('Personalize ads?');
// React Navigation gives a tab the button role on iOS.
const openTab = (name) => press(name, Platform.select({ ios: 'button', android: 'tab' }));
const readStoredSettings = ({ services }) => readSettings(services.settingsStorage);

async function renderWithStore({ mode = 'ok', isOwned = false, ...options } = {}) {
  const services = await createTestServices();
  services.purchases.setMode(mode);
  await services.purchases.setOwned(isOwned);
  return renderApp({ services, ...options });
}

afterEach(() => jest.restoreAllMocks());

describe('banner', () => {
  test('is labelled as an ad', async () => {
    await renderApp();
    expect(queryBanner()).toHaveTextContent(/AdPay once/);
  });

  test('changes on each return to Calendar', async () => {
    await renderApp();
    await openTab('Today');
    await openTab('Calendar');
    expect(queryBanner()).toHaveTextContent(/Pack together as a family/);
  });

  test('leads to the purchase, which removes it at once', async () => {
    await renderApp();
    await press(/^Ad: Enjoy Motta without ads/, 'link');
    await press(BUY_BUTTON);
    expect(queryBanner()).toBeNull();
  });

  test.each(['noFill', 'error'])('is left out when the service answers %s', async (mode) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const services = await createTestServices();
    services.ads.setMode(mode);
    await renderApp({ services });
    expect(queryBanner()).toBeNull();
  });

  test('is never requested after a reinstall by someone who paid', async () => {
    const { services } = await renderWithStore({ isOwned: true, settings: UNASKED });
    expect(services.ads.bannerRequests).toEqual([]);
  });

  test('is held back until a slow store times out', async () => {
    await renderWithStore({ mode: 'slow' });
    await advanceTime(4999);
    expect(queryBanner()).toBeNull();
    await advanceTime(1);
    expect(queryBanner()).toBeOnTheScreen();
  });

  test('disappears when the store confirms a purchase after the timeout', async () => {
    await renderWithStore({ mode: 'slow', isOwned: true });
    await advanceTime(SLOW_STORE_DELAY_MS);
    expect(queryBanner()).toBeNull();
  });

  test('stays hidden for someone who paid while the store is unavailable', async () => {
    await renderWithStore({ mode: 'unavailable', settings: { adsRemoved: true } });
    expect(queryBanner()).toBeNull();
  });

  test.each(['ok', 'unavailable'])(
    'stays hidden after someone who paid deletes all data, with the store in mode %s',
    async (mode) => {
      const { store, services } = await renderWithStore({ isOwned: true });
      services.purchases.setMode(mode);
      await act(() => store.dispatch(deleteAllData()));
      await act(() => store.dispatch(updateSettings({ hasCompletedOnboarding: true })));
      await advanceTime();
      expect(screen.getByRole('button', { name: 'Next month' })).toBeOnTheScreen();
      expect(services.ads.bannerRequests).toEqual([]);
    },
  );

  test('returns after a refund', async () => {
    const { services } = await renderWithStore({ isOwned: true });
    await act(() => services.purchases.setOwned(false));
    await advanceTime();
    expect(queryBanner()).toBeOnTheScreen();
  });
});

describe('consent', () => {
  test.each([
    ['Allow', 'personalized'],
    ['No thanks', 'nonPersonalized'],
  ])('stores the answer %s and is not asked again', async (answer, adConsent) => {
    const app = await renderApp({ settings: UNASKED });
    await press(answer);
    await openTab('Today');
    await openTab('Calendar');
    expect(queryConsentDialog()).toBeNull();
    expect(await readStoredSettings(app)).toMatchObject({ adConsent });
  });

  test('a refusal still shows a banner, chosen without usage data', async () => {
    const { services } = await renderApp({ settings: UNASKED, children: ['Yui'] });
    await press('No thanks');
    expect(queryBanner()).toBeOnTheScreen();
    expect(services.ads.bannerRequests).toEqual([{ usage: null, rotationIndex: 0 }]);
  });

  test('is not asked during onboarding', async () => {
    await renderApp({ settings: { ...UNASKED, hasCompletedOnboarding: false } });
    expect(queryConsentDialog()).toBeNull();
  });

  test('waits for Calendar when the store answers on another screen', async () => {
    await renderWithStore({ mode: 'slow', settings: UNASKED });
    await openTab('Today');
    await advanceTime(SLOW_STORE_DELAY_MS);
    expect(queryConsentDialog()).toBeNull();
    await openTab('Calendar');
    expect(queryConsentDialog()).toBeOnTheScreen();
  });

  test('is not asked of someone who paid', async () => {
    await renderWithStore({ isOwned: true, settings: UNASKED });
    expect(queryConsentDialog()).toBeNull();
  });

  test('waits until the store can say whether the user paid', async () => {
    const { services } = await renderWithStore({ mode: 'unavailable', settings: UNASKED });
    expect(queryConsentDialog()).toBeNull();
    services.purchases.setMode('ok');
    act(() => services.network.setOnline(true));
    await advanceTime();
    expect(queryConsentDialog()).toBeOnTheScreen();
  });

  test('can be given in Settings', async () => {
    const { services } = await renderApp({ url: '/settings', children: ['Yui'] });
    await press('Personalized ads', 'switch');
    await openTab('Calendar');
    expect(services.ads.bannerRequests.at(-1).usage).toEqual({
      childCount: 1,
      hasScanned: false,
      isSharing: false,
    });
  });
});
