import { range } from 'd3-array';
import { UNIT_SIZES } from '../../config/units';
import {
  createInverseProjection,
  interpolateVertex,
  measureDistance,
} from '../scoring/scoringPlane';
import { TRIANGLE_RULES } from '../scoring/scoringRules';
import { getCorners, searchTriangle } from '../scoring/triangle';
import { rateTriangle } from '../scoring/triangleRating';
import { canExceedScore } from './angleBound';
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

// Smaller flights are the circles and ridge passes around a launch.
const MIN_SCORE_M = 3000;

// Another triangle replaces the current one only if it is this much better.
const TRIANGLE_SWITCH_FACTOR = 1.005;

// No triangle exceeds the promised score of a move by more than this factor.
const MOVE_TOLERANCE = 1.005;

const LINE_POINT_COUNT = 256;

export const NO_ADVICE = { triangle: null, move: null, openCorners: null, choice: INITIAL_CHOICE };

function selectOpenCorners({ openCourse }, previousCorners) {
  const previousScoreM = previousCorners ? rateTriangle(previousCorners, 0).scoreM : 0;
  const isBetter = openCourse.scoreM > previousScoreM * TRIANGLE_SWITCH_FACTOR;
  return isBetter ? getCorners(openCourse) : previousCorners;
}

/** Scores the track with a straight flight to `target`, which can make another course the best. */
function* scoreStraightFlight({ tree, position, course, freeCourseFinder }, { target, corners }) {
  const line = range(1, LINE_POINT_COUNT + 1).map((step) =>
    interpolateVertex(position, target, step / LINE_POINT_COUNT),
  );
  const gapM = measureDistance(findClosingVertex(tree, corners, target), target);
  const triangle = rateTriangle(corners, gapM);
  const known = freeCourseFinder.findCourse(
    target,
    triangle.scoreM > course.scoreM ? triangle : course,
  );
  const extendedTree = extendTree(tree, line);
  return yield* searchTriangle(extendedTree, known, {
    finishCell: extendedTree.extensionCell,
    tolerance: MOVE_TOLERANCE,
    canExceedScore,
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
  const openCorners = selectOpenCorners(plane, previousAdvice.openCorners);
  const scoredCorners = course.type === 'free' ? null : getCorners(course);
  const previousCandidate = previousAdvice.choice.candidate;
  const candidates = [
    ...listClosingCandidates(plane, openCorners),
    ...(scoredCorners ? listClosingCandidates(plane, scoredCorners) : []),
    ...listSectorCandidates(plane, openCorners),
    ...(previousCandidate ? listUpdatedCandidates(plane, previousCandidate) : []),
  ];
  yield;
  const choice = updateChoice(previousAdvice.choice, candidates, plane);
  const { candidate } = choice;
  const locateVertex = createInverseProjection(origin);
  const corners = candidate?.corners ?? scoredCorners ?? openCorners;
  const triangle = describeTriangle(plane, corners, locateVertex);
  if (candidate === null) {
    return { triangle, move: null, openCorners, choice };
  }
  const { kind, target } = candidate;
  const { type, scoreM } = yield* scoreStraightFlight(plane, candidate);
  const move = { kind, ...locateVertex(target), type, score: scoreM / UNIT_SIZES.km };
  return { triangle, move, openCorners, choice };
}
