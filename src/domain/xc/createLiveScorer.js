import { createCell } from '../scoring/cellTree';
import { describeCourse } from '../scoring/scoreFlight';
import { createProjection } from '../scoring/scoringPlane';
import { getCorners, searchTriangle } from '../scoring/triangle';
import { canExceedScore } from './angleBound';
import { createFreeCourseFinder } from './createFreeCourseFinder';
import { addVertices, releaseSearchCells } from './growingTree';
import { boundScoreByGap, NO_OPEN_TRIANGLE, updateOpenTriangle } from './openTriangle';

const MAX_BATCH_COUNT = 120;
const POINTS_PER_STEP = 10;

// Consecutive searches visit the same cells, so those are kept for this many batches.
const BATCHES_PER_RELEASE = 30;

// No triangle exceeds the live score by more than this factor.
const SCORE_TOLERANCE = 1.004;

const NO_COURSE = { type: 'free', scoreM: 0, vertices: [] };

/**
 * Scores a growing track by the rules and the triangle search of `scoreFlight`.
 *
 * The tree of all points is kept between searches, and a search looks only for triangles that
 * finish at a new point and beat the best course so far. Its cost therefore depends on the shape of
 * the track, not on the number of points.
 */
export function createLiveScorer() {
  const points = [];
  const freeCourseFinder = createFreeCourseFinder();
  let projectPosition = null;
  let tree = { rootCell: null, getVertex: createVertex };
  let batchCount = 0;
  let course = NO_COURSE;
  let openTriangle = NO_OPEN_TRIANGLE;

  function createVertex(index) {
    const { x, y } = projectPosition(points[index]);
    return { x, y, index };
  }

  function addPoint(point) {
    points.push(point);
    const vertex = createVertex(points.length - 1);
    freeCourseFinder.addVertex(vertex);
    course = freeCourseFinder.findCourse(vertex, course);
    return vertex;
  }

  function* updateTriangle(finishCell) {
    // The better the known course, the more the search can skip.
    if (course.type !== 'free') {
      const cornerCells = getCorners(course).map((corner) => createCell([corner]));
      course = yield* searchTriangle(tree, course, { finishCell, cornerCells, tolerance: 1 });
    }
    course = yield* searchTriangle(tree, course, {
      finishCell,
      tolerance: SCORE_TOLERANCE,
      canExceedScore: (branch, minScoreM) =>
        boundScoreByGap(openTriangle, branch.closing.gapM) > minScoreM &&
        canExceedScore(branch, minScoreM),
    });
  }

  function* addBatch(batch) {
    const vertices = [];
    for (let index = 0; index < batch.length; index += POINTS_PER_STEP) {
      vertices.push(...batch.slice(index, index + POINTS_PER_STEP).map(addPoint));
      yield;
    }
    tree = addVertices(tree, vertices);
    batchCount += 1;
    if (batchCount % BATCHES_PER_RELEASE === 0) {
      releaseSearchCells(tree.rootCell);
    }
    yield;
    const newCell = createCell(vertices);
    openTriangle = yield* updateOpenTriangle(openTriangle, {
      tree,
      newCell,
      isPrecise: course.type !== 'free',
    });
    yield* updateTriangle(newCell);
  }

  return {
    /** Appends newPoints. A scorer whose steps were cancelled must not be used again. */
    *addPoints(newPoints) {
      for (let index = 0; index < newPoints.length; index += MAX_BATCH_COUNT) {
        projectPosition ??= createProjection(newPoints[0]);
        yield* addBatch(newPoints.slice(index, index + MAX_BATCH_COUNT));
      }
    },

    /** Returns the result of `scoreFlight`, or null while the track has no length. */
    getScore: () => (course === NO_COURSE ? null : describeCourse(course, points)),

    /** Returns what `findAdvice` needs, in the scoring plane around `origin`. */
    getPlane: () => ({
      origin: points[0],
      position: tree.rootCell?.lastVertex,
      tree,
      course,
      openCourse: openTriangle.course,
      freeCourseFinder,
    }),
  };
}
