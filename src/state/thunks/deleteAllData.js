import { eraseAllRecords } from '../../database/records';
import { eraseSettings } from '../../database/settingsStorage';
import { allDataDeleted } from '../actions';
import { eraseGoogleCredentials } from './googleThunks';
import { eraseSharingCredentials } from './sharingThunks';

/**
 * Erases everything on this phone. Listeners then clear the reminders and widgets. The caller ends
 * an active share first, because that needs the network and the credentials.
 */
export const deleteAllData =
  () =>
  async (dispatch, _, { database, settingsStorage, photoStore }) => {
    await dispatch(eraseSharingCredentials());
    await dispatch(eraseGoogleCredentials());
    await photoStore.deleteAllPhotos();
    await database.runExclusive(async (connection) => {
      await eraseSettings(settingsStorage);
      await eraseAllRecords(connection);
      dispatch(allDataDeleted());
    });
  };
