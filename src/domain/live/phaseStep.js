import { isAirTransport } from '../../config/transportTypes';
import { selectHeightAboveGround } from './instrumentSteps';

// Exceeds the combined error of GPS altitude and the terrain model on a steep slope.
const MAX_LANDED_HEIGHT_M = 100;

const ON_GROUND = { isInFlight: false, takeoff: null };

/** A glider that hovers in strong wind is at rest too, but the terrain shows that it is flying. */
function hasLanded(state) {
  const { isAirborne, motion } = state.soaring;
  if (isAirborne || motion.phase.changedAt === null) {
    return false;
  }
  const heightM = selectHeightAboveGround(state);
  return heightM === null || heightM <= MAX_LANDED_HEIGHT_M;
}

function findTakeoff({ phase, history }) {
  const { t, lat, lon, gpsAltM } = history.find((sample) => sample.t >= phase.changedAt);
  return { t, lat, lon, gpsAltM };
}

/**
 * The app's one answer to whether the pilot is in the air; never true for ground or water transport.
 * `takeoff` is the fix at which the current flight began.
 */
export const PHASE_STEP = {
  key: 'phase',
  initialValue: ON_GROUND,
  update(state, sample, { settings, recorder }) {
    const { phase, soaring } = state;
    if (!isAirTransport(recorder.flight?.transport ?? settings.transport)) {
      return ON_GROUND;
    }
    if (sample.type !== 'fix') {
      return phase;
    }
    if (phase.isInFlight) {
      return hasLanded(state) ? ON_GROUND : phase;
    }
    return soaring.isAirborne ? { isInFlight: true, takeoff: findTakeoff(soaring.motion) } : phase;
  },
  listEvents({ phase }, previousState) {
    if (phase.isInFlight === previousState.phase.isInFlight) {
      return [];
    }
    return [{ type: phase.isInFlight ? 'takeoff' : 'landing' }];
  },
  getFailedValue: (phase) => phase,
};
