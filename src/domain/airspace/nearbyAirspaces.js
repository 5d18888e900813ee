import { MAX_SEARCH_RADIUS_M } from './airspaceIndex';
import { isNearBbox } from '../geo/bboxDistance';
import { measureProximity, measureVertical, VERTICAL_WEIGHT } from './proximity';

/** Returns the proximity of each of `airspaces` whose bounds are within radiusM of the pilot. */
export function measureNearbyAirspaces(airspaces, pilot, radiusM) {
  return airspaces
    .filter(({ outline }) => isNearBbox(outline.bbox, pilot.origin, radiusM))
    .map((airspace) => measureProximity(airspace, pilot));
}

/** A test that is much cheaper than `measureProximity`. It never rejects a closer airspace. */
export function canBeWithin(airspace, pilot, separationM) {
  if (!isNearBbox(airspace.outline.bbox, pilot.origin, separationM)) {
    return false;
  }
  if (airspace.needsTerrain) {
    return true;
  }
  const { gapM, toleranceM } = measureVertical(airspace, pilot, pilot.origin);
  return (gapM - toleranceM) * VERTICAL_WEIGHT <= separationM;
}

/** Returns the proximity with the least separation, or null. knownProximities are not measured again. */
export function findNearestAirspace(airspaces, pilot, knownProximities) {
  let nearest = null;
  let minSeparationM = MAX_SEARCH_RADIUS_M;
  function compareProximity(proximity) {
    const isCloser = proximity.separationM < minSeparationM;
    const isMoreCertain =
      proximity.separationM === minSeparationM && proximity.uncertainty === null;
    if (isCloser || isMoreCertain) {
      nearest = proximity;
      minSeparationM = proximity.separationM;
    }
  }

  knownProximities.forEach(compareProximity);
  const knownAirspaces = knownProximities.map((proximity) => proximity.airspace);
  for (const airspace of airspaces) {
    if (!knownAirspaces.includes(airspace) && canBeWithin(airspace, pilot, minSeparationM)) {
      compareProximity(measureProximity(airspace, pilot));
    }
  }
  return nearest;
}
