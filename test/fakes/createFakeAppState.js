/** As on Android, the timers of `clock` run in the background only during a task callback. */
export function createFakeAppState({ clock }) {
  const listeners = new Set();
  let isActive = true;
  let settingsOpenCount = 0;
  const runningTasks = new Set();

  function updateTimers() {
    clock.setSuspended(!isActive && runningTasks.size === 0);
  }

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
      const results = [...listeners].map((listener) => listener(isActive));
      updateTimers();
      await Promise.all(results);
    },
    async runTask(task) {
      runningTasks.add(task);
      updateTimers();
      try {
        await task();
      } finally {
        runningTasks.delete(task);
        updateTimers();
      }
    },
    getSettingsOpenCount: () => settingsOpenCount,
    endProcess() {
      listeners.clear();
      runningTasks.clear();
      updateTimers();
    },
  };
}
