import { isAirTransport } from '../../config/transportTypes';
import { MIN_FLYING_SPEED_MS } from '../soaring/flightPhase';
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

/** Returns null if the fixes began in the air, as they do after a restart of the app. */
function findTakeoff({ phase, history }) {
  const index = history.findIndex((sample) => sample.t >= phase.changedAt);
  const wasOnGround = history
    .slice(0, index)
    .some(({ speedMs }) => speedMs !== null && speedMs < MIN_FLYING_SPEED_MS);
  const { t, lat, lon, gpsAltM } = history[index];
  return wasOnGround ? { t, lat, lon, gpsAltM } : null;
}

/**
 * The only source of whether the pilot is in the air; never true for ground or water transport.
 * `takeoff` is the fix at which the current flight began, or null if that was not observed.
 */
export const PHASE_STEP = {
  key: 'phase',
  initialValue: ON_GROUND,
  sampleTypes: ['fix', 'settings', 'recorder'],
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
