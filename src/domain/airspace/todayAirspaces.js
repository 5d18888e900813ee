import { max, sort } from 'd3-array';
import { createOrigin } from '../geo/bboxDistance';
import { getBboxCenter, measureBbox } from '../geo/bbox';
import { canBeSuspended } from './airspaceClasses';
import { estimateLimitAltitude } from './altitudeLimits';
import { findClosestPoint } from './outline';
import { listRouteCrossings } from './routeCrossings';
import { overlapsSector } from './sectorGeometry';

const NEARBY_RADIUS_M = 15_000;

// Cloud base on a very good day: over the plains, and above the highest terrain.
const MIN_TOP_ALTITUDES_M = { paraglider: 4000, hangGlider: 4000 };
const DEFAULT_MIN_TOP_ALTITUDE_M = 6000;
const MAX_CLIMB_OVER_TERRAIN_M = 2000;
const TOP_ALTITUDE_STEP_M = 500;

/** Returns the highest altitude that `transport` can be expected to reach over elevationsM. */
export function estimateTopAltitude(transport, elevationsM) {
  const cloudBaseM = (max(elevationsM) ?? 0) + MAX_CLIMB_OVER_TERRAIN_M;
  return Math.max(
    MIN_TOP_ALTITUDES_M[transport] ?? DEFAULT_MIN_TOP_ALTITUDE_M,
    Math.round(cloudBaseM / TOP_ALTITUDE_STEP_M) * TOP_ALTITUDE_STEP_M,
  );
}

/** The terrain under an airspace is not known, so a floor above ground counts as low as it can be. */
export function startsBelow({ floorLimit }, altitudeM) {
  return estimateLimitAltitude(floorLimit, null) < altitudeM;
}

function listNearby(index, position) {
  const origin = createOrigin(position);
  const items = index.listNearBbox(origin, NEARBY_RADIUS_M).map((airspace) => ({
    airspace,
    distanceM: findClosestPoint(airspace.outline, origin).distanceM,
  }));
  return sort(
    items.filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M),
    ({ distanceM }) => distanceM,
  );
}

/**
 * Returns the sections of the day's list, each `{ name, items }`. An item has an `airspace`, and is in
 * the first section that fits it. `position` and routePoints may be null.
 */
export function listTodaySections(rules, { position, elevationM, routePoints, topAltitudeM }) {
  const { index } = rules;
  const isRelevant = ({ airspace }) =>
    (airspace.isSector || rules.canWarn(airspace)) && startsBelow(airspace, topAltitudeM);
  const stackedAirspaces = position === null ? [] : index.listStacked(position, elevationM);
  const itemsByName = {
    here: sort(stackedAirspaces, ({ isSector }) => !isSector)
      .map((airspace) => ({ airspace }))
      .filter(isRelevant),
    route: routePoints === null ? [] : listRouteCrossings(index, routePoints).filter(isRelevant),
    nearby: position === null ? [] : listNearby(index, position).filter(isRelevant),
    elsewhere: [...rules.choices.keys()].map((airspace) => ({ airspace })),
  };
  const listedAirspaces = new Set();
  return Object.entries(itemsByName)
    .map(([name, items]) => {
      const newItems = items.filter(({ airspace }) => !listedAirspaces.has(airspace));
      newItems.forEach(({ airspace }) => listedAirspaces.add(airspace));
      return { name, items: newItems };
    })
    .filter(({ items }) => items.length > 0);
}

/** Returns the controlled airspaces that `sector` cuts into, from the lowest floor up. */
export function listSuspendableAirspaces(rules, sector) {
  const { bbox } = sector.outline;
  const { widthM, heightM } = measureBbox(bbox);
  const airspaces = rules.index
    .listNearBbox(createOrigin(getBboxCenter(bbox)), Math.hypot(widthM, heightM) / 2)
    .filter(
      (airspace) =>
        canBeSuspended(airspace) && rules.canWarn(airspace) && overlapsSector(airspace, sector),
    );
  return sort(airspaces, ({ floorLimit }) => floorLimit.altitudeM);
}
