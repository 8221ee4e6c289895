import { screen } from 'expo-router/testing-library';
import { createTestServices } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';
import { press, renderApp } from '../support/renderApp';

const TRIP = { title: 'Field trip', dueDate: '2027-05-19' };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function renderWithLockedDatabase() {
  const { services } = await createTestStore({ events: [TRIP] });
  const openDatabase = jest.fn().mockRejectedValue(new Error('unable to open database file'));
  await renderApp({ services: { ...services, openDatabase }, settings: null });
  return { unlockDatabase: () => openDatabase.mockResolvedValue(services.connection) };
}

test('a database that cannot be opened shows an error screen', async () => {
  await renderWithLockedDatabase();
  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
});

test('the data opens whole on a retry', async () => {
  const { unlockDatabase } = await renderWithLockedDatabase();
  unlockDatabase();
  await press('Try again');
  expect(screen.getByText('Field trip')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const services = await createTestServices();
  await services.connection.execAsync('PRAGMA user_version = 99');
  await renderApp({ services, settings: null });
  expect(screen.getByText('Please update Motta')).toBeOnTheScreen();
});

test('a screen that throws shows the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const DateTimePicker = () => {
    throw new Error('Render failed');
  };
  await renderApp({ url: '/events/new', services: await createTestServices({ DateTimePicker }) });
  await press(/^Date/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
