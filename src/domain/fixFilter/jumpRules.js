import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateDistance } from '../geo/sphere';

// A rule describes one measured quantity to the jump filter:
// - measureDistance(from, to): the meters between two samples;
// - toleranceM: the noise of one sample;
// - minLimitMs, maxLimitMs: the range of the speed limit, which follows the recent speed;
// - relocationSpeedMs: a lasting jump is accepted after the time that it takes at this speed;
// - repeatedValueWeight: how much a value counts that repeats exactly, as a placeholder does;
// - liveAdvantage: in flight, by how many times a jump must outlast the established run before it;
// - maxLiveWeightS: in flight, a lasting jump is accepted after this time at the latest;
// - updateAnchor(anchor, sample, distanceM): the sample with which the next one is compared.

const SPEED_LIMIT_FACTOR = 3;
const MAX_STATIONARY_SPEED_MS = 1;
const OFFSET_SMOOTHING_MILLIS = 20_000;

const measureHeight = (from, to) => Math.abs(to.altitudeM - from.altitudeM);

/** For `{ t, lat, lon }`. The limit rises from a glider's with a tailwind to a jet's. */
export const POSITION_RULE = {
  measureDistance: calculateDistance,
  toleranceM: 20,
  minLimitMs: 50,
  maxLimitMs: 400,
  relocationSpeedMs: 20,
  repeatedValueWeight: 0.1,
  liveAdvantage: 5,
  maxLiveWeightS: 600,
  // A logger repeats its last position during a dropout, so that position keeps its first time.
  updateAnchor(anchor, sample, distanceM) {
    const isStationary = (sample.speedMs ?? Infinity) < MAX_STATIONARY_SPEED_MS;
    return distanceM === 0 && !isStationary ? anchor : sample;
  },
};

/** For `{ t, altitudeM }`. A spiral dive reaches 20 m/s, and a free fall 60 m/s. */
export const ALTITUDE_RULE = {
  measureDistance: measureHeight,
  toleranceM: 5,
  minLimitMs: 30,
  maxLimitMs: 150,
  relocationSpeedMs: 10,
  repeatedValueWeight: 0.1,
  liveAdvantage: 1,
  maxLiveWeightS: 600,
  updateAnchor: (anchor, sample) => sample,
};

/**
 * For `{ t, altitudeM }` with GPS altitude minus pressure altitude, which only the weather and the
 * air's temperature change. The anchor is smoothed, so that a fast drift is a jump too.
 */
export const ALTITUDE_OFFSET_RULE = {
  measureDistance: measureHeight,
  toleranceM: 100,
  minLimitMs: 0.5,
  maxLimitMs: 0.5,
  relocationSpeedMs: 0.3,
  repeatedValueWeight: 1,
  liveAdvantage: 1,
  maxLiveWeightS: 1800,
  updateAnchor(anchor, { t, altitudeM }) {
    const fraction = Math.min(1, (t - anchor.t) / OFFSET_SMOOTHING_MILLIS);
    return { t, altitudeM: anchor.altitudeM + (altitudeM - anchor.altitudeM) * fraction };
  },
};

/** recentSpeedMs is null if it is unknown. */
function getSpeedLimit(rule, recentSpeedMs) {
  const limitMs = SPEED_LIMIT_FACTOR * (recentSpeedMs ?? Infinity);
  return Math.min(Math.max(limitMs, rule.minLimitMs), rule.maxLimitMs);
}

/** Returns the meters that can be covered in intervalMillis. A longer step is a jump. */
export function calculateMaxStep(rule, intervalMillis, recentSpeedMs) {
  return (
    rule.toleranceM + (getSpeedLimit(rule, recentSpeedMs) * intervalMillis) / MILLIS_PER_SECOND
  );
}

/** True if nothing that moved at recentSpeedMs (null if unknown) can get from the sample `from` to the later `to`. */
export function isJump(rule, from, to, recentSpeedMs = 0) {
  return rule.measureDistance(from, to) > calculateMaxStep(rule, to.t - from.t, recentSpeedMs);
}
