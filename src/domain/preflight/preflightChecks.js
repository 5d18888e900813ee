import { checkAirspace, checkLandingFields, checkMap } from './areaChecks';
import { checkMeasurement, reportNote, reportProblem, reportReady } from './checkResults';
import {
  checkBackground,
  checkBarometer,
  checkExternalAltimeter,
  checkGps,
  checkNotifications,
  checkPhoneBattery,
  checkQnh,
  checkStorage,
} from './deviceChecks';

function checkGlider({ name, glideRatio }) {
  return name === null
    ? reportNote('defaultGlider', 'openGliders', { glideRatio })
    : reportReady('gliderChosen', { name, glideRatio });
}

function checkArea({ mapCoverage, airspaceCoverage }, conditions) {
  return {
    map: checkMeasurement(mapCoverage, (data) => checkMap(data, conditions.isOnline)),
    airspace:
      conditions.isAir &&
      checkMeasurement(airspaceCoverage, (data) => checkAirspace(data, conditions)),
  };
}

/** A route far from the pilot is either left from another day, or planned from home. */
function checkDistantRoute(distantRoute, conditions) {
  const { name, distanceM } = distantRoute;
  const { map, airspace } = checkArea(distantRoute, conditions);
  return {
    route: reportProblem('routeDistant', 'clearRoute', { name, distanceM }),
    routeMap: map,
    routeAirspace: airspace,
  };
}

/**
 * Returns the checks that apply, each `{ id, status, reason, values, action }`. `status` is 'ready',
 * 'note', 'problem' or 'pending' (unknown, or resolved by waiting), and `action` is the name of a fix
 * or null. For mapCoverage, airspaceCoverage and landingFieldCount see `checkMeasurement`.
 */
export function evaluatePreflight(conditions) {
  const { isAir, distantRoute, glider, battery } = conditions;
  const isPaired = conditions.externalAltimeter.status !== 'unpaired';
  const resultsById = {
    ...checkArea(conditions, conditions),
    ...(distantRoute !== null && checkDistantRoute(distantRoute, conditions)),
    gps: checkGps(conditions),
    // The system grants background access only after foreground access.
    background: conditions.locationProblem === null && checkBackground(conditions),
    notifications:
      isAir && conditions.hasAirspace && checkNotifications(conditions.notificationPermission),
    // Without a pressure sensor, no value depends on QNH.
    qnh: isAir && (isPaired || conditions.pressureHpa !== null) && checkQnh(conditions),
    externalAltimeter: isAir && isPaired && checkExternalAltimeter(conditions),
    barometer: isAir && !isPaired && checkBarometer(conditions),
    glider: glider !== null && checkGlider(glider),
    landingFields:
      glider !== null && checkMeasurement(conditions.landingFieldCount, checkLandingFields),
    battery: battery.levelPercent !== null && checkPhoneBattery(battery),
    storage: checkStorage(conditions.freeBytes),
  };
  return Object.entries(resultsById)
    .filter(([, result]) => result !== false)
    .map(([id, result]) => ({ id, ...result }));
}
