import { createEmitter } from '../../src/utils/createEmitter';

/** As on Android, the barometer delivers nothing while the app is in the background. */
export function createFakeBarometer({ appState, clock }) {
  let samples = createEmitter();
  return {
    addListener: (listener) => samples.addListener(listener),

    emitPressure(pressureHpa) {
      if (appState.isActive()) {
        samples.emitEvent({ t: clock.getTime(), pressureHpa });
      }
    },
    endProcess() {
      samples = createEmitter();
    },
  };
}
