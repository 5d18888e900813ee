import { deviation, mean } from 'd3-array';
import { MILLIS_PER_HOUR } from '../../config/units';
import { clampNumber } from '../../utils/clampNumber';
import { RADIANS_PER_DEGREE } from '../geo/angles';
import { isFullCircle } from './circling';
import { calculatePlaneBearing } from './planeBearing';
import { fitPlane } from './planeFit';

// XCSoar's limits.
const MAX_WIND_AGE_MILLIS = MILLIS_PER_HOUR;
const MAX_WIND_SPEED_MS = 30;

// The fit assumes a steady airspeed, which wingovers and spiral entries do not have.
const MIN_AIRSPEED_MS = 4;
const MAX_AIRSPEED_VARIATION = 0.2;

// Velocities all around a circle have their mean near its center; those on a short arc do not.
const MAX_MEAN_OFFSET_RATIO = 0.5;

// Over a longer span, a median would flatten the real change of speed around the circle.
const MAX_MEDIAN_SPAN_MILLIS = 3000;

/**
 * Returns `{ fromDeg, speedMs, velocity, airspeedMs, measuredAt }`, or null. Once `turn` is a full
 * circle, each sample gives a new estimate; otherwise `wind` is kept for an hour.
 */
export function updateWind(wind, history, turn) {
  const { t } = history.at(-1);
  const circle = isFullCircle(turn) ? fitVelocityCircle(history, turn.startSample.t) : null;
  if (circle === null) {
    return wind !== null && isCurrentAge(t - wind.measuredAt) ? wind : null;
  }
  return { ...describeWind(circle.center), airspeedMs: circle.airspeedMs, measuredAt: t };
}

/** Returns `{ fromDeg, speedMs, velocity }` of the air's velocity `{ x, y }` to the east and north. */
export function describeWind(velocity) {
  return {
    fromDeg: calculatePlaneBearing({ x: -velocity.x, y: -velocity.y }),
    speedMs: Math.hypot(velocity.x, velocity.y),
    velocity,
  };
}

/** A negative ageMillis follows a backward clock jump, after which the real age is unknown. */
function isCurrentAge(ageMillis) {
  return ageMillis >= 0 && ageMillis < MAX_WIND_AGE_MILLIS;
}

/**
 * Ground velocities v lie on a circle whose center is the wind w and whose radius is the airspeed.
 * On that circle |v|² = 2 w·v + constant, so the slope of |v|² gives the wind.
 */
function fitVelocityCircle(history, turnStartTime) {
  const startIndex = history.findLastIndex((sample) => sample.t <= turnStartTime) + 1;
  const velocities = listGroundVelocities(history.slice(startIndex));
  const plane = fitPlane(velocities);
  if (plane === null) {
    return null;
  }
  const center = { x: plane.slopeX / 2, y: plane.slopeY / 2 };
  const airspeedsMs = velocities.map(({ x, y }) => Math.hypot(x - center.x, y - center.y));
  const airspeedMs = mean(airspeedsMs);
  const isPlausible =
    airspeedMs >= MIN_AIRSPEED_MS &&
    deviation(airspeedsMs) <= MAX_AIRSPEED_VARIATION * airspeedMs &&
    Math.hypot(plane.meanX - center.x, plane.meanY - center.y) <=
      MAX_MEAN_OFFSET_RATIO * airspeedMs &&
    Math.hypot(center.x, center.y) < MAX_WIND_SPEED_MS;
  return isPlausible ? { center, airspeedMs } : null;
}

/** Each velocity is an observation for `fitPlane`, whose value is the squared speed. */
function listGroundVelocities(samples) {
  return samples.map((sample, index) => {
    const speedMs = filterSpeed(samples[index - 1] ?? sample, sample, samples[index + 1] ?? sample);
    const courseRad = sample.courseDeg * RADIANS_PER_DEGREE;
    const x = speedMs * Math.sin(courseRad);
    const y = speedMs * Math.cos(courseRad);
    return { x, y, value: x * x + y * y, weight: 1 };
  });
}

/** Returns the median of three speeds, because some loggers repeat a position and later skip one. */
function filterSpeed(previous, { speedMs }, next) {
  if (next.t - previous.t > MAX_MEDIAN_SPAN_MILLIS) {
    return speedMs;
  }
  const minSpeedMs = Math.min(previous.speedMs, next.speedMs);
  return clampNumber(speedMs, minSpeedMs, Math.max(previous.speedMs, next.speedMs));
}
