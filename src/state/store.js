import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createDatabase } from '../database/createDatabase';
import { logError } from '../utils/logError';
import { allDataDeleted } from './actions';
import { startGoogleListeners } from './listeners/googleListeners';
import { startLanguageListeners } from './listeners/languageListeners';
import { startPhotoListeners } from './listeners/photoListeners';
import { startPurchaseListeners } from './listeners/purchaseListeners';
import { startReminderListeners } from './listeners/reminderListeners';
import { startSharingListeners } from './listeners/sharingListeners';
import { startWidgetListeners } from './listeners/widgetListeners';
import appSlice from './slices/appSlice';
import calendarSlice from './slices/calendarSlice';
import childrenSlice from './slices/childrenSlice';
import eventsSlice from './slices/eventsSlice';
import googleSlice from './slices/googleSlice';
import newslettersSlice from './slices/newslettersSlice';
import pendingChecksSlice from './slices/pendingChecksSlice';
import purchaseSlice from './slices/purchaseSlice';
import remindersSlice from './slices/remindersSlice';
import scanSlice from './slices/scanSlice';
import settingsSlice from './slices/settingsSlice';
import sharingSlice from './slices/sharingSlice';
import snackbarSlice from './slices/snackbarSlice';
import suppliesSlice from './slices/suppliesSlice';

const combinedReducer = combineSlices(
  appSlice,
  calendarSlice,
  childrenSlice,
  eventsSlice,
  googleSlice,
  newslettersSlice,
  pendingChecksSlice,
  purchaseSlice,
  remindersSlice,
  scanSlice,
  settingsSlice,
  sharingSlice,
  snackbarSlice,
  suppliesSlice,
);

const rootReducer = (state, action) =>
  combinedReducer(allDataDeleted.match(action) ? { app: state.app } : state, action);

/** Thunks and listeners receive `services`, plus `database`, as their extra argument. */
export function createStore(services) {
  const extra = { ...services, database: createDatabase(services.openDatabase) };
  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware({
    extra,
    onError: (error) => logError('Store listener', error),
  });

  // The language comes first, because the other listeners produce translated text.
  startLanguageListeners(startListening);
  startPhotoListeners(startListening);
  startReminderListeners(startListening);
  startWidgetListeners(startListening);
  startSharingListeners(startListening);
  startGoogleListeners(startListening);
  startPurchaseListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks walk every stored record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware),
  });
}
