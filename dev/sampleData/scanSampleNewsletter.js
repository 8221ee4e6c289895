import { router } from 'expo-router';
import { selectLanguage } from '../../src/state/slices/appSlice';
import { scanPhoto } from '../../src/state/thunks/scanThunks';
import { loadSamplePhoto } from './loadSamplePhoto';

/** Runs a sample photo, in the app's language, through the real scan, and opens Review. */
export const scanSampleNewsletter = () => async (dispatch, getState) => {
  const uri = await loadSamplePhoto('gradeJune', selectLanguage(getState()));
  if (await dispatch(scanPhoto(uri))) router.navigate('/scan/review');
};
