/** A Widgets service that records the snapshot. */
export function createFakeWidgets() {
  let mode = 'working';
  let snapshot = null;

  return {
    modes: ['working', 'failing'],
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    /** Null until the first snapshot is written. */
    getSnapshot: () => snapshot,

    registerTaskHandler() {},
    async setSnapshot(nextSnapshot) {
      if (mode === 'failing') throw new Error('setSnapshot rejected because mode=failing');
      snapshot = nextSnapshot;
    },
  };
}
