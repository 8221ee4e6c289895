import { NewerDataVersionError } from '../../database/migrateDatabase';
import { readAllRecords } from '../../database/records';
import { readSettings } from '../../database/settingsStorage';
import { readSharingState } from '../../sync/readSharingState';
import { logError } from '../../utils/logError';
import { dataLoaded } from '../actions';
import { loadFailed, selectAppStatus } from '../slices/appSlice';

/** Loads everything that is stored, once. A failure changes nothing on disk and can be retried. */
export const loadData =
  () =>
  async (dispatch, getState, { database, settingsStorage }) => {
    try {
      await database.runExclusive(async (connection) => {
        if (selectAppStatus(getState()) === 'ready') return;
        const records = await readAllRecords(connection);
        const sharing = await readSharingState(connection);
        // An iOS backup restores the database without the settings.
        const hasRecords = records.children.length > 0 || records.events.length > 0;
        const settings = (await readSettings(settingsStorage)) ?? {
          hasCompletedOnboarding: hasRecords,
        };
        dispatch(dataLoaded({ ...records, sharing, settings }));
      });
    } catch (error) {
      logError('Loading stored data', error);
      dispatch(loadFailed(error instanceof NewerDataVersionError ? 'newerData' : 'unreadableData'));
    }
  };
