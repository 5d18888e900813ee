import { extent } from 'd3-array';
import { MILLIS_PER_SECOND } from '../../config/units';
import { isDropout } from '../fixFilter/dropout';
import { calculateClimbRate } from './averageClimb';
import { findWindowStart, selectWindow } from './sampleHistory';

// Nobody on foot sustains any of these speeds. The vertical ones detect a launch into strong wind.
export const MIN_FLYING_SPEED_MS = 4.5;
const MIN_FLYING_CLIMB_MS = 0.6;
const MIN_FLYING_SINK_MS = 0.85;
const MOTION_WINDOW_MILLIS = 8000;

// Longer than the motion window, so that one jump of the position or altitude is no takeoff.
const TAKEOFF_CONFIRMATION_MILLIS = 15_000;

// Low speed alone would mistake ridge soaring into wind for a landing.
export const MAX_LANDED_SPEED_MS = 2;
const MAX_LANDED_HEIGHT_RANGE_M = 5;
const LANDING_WINDOW_MILLIS = 30_000;

// A dropout in flight can end at the height at which it began, but hardly at the same position.
const MAX_LANDED_DISTANCE_M = 150;

/** `changedAt` is the time of the last takeoff or landing, which precedes its detection. */
export const INITIAL_FLIGHT_PHASE = { isAirborne: false, changedAt: null, motionStartTime: null };

export function updateFlightPhase(phase, history) {
  if (phase.isAirborne) {
    const landingTime = findLandingTime(history);
    return landingTime === null ? phase : { ...INITIAL_FLIGHT_PHASE, changedAt: landingTime };
  }
  const { t } = history.at(-1);
  const motionStartTime = hasFlyingMotion(history) ? (phase.motionStartTime ?? t) : null;
  if (motionStartTime !== null && t - motionStartTime >= TAKEOFF_CONFIRMATION_MILLIS) {
    return { isAirborne: true, changedAt: motionStartTime, motionStartTime: null };
  }
  return { ...phase, motionStartTime };
}

function calculateMeanSpeed(first, last) {
  return ((last.pathLengthM - first.pathLengthM) * MILLIS_PER_SECOND) / (last.t - first.t);
}

function hasFlyingMotion(history) {
  const first = findWindowStart(history, MOTION_WINDOW_MILLIS);
  const last = history.at(-1);
  if (first === last) {
    return false;
  }
  const climbMs = calculateClimbRate(first, last) ?? 0;
  return (
    calculateMeanSpeed(first, last) >= MIN_FLYING_SPEED_MS ||
    climbMs >= MIN_FLYING_CLIMB_MS ||
    -climbMs >= MIN_FLYING_SINK_MS
  );
}

function findLandingTime(history) {
  const first = findWindowStart(history, LANDING_WINDOW_MILLIS);
  const last = history.at(-1);
  const isSlow =
    last.t - first.t >= LANDING_WINDOW_MILLIS &&
    calculateMeanSpeed(first, last) < MAX_LANDED_SPEED_MS;
  // A glider can circle back to the same position during a dropout, but it is then still moving.
  const isMoving = first.speedMs >= MIN_FLYING_SPEED_MS && last.speedMs >= MIN_FLYING_SPEED_MS;
  if (!isSlow || isMoving) {
    return null;
  }
  const samples = selectWindow(history, LANDING_WINDOW_MILLIS);
  const [minHeightM = 0, maxHeightM = 0] = extent(samples, (sample) => sample.heightM);
  const isAtRest =
    maxHeightM - minHeightM < MAX_LANDED_HEIGHT_RANGE_M &&
    last.pathLengthM - first.pathLengthM < MAX_LANDED_DISTANCE_M;
  if (!isAtRest) {
    return null;
  }
  // After a landing during a dropout, the flight ends at its last known position.
  const followsDropout = isDropout(history[1].t - history[0].t);
  return followsDropout ? history[0].t : first.t;
}
