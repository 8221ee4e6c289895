import { isAnyOf } from '@reduxjs/toolkit';
import {
  allDataDeleted,
  appBackgrounded,
  appForegrounded,
  appOpened,
  changesCommitted,
  eventsCreated,
} from '../actions';
import { selectEventsFrom } from '../selectors/eventSelectors';
import { selectToday } from '../slices/appSlice';
import { selectSettings, settingsChanged } from '../slices/settingsSlice';
import { refreshReminders, requestNotificationPermission } from '../thunks/reminderThunks';
import { isRefreshTrigger } from './isRefreshTrigger';

const isAppShown = isAnyOf(appOpened, appForegrounded);

/** Events also arrive without a save: from the family, or from a restored backup. */
function isPromptTrigger(action, state) {
  const today = selectToday(state);
  if (isAppShown(action)) return selectEventsFrom(state, today).length > 0;
  return (
    changesCommitted.match(action) &&
    action.payload.events.some((event) => event.isReceived && event.dueDate >= today)
  );
}

function selectIsAnyReminderEnabled(state) {
  const { isMorningReminderEnabled, isEveningReminderEnabled } = selectSettings(state);
  return isMorningReminderEnabled || isEveningReminderEnabled;
}

export function startReminderListeners(startListening) {
  // A background sync commits received events too, and no prompt can be shown then.
  let isInForeground = false;

  startListening({
    matcher: isAnyOf(isRefreshTrigger, settingsChanged),
    effect: (_, { dispatch }) => dispatch(refreshReminders()),
  });

  startListening({
    matcher: isAnyOf(isAppShown, appBackgrounded),
    effect: (action) => {
      isInForeground = isAppShown(action);
    },
  });

  startListening({
    predicate: (action, state) =>
      eventsCreated.match(action) || (isInForeground && isPromptTrigger(action, state)),
    effect: (_, { dispatch, getState }) => {
      if (selectIsAnyReminderEnabled(getState())) dispatch(requestNotificationPermission());
    },
  });

  // Delivered reminders hold children's names and event titles.
  startListening({
    actionCreator: allDataDeleted,
    effect: (_, { extra }) => extra.reminders.dismissDelivered(),
  });
}
