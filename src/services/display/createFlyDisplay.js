import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

const KEEP_AWAKE_TAG = 'fly';

/**
 * Applies the display settings, and holds what the Fly screen shows: `isVisible` while it is the
 * topmost screen of an app in the foreground, `isLocked` under the touch lock, and the `pageKind` and
 * `meterTypes` of its page.
 */
export function createFlyDisplay({ platform, settings, messages, backgroundTasks }) {
  const { appState, display } = platform;
  const store = createStore(() => ({
    isVisible: false,
    isLocked: false,
    pageKind: 'glide',
    meterTypes: [],
  }));
  const enqueueTask = pLimit(1);
  let isFocused = false;

  function updateDisplay() {
    const isVisible = isFocused && appState.isActive();
    const { keepScreenOn, fullscreen } = settings.store.getState();
    display.setKeepAwake(KEEP_AWAKE_TAG, isVisible && keepScreenOn);
    display.setNavigationBarHidden(isFocused && fullscreen);
    store.setState({ isVisible });
  }

  async function applyOrientationLock() {
    const { orientationLock } = settings.store.getState();
    try {
      await enqueueTask(() => display.setOrientationLock(orientationLock));
    } catch {
      if (orientationLock) {
        messages.showMessage('fly.orientationLockRefused');
        await settings.updateSettings({ orientationLock: false });
      }
    }
  }

  return {
    store,

    setLocked: (isLocked) => store.setState({ isLocked }),
    setPage: ({ pageKind, meterTypes }) => store.setState({ pageKind, meterTypes }),

    setFocused(nextIsFocused) {
      isFocused = nextIsFocused;
      updateDisplay();
    },

    startService() {
      appState.addListener(updateDisplay);
      settings.store.subscribe(({ orientationLock }, previous) => {
        updateDisplay();
        if (orientationLock !== previous.orientationLock) {
          backgroundTasks.addTask(applyOrientationLock());
        }
      });
      backgroundTasks.addTask(applyOrientationLock());
    },
  };
}
