import { AppState } from 'react-native';
import { createEmitter } from '../../src/utils/createEmitter';

// React Native's Jest preset replaces AppState with functions that do nothing.
const stateChanges = createEmitter();
AppState.currentState = 'active';
AppState.addEventListener = (_, listener) => ({ remove: stateChanges.addListener(listener) });

export const splashScreenModule = {
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
};
globalThis.expo.modules.ExpoSplashScreen = splashScreenModule;

export function emitAppState(state) {
  AppState.currentState = state;
  stateChanges.emitEvent(state);
}
