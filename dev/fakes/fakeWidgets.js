import { createModeSwitch } from './createModeSwitch';

/** A Widgets service that records the snapshot. */
export function createFakeWidgets() {
  const modeSwitch = createModeSwitch(['working', 'failing']);
  let snapshot = null;

  return {
    ...modeSwitch,
    /** Null until the first snapshot is written. */
    getSnapshot: () => snapshot,

    registerTaskHandler() {},
    async setSnapshot(nextSnapshot) {
      if (modeSwitch.getMode() === 'failing')
        throw new Error('setSnapshot rejected because mode=failing');
      snapshot = nextSnapshot;
    },
  };
}
