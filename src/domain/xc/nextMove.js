import { range } from 'd3-array';
import { UNIT_SIZES } from '../../config/units';
import { createCell } from '../scoring/cellTree';
import {
  createInverseProjection,
  interpolateVertex,
  measureDistance,
} from '../scoring/scoringPlane';
import { TRIANGLE_RULES } from '../scoring/scoringRules';
import { rateTriangle } from '../scoring/triangleRating';
import { extendTree } from './growingTree';
import {
  findClosingVertex,
  isFaiTriangle,
  listClosingCandidates,
  listSectorCandidates,
  listUpdatedCandidates,
  measurePerimeter,
} from './moveCandidates';
import { INITIAL_CHOICE, updateChoice } from './moveChoice';
import { getCorners, searchLiveTriangle } from './searchLiveTriangle';

// Smaller flights are the circles and ridge passes around a launch.
const MIN_SCORE_M = 3000;

// Another triangle replaces the current one only if it is this much better.
const TRIANGLE_SWITCH_FACTOR = 1.005;

// The factors by which a triangle can exceed the one to complete, and the score of a move.
const OPEN_TRIANGLE_TOLERANCE = 1.01;
const MOVE_TOLERANCE = 1.007;

const LINE_POINT_COUNT = 256;

export const NO_ADVICE = { triangle: null, move: null, openTriangle: null, choice: INITIAL_CHOICE };

/**
 * Returns the `corners` of the triangle that would score most after a return to the launch, among
 * the vertices up to lastIndex. One that beats `previous` has a corner after its lastIndex.
 */
function* findOpenTriangle({ tree, position }, previous) {
  const { rootCell, getVertex } = tree;
  const lastIndex = position.index;
  const newCell = previous
    ? createCell(range(previous.lastIndex, lastIndex + 1).map(getVertex))
    : rootCell;
  const previousScoreM = previous ? rateTriangle(previous.corners, 0).scoreM : 0;
  const known = { scoreM: previousScoreM * TRIANGLE_SWITCH_FACTOR };
  const course = yield* searchLiveTriangle(extendTree(tree, [getVertex(0)]), known, {
    firstFinishIndex: lastIndex + 1,
    cornerCells: [rootCell, rootCell, newCell],
    tolerance: OPEN_TRIANGLE_TOLERANCE,
  });
  return { corners: course === known ? previous.corners : getCorners(course), lastIndex };
}

/** Scores the track with a straight flight to `target`, which can make another course the best. */
function* scoreStraightFlight(
  { tree, position, course, freeCourseFinder },
  { kind, target, corners },
) {
  const line = range(1, LINE_POINT_COUNT + 1).map((step) =>
    interpolateVertex(position, target, step / LINE_POINT_COUNT),
  );
  const gapM = measureDistance(findClosingVertex(tree, corners, target), target);
  const triangle = rateTriangle(corners, gapM);
  const known = freeCourseFinder.findCourse(
    target,
    triangle.scoreM > course.scoreM ? triangle : course,
  );
  return yield* searchLiveTriangle(extendTree(tree, line), known, {
    firstFinishIndex: position.index + 1,
    tolerance: MOVE_TOLERANCE,
    seedCorners: kind === 'sector' ? null : corners,
  });
}

function describeTriangle({ tree, position }, corners, locateVertex) {
  const isFai = isFaiTriangle(corners);
  const perimeterM = measurePerimeter(corners);
  return {
    corners: corners.map(locateVertex),
    closingPoint: locateVertex(findClosingVertex(tree, corners, position)),
    circles: TRIANGLE_RULES.filter((rule) => rule.isFai === isFai).map((rule) => ({
      radiusM: rule.maxGapRatio * perimeterM,
      multiplier: rule.multiplier,
    })),
  };
}

/**
 * A generator that takes a live scorer's `plane` and its own previous result, and returns:
 * - `move`, the straight flight that leads to the most points per km, or null if none beats flying
 *   on: `{ kind, lat, lon, type, score }`. `kind` is 'close', 'closeTight' or 'sector', and `type`
 *   and `score` are those on arrival;
 * - `triangle`, which the move completes, or else the best one: `{ corners, closingPoint, circles }`.
 */
export function* findAdvice(plane, previousAdvice) {
  const { origin, course } = plane;
  if (course.scoreM < MIN_SCORE_M) {
    return NO_ADVICE;
  }
  const openTriangle = yield* findOpenTriangle(plane, previousAdvice.openTriangle);
  const scoredCorners = getCorners(course);
  const previousCandidate = previousAdvice.choice.candidate;
  const candidates = [
    ...listClosingCandidates(plane, openTriangle.corners),
    ...(scoredCorners ? listClosingCandidates(plane, scoredCorners) : []),
    ...listSectorCandidates(plane, openTriangle.corners),
    ...(previousCandidate ? listUpdatedCandidates(plane, previousCandidate) : []),
  ];
  yield;
  const choice = updateChoice(previousAdvice.choice, candidates, plane);
  const { candidate } = choice;
  const locateVertex = createInverseProjection(origin);
  const corners = candidate?.corners ?? scoredCorners ?? openTriangle.corners;
  const triangle = describeTriangle(plane, corners, locateVertex);
  if (candidate === null) {
    return { triangle, move: null, openTriangle, choice };
  }
  const { kind, target } = candidate;
  const { type, scoreM } = yield* scoreStraightFlight(plane, candidate);
  const move = { kind, ...locateVertex(target), type, score: scoreM / UNIT_SIZES.km };
  return { triangle, move, openTriangle, choice };
}
