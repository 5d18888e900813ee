import { calculateDistance } from '../geo/sphere';
import { findPointIndex, interpolatePosition } from '../track/trackInterpolation';

// IGC rounds times to seconds, and two instruments in one harness differ by some meters.
const TIME_TOLERANCE_S = 2;
const POSITION_TOLERANCE_M = 30;

// A longer track than the stored one is a new flight: it may complete an interrupted recording.
const MAX_UNCOVERED_FRACTION = 0.02;
const MAX_UNCOVERED_MILLIS = 2000;

const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

// One sample can be a GPS spike that only the stored track has.
const MIN_MATCH_COUNT = SAMPLE_FRACTIONS.length - 1;

/** Returns the period that a stored flight must span to match `points`, and the times to compare. */
export function createMatchCriteria(points) {
  const startTime = points[0].t;
  const endTime = points.at(-1).t;
  const durationMillis = endTime - startTime;
  const marginMillis = Math.max(durationMillis * MAX_UNCOVERED_FRACTION, MAX_UNCOVERED_MILLIS);
  return {
    maxStartTime: startTime + marginMillis,
    minEndTime: endTime - marginMillis,
    sampleTimes: SAMPLE_FRACTIONS.map((fraction) => startTime + durationMillis * fraction),
  };
}

/** True if storedSamples, points of a stored flight, lie on the track `points` at their own times. */
export function isSameFlight(points, storedSamples) {
  const matches = storedSamples.filter(
    (sample) =>
      calculateDistance(sample, interpolatePosition(points, sample.t)) <=
      POSITION_TOLERANCE_M + (sample.speedMs ?? 0) * TIME_TOLERANCE_S,
  );
  return matches.length >= MIN_MATCH_COUNT;
}

/** True if the track `points` matches flightPoints, the points of a flight that is not stored yet. */
export function containsTrack(flightPoints, points) {
  const { maxStartTime, minEndTime, sampleTimes } = createMatchCriteria(points);
  const samples = sampleTimes.map((time) => flightPoints[findPointIndex(flightPoints, time)]);
  const spansTrack = flightPoints[0].t <= maxStartTime && flightPoints.at(-1).t >= minEndTime;
  return spansTrack && isSameFlight(points, samples);
}
