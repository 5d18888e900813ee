import { MILLIS_PER_SECOND } from '../../config/units';
import { unprojectFromPlane } from '../geo/localPlane';
import { calculateBearing, calculateDestination, calculateDistance } from '../geo/sphere';
import { calculateHeightChange, selectWindow } from '../soaring/sampleHistory';
import { projectToCells } from '../terrain/terrainCells';
import { findGroundElevation } from '../terrain/terrainTile';
import { calculateArrival, calculatePathArrival } from './arrival';

const LOOKAHEAD_S = 60;
const PREDICTION_STEP_S = 10;

// About one circle, so that circling counts as its drift.
const MOTION_WINDOW_MILLIS = 20_000;
const MIN_MOTION_SPAN_MILLIS = 10_000;
const MAX_MOTION_SPAN_MILLIS = 40_000;

// A pilot turns before coming closer to the ground than this, unless landing.
const MIN_PREDICTED_HEIGHT_M = 20;
const MAX_LANDING_HEIGHT_M = 100;

// The landing pattern stays within this flying time of the field: 900 m on a paraglider.
const PATTERN_RADIUS_S = 90;

// A pilot who turns back joins the present way to the field this far along it.
const REJOIN_DISTANCE_M = 1000;

/** Returns the mean velocity `{ x, y, z }` of the recent samples, or null if they do not show it. */
function measureVelocity(history) {
  const first = selectWindow(history, MOTION_WINDOW_MILLIS)[0];
  const last = history.at(-1);
  const spanMillis = last.t - first.t;
  const heightChangeM = calculateHeightChange(first, last);
  const isKnown = spanMillis >= MIN_MOTION_SPAN_MILLIS && spanMillis <= MAX_MOTION_SPAN_MILLIS;
  if (!isKnown || heightChangeM === null) {
    return null;
  }
  const spanS = spanMillis / MILLIS_PER_SECOND;
  return {
    x: (last.position.x - first.position.x) / spanS,
    y: (last.position.y - first.position.y) / spanS,
    z: heightChangeM / spanS,
  };
}

function calculateHeight(terrain, origin) {
  return origin.altitudeM - (findGroundElevation(terrain, projectToCells(origin)) ?? -Infinity);
}

/** Returns where the pilot is in 60 s, or just before meeting the ground; null for a landing. */
function predictOrigin({ origin, terrain }, velocity) {
  let predicted = origin;
  for (let timeS = PREDICTION_STEP_S; timeS <= LOOKAHEAD_S; timeS += PREDICTION_STEP_S) {
    const next = {
      ...unprojectFromPlane(origin, { x: velocity.x * timeS, y: velocity.y * timeS }),
      altitudeM: origin.altitudeM + velocity.z * timeS,
    };
    if (calculateHeight(terrain, next) < MIN_PREDICTED_HEIGHT_M) {
      return calculateHeight(terrain, origin) < MAX_LANDING_HEIGHT_M ? null : predicted;
    }
    predicted = next;
  }
  return predicted;
}

/** `glide.reach` has no detours from another origin, so the present way to the field is tried too. */
function staysInReach(predictedGlide, field) {
  const arrival = calculateArrival(predictedGlide, field);
  if (arrival.status !== 'blocked') {
    return arrival.isReachable;
  }
  const [start, ...points] = field.arrival.path;
  const distanceM = Math.min(REJOIN_DISTANCE_M, calculateDistance(start, points[0]) / 2);
  const rejoinPoint = calculateDestination(start, calculateBearing(start, points[0]), distanceM);
  return [rejoinPoint, start].some(
    (point) =>
      calculatePathArrival(predictedGlide, [point, ...points.slice(0, -1), field]).isReachable,
  );
}

/**
 * Returns 'closing' if the present course and sink put the last of `fields` out of reach within
 * 60 s, 'open' if they do not, and 'suppressed' while landing, without a field in reach or without a
 * known motion. Each field has the `arrival` of `glide`; `history` is that of the soaring state.
 */
export function assessLastExit(glide, fields, history) {
  const reachableFields = fields.filter(({ arrival }) => arrival?.isReachable);
  const patternRadiusM = PATTERN_RADIUS_S * glide.model.airspeedMs;
  const isInPattern = reachableFields.some(({ distanceM }) => distanceM < patternRadiusM);
  const velocity = reachableFields.length === 0 || isInPattern ? null : measureVelocity(history);
  const origin = velocity && predictOrigin(glide, velocity);
  if (origin === null) {
    return 'suppressed';
  }
  const predictedGlide = { ...glide, origin };
  return reachableFields.some((field) => staysInReach(predictedGlide, field)) ? 'open' : 'closing';
}
