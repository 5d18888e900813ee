import { BYTES_PER_MEGABYTE } from '../../config/limits';
import { findQnhDiscrepancy } from '../instruments/qnhPlausibility';
import { isFixAccurate } from '../track/loggingRules';
import { reportNote, reportPending, reportProblem, reportReady } from './checkResults';

// Far more than a flight needs, because other apps and the system also write during it.
const MIN_FREE_BYTES = 200 * BYTES_PER_MEGABYTE;
const MIN_VARIO_BATTERY_PERCENT = 20;

// GPS and a bright screen drain about a fifth of a phone's battery an hour.
const MIN_PHONE_BATTERY_PERCENT = 50;

const DEVICE_LOCATION_PROBLEMS = ['servicesOff', 'noGps'];

export function checkGps({ locationProblem, fix }) {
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

export function checkBackground({ hasBackgroundPermission }) {
  return hasBackgroundPermission
    ? reportReady('backgroundAllowed')
    : reportProblem('backgroundRestricted', 'allowBackground');
}

export function checkQnh({ qnh: { state, qnhHpa, qnhSetAt }, pressureHpa, fix }) {
  if (state !== 'current') {
    return reportProblem('qnhMissing', 'openQnh');
  }
  const values = { pressureHpa: qnhHpa, time: qnhSetAt };
  const errorM = findQnhDiscrepancy(qnhHpa, { pressureHpa, fix })?.errorM ?? null;
  return errorM === null
    ? reportReady('qnhSet', values)
    : reportProblem('qnhImplausible', 'correctQnh', { ...values, errorM });
}

function checkVarioBattery(percent) {
  if (percent === null) {
    return reportReady('connected');
  }
  return percent < MIN_VARIO_BATTERY_PERCENT
    ? reportProblem('lowBattery', 'openAltimeter', { percent })
    : reportReady('connectedWithBattery', { percent });
}

export function checkExternalAltimeter({ externalAltimeter, bluetoothState }) {
  if (externalAltimeter.status === 'connected') {
    return checkVarioBattery(externalAltimeter.batteryPercent);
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

export function checkBarometer({ pressureHpa }) {
  return pressureHpa !== null
    ? reportReady('phoneBarometer')
    : reportNote('noBarometer', 'pairAltimeter');
}

export function checkStorage(byteCount) {
  if (byteCount === null) {
    return reportPending('checking');
  }
  return byteCount < MIN_FREE_BYTES
    ? reportProblem('storageLow', 'freeStorage', { byteCount })
    : reportReady('storageFree', { byteCount });
}

export function checkPhoneBattery({ levelPercent: percent, isCharging }) {
  if (isCharging) {
    return reportReady('batteryCharging', { percent });
  }
  return percent < MIN_PHONE_BATTERY_PERCENT
    ? reportProblem('batteryLow', null, { percent })
    : reportReady('batteryCharged', { percent });
}

export function checkNotifications(permission) {
  if (permission === null) {
    return reportPending('checking');
  }
  return permission === 'granted'
    ? reportReady('notificationsAllowed')
    : reportProblem('notificationsOff', 'allowNotifications');
}
