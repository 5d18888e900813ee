import { least } from 'd3-array';
import simplify from 'simplify-js';
import { calculateDistance } from '../geo/sphere';
import { projectNearPoint, unprojectFromCells } from '../terrain/terrainCells';
import { getSafeAltitude } from '../terrain/terrainTile';
import { findSquareIndex, getSquareCenter, NO_PARENT } from './reachGrid';

// In squares of the reach.
const SIMPLIFY_TOLERANCE = 0.8;
const SIDESTEP_DISTANCE = 0.9;

const MAX_END_COUNT = 2;
const MAX_SIDESTEP_COUNT = 4;

/** Returns the squares at and around `point` that the reach has a path to, nearest first. */
function listPathEnds(reach, point) {
  const centerIndex = findSquareIndex(reach, point.x, point.y);
  if (centerIndex === -1) {
    return [];
  }
  const measureDistance = (index) => {
    const { x, y } = getSquareCenter(reach, index);
    return Math.hypot(x - point.x, y - point.y);
  };
  return [-reach.columnCount, 0, reach.columnCount]
    .flatMap((rowOffset) => [-1, 0, 1].map((offset) => centerIndex + rowOffset + offset))
    .filter((index) => reach.lossesM[index] < Infinity)
    .sort((first, second) => measureDistance(first) - measureDistance(second))
    .slice(0, MAX_END_COUNT);
}

function listTurnpoints(reach, endIndex, end) {
  const centers = [];
  for (let index = endIndex; index !== NO_PARENT; index = reach.parents[index]) {
    centers.push(getSquareCenter(reach, index));
  }
  const points = [reach.start, ...centers.reverse(), end];
  return simplify(points, SIMPLIFY_TOLERANCE * reach.stride, true)
    .slice(1, -1)
    .map(unprojectFromCells);
}

/** Returns the turnpoints of a blocked arrival, with one more on the lower side of its obstacle. */
function addSidestep({ reach, terrain }, { path, obstacle }) {
  let legIndex = 0;
  let remainingM = obstacle.distanceM - calculateDistance(path[0], path[1]);
  while (remainingM > 0 && legIndex < path.length - 2) {
    legIndex += 1;
    remainingM -= calculateDistance(path[legIndex], path[legIndex + 1]);
  }
  const [from, to, center] = [path[legIndex], path[legIndex + 1], obstacle].map((position) =>
    projectNearPoint(reach.start, position),
  );
  const scale = (SIDESTEP_DISTANCE * reach.stride) / Math.hypot(to.x - from.x, to.y - from.y);
  const sides = [scale, -scale].map((factor) => ({
    x: center.x + (to.y - from.y) * factor,
    y: center.y - (to.x - from.x) * factor,
  }));
  const side = least(sides, ({ x, y }) => {
    const tile = terrain.getTile(x, y);
    return (tile && getSafeAltitude(tile, Math.floor(x), Math.floor(y))) || Infinity;
  });
  return [
    ...path.slice(1, legIndex + 1),
    unprojectFromCells(side),
    ...path.slice(legIndex + 1, -1),
  ];
}

/**
 * Returns a reachable arrival along the way that `glide.reach` has to `target`, or null.
 * traceDetour(turnpoints) returns the arrival along a path. Straightened, and flown from the present
 * position, the way can clip the terrain that it goes around, and is then moved aside there.
 */
export function findDetour(glide, target, traceDetour) {
  const { reach } = glide;
  const end = projectNearPoint(reach.start, target);
  for (const endIndex of listPathEnds(reach, end)) {
    let arrival = traceDetour(listTurnpoints(reach, endIndex, end));
    for (let count = 0; count < MAX_SIDESTEP_COUNT && arrival.status === 'blocked'; count += 1) {
      arrival = traceDetour(addSidestep(glide, arrival));
    }
    if (arrival.isReachable && arrival.isTerrainChecked) {
      return { ...arrival, isDetour: true };
    }
  }
  return null;
}
