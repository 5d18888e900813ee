import { max } from 'd3-array';
import { calculateDistance, calculatePathLength } from '../geo/sphere';
import { projectNearPoint, projectToCells, unprojectFromCells } from '../terrain/terrainCells';
import { findGroundElevation } from '../terrain/terrainTile';
import { findDetour } from './detour';
import { calculateGlideAltitude } from './glideModel';
import { MIN_START_HEIGHT_M, startTrace, traceLeg } from './glideTrace';

// Terrain whose deficit exceeds the target's by less than this is not an obstacle.
const MIN_OBSTACLE_HEIGHT_M = 20;

/** With a larger deficit over flat ground, the terrain on the way changes no decision. */
export const MAX_TERRAIN_RELEVANT_DEFICIT_M = 1500;

// The reach found a detour with the full clearance, from cell to cell and some seconds ago. The
// straightened path from the present position must keep this part of it.
const DETOUR_CLEARANCE_SHARE = 0.6;

const MAX_REQUIRED_GLIDE_RATIO = 200;

/**
 * Calculates the arrival at `target`. `glide` is `{ model, origin, terrain, reach }`, where
 * origin is `{ lat, lon, altitudeM }`, and terrain and reach are optional. `target` is
 * `{ lat, lon, elevationM }`; the higher of elevationM and the terrain counts. Returns null without
 * a model, an origin or any elevation of the target, and otherwise:
 * - `status`: 'reachable', 'low', 'blocked' (by terrain) or 'wind' (stronger than the glider). A
 *   target that is far out of reach anyway is 'low', although its height still counts the terrain;
 * - `heightM`: the height above the target after the margin. Unless reachable, it is
 *   `-climbNeededM`. Both are null for 'wind', as are `durationS` and `requiredGlideRatio`;
 * - `isTerrainChecked`: false if terrain is missing anywhere along the path;
 * - `path`: the positions from the origin to the target, and `distanceM` along them. If isDetour,
 *   the straight line is blocked and `reach` has given this way;
 * - `rangeM`: the distance along the path at which the glide ends, or null if it does not;
 * - `obstacle`: `{ lat, lon, distanceM }` of the terrain that blocks the path most, or null.
 */
export function calculateArrival(glide, target) {
  const straightArrival = tracePath(glide, [target], 1);
  if (straightArrival?.status !== 'blocked' || !glide.reach) {
    return straightArrival;
  }
  const traceDetour = (turnpoints) =>
    tracePath(glide, [...turnpoints, target], DETOUR_CLEARANCE_SHARE);
  return findDetour(glide, target, traceDetour) ?? straightArrival;
}

/** Like `calculateArrival`, along straight legs through `points`, of which the last is the target. */
export function calculatePathArrival(glide, points) {
  return tracePath(glide, points, 1);
}

/** Returns whether terrain is in the way of the straight line. `arrival` may be null. */
export function isBehindTerrain(arrival) {
  return arrival !== null && (arrival.status === 'blocked' || arrival.isDetour);
}

/**
 * Returns the lowest altitude over the origin from which the path of `arrival` is flown, or null if
 * none is. A ridge on the way can require more than the target.
 */
export function calculateLeaveAltitude(glide, arrival) {
  if (arrival === null || arrival.status === 'wind') {
    return null;
  }
  const { origin, terrain } = glide;
  if (!arrival.isReachable) {
    return origin.altitudeM + arrival.climbNeededM;
  }
  const groundM = findGroundElevation(terrain, projectToCells(origin)) ?? -Infinity;
  const altitudeM = Math.max(origin.altitudeM - arrival.heightM, groundM + MIN_START_HEIGHT_M);
  const target = { ...arrival.path.at(-1), elevationM: arrival.elevationM };
  const points = [...arrival.path.slice(1, -1), target];
  const { climbNeededM } = tracePath({ ...glide, origin: { ...origin, altitudeM } }, points, 1);
  return Math.min(origin.altitudeM, altitudeM + (climbNeededM ?? Infinity));
}

function tracePath(glide, points, clearanceShare) {
  const { model, origin, terrain } = glide;
  if (!model || !origin) {
    return null;
  }
  const target = points.at(-1);
  const elevationM = max([target.elevationM, findGroundElevation(terrain, projectToCells(target))]);
  if (elevationM === undefined) {
    return null;
  }
  const path = [origin, ...points].map(({ lat, lon }) => ({ lat, lon }));
  const trace = startTrace(glide, calculatePathLength(path), clearanceShare);
  points.forEach((point, index) =>
    traceLeg(trace, projectNearPoint(trace.point, point), calculateDistance(path[index], point)),
  );
  return {
    path,
    isDetour: false,
    elevationM,
    distanceM: trace.lengthM,
    rangeM: trace.rangeM < trace.lengthM ? trace.rangeM : null,
    isTerrainChecked: trace.isTerrainChecked,
    ...(trace.lossM === Infinity ? WIND_OUTCOME : calculateOutcome(trace, elevationM)),
  };
}

const WIND_OUTCOME = {
  status: 'wind',
  isReachable: false,
  heightM: null,
  climbNeededM: null,
  durationS: null,
  requiredGlideRatio: null,
  obstacle: null,
};

function calculateOutcome({ model, startAltitudeM, lengthM, lossM, obstacle }, elevationM) {
  const targetDeficitM = elevationM - calculateGlideAltitude(startAltitudeM, lossM);
  const isLimitedByTerrain = obstacle !== null && obstacle.deficitM > targetDeficitM;
  const limit = isLimitedByTerrain
    ? obstacle
    : { distanceM: lengthM, lossM, deficitM: targetDeficitM };
  const isBlocked =
    isLimitedByTerrain &&
    targetDeficitM <= MAX_TERRAIN_RELEVANT_DEFICIT_M &&
    (targetDeficitM <= 0 || obstacle.deficitM > targetDeficitM + MIN_OBSTACLE_HEIGHT_M);
  const isReachable = limit.deficitM <= 0;
  const unreachableStatus = isBlocked ? 'blocked' : 'low';
  return {
    status: isReachable ? 'reachable' : unreachableStatus,
    isReachable,
    heightM: -limit.deficitM,
    climbNeededM: Math.max(0, limit.deficitM),
    durationS: lossM / model.sinkMs,
    requiredGlideRatio: calculateRequiredGlideRatio(limit),
    obstacle: isBlocked ? { ...unprojectFromCells(obstacle), distanceM: obstacle.distanceM } : null,
  };
}

/** Returns the glide ratio over ground that leaves no deficit, or null if none does. */
function calculateRequiredGlideRatio({ distanceM, lossM, deficitM }) {
  const usableHeightM = lossM - deficitM;
  return usableHeightM > distanceM / MAX_REQUIRED_GLIDE_RATIO ? distanceM / usableHeightM : null;
}
