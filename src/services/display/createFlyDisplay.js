import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

const KEEP_AWAKE_TAG = 'fly';

/**
 * Applies the display settings. `isVisible` in the store is true while the Fly screen is the
 * topmost screen of an app in the foreground.
 */
export function createFlyDisplay({ platform, settings, messages }) {
  const { appState, display } = platform;
  const store = createStore(() => ({ isVisible: false }));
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

    setFocused(nextIsFocused) {
      isFocused = nextIsFocused;
      updateDisplay();
    },

    startService() {
      appState.addListener(updateDisplay);
      settings.store.subscribe(({ orientationLock }, previous) => {
        updateDisplay();
        if (orientationLock !== previous.orientationLock) {
          applyOrientationLock();
        }
      });
      applyOrientationLock();
    },
  };
}
