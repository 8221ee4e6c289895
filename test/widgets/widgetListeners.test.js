import { seedRecords } from '../../dev/sampleData/seedRecords';
import { todayChanged } from '../../src/state/slices/appSlice';
import { deleteAllData } from '../../src/state/thunks/deleteAllData';
import { updateSettings } from '../../src/state/thunks/settingsThunks';
import { toggleSupply } from '../../src/state/thunks/supplyThunks';
import { refreshWidgets } from '../../src/state/thunks/widgetThunks';
import { addDays } from '../../src/utils/dates';
import { createTestStore } from '../support/createTestStore';

const TRIP = {
  id: 'trip',
  title: 'Field trip',
  dueDate: '2027-05-19',
  child: 'Haruto',
  supplies: ['Hat', 'Mat', 'Lunch box', 'Snacks', 'Towel'],
  checkedCount: 1,
};

async function createPhone(events = [TRIP]) {
  const { store, services } = await createTestStore({ children: ['Haruto'], events });
  await jest.advanceTimersByTimeAsync(0);
  /** Dispatches `action` and waits for the listeners. */
  async function dispatch(action) {
    await store.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { store, dispatch, widgets: services.widgets };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-19T19:30:00') }));

test('records the first three unchecked supplies and the remaining count', async () => {
  const { widgets } = await createPhone();
  expect(widgets.getSnapshot().events).toMatchObject([
    {
      title: 'Field trip',
      dueDate: '2027-05-19',
      childColor: '#0894B8',
      supplies: ['Mat', 'Lunch box', 'Snacks'],
      remainingCount: 4,
    },
  ]);
});

test('records the next five events, beyond next month too', async () => {
  const events = [150, -1, 0, 30, 60, 90, 120].map((dayOffset) => ({
    title: `${dayOffset}`,
    dueDate: addDays('2027-05-19', dayOffset),
  }));
  const { widgets } = await createPhone(events);
  expect(widgets.getSnapshot().events.map(({ title }) => title)).toEqual([
    '0',
    '30',
    '60',
    '90',
    '120',
  ]);
});

test('records grey for an event without a child', async () => {
  const { widgets } = await createPhone([{ ...TRIP, child: undefined }]);
  expect(widgets.getSnapshot().events[0].childColor).toBe('#85858D');
});

test('follows a checked supply', async () => {
  const { store, dispatch, widgets } = await createPhone();
  await dispatch(toggleSupply('trip', store.getState().supplies.trip[1].id));
  expect(widgets.getSnapshot().events[0].remainingCount).toBe(3);
});

test('follows the language', async () => {
  const { dispatch, widgets } = await createPhone();
  await dispatch(updateSettings({ language: 'ja' }));
  expect(widgets.getSnapshot().language).toBe('ja');
});

test('drops the previous day at midnight', async () => {
  const { dispatch, widgets } = await createPhone();
  jest.setSystemTime(new Date('2027-05-20T00:00:00'));
  await dispatch(todayChanged('2027-05-20'));
  expect(widgets.getSnapshot().events).toEqual([]);
});

test('uses the clock in a background run, where the date in the store is stale', async () => {
  const { store, widgets } = await createPhone();
  jest.setSystemTime(new Date('2027-05-20T03:00:00'));
  await store.dispatch(refreshWidgets());
  expect(widgets.getSnapshot().events).toEqual([]);
});

test('is emptied with all data', async () => {
  const { dispatch, widgets } = await createPhone();
  await dispatch(deleteAllData());
  expect(widgets.getSnapshot()).toMatchObject({ events: [], laterEvents: [] });
});

test('fails neither a save nor its caller', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { store, dispatch, widgets } = await createPhone([]);
  widgets.setMode('failing');
  await dispatch(seedRecords({ events: [TRIP] }));
  await expect(store.dispatch(refreshWidgets())).resolves.toBeUndefined();
  expect(store.getState().events.trip).toBeDefined();
  expect(warn).toHaveBeenCalledWith('Refreshing widgets failed:', expect.any(Error));
  warn.mockRestore();
});
