import { isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '../../i18n';
import { getDeviceLanguage } from '../../i18n/deviceLocale';
import { allDataDeleted, appForegrounded, dataLoaded } from '../actions';
import { languageChanged, loadFailed, selectLanguage } from '../slices/appSlice';
import { selectSettings, settingsChanged } from '../slices/settingsSlice';

export function startLanguageListeners(startListening) {
  startListening({
    matcher: isAnyOf(dataLoaded, loadFailed, settingsChanged, appForegrounded, allDataDeleted),
    effect: (_, { dispatch, getState }) => {
      const preference = selectSettings(getState()).language;
      const language = preference === 'device' ? getDeviceLanguage() : preference;
      // The translations are bundled, so the change takes effect synchronously.
      if (language !== i18n.language) i18n.changeLanguage(language);
      if (language !== selectLanguage(getState())) dispatch(languageChanged(language));
    },
  });
}
