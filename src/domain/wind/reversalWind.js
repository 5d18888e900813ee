import { extent } from 'd3-array';
import { calculateAngleDifference, RADIANS_PER_DEGREE } from '../geo/angles';

// A larger change of course is a circle, which has its own fit.
const MIN_TURN_DEG = 150;
const MAX_TURN_DEG = 330;
const MIN_SAMPLE_COUNT = 6;

// Of the diameter of the circle that the velocities of a full turn lie on.
const MIN_SPAN_SHARE = 0.7;

// Half a circle leaves the radius uncertain, so the usual airspeed counts with this weight.
const AIRSPEED_PRIOR_WEIGHT = 0.3;
const ITERATION_COUNT = 30;

const MAX_AIRSPEED_VARIATION = 0.17;

// The mean of the unit heading vectors is 0 for a circle, 0.64 for half a circle and 1 for a line.
const MAX_MEAN_HEADING_LENGTH = 0.8;

function measureCourseRange(samples) {
  let turnDeg = 0;
  let minDeg = 0;
  let maxDeg = 0;
  for (let index = 1; index < samples.length; index += 1) {
    turnDeg += calculateAngleDifference(samples[index - 1].courseDeg, samples[index].courseDeg);
    minDeg = Math.min(minDeg, turnDeg);
    maxDeg = Math.max(maxDeg, turnDeg);
  }
  return maxDeg - minDeg;
}

function spansCircle(velocities, airspeedMs) {
  return ['x', 'y'].every((axis) => {
    const [minMs, maxMs] = extent(velocities, (velocity) => velocity[axis]);
    return maxMs - minMs >= MIN_SPAN_SHARE * 2 * airspeedMs;
  });
}

/** Returns the means of the airspeed, its square and the unit heading vector in `wind`. */
function summarizeAirMotion(velocities, wind) {
  const means = { speedMs: 0, squaredSpeed: 0, x: 0, y: 0 };
  const count = velocities.length;
  for (let index = 0; index < count; index += 1) {
    const x = velocities[index].x - wind.x;
    const y = velocities[index].y - wind.y;
    const speedMs = Math.sqrt(x * x + y * y) || Number.EPSILON;
    means.speedMs += speedMs / count;
    means.squaredSpeed += (speedMs * speedMs) / count;
    means.x += x / speedMs / count;
    means.y += y / speedMs / count;
  }
  return means;
}

/**
 * Returns the wind `{ x, y }` from history samples that hold a reversal, as at the end of a beat
 * along a ridge, or null. The ground velocities lie on an arc around the wind, whose radius is the
 * airspeed; the center and the radius are refined in turn.
 */
export function fitReversalWind(history, usualAirspeedMs) {
  const samples = history.filter(
    ({ speedMs, courseDeg }) => speedMs !== null && courseDeg !== null,
  );
  const turnDeg = measureCourseRange(samples);
  if (samples.length < MIN_SAMPLE_COUNT || turnDeg > MAX_TURN_DEG) {
    return null;
  }
  const meanVelocity = { x: 0, y: 0 };
  const velocities = samples.map(({ speedMs, courseDeg }) => {
    const x = speedMs * Math.sin(courseDeg * RADIANS_PER_DEGREE);
    const y = speedMs * Math.cos(courseDeg * RADIANS_PER_DEGREE);
    meanVelocity.x += x / samples.length;
    meanVelocity.y += y / samples.length;
    return { x, y };
  });
  // In a wind faster than the glider, even a full circle turns the course only a little.
  const isReversal = turnDeg >= MIN_TURN_DEG;
  if (!isReversal && !spansCircle(velocities, usualAirspeedMs)) {
    return null;
  }
  let wind = isReversal ? { x: 0, y: 0 } : meanVelocity;
  let airspeedMs = usualAirspeedMs;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const air = summarizeAirMotion(velocities, wind);
    wind = { x: meanVelocity.x - airspeedMs * air.x, y: meanVelocity.y - airspeedMs * air.y };
    airspeedMs =
      (air.speedMs + AIRSPEED_PRIOR_WEIGHT * usualAirspeedMs) / (1 + AIRSPEED_PRIOR_WEIGHT);
  }
  const air = summarizeAirMotion(velocities, wind);
  const variance = air.squaredSpeed - 2 * airspeedMs * air.speedMs + airspeedMs * airspeedMs;
  const isPlausible =
    variance <= (MAX_AIRSPEED_VARIATION * airspeedMs) ** 2 &&
    Math.hypot(air.x, air.y) <= MAX_MEAN_HEADING_LENGTH;
  return isPlausible ? wind : null;
}
