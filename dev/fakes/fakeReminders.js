import { createModeSwitch } from './createModeSwitch';

// In the two prompt modes the user has not been asked yet, and the name is the coming answer.
const PERMISSIONS_BY_MODE = {
  granted: 'granted',
  denied: 'denied',
  promptGrants: 'requestable',
  promptDenies: 'requestable',
  failing: 'granted',
};

/** A Reminders service that records the schedule. */
export function createFakeReminders() {
  const tapListeners = new Set();
  const { modes, getMode, setMode } = createModeSwitch(Object.keys(PERMISSIONS_BY_MODE));
  let schedule = [];
  let promptCount = 0;
  let launchEventId = null;

  return {
    modes,
    getMode,
    setMode,
    getSchedule: () => schedule,
    getPromptCount: () => promptCount,
    /** A tap before any listener exists is kept for the first one, as on a cold start. */
    simulateTap(eventId) {
      if (tapListeners.size === 0) launchEventId = eventId;
      tapListeners.forEach((listener) => listener(eventId));
    },

    getPermission: async () => PERMISSIONS_BY_MODE[getMode()],
    async requestPermission() {
      promptCount += 1;
      if (getMode() === 'promptGrants') setMode('granted');
      if (getMode() === 'promptDenies') setMode('denied');
      return PERMISSIONS_BY_MODE[getMode()];
    },
    async setSchedule(nextSchedule) {
      if (getMode() === 'failing') throw new Error('setSchedule rejected because mode=failing');
      schedule = nextSchedule;
    },
    async dismissDelivered() {},
    addTapListener(listener) {
      tapListeners.add(listener);
      if (launchEventId) listener(launchEventId);
      launchEventId = null;
      return () => tapListeners.delete(listener);
    },
  };
}
