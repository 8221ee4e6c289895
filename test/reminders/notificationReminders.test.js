import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationReminders } from '../../src/services/reminders/notificationReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createReminder = (id, fields) => ({
  id,
  eventId: 'trip',
  triggerAt: '2027-05-19T22:00:00.000Z',
  title: 'Today: Field trip',
  body: 'Still to pack: Hat',
  ...fields,
});
const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const getScheduledIds = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);

let pendingRequests;
let reminders;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  pendingRequests = new Map();
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    pendingRequests.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    pendingRequests.delete(id),
  );
  reminders = createNotificationReminders();
});

describe('setSchedule', () => {
  test('schedules a date trigger that carries the event id', async () => {
    await reminders.setSchedule([createReminder('a')]);
    expect(pendingRequests.get('a')).toEqual({
      identifier: 'a',
      content: {
        title: 'Today: Field trip',
        body: 'Still to pack: Hat',
        sound: true,
        data: { eventId: 'trip' },
      },
      trigger: { type: 'date', date: new Date('2027-05-19T22:00:00Z'), channelId: 'reminders' },
    });
  });

  test.each([{ body: 'Still to pack: Cap' }, { triggerAt: '2027-05-19T23:00:00.000Z' }])(
    'touches only the reminder that changed to %j',
    async (fields) => {
      await reminders.setSchedule([createReminder('a'), createReminder('b')]);
      await reminders.setSchedule([createReminder('a'), createReminder('b', fields)]);
      expect(getScheduledIds()).toEqual(['a', 'b', 'b']);
      expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
    },
  );

  test('cancels a reminder that an earlier launch scheduled', async () => {
    await reminders.setSchedule([createReminder('a'), createReminder('b')]);
    await createNotificationReminders().setSchedule([createReminder('b')]);
    expect([...pendingRequests.keys()]).toEqual(['b']);
  });

  test('sets each alarm again after a launch', async () => {
    await reminders.setSchedule([createReminder('a')]);
    await createNotificationReminders().setSchedule([createReminder('a')]);
    expect(getScheduledIds()).toEqual(['a', 'a']);
  });

  test('restores a reminder that the system dropped', async () => {
    await reminders.setSchedule([createReminder('a')]);
    pendingRequests.clear();
    await reminders.setSchedule([createReminder('a')]);
    expect([...pendingRequests.keys()]).toEqual(['a']);
  });

  test('schedules the other reminders when one fails, and retries that one', async () => {
    const schedule = [createReminder('a'), createReminder('b')];
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('invalid trigger'));
    await expect(reminders.setSchedule(schedule)).rejects.toThrow('invalid trigger');
    await reminders.setSchedule(schedule);
    expect(getScheduledIds()).toEqual(['a', 'b', 'a']);
  });
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await reminders.getPermission()).toBe(expectedPermission);
  });

  test('is requested on Android after the channel exists', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));
    expect(await reminders.requestPermission()).toBe('granted');
  });
});

describe('taps', () => {
  const listener = jest.fn();

  test('reports the tap that launched the app, and clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ eventId: 'trip' }));
    reminders.addTapListener(listener);
    expect(listener.mock.calls).toEqual([['trip']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports a later tap', () => {
    reminders.addTapListener(listener);
    const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    handleResponse(createResponse({ eventId: 'trip' }));
    expect(listener.mock.calls).toEqual([['trip']]);
  });

  test('ignores a response without an event id', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse(null));
    reminders.addTapListener(listener);
    expect(listener).not.toHaveBeenCalled();
  });
});

test('shows a reminder while the app is open', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});
