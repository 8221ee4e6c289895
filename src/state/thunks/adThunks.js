import { logError } from '../../utils/logError';
import { selectAdUsage } from '../selectors/adSelectors';
import { settingsChanged } from '../slices/settingsSlice';
import { updateSettings } from './settingsThunks';

/** `showDialog` opens the app's consent dialog and resolves with whether the user agreed. */
export const askAdConsent =
  (showDialog) =>
  async (dispatch, _, { ads }) => {
    const adConsent = await ads.askConsent(showDialog);
    // Applied before it is stored, so that a failed write cannot bring the dialog back.
    dispatch(settingsChanged({ adConsent }));
    await dispatch(updateSettings({ adConsent }));
  };

/** Resolves with the banner to show, or null. A failed ad is not worth a message to the user. */
export const loadBanner =
  (rotationIndex) =>
  (_, getState, { ads }) =>
    ads.showBanner({ usage: selectAdUsage(getState()), rotationIndex }).catch((error) => {
      logError('Loading a banner', error);
      return null;
    });
