import { bisector, range } from 'd3-array';
import { describeCourse } from '../scoring/scoreFlight';
import { createProjection } from '../scoring/scoringPlane';
import { createFreeCourseFinder } from './createFreeCourseFinder';
import { findTriangleCourse } from './findTriangleCourse';
import { thinVertices } from './thinVertices';

const MAX_OUTLINE_COUNT = 1000;
const MAX_BATCH_COUNT = 120;
const MAX_REFINEMENT_COUNT = 3;
const NEARBY_POINT_COUNT = 24;

const INDEX_BISECTOR = bisector((vertex) => vertex.index);

const NO_COURSE = { scoreM: 0, vertices: [] };

/**
 * Scores a growing track by the rules and the triangle search of `scoreFlight`, at a cost that does
 * not grow with it.
 *
 * The search runs on an outline of at most 1,000 earlier points, followed by all new ones, and only
 * for triangles that finish at a new point and beat the best course so far. The best triangle is
 * then refined among the points that the outline has dropped around it.
 */
export function createLiveScorer() {
  const points = [];
  const freeCourseFinder = createFreeCourseFinder();
  let projectPosition = null;
  let outline = [];
  let course = NO_COURSE;

  function createVertex(index) {
    const { x, y } = projectPosition(points[index]);
    return { x, y, index };
  }

  /** Only the outline keeps its vertices, so that memory grows by no more than the track. */
  function getVertex(index) {
    const vertex = outline[INDEX_BISECTOR.left(outline, index)];
    return vertex?.index === index ? vertex : createVertex(index);
  }

  function listVertices(indexes) {
    return [...new Set(indexes)].sort((first, second) => first - second).map(getVertex);
  }

  /** Returns evenly spaced indexes between the outline's neighbors of `vertex`. */
  function listNearbyIndexes(vertex) {
    const outlineIndex = outline.indexOf(vertex);
    const firstIndex = (outline[outlineIndex - 1] ?? vertex).index;
    const lastIndex = (outline[outlineIndex + 1] ?? vertex).index;
    const stepCount = Math.ceil((lastIndex - firstIndex + 1) / NEARBY_POINT_COUNT);
    return [...range(firstIndex, lastIndex + 1, stepCount), vertex.index];
  }

  function addPoint(point) {
    points.push(point);
    const vertex = createVertex(points.length - 1);
    outline.push(vertex);
    freeCourseFinder.addVertex(vertex);
    const freeCourse = freeCourseFinder.findCourse(vertex);
    course = freeCourse.scoreM > course.scoreM ? freeCourse : course;
  }

  function* refineTriangle() {
    const nearbyVertices = listVertices(course.vertices.flatMap(listNearbyIndexes));
    course = yield* findTriangleCourse(nearbyVertices, course, 0);
    for (const vertex of course.vertices) {
      const nextIndex = INDEX_BISECTOR.left(outline, vertex.index);
      if (outline[nextIndex] !== vertex) {
        outline.splice(nextIndex, 0, vertex);
      }
    }
  }

  function* addBatch(batch) {
    const firstNewIndex = outline.length;
    for (const point of batch) {
      addPoint(point);
      yield;
    }
    let knownCourse = course;
    course = yield* findTriangleCourse(outline, knownCourse, firstNewIndex);
    for (let count = 0; count < MAX_REFINEMENT_COUNT && course !== knownCourse; count += 1) {
      knownCourse = course;
      yield* refineTriangle();
    }
    if (outline.length > MAX_OUTLINE_COUNT) {
      yield;
      const pinnedVertices = [...course.vertices, ...freeCourseFinder.listExtremeVertices()];
      outline = thinVertices(outline, pinnedVertices);
    }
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
    getPlane: () => ({ origin: points[0], outline, course, freeCourseFinder }),
  };
}
