/** Returns the `modes`, `getMode` and `setMode` of a fake. The first mode is the initial one. */
export function createModeSwitch(modes) {
  let mode = modes[0];
  return {
    modes,
    getMode: () => mode,
    setMode(nextMode) {
      if (!modes.includes(nextMode)) throw new Error(`mode=${nextMode} is not one of ${modes}`);
      mode = nextMode;
    },
  };
}

export function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
