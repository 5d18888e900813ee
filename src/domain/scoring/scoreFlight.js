import { pairs } from 'd3-array';
import { UNIT_SIZES } from '../../config/units';
import { runSteps } from '../../utils/runSteps';
import { createTree } from './cellTree';
import { estimateFreeFlight, searchFreeFlight } from './freeFlight';
import { createProjection, measureDistance } from './scoringPlane';
import { searchTriangle } from './triangle';

const POINTS_PER_STEP = 2000;

/**
 * Returns the best XContest course over at least one point, within about 0.1% of the optimum:
 * `{ type, distanceM, score, start, turnpoints, finish, legsM, gapM }`. The start, the three
 * turnpoints and the finish are elements of `points`. The legs of a triangle are its sides, and its
 * distanceM is their sum less gapM, which is null for a free flight.
 */
export function scoreFlight(points) {
  return runSteps(scoreFlightInSteps(points));
}

/** `scoreFlight` as a generator that yields every few milliseconds. */
export function* scoreFlightInSteps(points) {
  const vertices = yield* projectPoints(points);
  // A course's scoreM is its distance times its multiplier. The better the known course, the more
  // the next search can skip.
  const estimate = yield* estimateFreeFlight(vertices);
  const knownCourse = yield* searchTriangle(createTree(vertices), estimate);
  const course = yield* searchFreeFlight(vertices, knownCourse);
  return describeCourse(course, points);
}

/** A vertex is `{ x, y, index }`, with the index of its point. */
function* projectPoints(points) {
  const projectPosition = createProjection(points[Math.floor(points.length / 2)]);
  const vertices = [];
  while (vertices.length < points.length) {
    points.slice(vertices.length, vertices.length + POINTS_PER_STEP).forEach((point) => {
      const { x, y } = projectPosition(point);
      vertices.push({ x, y, index: vertices.length });
    });
    yield;
  }
  return vertices;
}

/** Converts a course of the searches, whose vertices index `points`, to the result of `scoreFlight`. */
export function describeCourse({ type, distanceM, scoreM, vertices }, points) {
  const start = vertices[0];
  const corners = vertices.slice(1, -1);
  const finish = vertices.at(-1);
  const isTriangle = type !== 'free';
  return {
    type,
    distanceM,
    score: scoreM / UNIT_SIZES.km,
    start: points[start.index],
    turnpoints: corners.map((corner) => points[corner.index]),
    finish: points[finish.index],
    legsM: pairs(isTriangle ? [...corners, corners[0]] : vertices, measureDistance),
    gapM: isTriangle ? measureDistance(start, finish) : null,
  };
}
