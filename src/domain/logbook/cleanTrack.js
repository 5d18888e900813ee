import { MILLIS_PER_DAY, MILLIS_PER_HOUR } from '../../config/units';
import { isSamePosition } from '../geo/isSamePosition';
import { sanitizeAltitude } from '../geo/sanitizeAltitude';
import { sortByTime } from '../track/loggingRules';
import { createTrackPoint } from '../track/trackPoint';
import { findOutliers } from './outliers';
import { calculateIntervalS, calculateStepSpeed, groupRepeatedPoints } from './pointSteps';

// Thins a faster logger to about 1 Hz, but keeps every point of a 1 Hz logger with jitter.
const MIN_INTERVAL_MILLIS = 850;

// A logger whose clock is not set yet writes dates such as 1970.
const TIME_RULE = {
  measureStep: (from, to) => to.t - from.t,
  minJump: 12 * MILLIS_PER_HOUR,
  maxStep: 365 * MILLIS_PER_DAY,
};

// A logger repeats its last position during a dropout, so a position has the time of its first point.
const POSITION_RULE = {
  measureStep: (fromGroup, toGroup) => calculateStepSpeed(fromGroup[0], toGroup[0]),
  minJump: 50,
  maxStep: 400,
};

// In m/s, like the position limits. A spiral dive reaches 20 m/s, and a free fall 60 m/s.
const ALTITUDE_LIMITS = { minJump: 50, maxStep: 150 };

function excludePoints(points, excludedPoints) {
  const excludedSet = new Set(excludedPoints);
  return points.filter((point) => !excludedSet.has(point));
}

function removeRepeatedTimes(sortedPoints) {
  const points = [];
  for (const point of sortedPoints) {
    if (points.length === 0 || point.t - points[points.length - 1].t >= MIN_INTERVAL_MILLIS) {
      points.push(point);
    }
  }
  return points;
}

/** Returns the set of points whose `field`, an altitude, is out of range or a spike. */
function findInvalidAltitudes(points, field) {
  const isInRange = (point) => sanitizeAltitude(point[field]) !== null;
  const knownPoints = points.filter((point) => Number.isFinite(point[field]));
  const groups = groupRepeatedPoints(
    knownPoints.filter(isInRange),
    (previous, point) => previous[field] === point[field],
  );
  const spikeGroups = findOutliers(groups, {
    measureStep(fromGroup, toGroup) {
      const from = fromGroup[fromGroup.length - 1];
      const to = toGroup[0];
      return Math.abs(to[field] - from[field]) / calculateIntervalS(from, to);
    },
    ...ALTITUDE_LIMITS,
  });
  return new Set([...knownPoints.filter((point) => !isInRange(point)), ...spikeGroups.flat()]);
}

/**
 * Returns the `points` of a file as track points in time order. It removes outlierCount points
 * with an impossible time or position, and sets the altitude of altitudeSpikeCount points to null.
 */
export function cleanTrack(filePoints) {
  const orderedPoints = removeRepeatedTimes(sortByTime(filePoints));
  const timedPoints = excludePoints(orderedPoints, findOutliers(orderedPoints, TIME_RULE));
  const positionGroups = groupRepeatedPoints(timedPoints, isSamePosition);
  const points = excludePoints(timedPoints, findOutliers(positionGroups, POSITION_RULE).flat());

  const gpsSpikes = findInvalidAltitudes(points, 'gpsAltM');
  const pressureSpikes = findInvalidAltitudes(points, 'baroAltM');
  return {
    points: points.map((point) =>
      createTrackPoint(
        gpsSpikes.has(point) ? { ...point, gpsAltM: null } : point,
        pressureSpikes.has(point) ? {} : point,
      ),
    ),
    outlierCount: orderedPoints.length - points.length,
    altitudeSpikeCount: new Set([...gpsSpikes, ...pressureSpikes]).size,
  };
}
