import { maxIndex, range } from 'd3-array';
import { measureDistance } from './scoringPlane';

// From the start over three turnpoints to the finish.
export const LEG_COUNT = 4;

const NODES_PER_STEP = 64;

/** Returns the longest course over `vertices` in their order, as `{ distanceM, vertices }`. */
export function* findLongestCourse(vertices) {
  const table = yield* tabulatePaths(vertices, new Float64Array(vertices.length));
  let index = maxIndex(table[LEG_COUNT]);
  const course = { distanceM: table[LEG_COUNT][index], vertices: [vertices[index]] };
  for (let legCount = LEG_COUNT - 1; legCount >= 0; legCount -= 1) {
    index = maxIndex(
      table[legCount].subarray(0, index + 1),
      (lengthM, fromIndex) => lengthM + measureDistance(vertices[fromIndex], course.vertices[0]),
    );
    course.vertices.unshift(vertices[index]);
  }
  return course;
}

/** Returns for each vertex the longest course through it, if every vertex can move by its slack. */
export function* calculateUpperBounds(vertices, slacksM) {
  const forwardTable = yield* tabulatePaths(vertices, slacksM);
  const backwardTable = yield* tabulatePaths(vertices.slice().reverse(), slacksM.slice().reverse());
  return vertices.map((_vertex, index) =>
    Math.max(
      ...range(LEG_COUNT + 1).map(
        (legCount) =>
          forwardTable[legCount][index] +
          backwardTable[LEG_COUNT - legCount][vertices.length - 1 - index],
      ),
    ),
  );
}

/** `table[legCount][index]` is the longest path of at most legCount legs that ends at that vertex. */
function* tabulatePaths(vertices, slacksM) {
  // Typed arrays, because this is quadratic and a day on one ridge leaves thousands of vertices.
  const xs = Float64Array.from(vertices, (vertex) => vertex.x);
  const ys = Float64Array.from(vertices, (vertex) => vertex.y);
  const table = [new Float64Array(vertices.length)];
  while (table.length <= LEG_COUNT) {
    const startLengthsM = table.at(-1).map((lengthM, index) => lengthM + slacksM[index]);
    const lengthsM = new Float64Array(vertices.length);
    for (let index = 0; index < vertices.length; index += 1) {
      lengthsM[index] = findLongestArrival({ xs, ys, startLengthsM }, index) + slacksM[index];
      if (index % NODES_PER_STEP === 0) {
        yield;
      }
    }
    table.push(lengthsM);
  }
  return table;
}

function findLongestArrival({ xs, ys, startLengthsM }, toIndex) {
  const toX = xs[toIndex];
  const toY = ys[toIndex];
  let maxLengthM = 0;
  for (let index = toIndex; index >= 0; index -= 1) {
    const deltaX = xs[index] - toX;
    const deltaY = ys[index] - toY;
    const legSquared = deltaX * deltaX + deltaY * deltaY;
    const shortfallM = maxLengthM - startLengthsM[index];
    if (shortfallM < 0 || legSquared > shortfallM * shortfallM) {
      maxLengthM = startLengthsM[index] + Math.sqrt(legSquared);
    }
  }
  return maxLengthM;
}
