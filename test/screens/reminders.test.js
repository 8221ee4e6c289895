import { act, screen } from 'expo-router/testing-library';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, changeAppState, press, renderApp, typeText } from '../support/renderApp';

const EVENTS = [
  { id: 'trip', title: 'Field trip', dueDate: '2027-05-20', supplies: ['Hat'] },
  { id: 'art', title: 'Art class', dueDate: '2027-05-21' },
];

async function renderSettings(mode, events = EVENTS) {
  const services = await createTestServices();
  services.reminders.setMode(mode);
  await renderApp({ url: '/settings', services, events });
  return services;
}
const getSwitch = (name) => screen.getByRole('switch', { name });

async function tapReminder(services, eventId) {
  act(() => services.reminders.simulateTap(eventId));
  await advanceTime();
}

describe('Settings', () => {
  test('starts with both reminders on, at 07:00 and 20:00', async () => {
    await renderSettings('granted');
    expect(getSwitch('Morning reminder')).toBeChecked();
    expect(getSwitch('Evening reminder')).toBeChecked();
    expect(screen.getByRole('button', { name: 'Morning reminder time, 07:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Evening reminder time, 20:00' })).toBeOnTheScreen();
  });

  test('reschedules at a picked time', async () => {
    const { reminders } = await renderSettings('granted');
    await press('Morning reminder time, 07:00');
    typeText('time picker', '06:30');
    await advanceTime();
    expect(new Date(reminders.getSchedule()[1].triggerAt)).toEqual(new Date('2027-05-20T06:30'));
  });

  test('switches the evening reminder off alone', async () => {
    const { reminders } = await renderSettings('granted');
    await press('Evening reminder', 'switch');
    expect(reminders.getSchedule().map(({ id }) => id)).toEqual(['morning:trip', 'morning:art']);
  });

  test('shows the reminders as off, with a link to system settings, when denied', async () => {
    const { systemLog, reminders } = await renderSettings('denied');
    expect(screen.getByText('Notifications are off.')).toBeOnTheScreen();
    expect(getSwitch('Morning reminder')).not.toBeChecked();
    expect(reminders.getSchedule()).toEqual([]);
    await press('Open Settings');
    expect(systemLog.settingsOpenCount).toBe(1);
  });

  test('opens system settings from a switch when denied', async () => {
    const { systemLog } = await renderSettings('denied');
    await press('Morning reminder', 'switch');
    expect(systemLog.settingsOpenCount).toBe(1);
  });

  test('turns the reminders on when permission is granted in system settings', async () => {
    const { reminders } = await renderSettings('denied');
    reminders.setMode('granted');
    await changeAppState('active');
    expect(screen.queryByText('Notifications are off.')).toBeNull();
    expect(getSwitch('Morning reminder')).toBeChecked();
    expect(reminders.getSchedule()).toHaveLength(3);
  });

  test('offers the prompt when it has not been shown', async () => {
    await renderSettings('promptGrants', []);
    await press('Allow');
    expect(getSwitch('Morning reminder')).toBeChecked();
  });

  test('shows the hint after the prompt is refused', async () => {
    await renderSettings('promptDenies', []);
    await press('Allow');
    expect(screen.getByText('Notifications are off.')).toBeOnTheScreen();
  });

  test('offers a retry when scheduling failed', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { reminders } = await renderSettings('failing');
    expect(screen.getByText('Reminders couldn’t be set.')).toBeOnTheScreen();
    warn.mockRestore();
    reminders.setMode('granted');
    await press('Retry');
    expect(screen.queryByText('Reminders couldn’t be set.')).toBeNull();
  });
});

describe('a tapped reminder', () => {
  test('opens its event', async () => {
    const { services } = await renderApp({ events: EVENTS });
    await tapReminder(services, 'trip');
    expect(screen).toHavePathname('/events/trip');
  });

  test('opens its event from a cold start, with Calendar beneath', async () => {
    const services = await createTestServices();
    services.reminders.simulateTap('trip');
    await renderApp({ services, events: EVENTS });
    expect(screen).toHavePathname('/events/trip');
    await press('Back');
    expect(screen).toHavePathname('/');
  });

  test('opens its event while another event is open', async () => {
    const { services } = await renderApp({ url: '/events/art', events: EVENTS });
    await tapReminder(services, 'trip');
    expect(screen.getByRole('heading', { name: 'Field trip' })).toBeOnTheScreen();
  });

  test('keeps the text of an open form', async () => {
    const { services } = await renderApp({ url: '/events/new', events: EVENTS });
    typeText('Title', 'Swimming');
    await tapReminder(services, 'trip');
    await press('Back');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swimming');
  });
});
