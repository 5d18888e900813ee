import * as v from 'valibot';
import { sanitizeAltitude } from '../../domain/geo/sanitizeAltitude';
import { isEnterStart } from '../../domain/task/taskModel';
import { decodeIntegers, encodeIntegers } from './polyline';
import {
  createCodeSchema,
  findCode,
  formatTime,
  GATE_TIMES,
  LATITUDE,
  LONGITUDE,
  OPTIONAL_NUMBER,
  OPTIONAL_TIME,
  parseFields,
  RADIUS,
  TEXT,
} from './taskFields';

// Version 2 of XCTrack's format, which QR codes have.

const UNITS_PER_DEGREE = 1e5;

const ROLES = { 2: 'start', 3: 'ess' };
const START_TYPES = { 1: 'race', 2: 'elapsed' };
const GOAL_TYPES = { 1: 'line', 2: 'cylinder' };
const EARTH_MODELS = { 0: 'wgs84', 1: 'sphere' };
const DIRECTION_ENTER = 1;
const DIRECTION_EXIT = 2;

function decodeLocation(text) {
  const [lon, lat, altM, radiusM] = decodeIntegers(text);
  return {
    lat: lat / UNITS_PER_DEGREE,
    lon: lon / UNITS_PER_DEGREE,
    altM: altM ? sanitizeAltitude(altM) : null,
    radiusM,
  };
}

function createPointsSchema(radiusSchema) {
  const location = v.object({
    lat: LATITUDE,
    lon: LONGITUDE,
    altM: OPTIONAL_NUMBER,
    radiusM: radiusSchema,
  });
  return v.array(
    v.pipe(
      v.object({
        n: TEXT,
        d: TEXT,
        // Some writers mark the takeoff with 1 and other points with 0.
        t: createCodeSchema({ ...ROLES, 0: null, 1: null }, null),
        z: v.pipe(v.string(), v.transform(decodeLocation), location),
      }),
      v.transform(({ n, d, t, z }) => ({ name: n, description: d, ...z, role: t })),
    ),
  );
}

const TASK_CODE = v.object({
  t: createPointsSchema(RADIUS),
  s: v.nullish(v.object({ t: createCodeSchema(START_TYPES, 'race'), g: GATE_TIMES }), {}),
  g: v.nullish(
    v.object({
      t: createCodeSchema(GOAL_TYPES, 'cylinder'),
      d: OPTIONAL_TIME,
      fa: OPTIONAL_NUMBER,
    }),
    {},
  ),
  e: createCodeSchema(EARTH_MODELS, 'wgs84'),
  to: OPTIONAL_TIME,
  tc: OPTIONAL_TIME,
  // SeeYou Navigator's finish altitude is above sea level.
  o: v.nullish(v.object({ fa: OPTIONAL_NUMBER }), {}),
});

const ROUTE_CODE = v.object({ t: createPointsSchema(v.optional(RADIUS)) });

export function readTaskCode(json) {
  const { t: points, s: start, g: goal, e, to, tc, o } = parseFields(TASK_CODE, json);
  const goalAltM = points.at(-1)?.altM ?? 0;
  return {
    points,
    task: {
      startType: start.t,
      gateTimesS: start.g,
      deadlineS: goal.d,
      goalType: goal.t,
      finishHeightM: goal.fa ?? (o.fa === null ? null : o.fa - goalAltM),
      earthModel: e,
      takeoffOpenS: to,
      takeoffCloseS: tc,
    },
  };
}

/** Reads a route without cylinders. */
export function readRouteCode(json) {
  const { t: points } = parseFields(ROUTE_CODE, json);
  return { points: points.map((point) => ({ ...point, radiusM: null, role: null })), task: null };
}

function findNumericCode(valuesByCode, value) {
  const code = findCode(valuesByCode, value);
  return code && Number(code);
}

function buildPoint({ name, description, lat, lon, altM }, extraValues) {
  const values = [lon * UNITS_PER_DEGREE, lat * UNITS_PER_DEGREE, altM ?? 0, ...extraValues];
  return { n: name, d: description || undefined, z: encodeIntegers(values.map(Math.round)) };
}

export function buildTaskCode({ points, task }) {
  return {
    taskType: 'CLASSIC',
    version: 2,
    t: points.map((point) => ({
      ...buildPoint(point, [point.radiusM]),
      t: findNumericCode(ROLES, point.role),
    })),
    s: {
      g: task.gateTimesS.map(formatTime),
      d: isEnterStart(points) ? DIRECTION_ENTER : DIRECTION_EXIT,
      t: findNumericCode(START_TYPES, task.startType),
    },
    g: {
      d: formatTime(task.deadlineS),
      t: findNumericCode(GOAL_TYPES, task.goalType),
      fa: task.finishHeightM ?? undefined,
    },
    e: findNumericCode(EARTH_MODELS, task.earthModel),
    to: formatTime(task.takeoffOpenS),
    tc: formatTime(task.takeoffCloseS),
  };
}

export function buildRouteCode({ points }) {
  return { T: 'W', V: 2, t: points.map((point) => buildPoint(point, [])) };
}
