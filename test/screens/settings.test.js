import { act, screen } from 'expo-router/testing-library';
import { version } from '../../package.json';
import { SETTINGS_KEY } from '../../src/database/settingsStorage';
import { startSharing } from '../../src/state/thunks/sharingThunks';
import { readAllTables } from '../support/readAllTables';
import { press, renderApp } from '../support/renderApp';

const FAMILY = {
  children: ['Haruto'],
  events: [{ title: 'Field trip', dueDate: '2027-05-20', child: 'Haruto', supplies: ['Hat'] }],
};

const renderSettings = (options) => renderApp({ url: '/settings', ...options });

async function deleteAllData() {
  const app = await renderSettings(FAMILY);
  await press('Delete all data');
  await press('Delete all');
  return app;
}

test('shows the version', async () => {
  await renderSettings();
  expect(screen.getByText(`Motta ${version}`)).toBeOnTheScreen();
});

test('switches the language at once', async () => {
  await renderSettings();
  await press(/^Language/);
  await press('日本語', 'radio');
  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('discloses the usage metrics of ML Kit', async () => {
  await renderSettings();
  await press('Privacy');
  expect(screen.getByText(/ML Kit, which sends Google usage metrics/)).toBeOnTheScreen();
});

describe('"Delete all data"', () => {
  test('deletes nothing when cancelled', async () => {
    const { services } = await renderSettings(FAMILY);
    await press('Delete all data');
    await press('Cancel');
    expect((await readAllTables(services.connection)).events).toHaveLength(1);
  });

  test('empties every table', async () => {
    const { services } = await deleteAllData();
    expect(Object.values(await readAllTables(services.connection)).flat()).toEqual([]);
  });

  test('erases the settings', async () => {
    const { services } = await deleteAllData();
    expect(await services.settingsStorage.getItem(SETTINGS_KEY)).toBeNull();
  });

  test('returns to onboarding', async () => {
    await deleteAllData();
    expect(screen).toHavePathname('/onboarding');
  });
});

describe('"Delete all data" for an owner who cannot reach the share', () => {
  async function openDialog() {
    const app = await renderSettings(FAMILY);
    await act(() =>
      app.store.dispatch(startSharing({ providerName: 'server', displayName: 'Misaki' })),
    );
    app.services.sharingProviders.server.setMode('offline');
    await press('Delete all data');
    return app;
  }

  test("warns that the family's phones lose the events too", async () => {
    await openDialog();
    expect(screen.getByText(/removed from your family’s phones too/)).toBeOnTheScreen();
  });

  test('deletes nothing while retries fail', async () => {
    const { services } = await openDialog();
    await press('Delete all');
    await press('Retry');
    expect((await readAllTables(services.connection)).events).toHaveLength(1);
  });

  test('deletes on "Delete anyway"', async () => {
    await openDialog();
    await press('Delete all');
    await press('Delete anyway');
    expect(screen).toHavePathname('/onboarding');
  });
});
