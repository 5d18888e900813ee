import { calculateBarometricAltitude } from '../instruments/atmosphere';
import { isGroundLimit } from './altitudeLimits';
import { createOrigin } from '../geo/bboxDistance';
import { containsPosition, findClosestPoint } from './outline';

// Pressure altitude differs from GPS altitude by about this much on a day 18 hPa off standard.
const GPS_FLIGHT_LEVEL_TOLERANCE_M = 150;

// One meter of height counts as five of distance, the ratio of the two warning margins.
export const VERTICAL_WEIGHT = 5;

/**
 * The pilot's position with an altitude for each limit reference; an unknown altitude is null.
 * getElevation(position) returns the terrain elevation or null.
 */
export function createPilot({ fix, altitudeM, pressureHpa }, getElevation) {
  const hasPressure = pressureHpa !== null;
  return {
    origin: createOrigin(fix),
    altitudeM,
    gpsAltM: fix.gpsAltM,
    standardAltM: hasPressure ? calculateBarometricAltitude(pressureHpa) : fix.gpsAltM,
    standardToleranceM: hasPressure ? 0 : GPS_FLIGHT_LEVEL_TOLERANCE_M,
    getElevation,
  };
}

/** Of the altimeter and GPS altitude, which differ by 125 m on a warm day, selectAltitude picks one. */
function getPilotAltitude(reference, pilot, position, selectAltitude) {
  const { altitudeM, gpsAltM } = pilot;
  if (reference === 'STD') {
    return pilot.standardAltM;
  }
  if (reference === 'MSL') {
    return altitudeM === null || gpsAltM === null
      ? (altitudeM ?? gpsAltM)
      : selectAltitude(altitudeM, gpsAltM);
  }
  const elevationM = pilot.getElevation(position);
  return elevationM === null || gpsAltM === null ? null : gpsAltM - elevationM;
}

/** Returns how far the pilot is below the floor at `position`: negative above it, null if unknown. */
export function measureFloorGap({ floorLimit }, pilot, position) {
  if (isGroundLimit(floorLimit)) {
    return -Infinity;
  }
  const altitudeM = getPilotAltitude(floorLimit.reference, pilot, position, Math.max);
  return altitudeM === null ? null : floorLimit.altitudeM - altitudeM;
}

/** Returns how far the pilot is above the ceiling at `position`: negative below it, null if unknown. */
export function measureCeilingGap({ ceilingLimit }, pilot, position) {
  if (ceilingLimit.altitudeM === Infinity) {
    return -Infinity;
  }
  const altitudeM = getPilotAltitude(ceilingLimit.reference, pilot, position, Math.min);
  return altitudeM === null ? null : altitudeM - ceilingLimit.altitudeM;
}

/** Returns by how much the gap to `limit` may be wrong. */
export function getTolerance(limit, pilot) {
  return limit.reference === 'STD' ? pilot.standardToleranceM : 0;
}

/**
 * Compares the pilot's altitude with the limits at `position`. An unknown limit counts as passed, so
 * gapM is positive only if the pilot is known to be below the floor or above the ceiling.
 */
export function measureVertical(airspace, pilot, position) {
  const floorGapM = measureFloorGap(airspace, pilot, position);
  const ceilingGapM = measureCeilingGap(airspace, pilot, position);
  const isFloorCloser = (floorGapM ?? -Infinity) > (ceilingGapM ?? -Infinity);
  const gapM = (isFloorCloser ? floorGapM : ceilingGapM) ?? -Infinity;
  let uncertainty = null;
  if (gapM <= 0 && (floorGapM === null || ceilingGapM === null)) {
    uncertainty = pilot.gpsAltM === null ? 'altitude' : 'terrain';
  }
  return {
    gapM,
    direction: isFloorCloser ? 'above' : 'below',
    toleranceM: getTolerance(isFloorCloser ? airspace.floorLimit : airspace.ceilingLimit, pilot),
    uncertainty,
  };
}

/**
 * Returns where an airspace is relative to the pilot:
 * - horizontalM and verticalM, each 0 within the airspace's extent, and separationM, which ranks both;
 * - `direction`, 'above' or 'below' the pilot, if verticalM is positive;
 * - gapM to the closer limit, negative between the limits;
 * - toleranceM of gapM, and `uncertainty`: 'altitude' or 'terrain' if that is unknown and decisive.
 */
export function measureProximity(airspace, pilot) {
  const { origin } = pilot;
  const closestPoint = containsPosition(airspace.outline, origin)
    ? null
    : findClosestPoint(airspace.outline, origin);
  // A limit above ground follows the terrain under the airspace, not the valley beside it.
  const { gapM, direction, toleranceM, uncertainty } = measureVertical(
    airspace,
    pilot,
    closestPoint ?? origin,
  );
  const horizontalM = closestPoint?.distanceM ?? 0;
  const verticalM = Math.max(gapM, 0);
  return {
    airspace,
    closestPosition: closestPoint ?? origin,
    horizontalM,
    verticalM,
    separationM: Math.hypot(horizontalM, verticalM * VERTICAL_WEIGHT),
    direction,
    gapM,
    toleranceM,
    uncertainty,
  };
}
