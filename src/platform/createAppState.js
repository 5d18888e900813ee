import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, Platform } from 'react-native';

// iOS is 'inactive' under a system prompt or Control Center: still on screen, with sensors running.
const ACTIVE_STATES = ['active', 'inactive'];

const ANDROID_SETTINGS_ACTIONS = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  storage: 'android.settings.INTERNAL_STORAGE_SETTINGS',
};

/** `page` is 'app', 'location', 'bluetooth' or 'storage'. iOS links only to the app's own page. */
function openSystemSettings(page) {
  const action = Platform.OS === 'android' ? ANDROID_SETTINGS_ACTIONS[page] : undefined;
  return action ? Linking.sendIntent(action) : Linking.openSettings();
}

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
    openSystemSettings,
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
