const GRANTED_ACCESS = {
  permission: 'granted',
  isPrecise: true,
  hasBackgroundPermission: false,
  areServicesEnabled: true,
  hasGps: true,
  isGpsUncertain: false,
};

/** As on a phone, the watcher pauses in the background and the task starts only in the foreground. */
export function createFakeLocation({ appState }) {
  const watchers = new Set();
  let access = GRANTED_ACCESS;
  let promptAnswers = { foreground: 'granted', background: 'granted' };
  let taskCallback = null;
  let taskOptions = null;
  let taskStartCount = 0;

  function assertPermission() {
    if (access.permission !== 'granted') {
      throw new Error(`Location permission is ${access.permission}`);
    }
  }

  /** Delivers one batch and resolves when the task callback has finished. */
  async function emitFixes(fixes) {
    if (access.permission !== 'granted' || !access.areServicesEnabled || !access.hasGps) {
      return;
    }
    const batch = access.isPrecise ? fixes : fixes.map((fix) => ({ ...fix, accuracyM: 2000 }));
    if (appState.isActive()) {
      batch.forEach((fix) => watchers.forEach((watcher) => watcher(fix)));
    }
    if (taskOptions !== null) {
      await appState.runTask(() => taskCallback(batch));
    }
  }

  return {
    getAccess: async () => access,
    async requestForegroundPermission() {
      if (access.permission === 'undetermined') {
        access = { ...access, permission: promptAnswers.foreground };
      }
    },
    async requestBackgroundPermission() {
      access = { ...access, hasBackgroundPermission: promptAnswers.background === 'granted' };
    },
    async watchFixes(watcher) {
      assertPermission();
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    defineTask(callback) {
      taskCallback = callback;
    },
    async startTask(options) {
      assertPermission();
      if (!appState.isActive()) {
        throw new Error('The foreground service cannot start while the app is in the background');
      }
      taskOptions = options;
      taskStartCount += 1;
    },
    async stopTask() {
      if (taskOptions === null) {
        throw new Error('The location task is not registered');
      }
      taskOptions = null;
    },
    isTaskRegistered: async () => taskOptions !== null,

    emitFixes,
    emitFix: (fix) => emitFixes([fix]),
    setAccess(changes) {
      access = { ...access, ...changes };
    },
    setPromptAnswers(changes) {
      promptAnswers = { ...promptAnswers, ...changes };
    },
    getTaskStartCount: () => taskStartCount,
    endProcess({ keepsTask }) {
      watchers.clear();
      taskOptions = keepsTask ? taskOptions : null;
    },
  };
}
