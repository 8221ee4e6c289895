import { i18n } from '../../i18n';
import { buildReminderSchedule } from '../../reminders/buildReminderSchedule';
import { getLocalDate } from '../../utils/dates';
import { selectUpcomingEntries } from '../selectors/upcomingSelectors';
import { permissionRead, schedulingFailed, schedulingSucceeded } from '../slices/remindersSlice';
import { selectSettings } from '../slices/settingsSlice';
import { createCoalescingThunk } from './createCoalescingThunk';
import { updateSettings } from './settingsThunks';

function buildCurrentSchedule(state) {
  // The store's `today` is not updated while the app is in the background.
  const now = new Date();
  const entries = selectUpcomingEntries(state, getLocalDate(now));
  return buildReminderSchedule(entries, { settings: selectSettings(state), now, t: i18n.t });
}

/** Resolves once the phone's pending notifications match the store. Never rejects. */
export const refreshReminders = createCoalescingThunk(
  'Refreshing reminders',
  async (dispatch, getState, { reminders }) => {
    try {
      const permission = await reminders.getPermission();
      dispatch(permissionRead(permission));
      await reminders.setSchedule(permission === 'granted' ? buildCurrentSchedule(getState()) : []);
      dispatch(schedulingSucceeded());
    } catch (error) {
      dispatch(schedulingFailed());
      throw error;
    }
  },
);

/** Shows the system's prompt, unless the user has already answered it. Never rejects. */
export const requestNotificationPermission = createCoalescingThunk(
  'Requesting the notification permission',
  async (dispatch, getState, { reminders }) => {
    if (selectSettings(getState()).hasRequestedNotificationPermission) return;
    if ((await reminders.getPermission()) !== 'requestable') return;
    dispatch(permissionRead(await reminders.requestPermission()));
    // Stored after the answer, so that a prompt interrupted by the app's exit is shown again.
    await dispatch(updateSettings({ hasRequestedNotificationPermission: true }));
    await dispatch(refreshReminders());
  },
);
