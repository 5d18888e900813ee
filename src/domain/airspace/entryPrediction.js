import { unprojectFromPlane } from '../geo/localPlane';
import { interpolatePosition, listInsideIntervals } from './outline';
import { getTolerance, measureCeilingGap, measureFloorGap } from './proximity';

const LOOKAHEAD_S = 60;

// Under a limit above ground, the terrain is sampled every 10 s of the path.
const TERRAIN_STEP_FRACTION = 10 / LOOKAHEAD_S;

/** Returns where each of `velocities` leads in 60 s, as `{ end, lengthM, climbM }`. */
export function predictPaths(origin, velocities) {
  return velocities.map(({ eastMs, northMs, climbMs }) => ({
    end: unprojectFromPlane(origin, { x: eastMs * LOOKAHEAD_S, y: northMs * LOOKAHEAD_S }),
    lengthM: Math.hypot(eastMs, northMs) * LOOKAHEAD_S,
    climbM: climbMs * LOOKAHEAD_S,
  }));
}

/** Returns the gaps at a fraction of `path`, less their tolerance. An unknown limit counts as passed. */
function predictGaps(airspace, pilot, path, fraction) {
  const position = interpolatePosition(pilot.origin, path.end, fraction);
  const climbM = path.climbM * fraction;
  const floorGapM = measureFloorGap(airspace, pilot, position) ?? -Infinity;
  const ceilingGapM = measureCeilingGap(airspace, pilot, position) ?? -Infinity;
  return {
    floorGapM: floorGapM - climbM - getTolerance(airspace.floorLimit, pilot),
    ceilingGapM: ceilingGapM + climbM - getTolerance(airspace.ceilingLimit, pilot),
  };
}

/** Returns the first fraction of `path` in `interval` that is between the limits, or Infinity. */
function findEntryFraction(airspace, pilot, path, interval) {
  const stepFraction = airspace.needsTerrain ? TERRAIN_STEP_FRACTION : 1;
  let startGaps = predictGaps(airspace, pilot, path, interval.start);
  if (startGaps.floorGapM <= 0 && startGaps.ceilingGapM <= 0) {
    return interval.start;
  }
  for (let start = interval.start; start < interval.end; start += stepFraction) {
    const end = Math.min(start + stepFraction, interval.end);
    const endGaps = predictGaps(airspace, pilot, path, end);
    const gapName = startGaps.floorGapM > 0 ? 'floorGapM' : 'ceilingGapM';
    if (endGaps[gapName] <= 0) {
      return start + ((end - start) * startGaps[gapName]) / (startGaps[gapName] - endGaps[gapName]);
    }
    startGaps = endGaps;
  }
  return Infinity;
}

function canReach({ airspace, horizontalM, verticalM, toleranceM }, path) {
  const canReachHeight = airspace.needsTerrain || verticalM - toleranceM <= Math.abs(path.climbM);
  return horizontalM <= path.lengthM && canReachHeight;
}

/** Returns the seconds until the first of `paths` enters the airspace of `proximity`, or null. */
export function predictEntryTime(proximity, pilot, paths) {
  const { airspace } = proximity;
  let minFraction = Infinity;
  for (const path of paths) {
    if (canReach(proximity, path)) {
      for (const interval of listInsideIntervals(airspace.outline, pilot.origin, path.end)) {
        minFraction = Math.min(minFraction, findEntryFraction(airspace, pilot, path, interval));
      }
    }
  }
  return minFraction === Infinity ? null : minFraction * LOOKAHEAD_S;
}
