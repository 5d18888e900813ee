import { pairs } from 'd3-array';
import { interpolateVertex, measureDistance } from '../scoring/scoringPlane';
import { isFaiType, MIN_FAI_SIDE_RATIO, TRIANGLE_RULES } from '../scoring/scoringRules';
import { rateTriangle } from '../scoring/triangleRating';
import { createSectorPointFinder } from './faiSectors';
import { findNearestVertex } from './growingTree';

// A move ends slightly inside its circle or sector, so that arriving there is enough.
const GAP_SHARE = 0.99;
const findSectorPoint = createSectorPointFinder(MIN_FAI_SIDE_RATIO + 0.002);

/** The closing gaps at which the multiplier rises, as fractions of the perimeter, widest first. */
const GAP_RATIOS = [...new Set(TRIANGLE_RULES.map((rule) => rule.maxGapRatio))].reverse();

export function measurePerimeter([first, second, third]) {
  return (
    measureDistance(first, second) + measureDistance(second, third) + measureDistance(third, first)
  );
}

export function isFaiTriangle(corners) {
  return isFaiType(rateTriangle(corners, 0).type);
}

/** Returns the vertex up to the first corner that is nearest to `position`. */
export function findClosingVertex(tree, corners, position) {
  return findNearestVertex(tree, position, corners[0].index);
}

/** Returns the straight flights from `position` into each closing circle that it is outside of. */
function listClosings(corners, closingVertex, position) {
  const gapM = measureDistance(closingVertex, position);
  const perimeterM = measurePerimeter(corners);
  return GAP_RATIOS.filter((ratio) => gapM >= ratio * perimeterM).map((gapRatio) => {
    const radiusM = GAP_SHARE * gapRatio * perimeterM;
    return {
      kind: gapRatio === GAP_RATIOS[0] ? 'close' : 'closeTight',
      target: interpolateVertex(closingVertex, position, radiusM / gapM),
      corners,
      distanceM: gapM - radiusM,
      scoreM: rateTriangle(corners, radiusM).scoreM,
    };
  });
}

/**
 * A candidate is `{ kind, target, corners, distanceM, scoreM }`. The last two are the distance to
 * fly until its triangle is closed and the score then, by which candidates are ranked.
 */
export function listClosingCandidates({ tree, position }, corners) {
  return listClosings(corners, findClosingVertex(tree, corners, position), position);
}

/** Returns the flights to the nearest point of both sectors over `leg`, unless inside of one. */
function listLegCandidates({ tree, position }, leg) {
  if (measureDistance(leg[0], leg[1]) === 0 || isFaiTriangle([leg[0], leg[1], position])) {
    return [];
  }
  const closingVertex = findClosingVertex(tree, leg, position);
  return [1, -1].map((side) => {
    const target = findSectorPoint(leg, side, position);
    const corners = [leg[0], leg[1], target];
    const closing = listClosings(corners, closingVertex, target).at(-1) ?? {
      distanceM: 0,
      scoreM: rateTriangle(corners, measureDistance(closingVertex, target)).scoreM,
    };
    const distanceM = measureDistance(position, target) + closing.distanceM;
    return { kind: 'sector', target, corners, distanceM, scoreM: closing.scoreM };
  });
}

/** Returns the flights to the nearest point of each sector over two corners of a flat triangle. */
export function listSectorCandidates(plane, corners) {
  const legs = isFaiTriangle(corners) ? [] : [...pairs(corners), [corners[0], corners[2]]];
  return legs.flatMap((leg) => listLegCandidates(plane, leg));
}

/** Returns the candidates for the triangle of an earlier `candidate`, from the current position. */
export function listUpdatedCandidates(plane, { kind, corners }) {
  return kind === 'sector'
    ? listLegCandidates(plane, corners.slice(0, 2))
    : listClosingCandidates(plane, corners);
}
