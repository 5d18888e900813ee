import { runSteps } from '../../utils/runSteps';
import { createCircle, createContact, projectToCircle } from './circle';
import { sampleCirclesInSteps } from './circleSamples';
import { calculateGeodesic, convertToPosition, EARTH_MODELS } from './earthModel';
import { createSchedule } from './schedule';
import { EXACT_SEARCH, findShortestPathInSteps, PER_FIX_SEARCH } from './shortestPath';
import { findRoleIndexes } from './taskModel';

const MIN_LAST_LEG_M = 1;

// A flight is optimized from thousands of positions, so it meets the rare ones at which two local
// minima lie between the same samples.
const PER_FIX_SAMPLE_DENSITY = 2;

function createOrigin(earth, position) {
  return createContact(createCircle(earth, position, 0), 0);
}

/** Returns the distance from the start of `path` to each of its other contacts. */
function accumulateDistances(path) {
  let distanceM = 0;
  return path.slice(1).map((contact, index) => {
    distanceM += calculateGeodesic(path[index], contact);
    return distanceM;
  });
}

function describePath(earth, path) {
  const distancesM = accumulateDistances(path);
  return {
    contacts: path.slice(1).map((contact) => convertToPosition(earth, contact)),
    distancesM,
    distanceM: distancesM.at(-1),
  };
}

/** The path has one contact per point: the center of the takeoff and of a goal line. */
function* optimizeTaskInSteps({ points, task }) {
  const earth = EARTH_MODELS[task.earthModel];
  const circles = points.map((point, index) => {
    const isTakeoff = index === 0 && point.role !== 'start';
    const isLine = index === points.length - 1 && task.goalType === 'line';
    return createCircle(earth, point, isTakeoff || isLine ? 0 : point.radiusM);
  });
  const layers = yield* sampleCirclesInSteps(circles);
  const path = yield* findShortestPathInSteps(createOrigin(earth, points[0]), layers, EXACT_SEARCH);
  return { earth, circles, path };
}

/**
 * Returns the optimized route of a task, by FAI Sporting Code 7F: `{ contacts, distancesM, distanceM }`,
 * with the position at which it touches each point and the distance up to there.
 */
export function measureTask(route) {
  return runSteps(measureTaskInSteps(route));
}

export function* measureTaskInSteps(route) {
  const { earth, path } = yield* optimizeTaskInSteps(route);
  return describePath(earth, path);
}

/** Returns the length of the speed section, which ignores the points after ESS, or null without a start. */
export function measureSpeedSection({ points, task }) {
  const { startIndex, essIndex, goalIndex } = findRoleIndexes(points);
  if (startIndex === null) {
    return null;
  }
  const { distancesM } = measureTask({
    points: points.slice(0, essIndex + 1),
    task: essIndex === goalIndex ? task : { ...task, goalType: 'cylinder' },
  });
  return distancesM[essIndex] - distancesM[startIndex];
}

/** A goal line is perpendicular to the last leg, whose direction is the unit vector `forward`. */
function createGoalLine(circle, radiusM, path) {
  const offsets = path.map((contact) => projectToCircle(circle, contact)).reverse();
  const { x, y } = offsets.find((offset) => Math.hypot(offset.x, offset.y) >= MIN_LAST_LEG_M) ?? {
    x: 0,
    y: -1,
  };
  const legM = Math.hypot(x, y);
  return { circle, radiusM, forward: { x: -x / legM, y: -y / legM } };
}

function describeShape({ points, task }, { earth, circles, path }) {
  return {
    ...describePath(earth, path),
    goalLine:
      task.goalType === 'line' ? createGoalLine(circles.at(-1), points.at(-1).radiusM, path) : null,
  };
}

/** Returns the part of a course that a map draws: `measureTask`'s values and goalLine. */
export function createCourseShape(route) {
  return describeShape(route, runSteps(optimizeTaskInSteps(route)));
}

/** Prepares a task for flying: `createCourseShape`'s values, and what progress and re-optimizing need. */
export function createCourse(route) {
  return runSteps(createCourseInSteps(route));
}

export function* createCourseInSteps(route) {
  const { points, task } = route;
  const optimum = yield* optimizeTaskInSteps(route);
  const { earth, circles, path } = optimum;
  const layers = yield* sampleCirclesInSteps(circles, {
    contacts: path.slice(1),
    density: PER_FIX_SAMPLE_DENSITY,
  });
  return {
    ...describeShape(route, optimum),
    ...findRoleIndexes(points),
    earth,
    circles,
    layers,
    schedule: createSchedule(task),
  };
}

/** Like `measureTask`, from `position` through the points from pointIndex on. */
export function measureRemainingPath({ earth, layers }, position, pointIndex) {
  const origin = createOrigin(earth, position);
  const path = runSteps(findShortestPathInSteps(origin, layers.slice(pointIndex), PER_FIX_SEARCH));
  return describePath(earth, path);
}
