import { act, fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { reviseRecord } from '../../src/domain/records';
import { commitChanges } from '../../src/state/thunks/commitChanges';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';

const TRIP = { title: 'Field trip', dueDate: '2027-05-20', supplies: ['Hat'] };

const renderDetail = (options) =>
  renderApp({ events: [TRIP], url: ({ events }) => `/events/${events[0].id}`, ...options });
const getGoogleTitles = async ({ services }) =>
  (await services.calendarClient.listEvents()).map((event) => event.summary);

/** A dialog is rendered last, above a screen that may have a button with the same text. */
async function pressInDialog(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

async function openSettings() {
  act(() => router.navigate('/settings'));
  await advanceTime();
}

async function renderExportedEvent() {
  const app = await renderDetail();
  await press('Add to Google Calendar');
  return app;
}

async function renameEvent(title) {
  await press('Edit');
  typeText('Title', title);
  await press('Save');
}

afterEach(() => jest.restoreAllMocks());

describe('event detail', () => {
  test('connects and adds the event with one tap', async () => {
    await renderExportedEvent();
    expect(screen.getByText('Added')).toBeOnTheScreen();
  });

  test('shows a request in flight', async () => {
    const { services } = await renderDetail();
    services.calendarClient.setMode('slow');
    await press('Add to Google Calendar');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  test('shows pending while Google is unreachable', async () => {
    const { services } = await renderDetail();
    services.calendarClient.setMode('offline');
    await press('Add to Google Calendar');
    expect(screen.getByText('Pending until you’re online')).toBeOnTheScreen();
  });

  test('offers a retry after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { services } = await renderDetail();
    services.calendarClient.setMode('serverError');
    await press('Add to Google Calendar');
    expect(screen.getByText('Couldn’t add it')).toBeOnTheScreen();
    services.calendarClient.setMode('ok');
    await press('Retry sending to Google Calendar');
    expect(screen.getByText('Added')).toBeOnTheScreen();
  });

  test('offers to update Google after an edit', async () => {
    const app = await renderExportedEvent();
    await renameEvent('Zoo trip');
    await pressInDialog('Update');
    expect(await getGoogleTitles(app)).toEqual(['Zoo trip']);
  });

  test('marks the event as changed when the update is declined', async () => {
    await renderExportedEvent();
    await renameEvent('Zoo trip');
    await press('Not now');
    expect(screen.getByText('Changed since added')).toBeOnTheScreen();
  });

  test('offers the update after a change by a family member', async () => {
    const app = await renderExportedEvent();
    const applyRemoteChange = commitChanges((state) => ({
      events: [reviseRecord(state.events[app.events[0].id], { title: 'Zoo trip' })],
    }));
    await act(() => app.store.dispatch(applyRemoteChange));
    await press('Update Google Calendar');
    expect(await getGoogleTitles(app)).toEqual(['Zoo trip']);
  });

  test('offers no export in a build without a client id', async () => {
    const services = await createTestServices();
    services.googleAuth.setMode('noClientId');
    await renderDetail({ services });
    expect(screen.getByText('Not available in this version')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to Google Calendar' })).toBeNull();
  });
});

describe('settings', () => {
  test('connects an account', async () => {
    await renderApp({ url: '/settings' });
    await press('Connect Google account');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('disconnects after a confirmation', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await press('Connect Google account');
    await press('Disconnect Google account');
    await pressInDialog('Disconnect');
    expect(screen.getByRole('button', { name: 'Connect Google account' })).toBeOnTheScreen();
    expect(await services.googleAuth.hasCredentials()).toBe(false);
  });

  test('warns about unsent changes before disconnecting', async () => {
    const { services } = await renderDetail();
    services.calendarClient.setMode('offline');
    await press('Add to Google Calendar');
    await openSettings();
    await press('Disconnect Google account');
    expect(screen.getByText(/^1 change hasn’t reached Google Calendar/)).toBeOnTheScreen();
  });

  test('retries a deletion that Google refused', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await renderApp({ events: [TRIP] });
    act(() => router.push(`/events/${app.events[0].id}`));
    await press('Add to Google Calendar');
    app.services.calendarClient.setMode('serverError');
    await press('Edit');
    await press('Delete');
    await pressInDialog('Delete');

    await openSettings();
    app.services.calendarClient.setMode('ok');
    await press('Review');
    await press('Retry');
    expect(await getGoogleTitles(app)).toEqual([]);
  });
});
