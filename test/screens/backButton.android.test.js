import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { advanceTime, press, pressTab, renderApp, typeText } from '../support/renderApp';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

async function openEditor() {
  await renderApp();
  await press('Add an event');
  await press('Add manually');
}

test('closes a sheet', async () => {
  await renderApp();
  await press('Add an event');
  await pressBackButton();
  expect(screen.queryByText('Add manually')).toBeNull();
});

test('closes a dialog and stays on its screen', async () => {
  await renderApp({ url: '/settings' });
  await press('Delete all data');
  await pressBackButton();
  expect(screen.queryByText('Delete all data?')).toBeNull();
  expect(screen).toHavePathname('/settings');
});

test('leaves an unchanged editor', async () => {
  await openEditor();
  await pressBackButton();
  expect(screen).toHavePathname('/');
});

test('asks before leaving a changed editor', async () => {
  await openEditor();
  typeText('Title', 'Field trip');
  await pressBackButton();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('returns from another tab to Calendar', async () => {
  await renderApp();
  await pressTab('Children');
  await pressBackButton();
  expect(screen).toHavePathname('/');
});

test('returns to the previous onboarding panel', async () => {
  await renderApp({ settings: { hasCompletedOnboarding: false } });
  await press('Next');
  await pressBackButton();
  expect(screen.getByText(/^Snap the newsletter/)).toBeOnTheScreen();
});
