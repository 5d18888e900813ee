function createFakeDisplay() {
  const keepAwakeTags = new Set();
  let isOrientationLocked = false;
  let isNavigationBarHidden = false;

  return {
    async setKeepAwake(tag, isOn) {
      if (isOn) {
        keepAwakeTags.add(tag);
      } else {
        keepAwakeTags.delete(tag);
      }
    },
    async setOrientationLock(isLocked) {
      isOrientationLocked = isLocked;
    },
    setNavigationBarHidden(isHidden) {
      isNavigationBarHidden = isHidden;
    },

    isKeptAwake: () => keepAwakeTags.size > 0,
    isOrientationLocked: () => isOrientationLocked,
    isNavigationBarHidden: () => isNavigationBarHidden,
    endProcess() {
      keepAwakeTags.clear();
      isOrientationLocked = false;
      isNavigationBarHidden = false;
    },
  };
}

function createFakeHeading({ appState }) {
  const listeners = new Set();
  return {
    async watchHeading(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    emitHeading(heading) {
      if (appState.isActive()) {
        listeners.forEach((listener) => listener(heading));
      }
    },
    isWatching: () => listeners.size > 0,
    endProcess: () => listeners.clear(),
  };
}

export function createDisplayFakes(platform) {
  return { display: createFakeDisplay(), heading: createFakeHeading(platform) };
}
