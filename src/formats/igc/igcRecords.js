import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateBarometricAltitude } from '../../domain/instruments/atmosphere';
import { findRoleIndexes } from '../../domain/task/taskModel';
import { clampNumber } from '../../utils/clampNumber';

const MILLIMINUTES_PER_DEGREE = 60_000;
const MIN_ALTITUDE_M = -9999;
const MAX_ALTITUDE_M = 99_999;
const MAX_ACCURACY_M = 999;

// The task header counts the turnpoints in two digits. The start and the finish are not counted.
const MAX_TASK_POINT_COUNT = 101;

// The takeoff and the landing of a declaration are for information only, and zero where unknown.
const UNKNOWN_POSITION = { lat: 0, lon: 0 };

export function padNumber(value, digitCount) {
  return String(value).padStart(digitCount, '0');
}

function joinDigitPairs(values) {
  return values.map((value) => padNumber(value, 2)).join('');
}

/** Rounds before it splits, so that minutes never read 60.000. */
function formatAngle(angleDeg, degreeDigitCount, positiveLetter, negativeLetter) {
  const milliminutes = Math.round(Math.abs(angleDeg) * MILLIMINUTES_PER_DEGREE);
  return (
    padNumber(Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE), degreeDigitCount) +
    padNumber(milliminutes % MILLIMINUTES_PER_DEGREE, 5) +
    (angleDeg < 0 ? negativeLetter : positiveLetter)
  );
}

/** IGC writes an unknown altitude as 00000. */
function formatAltitude(altitudeM) {
  const roundedM = clampNumber(Math.round(altitudeM ?? 0), MIN_ALTITUDE_M, MAX_ALTITUDE_M);
  return roundedM < 0 ? `-${padNumber(-roundedM, 4)}` : padNumber(roundedM, 5);
}

export function formatAccuracy(accuracyM) {
  return padNumber(clampNumber(Math.round(accuracyM), 0, MAX_ACCURACY_M), 3);
}

export function formatDate(time) {
  const date = new Date(time);
  return joinDigitPairs([date.getUTCDate(), date.getUTCMonth() + 1, date.getUTCFullYear() % 100]);
}

function formatTime(time) {
  const date = new Date(time);
  return joinDigitPairs([date.getUTCHours(), date.getUTCMinutes(), date.getUTCSeconds()]);
}

function formatPosition({ lat, lon }) {
  return formatAngle(lat, 2, 'N', 'S') + formatAngle(lon, 3, 'E', 'W');
}

/** Returns user text on one line: a line break in it would start a record of its own. */
export function formatText(text) {
  return (text ?? '').replace(/[^!-~\u00A1-\u2027\u202A-\uD7FF\uE000-\u{10FFFF}]+/gu, ' ').trim();
}

export function buildFixRecord(timeS, point) {
  const { gpsAltM, pressureHpa } = point;
  return [
    'B',
    formatTime(timeS * MILLIS_PER_SECOND),
    formatPosition(point),
    Number.isFinite(gpsAltM) ? 'A' : 'V',
    // The stored baroAltM depends on the QNH; IGC requires 1013.25 hPa.
    formatAltitude(pressureHpa ? calculateBarometricAltitude(pressureHpa) : null),
    formatAltitude(gpsAltM),
  ].join('');
}

/** Returns the C records of a route with a task, or none if IGC cannot declare that many points. */
export function buildTaskRecords({ name, points }, declarationTime) {
  const hasTakeoff = findRoleIndexes(points).startIndex > 0;
  const coursePoints = hasTakeoff ? points.slice(1) : points;
  if (coursePoints.length < 2 || coursePoints.length > MAX_TASK_POINT_COUNT) {
    return [];
  }
  const date = formatDate(declarationTime);
  const turnpointCount = padNumber(coursePoints.length - 2, 2);
  const declaredPoints = [
    hasTakeoff ? points[0] : { ...UNKNOWN_POSITION, name: 'TAKEOFF' },
    ...coursePoints,
    { ...UNKNOWN_POSITION, name: 'LANDING' },
  ];
  return [
    `C${date}${formatTime(declarationTime)}${date}0001${turnpointCount}${formatText(name)}`,
    ...declaredPoints.map((point) => `C${formatPosition(point)}${formatText(point.name)}`),
  ];
}
