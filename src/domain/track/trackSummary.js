import { max, min } from 'd3-array';
import { calculatePathLength } from '../geo/sphere';

export const EMPTY_SUMMARY = {
  pointCount: 0,
  distanceM: 0,
  maxSpeedMs: null,
  maxAltM: null,
  minAltM: null,
};

/** Altitudes are GPS altitudes: pressure can be missing for part of a flight. */
export function extendSummary(summary, newPoints, addedDistanceM) {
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
