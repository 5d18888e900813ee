import { calculateAverageClimb } from './averageClimb';
import { INITIAL_CIRCLING, updateCircling } from './circling';
import { updateContinuousHeight } from './continuousHeight';
import { INITIAL_FLIGHT_PHASE, updateFlightPhase } from './flightPhase';
import { calculateGlideRatio } from './glideRatio';
import { appendSample, calculateHeightChange } from './sampleHistory';
import { estimateThermalCore } from './thermalCore';
import { buildThermalTrail } from './thermalTrail';
import { updateWind } from './wind';

// Two location streams overlap when a recording starts. A longer step back is another timeline.
const MAX_OVERLAP_MILLIS = 5000;

/** The values describe the last fix, so they are current only while `flightState.fix` is. */
export const INITIAL_SOARING_STATE = {
  isAirborne: false,
  isCircling: false,
  averageClimbMs: null,
  thermalGainM: null,
  glideRatio: null,
  wind: null,
  // While circling, in meters east and north of the glider.
  thermalTrail: null,
  thermalCore: null,

  // The state of the calculators.
  height: null,
  history: [],
  phase: INITIAL_FLIGHT_PHASE,
  circling: INITIAL_CIRCLING,
  glideStartTime: null,
};

/** Returns the soaring state after the fix of flightState. */
export function updateSoaringState(soaringState, flightState) {
  const elapsedMillis = flightState.fix.t - (soaringState.history.at(-1)?.t ?? -Infinity);
  if (elapsedMillis < -MAX_OVERLAP_MILLIS) {
    return applyFix(INITIAL_SOARING_STATE, flightState);
  }
  return elapsedMillis > 0 ? applyFix(soaringState, flightState) : soaringState;
}

function applyFix(previous, flightState) {
  const { fix, varioMs } = flightState;
  const height = updateContinuousHeight(previous.height, flightState);
  const heightM = height?.t === fix.t ? height.heightM : null;
  const history = appendSample(previous.history, { fix, heightM, varioMs });
  const phase = updateFlightPhase(previous.phase, history);
  const { isAirborne } = phase;
  const circling = updateCircling(previous.circling, history);
  const isCircling = isAirborne && circling.startSample !== null;
  const wind = updateWind(previous.wind, history, circling.turn);
  const thermalTrail = isCircling ? buildThermalTrail(history, wind, circling.startSample.t) : null;
  const glideStartTime = isAirborne && !isCircling ? findGlideStartTime(previous, phase) : null;
  return {
    isAirborne,
    isCircling,
    averageClimbMs: calculateAverageClimb(history),
    thermalGainM: isCircling ? calculateHeightChange(circling.startSample, history.at(-1)) : null,
    glideRatio: glideStartTime === null ? null : calculateGlideRatio(history, glideStartTime),
    wind,
    thermalTrail,
    thermalCore: isCircling ? estimateThermalCore(thermalTrail, wind?.airspeedMs) : null,
    height,
    history,
    phase,
    circling,
    glideStartTime,
  };
}

/** A glide starts at the end of the circling before it, or else at the takeoff. */
function findGlideStartTime(previous, phase) {
  return previous.glideStartTime ?? previous.circling.lastTurnTime ?? phase.changedAt;
}
