import { filterInSteps, mapInSteps } from '../../utils/mapInSteps';
import { runSteps } from '../../utils/runSteps';
import { removeClockSteps, removeMisdatedPoints } from '../fixFilter/fileTimes';
import { selectPlausiblePointsInSteps } from '../fixFilter/plausiblePoints';
import { sortByTime } from '../track/loggingRules';
import { createTrackPoint } from '../track/trackPoint';

// Thins a faster logger to about 1 Hz, but keeps every point of a 1 Hz logger with jitter.
const MIN_INTERVAL_MILLIS = 850;

function removeRepeatedTimes(sortedPoints) {
  let lastPoint = null;
  return filterInSteps(sortedPoints, (point) => {
    const isKept = lastPoint === null || point.t - lastPoint.t >= MIN_INTERVAL_MILLIS;
    lastPoint = isKept ? point : lastPoint;
    return isKept;
  });
}

function isBeforePrevious(point, index, points) {
  return index > 0 && point.t < points[index - 1].t;
}

/** `points` is a subsequence of originalPoints, in which a corrected point is a copy. */
function listCorrectedPoints(points, originalPoints) {
  let originalIndex = 0;
  return filterInSteps(points, (point) => {
    while (originalPoints[originalIndex].t < point.t) {
      originalIndex += 1;
    }
    return originalPoints[originalIndex] !== point;
  });
}

/**
 * Returns the `points` of a file as track points in time order. It leaves out outlierCount points
 * with an impossible time or position, and corrects the altitude of altitudeSpikeCount points.
 */
export function cleanTrack(filePoints) {
  return runSteps(cleanTrackInSteps(filePoints));
}

export function* cleanTrackInSteps(filePoints) {
  const continuousPoints = yield* removeClockSteps(filePoints);
  // Sorting costs as much for ordered points, which nearly every file has.
  const isOrdered = (yield* filterInSteps(continuousPoints, isBeforePrevious)).length === 0;
  const sortedPoints = isOrdered ? continuousPoints : sortByTime(continuousPoints);
  yield;
  const orderedPoints = yield* removeRepeatedTimes(sortedPoints);
  const datedPoints = removeMisdatedPoints(orderedPoints);
  yield;
  const points = yield* selectPlausiblePointsInSteps(datedPoints);
  return {
    points: yield* mapInSteps(points, (point) => createTrackPoint(point, point)),
    outlierCount: orderedPoints.length - points.length,
    altitudeSpikeCount: (yield* listCorrectedPoints(points, orderedPoints)).length,
  };
}
