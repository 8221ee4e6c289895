import { screen } from 'expo-router/testing-library';
import { selectChildren } from '../../src/state/selectors/childSelectors';
import { createTestStore } from '../support/createTestStore';
import { press, renderApp, typeText } from '../support/renderApp';

const renderFirstLaunch = () => renderApp({ settings: { hasCompletedOnboarding: false } });

async function openChildPage() {
  const app = await renderFirstLaunch();
  for (let panel = 0; panel < 3; panel += 1) await press('Next');
  return app;
}

test('opens on a first launch', async () => {
  await renderFirstLaunch();
  expect(screen.getByText(/^Snap the newsletter/)).toBeOnTheScreen();
});

test('adds the first child and opens Calendar', async () => {
  const { store } = await openChildPage();
  typeText('Name', 'Haruto');
  await press('Green', 'radio');
  await press('Get started');
  expect(selectChildren(store.getState())).toMatchObject([{ name: 'Haruto', color: '#27924A' }]);
  expect(screen).toHavePathname('/');
});

test('asks for a name before starting', async () => {
  await openChildPage();
  await press('Get started');
  expect(screen.getByText('Name required')).toBeOnTheScreen();
});

test('stays skipped after a restart', async () => {
  const { services } = await renderFirstLaunch();
  await press('Skip');
  const { store } = await createTestStore({ services });
  expect(store.getState().settings.hasCompletedOnboarding).toBe(true);
});
