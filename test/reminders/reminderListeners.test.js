/** @timeZone Asia/Tokyo */
import { seedRecords } from '../../dev/sampleData/seedRecords';
import {
  appBackgrounded,
  appForegrounded,
  appOpened,
  eventsCreated,
} from '../../src/state/actions';
import { createStore } from '../../src/state/store';
import { saveChild } from '../../src/state/thunks/childThunks';
import { deleteAllData } from '../../src/state/thunks/deleteAllData';
import { deleteEvent } from '../../src/state/thunks/eventThunks';
import { refreshReminders } from '../../src/state/thunks/reminderThunks';
import { updateSettings } from '../../src/state/thunks/settingsThunks';
import { toggleSupply } from '../../src/state/thunks/supplyThunks';
import { createTestStore } from '../support/createTestStore';

const TRIP = {
  id: 'trip',
  title: 'Field trip',
  dueDate: '2027-05-20',
  child: 'Haruto',
  supplies: ['Hat'],
};
const RECEIVED_TRIP = { ...TRIP, isReceived: true };

async function createPhone({ mode = 'granted', events = [TRIP], settings } = {}) {
  const { store, services, children } = await createTestStore({
    children: ['Haruto'],
    events,
    settings,
  });
  await jest.advanceTimersByTimeAsync(0);
  services.reminders.setMode(mode);
  /** Dispatches `action` and waits for the listeners. */
  async function dispatch(action) {
    await store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { store, services, children, dispatch, reminders: services.reminders };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-19T19:30:00+09:00') }));
afterEach(() => {
  globalThis.setTimeZone('Asia/Tokyo');
  jest.restoreAllMocks();
});

describe('schedule', () => {
  test('drops the reminders when the last supply is checked, and restores them when unchecked', async () => {
    const { store, dispatch, reminders } = await createPhone();
    const [supply] = store.getState().supplies.trip;
    await dispatch(toggleSupply('trip', supply.id));
    expect(reminders.getSchedule()).toEqual([]);
    await dispatch(toggleSupply('trip', supply.id));
    expect(reminders.getSchedule().map(({ id }) => id)).toEqual(['evening:trip', 'morning:trip']);
  });

  test('drops the reminders of a deleted event', async () => {
    const { dispatch, reminders } = await createPhone();
    await dispatch(deleteEvent('trip'));
    expect(reminders.getSchedule()).toEqual([]);
  });

  test('follows a renamed child', async () => {
    const { dispatch, reminders, children } = await createPhone();
    await dispatch(saveChild({ ...children[0], name: 'Haru' }));
    expect(reminders.getSchedule()[0].title).toBe('Tomorrow: Field trip (Haru)');
  });

  test('follows the language', async () => {
    const { dispatch, reminders } = await createPhone();
    await dispatch(updateSettings({ language: 'ja' }));
    expect(reminders.getSchedule()[0].title).toBe('あした：Field trip（Haruto）');
  });

  test('moves to a changed time zone on foreground', async () => {
    const { dispatch, reminders } = await createPhone();
    globalThis.setTimeZone('Pacific/Honolulu');
    await dispatch(appForegrounded());
    expect(reminders.getSchedule()[1].triggerAt).toBe('2027-05-20T17:00:00.000Z');
  });

  test('is cleared with all data, along with the delivered reminders', async () => {
    const { dispatch, reminders } = await createPhone();
    const dismissDelivered = jest.spyOn(reminders, 'dismissDelivered');
    await dispatch(deleteAllData());
    expect(reminders.getSchedule()).toEqual([]);
    expect(dismissDelivered).toHaveBeenCalled();
  });

  test('is kept by a launch that has not loaded the data', async () => {
    const { services, reminders } = await createPhone();
    await createStore(services).dispatch(refreshReminders());
    expect(reminders.getSchedule()).toHaveLength(2);
  });

  test('is rebuilt once more, with the latest data, for all the changes during a rebuild', async () => {
    const { store, dispatch, reminders } = await createPhone();
    const setSchedule = jest.spyOn(reminders, 'setSchedule');
    setSchedule.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await dispatch(appForegrounded());
    await dispatch(updateSettings({ reminderTime: '06:00' }));
    await dispatch(deleteEvent('trip'));
    const schedulePromise = store.dispatch(refreshReminders()).then(reminders.getSchedule);
    expect(setSchedule).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await schedulePromise).toEqual([]);
    expect(setSchedule).toHaveBeenCalledTimes(2);
  });

  test('fails neither a save nor its caller', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { store, dispatch } = await createPhone({ mode: 'failing', events: [] });
    await dispatch(seedRecords({ events: [TRIP] }));
    await expect(store.dispatch(refreshReminders())).resolves.toBeUndefined();
    expect(store.getState().events.trip).toBeDefined();
    expect(warn).toHaveBeenCalledWith('Refreshing reminders failed:', expect.any(Error));
  });
});

describe('permission', () => {
  test('is not requested on a first launch', async () => {
    const { dispatch, reminders } = await createPhone({ mode: 'promptGrants', events: [] });
    await dispatch(appOpened());
    expect(reminders.getPromptCount()).toBe(0);
  });

  test('is requested on the first save, whose reminders are then scheduled', async () => {
    const { dispatch, reminders } = await createPhone({ mode: 'promptGrants', events: [] });
    await dispatch(seedRecords({ events: [TRIP] }));
    expect(reminders.getSchedule()).toEqual([]);
    await dispatch(eventsCreated());
    expect(reminders.getSchedule()).toHaveLength(2);
  });

  test('is not requested again after a refusal, although Android would allow it', async () => {
    const { dispatch, reminders } = await createPhone({ mode: 'promptDenies' });
    await dispatch(eventsCreated());
    reminders.setMode('promptDenies');
    await dispatch(eventsCreated());
    expect(reminders.getPromptCount()).toBe(1);
  });

  test('is not requested while both reminders are off', async () => {
    const settings = { isMorningReminderEnabled: false, isEveningReminderEnabled: false };
    const { dispatch, reminders } = await createPhone({ mode: 'promptGrants', settings });
    await dispatch(eventsCreated());
    expect(reminders.getPromptCount()).toBe(0);
  });

  test('is requested when a family member receives an event in the foreground', async () => {
    const { dispatch, reminders } = await createPhone({ mode: 'promptGrants', events: [] });
    await dispatch(appOpened());
    await dispatch(seedRecords({ events: [RECEIVED_TRIP] }));
    expect(reminders.getPromptCount()).toBe(1);
  });

  test('waits for the foreground when the event arrives in the background', async () => {
    const { dispatch, reminders } = await createPhone({ mode: 'promptGrants', events: [] });
    await dispatch(appOpened());
    await dispatch(appBackgrounded());
    await dispatch(seedRecords({ events: [RECEIVED_TRIP] }));
    expect(reminders.getPromptCount()).toBe(0);
    await dispatch(appForegrounded());
    expect(reminders.getPromptCount()).toBe(1);
  });
});
