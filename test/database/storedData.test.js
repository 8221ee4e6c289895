import { SETTINGS_KEY } from '../../src/database/settingsStorage';
import { selectEvents } from '../../src/state/selectors/eventSelectors';
import { createTestStore } from '../support/createTestStore';
import { readAllTables } from '../support/readAllTables';

const FAMILY = {
  children: ['はると'],
  events: [
    {
      title: '遠足',
      dueDate: '2027-05-20',
      child: 'はると',
      supplies: ['水筒', 'お弁当'],
      checkedCount: 1,
    },
  ],
};

afterEach(() => jest.restoreAllMocks());

test.each(['children', 'events', 'supplies'])(
  'the %s read back as they were saved',
  async (name) => {
    const { store, services } = await createTestStore(FAMILY);
    const { store: restartedStore } = await createTestStore({ services });
    expect(restartedStore.getState()[name]).toEqual(store.getState()[name]);
  },
);

test.each(["'); DROP TABLE events; --", '"quoted" \\ 👨‍👩‍👧', '007', '{"a":1}', 'null'])(
  'the title %s stays text',
  async (title) => {
    const { services } = await createTestStore({ events: [{ title, dueDate: '2027-05-20' }] });
    const { store } = await createTestStore({ services });
    expect(selectEvents(store.getState())[0].title).toBe(title);
  },
);

test('a backup restored without settings skips onboarding', async () => {
  const { services } = await createTestStore(FAMILY);
  const { store } = await createTestStore({ services });
  expect(store.getState().settings.hasCompletedOnboarding).toBe(true);
});

test('a database from a newer version is left untouched', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services } = await createTestStore(FAMILY);
  await services.connection.execAsync('PRAGMA user_version = 99');
  const tablesBefore = await readAllTables(services.connection);
  await createTestStore({ services });
  expect(await readAllTables(services.connection)).toEqual(tablesBefore);
});

test('settings from a newer version are refused', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services } = await createTestStore();
  await services.settingsStorage.setItem(SETTINGS_KEY, '{"version":99}');
  const { store } = await createTestStore({ services });
  expect(store.getState().app.status).toBe('newerData');
});

test('start-up makes as many queries for 300 events as for one', async () => {
  async function countStartUpQueries(eventCount) {
    const { services } = await createTestStore({
      ...FAMILY,
      events: Array(eventCount).fill(FAMILY.events[0]),
    });
    const spies = ['getAllAsync', 'getFirstAsync', 'runAsync'].map((method) =>
      jest.spyOn(services.connection, method),
    );
    await createTestStore({ services });
    return spies.reduce((total, spy) => total + spy.mock.calls.length, 0);
  }
  expect(await countStartUpQueries(300)).toBe(await countStartUpQueries(1));
});
