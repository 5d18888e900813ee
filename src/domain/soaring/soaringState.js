import { calculateAverageClimb } from './averageClimb';
import { calculateGlideRatio } from './glideRatio';
import { INITIAL_MOTION, updateMotion } from './motion';
import { calculateHeightChange } from './sampleHistory';
import { estimateThermalCore } from './thermalCore';
import { buildThermalTrail } from './thermalTrail';
import { updateWind } from './wind';

/** The values describe the last fix, so they are current only while `flightState.fix` is. */
export const INITIAL_SOARING_STATE = {
  motion: INITIAL_MOTION,
  isAirborne: false,
  isCircling: false,
  averageClimbMs: null,
  wind: null,
  // While circling. Positions are in meters east and north of the glider.
  thermalGainM: null,
  thermalTrail: null,
  thermalCore: null,
  // While gliding.
  glideStartTime: null,
  glideRatio: null,
};

/** Returns the soaring state after the fix of flightState. */
export function updateSoaringState(soaringState, flightState) {
  const motion = updateMotion(soaringState.motion, flightState);
  const { history, phase, circling, isCircling } = motion;
  const wind = updateWind(soaringState.wind, history, circling.turn);
  const nextState = {
    ...INITIAL_SOARING_STATE,
    motion,
    isAirborne: phase.isAirborne,
    isCircling,
    averageClimbMs: calculateAverageClimb(history),
    wind,
  };
  if (isCircling) {
    return { ...nextState, ...calculateThermalValues(motion, wind) };
  }
  return phase.isAirborne
    ? { ...nextState, ...calculateGlideValues(motion, soaringState) }
    : nextState;
}

function calculateThermalValues({ history, circling: { startSample } }, wind) {
  const thermalTrail = buildThermalTrail(history, wind, startSample.t);
  return {
    thermalGainM: calculateHeightChange(startSample, history.at(-1)),
    thermalTrail,
    thermalCore: estimateThermalCore(thermalTrail, wind?.airspeedMs),
  };
}

/** A glide starts where the circling before it ended, or else at the takeoff. */
function calculateGlideValues({ history, phase }, previousState) {
  const glideStartTime =
    previousState.glideStartTime ?? previousState.motion.circling.lastTurnTime ?? phase.changedAt;
  return { glideStartTime, glideRatio: calculateGlideRatio(history, glideStartTime) };
}
