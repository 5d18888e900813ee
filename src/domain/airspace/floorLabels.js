import { sort } from 'd3-array';
import { createOrigin, isNearBbox } from '../geo/bboxDistance';
import { calculateBearing, calculateDestination, calculateDistance } from '../geo/sphere';
import { MAX_SEARCH_RADIUS_M } from './airspaceIndex';
import { containsPosition, findClosestPoint } from './outline';

const MAX_LABEL_COUNT = 5;

// Each bounds the work in the densest airspace.
const MAX_AIRSPACE_COUNT = 10;
const PROBE_BEARINGS_DEG = [0, 180, 90, 270];

// In screen points.
const SEARCH_RADIUS = 320;
const PROBE_DISTANCE = 85;
const EDGE_OFFSET = 36;
const MIN_SPACING = 80;
const MIN_PILOT_DISTANCE = 55;

/** Returns a position just inside the edge that is closest to `probe`. */
function findInnerPosition(outline, probe, offsetM) {
  const edgePosition = findClosestPoint(outline, createOrigin(probe));
  const bearingDeg = calculateBearing(edgePosition, probe);
  const inwardDeg = containsPosition(outline, probe) ? bearingDeg : bearingDeg + 180;
  return calculateDestination(edgePosition, inwardDeg, offsetM);
}

/**
 * Places a label `{ airspace, lat, lon }` inside the edge of each of the airspaces nearest to the
 * pilot, clear of the pilot's arrow and of the other labels.
 */
export function placeFloorLabels(airspaces, position, metersPerPoint) {
  const origin = createOrigin(position);
  const radiusM = Math.min(SEARCH_RADIUS * metersPerPoint, MAX_SEARCH_RADIUS_M);
  const nearbyItems = airspaces
    .filter(({ outline }) => isNearBbox(outline.bbox, origin, radiusM))
    .map((airspace) => ({ airspace, ...findClosestPoint(airspace.outline, origin) }))
    .filter(({ distanceM }) => distanceM <= radiusM);
  const sortedItems = sort(
    nearbyItems,
    ({ distanceM }) => Math.round(distanceM / (MIN_SPACING * metersPerPoint)),
    ({ airspace }) => airspace.floorLimit.altitudeM,
  );
  const probes = PROBE_BEARINGS_DEG.map((bearingDeg) =>
    calculateDestination(position, bearingDeg, PROBE_DISTANCE * metersPerPoint),
  );
  const labels = [];
  const isClear = (candidate) =>
    calculateDistance(candidate, position) >= MIN_PILOT_DISTANCE * metersPerPoint &&
    labels.every((label) => calculateDistance(candidate, label) >= MIN_SPACING * metersPerPoint);
  for (const { airspace } of sortedItems.slice(0, MAX_AIRSPACE_COUNT)) {
    const labelPosition = [position, ...probes]
      .map((probe) => findInnerPosition(airspace.outline, probe, EDGE_OFFSET * metersPerPoint))
      .find((candidate) => isClear(candidate) && containsPosition(airspace.outline, candidate));
    if (labelPosition !== undefined) {
      labels.push({ airspace, ...labelPosition });
    }
  }
  return labels.slice(0, MAX_LABEL_COUNT);
}
