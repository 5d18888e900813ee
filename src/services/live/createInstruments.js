import { createStore } from 'zustand/vanilla';
import { isQnhCurrent } from '../../domain/instruments/altimeter';
import { INITIAL_FLIGHT_STATE, updateFlightState } from '../../domain/instruments/flightState';
import { createEmitter } from '../../utils/createEmitter';

/** Holds the live flight state, which is the state of its store. */
export function createInstruments({ settings, recorder }) {
  const store = createStore(() => INITIAL_FLIGHT_STATE);
  const fixEvents = createEmitter();

  return {
    store,

    /** `listener` receives the flight state after each new fix, in the background too. */
    addFixListener: fixEvents.addListener,

    /** Applies a sample of `updateFlightState` and returns the new flight state. */
    addSample(sample) {
      const { qnhHpa, qnhSetAt } = settings.store.getState();
      const recordingStartedAt = recorder.store.getState().flight?.startedAt;
      const hasCurrentQnh = isQnhCurrent({ qnhSetAt, now: sample.t, recordingStartedAt });
      const flightState = updateFlightState(store.getState(), sample, { qnhHpa, hasCurrentQnh });
      store.setState(flightState, true);
      if (sample.type === 'fix') {
        fixEvents.emitEvent(flightState);
      }
      return flightState;
    },
  };
}
