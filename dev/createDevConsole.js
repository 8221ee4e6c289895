import { bindActionCreators } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { commitChanges } from '../src/state/thunks/commitChanges';
import { createEvents } from '../src/state/thunks/eventThunks';
import { refreshReminders } from '../src/state/thunks/reminderThunks';
import { updateSettings } from '../src/state/thunks/settingsThunks';
import { joinSharing, startSharing } from '../src/state/thunks/sharingThunks';
import { refreshWidgets } from '../src/state/thunks/widgetThunks';
import { syncNow } from '../src/sync/syncNow';
import { loadSampleFamily } from './sampleData/loadSampleFamily';
import { seedRecords } from './sampleData/seedRecords';

/** Resolves once the writes that are queued now have finished. */
const waitForWrites =
  () =>
  (_, __, { database }) =>
    database.runExclusive(() => {});

const THUNKS = {
  commitChanges,
  createEvents,
  joinSharing,
  loadSampleFamily,
  refreshReminders,
  refreshWidgets,
  seedRecords,
  startSharing,
  syncNow,
  updateSettings,
  waitForWrites,
};

/** The running app, for the JavaScript console, browser tests and benchmarks. */
export function createDevConsole(store, services) {
  return { store, services, router, ...bindActionCreators(THUNKS, store.dispatch) };
}
