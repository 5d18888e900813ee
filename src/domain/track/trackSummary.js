import { max, min } from 'd3-array';
import { isJump, POSITION_RULE } from '../fixFilter/jumpRules';
import { calculateDistance, calculatePathLength } from '../geo/sphere';

export const EMPTY_SUMMARY = {
  pointCount: 0,
  distanceM: 0,
  maxSpeedMs: null,
  maxAltM: null,
  minAltM: null,
};

/** Altitudes are GPS altitudes: pressure can be missing for part of a flight. */
function extendSummary(summary, newPoints, addedDistanceM) {
  return {
    pointCount: summary.pointCount + newPoints.length,
    distanceM: summary.distanceM + addedDistanceM,
    maxSpeedMs: max([summary.maxSpeedMs, max(newPoints, (point) => point.speedMs)]) ?? null,
    maxAltM: max([summary.maxAltM, max(newPoints, (point) => point.gpsAltM)]) ?? null,
    minAltM: min([summary.minAltM, min(newPoints, (point) => point.gpsAltM)]) ?? null,
  };
}

export function summarizeTrack(points) {
  return extendSummary(EMPTY_SUMMARY, points, calculatePathLength(points));
}

/**
 * Adds the new points of a recording to its summary, and returns `{ summary, lastPoint }`, where
 * lastPoint is the last one that has been counted. A point counts unless it has isExcluded, and with
 * its plausibleAltM if it has one. The final summary judges all points again, over the complete track.
 */
export function extendRunningSummary(summary, lastCountedPoint, newPoints) {
  const countedPoints = [];
  let lastPoint = lastCountedPoint;
  let addedDistanceM = 0;
  for (const point of newPoints) {
    if (!point.isExcluded && (lastPoint === null || point.t > lastPoint.t)) {
      // The way from a wrong first position to the right one was not flown.
      const isFlown = lastPoint !== null && !isJump(POSITION_RULE, lastPoint, point, point.speedMs);
      addedDistanceM += isFlown ? calculateDistance(lastPoint, point) : 0;
      const { t, lat, lon, speedMs, plausibleAltM = point.gpsAltM } = point;
      lastPoint = { t, lat, lon };
      countedPoints.push({ speedMs, gpsAltM: plausibleAltM });
    }
  }
  const pointCount = summary.pointCount + newPoints.length;
  return {
    summary: { ...extendSummary(summary, countedPoints, addedDistanceM), pointCount },
    lastPoint,
  };
}
