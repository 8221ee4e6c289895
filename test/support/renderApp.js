import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { AppState, Platform } from 'react-native';
import AppProviders from '../../src/AppProviders';
import { createTestStore } from './createTestStore';

/** Wednesday evening, in the time zone of the test run. */
export const DEFAULT_NOW = '2027-05-19T19:30:00';
const RETURNING_USER_SETTINGS = { hasCompletedOnboarding: true, adConsent: 'nonPersonalized' };

/** Lets pending promises and the timers due within `milliseconds` run. */
export function advanceTime(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Renders the whole app on the real store and real SQL, with fake timers. Takes the options of
 * `createTestStore`; `url` may be a function of its result, and null `settings` stores none.
 */
export async function renderApp({
  url = '/',
  now = DEFAULT_NOW,
  settings = {},
  ...storeOptions
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const app = await createTestStore({
    ...storeOptions,
    settings: settings && { ...RETURNING_USER_SETTINGS, ...settings },
  });
  AppState.addEventListener.mockClear();

  function Wrapper({ children }) {
    // renderRouter reinstalls the fake timers just before rendering, which resets their clock.
    useState(() => jest.setSystemTime(new Date(now)));
    return (
      <AppProviders services={app.services} store={app.store}>
        {children}
      </AppProviders>
    );
  }

  renderRouter('./app', {
    initialUrl: typeof url === 'function' ? url(app) : url,
    wrapper: Wrapper,
  });
  await advanceTime();
  return app;
}

/** Presses the control with this accessible name, and waits for what that starts. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** React Navigation gives tabs the button role on iOS. */
export function pressTab(name) {
  return press(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

/** Presses a button of the open dialog, whose name a control behind it may share. */
export async function pressInDialog(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** @param {'active' | 'background'} appState */
export async function changeAppState(appState) {
  act(() => {
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === 'change') listener(appState);
    }
  });
  await advanceTime();
}
