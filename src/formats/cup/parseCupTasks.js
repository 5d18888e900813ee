import Papa from 'papaparse';
import { MAX_RADIUS_M, MAX_TASK_POINT_COUNT, MIN_ROUTE_POINT_COUNT } from '../../config/limits';
import { UNIT_SIZES } from '../../config/units';
import { DEFAULT_RADIUS_M, DEFAULT_TASK } from '../../domain/task/taskModel';

const SETTINGS_ROW_PATTERN = /^(options$|(obszone|point|starts) *=)/i;
const LENGTH_PATTERN = /^(\d+(?:[.,]\d*)?) *(m|km|nm|ml|ft)?$/;
const LENGTH_UNITS = { ...UNIT_SIZES, ml: UNIT_SIZES.mi };
const FULL_CIRCLE_HALF_ANGLE_DEG = 180;

function splitRows({ text, delimiter }) {
  const taskLines = text.split(/[\r\n]+/).slice(1);
  return taskLines
    .filter((line) => !/^\s*[*#]/.test(line))
    .flatMap((line) => Papa.parse(line, { delimiter }).data)
    .map((row) => row.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1')))
    .filter((row) => row.some(Boolean));
}

/** Returns each task's row with the lowercase `key=value` cells of the rows below it. */
function groupRows(rows) {
  const groups = [];
  for (const row of rows) {
    if (SETTINGS_ROW_PATTERN.test(row[0])) {
      const entries = row.map((cell) =>
        cell
          .toLowerCase()
          .split('=')
          .map((part) => part.trim()),
      );
      groups.at(-1)?.settings.push(new Map(entries));
    } else {
      groups.push({ row, settings: [] });
    }
  }
  return groups;
}

function parseRadius(text = '') {
  const [, value, unit = 'm'] = LENGTH_PATTERN.exec(text) ?? [];
  const radiusM = Math.round(Number(value?.replace(',', '.')) * LENGTH_UNITS[unit]);
  return radiusM > 0 && radiusM <= MAX_RADIUS_M ? radiusM : null;
}

/** Returns `{ radiusM, shape }`; the shape is 'cylinder', 'line', 'sector' or 'unknown'. */
function readZone(zone) {
  const outerRadiusM = parseRadius(zone?.get('r1'));
  if (outerRadiusM === null) {
    return { radiusM: DEFAULT_RADIUS_M, shape: 'unknown' };
  }
  if (['1', 'true'].includes(zone.get('line'))) {
    return { radiusM: outerRadiusM, shape: 'line' };
  }
  const isFullCircle = (key) => !(parseFloat(zone.get(key)) < FULL_CIRCLE_HALF_ANGLE_DEG);
  if (isFullCircle('a1')) {
    return { radiusM: outerRadiusM, shape: 'cylinder' };
  }
  // A sector can reach 20 km. Its radius as a cylinder would signal the turn far too early.
  const keyholeRadiusM = isFullCircle('a2') ? parseRadius(zone.get('r2')) : null;
  return { radiusM: keyholeRadiusM ?? Math.min(outerRadiusM, DEFAULT_RADIUS_M), shape: 'sector' };
}

/** A row is description, takeoff, points, landing. Takeoff and landing can be empty. */
function listPointNames([, takeoffName, ...cells], zones) {
  const names = cells.filter(Boolean);
  const hasLanding =
    !zones.has(names.length - 1) && (Boolean(takeoffName) || Boolean(cells.at(-1)));
  return hasLanding ? names.slice(0, -1) : names;
}

function readTask({ row, settings }, waypointsByName) {
  const name = row[0] || null;
  const zoneRows = settings.filter((values) => values.has('obszone'));
  const zones = new Map(zoneRows.map((zone) => [Number(zone.get('obszone')), zone]));
  const pointNames = listPointNames(row, zones);
  const waypoints = pointNames.map((pointName) => waypointsByName.get(pointName.toLowerCase()));
  const isValidCount =
    waypoints.length >= MIN_ROUTE_POINT_COUNT && waypoints.length <= MAX_TASK_POINT_COUNT;
  if (!isValidCount || waypoints.includes(undefined)) {
    return { name, points: null, missingName: pointNames[waypoints.indexOf(undefined)] ?? null };
  }

  const pointZones = waypoints.map((_, index) => readZone(zones.get(index)));
  const hasGoalLine = pointZones.at(-1).shape === 'line';
  return {
    name,
    points: waypoints.map(({ name: pointName, lat, lon, altM }, index) => ({
      name: pointName,
      description: '',
      lat,
      lon,
      altM,
      radiusM: pointZones[index].radiusM,
      role: index === 0 ? 'start' : null,
    })),
    task: { ...DEFAULT_TASK, startType: 'elapsed', goalType: hasGoalLine ? 'line' : 'cylinder' },
    replacedZones: pointZones
      .map((zone, index) => ({ ...zone, name: waypoints[index].name }))
      .slice(0, hasGoalLine ? -1 : undefined)
      .filter(({ shape }) => shape !== 'cylinder'),
    startTimeText: settings.find((values) => values.has('nostart'))?.get('nostart') ?? null,
  };
}

/**
 * Reads the tasks from the result of `parseCupInSteps`. Each is `{ name, points, task,
 * replacedZones, startTimeText }`: the `{ name, shape, radiusM }` of the zones that became cylinders,
 * and the opening of the start, which has no time zone. An unusable task has null for `points`, and
 * the missingName of a point, if that is the cause.
 */
export function parseCupTasks({ taskSection, waypoints }) {
  const groups = groupRows(splitRows(taskSection)).filter(
    ({ row }) => row.filter(Boolean).length > 1,
  );
  if (groups.length === 0) {
    return [];
  }
  const waypointsByName = new Map(
    ['code', 'name'].flatMap((field) =>
      waypoints.map((waypoint) => [waypoint[field]?.toLowerCase(), waypoint]),
    ),
  );
  return groups.map((group) => readTask(group, waypointsByName));
}
