import { greatest, range } from 'd3-array';
import { UNIT_SIZES } from '../../config/units';
import {
  createInverseProjection,
  interpolateVertex,
  measureDistance,
} from '../scoring/scoringPlane';
import { isFaiType, TRIANGLE_RULES } from '../scoring/scoringRules';
import { rateTriangle } from '../scoring/triangleRating';
import { findTriangleCourse } from './findTriangleCourse';
import {
  findClosingVertex,
  listClosingCandidates,
  listSectorCandidates,
  measurePerimeter,
} from './moveCandidates';

// Smaller flights are the circles and ridge passes around a launch.
const MIN_SCORE_M = 3000;

// Flying straight on gains about one point per km.
const MIN_GAIN_PER_DISTANCE = 1;

// Another move or triangle replaces the current one only if it is this much better.
const MOVE_SWITCH_FACTOR = 1.3;
const TRIANGLE_SWITCH_FACTOR = 1.005;

// A target that has shifted by less than this part of its distance still belongs to the same move.
const MAX_TARGET_SHIFT_RATIO = 0.5;

const LINE_POINT_COUNT = 64;
const SPARSE_VERTEX_COUNT = 60;

export const NO_ADVICE = { triangle: null, move: null, openCorners: null };

/** Choosing a triangle needs only the track's extremes and rough shape. Its score needs the outline. */
function listSparseVertices({ outline, freeCourseFinder }) {
  const stepCount = Math.ceil(outline.length / SPARSE_VERTEX_COUNT);
  const vertices = new Set([
    ...range(0, outline.length, stepCount).map((index) => outline[index]),
    ...freeCourseFinder.listHullVertices(),
    outline.at(-1),
  ]);
  return [...vertices].sort(compareIndexes);
}

function compareIndexes(first, second) {
  return first.index - second.index;
}

/** Returns the corners of the triangle that would score most after a return to the launch. */
function* findOpenCorners(outline, previousCorners) {
  const previousScoreM = previousCorners ? rateTriangle(previousCorners, 0).scoreM : 0;
  const known = { scoreM: previousScoreM * TRIANGLE_SWITCH_FACTOR };
  const course = yield* findTriangleCourse([...outline, outline[0]], known, outline.length);
  return course === known ? previousCorners : course.vertices.slice(1, -1).sort(compareIndexes);
}

function selectCandidate(candidates, { outline, course }, previousMove) {
  const isCurrent = ({ kind, target }) =>
    kind === previousMove?.kind &&
    measureDistance(target, previousMove.vertex) <=
      MAX_TARGET_SHIFT_RATIO * measureDistance(target, outline.at(-1));
  const rateCandidate = (candidate) =>
    ((candidate.scoreM - course.scoreM) / candidate.distanceM) *
    (isCurrent(candidate) ? MOVE_SWITCH_FACTOR : 1);
  const best = greatest(candidates, rateCandidate);
  return best && rateCandidate(best) > MIN_GAIN_PER_DISTANCE ? best : null;
}

/** Scores the track with a straight flight to `target`, which can make another course the best. */
function* scoreStraightFlight({ outline, course, freeCourseFinder }, { target, corners }) {
  const line = range(1, LINE_POINT_COUNT + 1).map((step) =>
    interpolateVertex(outline.at(-1), target, step / LINE_POINT_COUNT),
  );
  const vertices = [...outline, ...line];
  const gapM = measureDistance(findClosingVertex(outline, corners, target), target);
  const freeCourse = freeCourseFinder.findCourse(target);
  const known = greatest([course, freeCourse, rateTriangle(corners, gapM)], ({ scoreM }) => scoreM);
  return yield* findTriangleCourse(vertices, known, outline.length);
}

function describeTriangle(outline, corners, locateVertex) {
  const isFai = isFaiType(rateTriangle(corners, 0).type);
  const perimeterM = measurePerimeter(corners);
  return {
    corners: corners.map(locateVertex),
    closingPoint: locateVertex(findClosingVertex(outline, corners, outline.at(-1))),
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
  const { origin, outline, course } = plane;
  if (course.scoreM < MIN_SCORE_M) {
    return NO_ADVICE;
  }
  const sparseVertices = listSparseVertices(plane);
  const openCorners = yield* findOpenCorners(sparseVertices, previousAdvice.openCorners);
  const scoredCorners = course.type === 'free' ? null : course.vertices.slice(1, -1);
  const candidates = [
    ...listClosingCandidates(outline, openCorners),
    ...(scoredCorners ? listClosingCandidates(outline, scoredCorners) : []),
    ...listSectorCandidates(sparseVertices, openCorners),
  ];
  yield;
  const candidate = selectCandidate(candidates, plane, previousAdvice.move);
  const locateVertex = createInverseProjection(origin);
  const corners = candidate?.corners ?? scoredCorners ?? openCorners;
  const triangle = describeTriangle(outline, corners, locateVertex);
  if (candidate === null) {
    return { triangle, move: null, openCorners };
  }
  const { kind, target } = candidate;
  const { type, scoreM } = yield* scoreStraightFlight(plane, candidate);
  const score = scoreM / UNIT_SIZES.km;
  const move = { kind, ...locateVertex(target), vertex: target, type, score };
  return { triangle, move, openCorners };
}
