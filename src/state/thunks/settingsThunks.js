import { writeSettings } from '../../database/settingsStorage';
import { selectSettings, settingsChanged } from '../slices/settingsSlice';

/** Stores `changedSettings`, then applies them. The database's lock keeps updates in order. */
export const updateSettings =
  (changedSettings) =>
  (dispatch, getState, { database, settingsStorage }) =>
    database.runExclusive(async () => {
      await writeSettings(settingsStorage, { ...selectSettings(getState()), ...changedSettings });
      dispatch(settingsChanged(changedSettings));
    });
