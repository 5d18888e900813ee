import simplify from 'simplify-js';
import { projectNearPoint, unprojectFromCells } from '../terrain/terrainCells';
import { findSquareIndex, getSquareCenter, NO_PARENT } from './reachGrid';

// In squares of the reach. The straighter path is shorter, but can cut a corner of the terrain.
const SIMPLIFY_TOLERANCES = [1.5, 0.1];

const MAX_END_COUNT = 2;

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

/** Yields the turnpoints of each way that `reach` suggests to `target`, the most direct first. */
export function* listDetours(reach, target) {
  const end = projectNearPoint(reach.start, target);
  for (const endIndex of listPathEnds(reach, end)) {
    const centers = [];
    for (let index = endIndex; index !== NO_PARENT; index = reach.parents[index]) {
      centers.push(getSquareCenter(reach, index));
    }
    const points = [reach.start, ...centers.reverse(), end];
    for (const tolerance of SIMPLIFY_TOLERANCES) {
      const turnpoints = simplify(points, tolerance * reach.stride, true).slice(1, -1);
      if (turnpoints.length > 0) {
        yield turnpoints.map(unprojectFromCells);
      }
    }
  }
}
