export function createFakeAppState() {
  const listeners = new Set();
  let isActive = true;
  let settingsOpenCount = 0;

  return {
    isActive: () => isActive,
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    hideSplashScreen() {},

    /** Moves the app to the foreground or background and resolves when the listeners have finished. */
    async setActive(nextIsActive) {
      isActive = nextIsActive;
      await Promise.all([...listeners].map((listener) => listener(isActive)));
    },
    getSettingsOpenCount: () => settingsOpenCount,
    endProcess: () => listeners.clear(),
  };
}
