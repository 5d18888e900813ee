import { pairs } from 'd3-array';
import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';
import { calculateDistance } from '../geo/sphere';
import { selectTimeRange, thinByTime } from './trackSamples';

// Over a minute, a steep path still covers this speed, and the GPS of a resting pilot does not.
const STEP_MILLIS = MILLIS_PER_MINUTE;
const MIN_WALKING_SPEED_MS = 0.25;

// A longer step is a gap, in which anything may have happened.
const MAX_STEP_MILLIS = 10 * MILLIS_PER_MINUTE;

// A shorter pause is part of the hike, also at its start and its end.
const MIN_REST_MILLIS = 20 * MILLIS_PER_MINUTE;

// Laying out or packing a wing stays within this distance.
const MIN_HIKE_REACH_M = 200;
const MIN_HIKE_MILLIS = 3 * MILLIS_PER_MINUTE;

function isWalking([from, to]) {
  const durationMillis = to.t - from.t;
  const minDistanceM = (MIN_WALKING_SPEED_MS * durationMillis) / MILLIS_PER_SECOND;
  return durationMillis <= MAX_STEP_MILLIS && calculateDistance(from, to) >= minDistanceM;
}

function isHike(hike, samples) {
  const hikeSamples = selectTimeRange(samples, hike);
  return (
    hike.endTime - hike.startTime >= MIN_HIKE_MILLIS &&
    hikeSamples.some((sample) => calculateDistance(hikeSamples[0], sample) >= MIN_HIKE_REACH_M)
  );
}

function snapTime(time, edgeTime) {
  return Math.abs(time - edgeTime) < MIN_REST_MILLIS ? edgeTime : time;
}

/** Returns the hikes in timeRange, which the pilot spent on foot, as `{ kind, startTime, endTime }`. */
export function findHikeLegs(allSamples, timeRange) {
  const samples = selectTimeRange(allSamples, timeRange);
  const hikes = [];
  for (const [from, to] of pairs(thinByTime(samples, STEP_MILLIS)).filter(isWalking)) {
    const previous = hikes.at(-1);
    if (previous && from.t - previous.endTime < MIN_REST_MILLIS) {
      previous.endTime = to.t;
    } else {
      hikes.push({ startTime: from.t, endTime: to.t });
    }
  }
  return hikes
    .filter((hike) => isHike(hike, samples))
    .map(({ startTime, endTime }) => ({
      kind: 'hike',
      startTime: snapTime(startTime, timeRange.startTime),
      endTime: snapTime(endTime, timeRange.endTime),
    }));
}
