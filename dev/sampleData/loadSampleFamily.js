import { selectChildren } from '../../src/state/selectors/childSelectors';
import { selectLanguage, selectToday } from '../../src/state/slices/appSlice';
import { updateSettings } from '../../src/state/thunks/settingsThunks';
import { addSampleNewsletters } from './addSampleNewsletters';
import { createSampleFamily } from './sampleFamily';
import { seedRecords } from './seedRecords';

/** Adds two children, their events around today and their newsletters, in the app's language, once. */
export const loadSampleFamily = () => async (dispatch, getState) => {
  const family = createSampleFamily(selectLanguage(getState()), selectToday(getState()));
  if (selectChildren(getState()).some((child) => family.children.includes(child.name))) return;
  const changes = await dispatch(seedRecords(family));
  await dispatch(addSampleNewsletters(changes));
  await dispatch(updateSettings({ hasCompletedOnboarding: true }));
};
