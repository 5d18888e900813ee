import { CLOCK_TOLERANCE_MILLIS } from '../fixFilter/clockStep';
import { INITIAL_CIRCLING, updateCircling } from './circling';
import { updateContinuousHeight } from './continuousHeight';
import { INITIAL_FLIGHT_PHASE, updateFlightPhase } from './flightPhase';
import { appendSample } from './sampleHistory';

/** The recent samples, and whether they show flight and circling. */
export const INITIAL_MOTION = {
  height: null,
  history: [],
  phase: INITIAL_FLIGHT_PHASE,
  circling: INITIAL_CIRCLING,
  isCircling: false,
};

/** `reading` is `{ fix, varioMs, pressureHpa, pressureSource }`, as in the flight state. */
export function updateMotion(motion, reading) {
  const elapsedMillis = reading.fix.t - (motion.history.at(-1)?.t ?? -Infinity);
  if (elapsedMillis < -CLOCK_TOLERANCE_MILLIS) {
    return applyReading(INITIAL_MOTION, reading);
  }
  return elapsedMillis > 0 ? applyReading(motion, reading) : motion;
}

function applyReading(motion, reading) {
  const { fix, varioMs } = reading;
  const height = updateContinuousHeight(motion.height, reading);
  const heightM = height?.t === fix.t ? height.heightM : null;
  const history = appendSample(motion.history, { fix, heightM, varioMs });
  const phase = updateFlightPhase(motion.phase, history);
  // On the ground the course is mostly noise, which would add up to circles.
  const canCircle = phase.isAirborne || phase.motionStartTime !== null;
  const circling = canCircle ? updateCircling(motion.circling, history) : INITIAL_CIRCLING;
  const isCircling = phase.isAirborne && circling.startSample !== null;
  return { height, history, phase, circling, isCircling };
}
