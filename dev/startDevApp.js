import { router } from 'expo-router';
import { registerApp } from '../src/registerApp';
import { updateSettings } from '../src/state/thunks/settingsThunks';
import { loadSampleFamily } from './sampleData/loadSampleFamily';
import { seedRecords } from './sampleData/seedRecords';

/** Starts the app, and exposes `mottaDev` to the console and to browser tests. */
export function startDevApp(services) {
  const store = registerApp(services);
  globalThis.mottaDev = {
    services,
    store,
    router,
    seedRecords: (family) => store.dispatch(seedRecords(family)),
    loadSampleFamily: () => store.dispatch(loadSampleFamily()),
    updateSettings: (settings) => store.dispatch(updateSettings(settings)),
  };
}
