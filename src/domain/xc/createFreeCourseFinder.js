import { range } from 'd3-array';
import { LEG_COUNT } from '../scoring/longestPaths';
import { measureDistance } from '../scoring/scoringPlane';

// A leg is at most 2.8° from one of these directions, which loses at most 0.12% of its length.
const DIRECTION_COUNT = 64;

const ANGLES_RAD = range(DIRECTION_COUNT).map((index) => (2 * Math.PI * index) / DIRECTION_COUNT);

/** A frontier has for each direction `{ x, y }` the `path` with the greatest lead. */
function createFrontier() {
  return ANGLES_RAD.map((angleRad) => ({
    x: Math.sin(angleRad),
    y: Math.cos(angleRad),
    leadM: -Infinity,
    path: null,
  }));
}

/** A path's lead is its length less the distance that its end has already covered in a direction. */
function addPath(frontier, path) {
  const { lengthM, vertex } = path;
  const { x, y } = vertex;
  for (let index = 0; index < DIRECTION_COUNT; index += 1) {
    const direction = frontier[index];
    const leadM = lengthM - x * direction.x - y * direction.y;
    if (leadM > direction.leadM) {
      direction.leadM = leadM;
      direction.path = path;
    }
  }
}

function extendBestPath(frontier, vertex) {
  const best = { lengthM: -1, vertex, previous: null };
  let neighborPath = null;
  for (let index = 0; index < DIRECTION_COUNT; index += 1) {
    const { path } = frontier[index];
    if (path !== neighborPath) {
      neighborPath = path;
      const lengthM = path.lengthM + measureDistance(path.vertex, vertex);
      if (lengthM > best.lengthM) {
        best.lengthM = lengthM;
        best.previous = path;
      }
    }
  }
  return best;
}

function listPathVertices(path) {
  return path === null ? [] : listPathVertices(path.previous).concat(path.vertex);
}

/**
 * The longest paths of `findLongestCourse` for a track that grows, in constant time and memory.
 * For each number of legs it keeps only the path from which a next leg in each direction is best.
 */
export function createFreeCourseFinder() {
  const frontiers = range(LEG_COUNT).map(createFrontier);

  return {
    addVertex(vertex) {
      addPath(frontiers[0], { lengthM: 0, vertex, previous: null });
      for (let legCount = 1; legCount < LEG_COUNT; legCount += 1) {
        addPath(frontiers[legCount], extendBestPath(frontiers[legCount - 1], vertex));
      }
    },

    /**
     * Returns the best free flight that finishes at `vertex`, or knownCourse if that scores at least
     * as much. It needs at least one `addVertex`.
     */
    findCourse(vertex, knownCourse) {
      const path = extendBestPath(frontiers[LEG_COUNT - 1], vertex);
      const { lengthM } = path;
      return lengthM > knownCourse.scoreM
        ? { type: 'free', distanceM: lengthM, scoreM: lengthM, vertices: listPathVertices(path) }
        : knownCourse;
    },
  };
}
