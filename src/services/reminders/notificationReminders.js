import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';

const CHANNEL_ID = 'reminders';

// Android hides the banner of a silent notification.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// `status` is not used: Android 13 reports "denied" before the first prompt.
function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

/** Creates Android's channel, or renames it in the current language. */
async function saveChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.section'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Replaces the pending notification that has the same id, if there is one. */
function scheduleReminder({ id, eventId, triggerAt, title, body }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { eventId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
      channelId: CHANNEL_ID,
    },
  });
}

/** Waits for every call before it reports a failure, so none overlaps the next schedule. */
async function settleAll(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/** The Reminders service, on local notifications. */
export function createNotificationReminders() {
  // Not persisted, so each launch sets every alarm once: a force stop on Android cancels the
  // alarms while expo-notifications still lists them as pending.
  const fingerprintsById = new Map();
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function saveReminder(reminder) {
    await scheduleReminder(reminder);
    fingerprintsById.set(reminder.id, JSON.stringify(reminder));
  }

  async function cancelReminder(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    fingerprintsById.delete(id);
  }

  return {
    /** @returns {Promise<'granted' | 'requestable' | 'denied'>} */
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await saveChannel();
      const options = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Notifications.requestPermissionsAsync(options));
    },

    /** Makes `schedule` the pending notifications, and leaves the unchanged ones as they are. */
    async setSchedule(schedule) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const pendingIds = requests.map((request) => request.identifier);
      const obsoleteIds = pendingIds.filter((id) => schedule.every((item) => item.id !== id));
      const changedReminders = schedule.filter(
        (reminder) =>
          !pendingIds.includes(reminder.id) ||
          fingerprintsById.get(reminder.id) !== JSON.stringify(reminder),
      );
      // Cancelling comes first, to stay within iOS's limit.
      await settleAll(obsoleteIds.map(cancelReminder));
      if (changedReminders.length > 0) await saveChannel();
      await settleAll(changedReminders.map(saveReminder));
    },

    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    /**
     * Calls `listener(eventId)` once for each tapped reminder, including the one that launched the
     * app. Returns the unsubscribe function.
     */
    addTapListener(listener) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        const eventId = response.notification.request.content.data?.eventId;
        if (eventId) listener(eventId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
