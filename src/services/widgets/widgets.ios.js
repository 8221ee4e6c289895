import { createWidget } from 'expo-widgets';
import { getLocalDate } from '../../utils/dates';
import { buildTimeline } from '../../widgets/ios/buildTimeline';
import HomeScreenWidget from '../../widgets/ios/HomeScreenWidget';
import LockScreenWidget from '../../widgets/ios/LockScreenWidget';
import widgetNames from '../../widgets/widgetNames.json';

/** The Widgets service on iOS, where a widget reads no file and gets its data as a timeline. */
export function createWidgets() {
  const widgets = [
    createWidget(widgetNames.iosHomeScreen, HomeScreenWidget),
    createWidget(widgetNames.iosLockScreen, LockScreenWidget),
  ];
  let writtenFingerprint = null;

  return {
    /** The widget extension renders the timeline without the app. */
    registerTaskHandler() {},

    async setSnapshot(snapshot) {
      const now = new Date();
      // iOS limits the reloads that an app requests from the background.
      const fingerprint = JSON.stringify([snapshot, getLocalDate(now), now.getTimezoneOffset()]);
      if (fingerprint === writtenFingerprint) return;
      writtenFingerprint = null;
      const timeline = buildTimeline(snapshot, now);
      widgets.forEach((widget) => widget.updateTimeline(timeline));
      writtenFingerprint = fingerprint;
    },
  };
}
