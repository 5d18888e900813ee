import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';

// iOS is 'inactive' under a system prompt or Control Center: still on screen, with sensors running.
const ACTIVE_STATES = ['active', 'inactive'];

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createAppState() {
  SplashScreen.preventAutoHideAsync();
  const isActive = () => ACTIVE_STATES.includes(AppState.currentState);

  return {
    isActive,
    /** Calls `listener(isActive)` when the app enters the foreground or the background. */
    addListener(listener) {
      let wasActive = isActive();
      const subscription = AppState.addEventListener('change', () => {
        if (isActive() !== wasActive) {
          wasActive = isActive();
          listener(wasActive);
        }
      });
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
