import { seedRecords } from '../../dev/sampleData/seedRecords';
import { createStore } from '../../src/state/store';
import { loadData } from '../../src/state/thunks/loadData';
import { updateSettings } from '../../src/state/thunks/settingsThunks';
import { createTestServices } from './createTestServices';

/**
 * Creates the real store and loads it, without UI. Passing the `services` of an earlier store
 * restarts that phone. `children` and `events` are described as for `seedRecords`.
 */
export async function createTestStore({ services, settings, children, events } = {}) {
  const phoneServices = services ?? (await createTestServices());
  const store = createStore(phoneServices);
  await store.dispatch(loadData());
  if (settings) await store.dispatch(updateSettings(settings));
  const seeded = children || events ? await store.dispatch(seedRecords({ children, events })) : {};
  return { store, services: phoneServices, children: seeded.children, events: seeded.events };
}
