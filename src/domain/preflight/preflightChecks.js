import { BYTES_PER_MEGABYTE } from '../../config/limits';
import { MILLIS_PER_DAY } from '../../config/units';
import { isFixAccurate } from '../track/loggingRules';

// One AIRAC cycle, the period in which airspace changes are published.
const MAX_AIRSPACE_AGE_DAYS = 28;
// Far more than a flight needs, because other apps and the system also write during it.
const MIN_FREE_BYTES = 200 * BYTES_PER_MEGABYTE;
const MIN_BATTERY_PERCENT = 20;

const DEVICE_LOCATION_PROBLEMS = ['servicesOff', 'noGps'];

function reportReady(reason, values = {}) {
  return { status: 'ready', reason, values, action: null };
}

function reportPending(reason, values = {}) {
  return { status: 'pending', reason, values, action: null };
}

function reportProblem(reason, action, values = {}) {
  return { status: 'problem', reason, values, action };
}

/** Rounds down, so that an incomplete area never reads 100%. */
function convertToPercent(fraction) {
  return Math.floor(fraction * 100);
}

function checkMeasurement(measurement, checkData) {
  if (measurement === null) {
    return reportPending('noArea');
  }
  if (measurement.isError) {
    return reportProblem('checkFailed', 'retryChecks');
  }
  return measurement.data === undefined ? reportPending('checking') : checkData(measurement.data);
}

function checkMap({ mapFraction, terrainFraction, missingBytes, isDownloading }, isOnline) {
  const isMapSaved = mapFraction === 1;
  if (isMapSaved && terrainFraction === 1) {
    return reportReady('mapSaved');
  }
  if (isDownloading) {
    return reportPending('mapDownloading');
  }
  const percent = convertToPercent(isMapSaved ? terrainFraction : mapFraction);
  if (missingBytes === null) {
    return reportProblem('mapUnavailable', 'importMap', { percent });
  }
  if (!isOnline) {
    return reportProblem(isMapSaved ? 'terrainOffline' : 'mapOffline', 'importMap', { percent });
  }
  const reason = isMapSaved ? 'terrainMissing' : 'mapMissing';
  return reportProblem(reason, 'downloadMap', { percent, byteCount: missingBytes });
}

function checkAirspace({ coveredFraction, importedAt }, now) {
  if (coveredFraction === 0) {
    return reportProblem('airspaceMissing', 'importAirspace');
  }
  if (coveredFraction < 1) {
    const percent = convertToPercent(coveredFraction);
    return reportProblem('airspacePartial', 'importAirspace', { percent });
  }
  const ageDays = Math.max(0, Math.floor((now - importedAt) / MILLIS_PER_DAY));
  return ageDays > MAX_AIRSPACE_AGE_DAYS
    ? reportProblem('airspaceOutdated', 'openAirspace', { ageDays })
    : reportReady('airspaceCovered', { ageDays });
}

function checkGps({ locationProblem, fix }) {
  if (locationProblem !== null) {
    const isDeviceSetting = DEVICE_LOCATION_PROBLEMS.includes(locationProblem);
    return reportProblem(locationProblem, isDeviceSetting ? 'enableLocation' : 'resolveLocation');
  }
  if (fix === null) {
    return reportPending('noFix');
  }
  const values = { accuracyM: fix.accuracyM };
  return isFixAccurate(fix) ? reportReady('fixed', values) : reportPending('inaccurateFix', values);
}

function checkBackground({ hasBackgroundPermission }) {
  return hasBackgroundPermission
    ? reportReady('backgroundAllowed')
    : reportProblem('backgroundRestricted', 'allowBackground');
}

function checkQnh({ state, qnhHpa, qnhSetAt }) {
  return state === 'current'
    ? reportReady('qnhSet', { pressureHpa: qnhHpa, time: qnhSetAt })
    : reportProblem('qnhMissing', 'openQnh');
}

function checkBattery(percent) {
  if (percent === null) {
    return reportReady('connected');
  }
  return percent < MIN_BATTERY_PERCENT
    ? reportProblem('lowBattery', 'openAltimeter', { percent })
    : reportReady('connectedWithBattery', { percent });
}

function checkExternalAltimeter({ externalAltimeter, bluetoothState }) {
  if (externalAltimeter.status === 'connected') {
    return checkBattery(externalAltimeter.batteryPercent);
  }
  if (bluetoothState === 'off') {
    return reportProblem('bluetoothOff', 'enableBluetooth');
  }
  if (bluetoothState === 'denied') {
    return reportProblem('bluetoothDenied', 'allowBluetooth');
  }
  return externalAltimeter.status === 'connecting'
    ? reportPending('connecting')
    : reportProblem('disconnected', 'openAltimeter');
}

function checkBarometer({ hasPressure }) {
  return hasPressure
    ? reportReady('phoneBarometer')
    : reportProblem('noBarometer', 'pairAltimeter');
}

function checkStorage(byteCount) {
  if (byteCount === null) {
    return reportPending('checking');
  }
  return byteCount < MIN_FREE_BYTES
    ? reportProblem('storageLow', 'freeStorage', { byteCount })
    : reportReady('storageFree', { byteCount });
}

/**
 * Returns the checks that apply, each `{ id, status, reason, values, action }`. `status` is 'ready',
 * 'problem' (`action` names its remedy) or 'pending' (unknown, or resolved by waiting).
 * mapCoverage and airspaceCoverage are `{ data, isError }`, or null without an area to measure.
 */
export function evaluatePreflight(conditions) {
  const { isAir, now, isOnline, mapCoverage, airspaceCoverage, qnh, freeBytes } = conditions;
  const isPaired = conditions.externalAltimeter.status !== 'unpaired';
  const resultsById = {
    map: checkMeasurement(mapCoverage, (data) => checkMap(data, isOnline)),
    airspace: isAir && checkMeasurement(airspaceCoverage, (data) => checkAirspace(data, now)),
    gps: checkGps(conditions),
    // The system grants background access only after foreground access.
    background: conditions.locationProblem === null && checkBackground(conditions),
    // Without a pressure sensor, no value depends on QNH.
    qnh: isAir && (isPaired || conditions.hasPressure) && checkQnh(qnh),
    externalAltimeter: isAir && isPaired && checkExternalAltimeter(conditions),
    barometer: isAir && !isPaired && checkBarometer(conditions),
    storage: checkStorage(freeBytes),
  };
  return Object.entries(resultsById)
    .filter(([, result]) => result !== false)
    .map(([id, result]) => ({ id, ...result }));
}
