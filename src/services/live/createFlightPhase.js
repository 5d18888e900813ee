import { createStore } from 'zustand/vanilla';
import { isAirTransport } from '../../config/transportTypes';

// Exceeds the combined error of GPS altitude and the terrain model on a steep slope.
const MAX_LANDED_HEIGHT_M = 100;

/**
 * Reminds the pilot to record after a takeoff, and suggests Stop after a landing. Its store's
 * `prompt` is 'takeoff', 'landing' or null. It never starts or stops a recording.
 */
export function createFlightPhase({ platform, settings, instruments, recorder, terrain }) {
  const store = createStore(() => ({ prompt: null }));
  let isAirborne = false;

  function dismissPrompt() {
    store.setState({ prompt: null });
  }

  /** A glider that hovers in strong wind is at rest too, but the terrain shows that it is flying. */
  function hasLanded({ fix, soaring }) {
    if (soaring.isAirborne || soaring.motion.phase.changedAt === null) {
      return false;
    }
    const { groundElevationM } = terrain.store.getState();
    const isHeightKnown = fix.gpsAltM !== null && groundElevationM !== null;
    return !isHeightKnown || fix.gpsAltM - groundElevationM <= MAX_LANDED_HEIGHT_M;
  }

  function selectPrompt() {
    const { flight } = recorder.store.getState();
    if (!isAirTransport(flight?.transport ?? settings.store.getState().transport)) {
      return null;
    }
    if (isAirborne) {
      return flight === null ? 'takeoff' : null;
    }
    return flight === null ? null : 'landing';
  }

  function handleFix(flightState) {
    const hasPhaseChanged = isAirborne ? hasLanded(flightState) : flightState.soaring.isAirborne;
    if (!hasPhaseChanged) {
      return;
    }
    isAirborne = !isAirborne;
    const prompt = selectPrompt();
    store.setState({ prompt });
    if (prompt === 'takeoff') {
      platform.haptics.playFeedback('warning');
    }
  }

  return {
    store,
    dismissPrompt,

    // Without the UI the recorder's store has no flight, so a takeoff would look unrecorded.
    startService() {
      instruments.addFixListener(handleFix);
      recorder.store.subscribe(({ flight }, previous) => {
        if (flight?.id !== previous.flight?.id) {
          dismissPrompt();
        }
      });
      settings.store.subscribe(({ transport }) => {
        if (!isAirTransport(transport) && store.getState().prompt === 'takeoff') {
          dismissPrompt();
        }
      });
    },
  };
}
