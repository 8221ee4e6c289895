import { isAnyOf } from '@reduxjs/toolkit';
import { allDataDeleted, appForegrounded, appOpened, changesCommitted } from '../actions';
import { languageChanged, todayChanged } from '../slices/appSlice';

/** Matches the actions after which reminders and widgets can be out of date. */
export const isRefreshTrigger = isAnyOf(
  appOpened,
  appForegrounded,
  todayChanged,
  languageChanged,
  changesCommitted,
  allDataDeleted,
);
