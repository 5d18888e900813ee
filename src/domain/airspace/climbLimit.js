import { calculateBearing, calculateDestination, calculateDistance } from '../geo/sphere';
import { isGroundLimit } from './altitudeLimits';
import { interpolatePosition, listInsideIntervals } from './outline';
import { getTolerance, measureCeilingGap, measureFloorGap } from './proximity';

export const CLIMB_LOOKAHEAD_M = 2000;

const CLEARANCE_M = 100;

// About one thermal circle, so that the limit holds steady while circling under an edge.
const OVERHEAD_RADIUS_M = 100;

function findLookaheadEnd(origin, target) {
  const distanceM = Math.min(calculateDistance(origin, target), CLIMB_LOOKAHEAD_M);
  return calculateDestination(origin, calculateBearing(origin, target), distanceM);
}

/** Returns the positions at which the pilot has to pass under the airspace. */
function listPassingPositions({ airspace, horizontalM }, { origin }, lookaheadEnd) {
  const positions = horizontalM <= OVERHEAD_RADIUS_M ? [origin] : [];
  const isFloorKnown = positions.length > 0 && !airspace.needsTerrain;
  if (lookaheadEnd !== null && horizontalM <= CLIMB_LOOKAHEAD_M && !isFloorKnown) {
    for (const { start, end } of listInsideIntervals(airspace.outline, origin, lookaheadEnd)) {
      for (const fraction of [start, (start + end) / 2, end]) {
        positions.push(interpolatePosition(origin, lookaheadEnd, fraction));
      }
    }
  }
  return positions;
}

/**
 * Returns the altimeter reading at which to leave a thermal, to stay 100 m under the airspace above
 * the pilot or within 2 km toward `target`, which may be null. The result is `{ status, altitudeM }`,
 * with status 'limited', 'unlimited', 'inside' (an airspace with no way under it) or 'uncertain'.
 */
export function calculateClimbLimit(proximities, pilot, target) {
  const lookaheadEnd = target && findLookaheadEnd(pilot.origin, target);
  let minGapM = Infinity;
  for (const proximity of proximities) {
    const { airspace, separationM, uncertainty } = proximity;
    if (isGroundLimit(airspace.floorLimit)) {
      if (separationM === 0) {
        return { status: uncertainty === null ? 'inside' : 'uncertain', altitudeM: null };
      }
      continue;
    }
    for (const position of listPassingPositions(proximity, pilot, lookaheadEnd)) {
      if (
        measureCeilingGap(airspace, pilot, position) > getTolerance(airspace.ceilingLimit, pilot)
      ) {
        continue;
      }
      const gapM = measureFloorGap(airspace, pilot, position);
      if (gapM === null || pilot.altitudeM === null) {
        return { status: 'uncertain', altitudeM: null };
      }
      minGapM = Math.min(minGapM, gapM - getTolerance(airspace.floorLimit, pilot));
    }
  }
  return minGapM === Infinity
    ? { status: 'unlimited', altitudeM: null }
    : { status: 'limited', altitudeM: pilot.altitudeM + minGapM - CLEARANCE_M };
}
