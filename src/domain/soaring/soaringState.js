import { memoizeByObject } from '../../utils/memoizeByObject';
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
  // While circling.
  thermalGainM: null,
  // While gliding.
  glideStartTime: null,
  glideRatio: null,
};

/** Returns the soaring state after the fix of flightState. */
export function updateSoaringState(soaringState, flightState) {
  const motion = updateMotion(soaringState.motion, flightState);
  const { history, phase, circling, isCircling } = motion;
  const isGliding = phase.isAirborne && !isCircling;
  const glideStartTime = isGliding ? findGlideStart(soaringState, phase) : null;
  return {
    motion,
    isAirborne: phase.isAirborne,
    isCircling,
    averageClimbMs: calculateAverageClimb(history),
    wind: updateWind(soaringState.wind, history, circling.turn),
    thermalGainM: isCircling ? calculateHeightChange(circling.startSample, history.at(-1)) : null,
    glideStartTime,
    glideRatio: isGliding ? calculateGlideRatio(history, glideStartTime) : null,
  };
}

/** A glide starts where the circling before it ended, or else at the takeoff. */
function findGlideStart(previousState, phase) {
  return (
    previousState.glideStartTime ?? previousState.motion.circling.lastTurnTime ?? phase.changedAt
  );
}

/**
 * Returns the `{ trail, core }` of a soaring state that is circling, in meters east and north of the
 * glider. It runs only while the thermal assistant asks for it.
 */
export const getThermalPlot = memoizeByObject(({ motion: { history, circling }, wind }) => {
  const trail = buildThermalTrail(history, wind, circling.startSample.t);
  return { trail, core: estimateThermalCore(trail, wind?.airspeedMs) };
});
