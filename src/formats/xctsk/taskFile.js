import * as v from 'valibot';
import { sanitizeAltitude } from '../../domain/geo/sanitizeAltitude';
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
import { isEnterStart } from '../../domain/task/taskModel';

// Version 1 of XCTrack's format, which .xctsk files have.

const ROLES = { SSS: 'start', ESS: 'ess' };
const START_TYPES = { RACE: 'race', 'ELAPSED-TIME': 'elapsed' };
const GOAL_TYPES = { CYLINDER: 'cylinder', LINE: 'line' };
const EARTH_MODELS = { WGS84: 'wgs84', FAI_SPHERE: 'sphere' };

const WAYPOINT = v.object({
  name: TEXT,
  description: TEXT,
  lat: LATITUDE,
  lon: LONGITUDE,
  altSmoothed: OPTIONAL_NUMBER,
});

const TASK_FILE = v.object({
  turnpoints: v.array(
    v.object({
      type: createCodeSchema({ ...ROLES, TAKEOFF: null }, null),
      radius: RADIUS,
      waypoint: WAYPOINT,
    }),
  ),
  takeoff: v.nullish(v.object({ timeOpen: OPTIONAL_TIME, timeClose: OPTIONAL_TIME }), {}),
  sss: v.nullish(
    v.object({ type: createCodeSchema(START_TYPES, 'race'), timeGates: GATE_TIMES }),
    {},
  ),
  goal: v.nullish(
    v.object({
      type: createCodeSchema(GOAL_TYPES, 'cylinder'),
      deadline: OPTIONAL_TIME,
      finishAltitude: OPTIONAL_NUMBER,
    }),
    {},
  ),
  earthModel: createCodeSchema(EARTH_MODELS, 'wgs84'),
});

const WAYPOINT_LIST = v.object({ points: v.array(WAYPOINT) });

function convertWaypoint({ altSmoothed, ...waypoint }, radiusM, role) {
  // The format requires an altitude, so writers put 0 for an unknown one.
  return { ...waypoint, altM: altSmoothed ? sanitizeAltitude(altSmoothed) : null, radiusM, role };
}

export function readTaskFile(json) {
  const { turnpoints, takeoff, sss, goal, earthModel } = parseFields(TASK_FILE, json);
  return {
    points: turnpoints.map(({ waypoint, radius, type }) => convertWaypoint(waypoint, radius, type)),
    task: {
      startType: sss.type,
      gateTimesS: sss.timeGates,
      deadlineS: goal.deadline,
      goalType: goal.type,
      finishHeightM: goal.finishAltitude,
      earthModel,
      takeoffOpenS: takeoff.timeOpen,
      takeoffCloseS: takeoff.timeClose,
    },
  };
}

/** Reads burnair's route without cylinders. */
export function readWaypointList(json) {
  const { points } = parseFields(WAYPOINT_LIST, json);
  return { points: points.map((point) => convertWaypoint(point, null, null)), task: null };
}

export function buildTaskFile({ points, task }) {
  const hasTakeoffTimes = task.takeoffOpenS !== null || task.takeoffCloseS !== null;
  const takeoff = {
    timeOpen: formatTime(task.takeoffOpenS),
    timeClose: formatTime(task.takeoffCloseS),
  };
  return {
    taskType: 'CLASSIC',
    version: 1,
    earthModel: findCode(EARTH_MODELS, task.earthModel),
    turnpoints: points.map(({ name, description, lat, lon, altM, radiusM, role }, index) => ({
      type: findCode(ROLES, role) ?? (index === 0 ? 'TAKEOFF' : undefined),
      radius: radiusM,
      waypoint: { name, description: description || undefined, lat, lon, altSmoothed: altM ?? 0 },
    })),
    takeoff: hasTakeoffTimes ? takeoff : undefined,
    sss: {
      type: findCode(START_TYPES, task.startType),
      // The rules no longer have a direction, but older instruments need one.
      direction: isEnterStart(points) ? 'ENTER' : 'EXIT',
      timeGates: task.gateTimesS.map(formatTime),
    },
    goal: {
      type: findCode(GOAL_TYPES, task.goalType),
      deadline: formatTime(task.deadlineS),
      finishAltitude: task.finishHeightM ?? undefined,
    },
  };
}
