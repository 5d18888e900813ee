import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateBarometricAltitude } from '../../domain/instruments/atmosphere';
import { clampNumber } from '../../utils/clampNumber';

const MILLIMINUTES_PER_DEGREE = 60_000;
const MIN_ALTITUDE_M = -9999;
const MAX_ALTITUDE_M = 99_999;
const MAX_ACCURACY_M = 999;
const CHUNK_POINT_COUNT = 2000;

// Declares the fix accuracy in columns 36 to 38 of each B record.
const ACCURACY_EXTENSION_RECORD = 'I013638FXA';

function padNumber(value, digitCount) {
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

function formatAccuracy(accuracyM) {
  return padNumber(Math.min(Math.round(accuracyM), MAX_ACCURACY_M), 3);
}

function buildHeaderRecords(startTimeS) {
  const date = new Date(startTimeS * MILLIS_PER_SECOND);
  const dateParts = [date.getUTCDate(), date.getUTCMonth() + 1, date.getUTCFullYear() % 100];
  return [
    // XXX is the manufacturer code of a recorder that is not registered.
    'AXXXRDW',
    `HFDTEDATE:${joinDigitPairs(dateParts)},01`,
    'HFPLTPILOTINCHARGE:',
    'HFGTYGLIDERTYPE:',
    'HFGIDGLIDERID:',
    'HFDTM100GPSDATUM:WGS-84',
    'HFFTYFRTYPE:Ridgewing',
    'HFALGALTGPS:GEO',
    'HFALPALTPRESSURE:ISA',
  ];
}

function buildFixRecord(timeS, { lat, lon, gpsAltM, pressureHpa }) {
  const date = new Date(timeS * MILLIS_PER_SECOND);
  return [
    'B',
    joinDigitPairs([date.getUTCHours(), date.getUTCMinutes(), date.getUTCSeconds()]),
    formatAngle(lat, 2, 'N', 'S'),
    formatAngle(lon, 3, 'E', 'W'),
    Number.isFinite(gpsAltM) ? 'A' : 'V',
    // The stored baroAltM depends on the QNH; IGC requires 1013.25 hPa.
    formatAltitude(pressureHpa ? calculateBarometricAltitude(pressureHpa) : null),
    formatAltitude(gpsAltM),
  ].join('');
}

function roundToSeconds(time) {
  return Math.round(time / MILLIS_PER_SECOND);
}

/** Builds an unsigned IGC file. The optional `reportProgress(fraction)` is awaited between chunks. */
export async function buildFlightIgc(flight, points, reportProgress) {
  const hasAccuracy = points.every(({ accuracyM }) => Number.isFinite(accuracyM));
  const records = buildHeaderRecords(roundToSeconds(points[0]?.t ?? flight.startedAt));
  if (hasAccuracy) {
    records.push(ACCURACY_EXTENSION_RECORD);
  }
  let previousTimeS = -Infinity;
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    // A second holds one record. Jitter moves a point to the next one; a faster track is thinned.
    const timeS = Math.max(roundToSeconds(point.t), previousTimeS + 1);
    if (timeS * MILLIS_PER_SECOND - point.t < MILLIS_PER_SECOND) {
      const extension = hasAccuracy ? formatAccuracy(point.accuracyM) : '';
      records.push(buildFixRecord(timeS, point) + extension);
      previousTimeS = timeS;
    }
    if ((index + 1) % CHUNK_POINT_COUNT === 0) {
      await reportProgress?.((index + 1) / points.length);
    }
  }
  return `${records.join('\r\n')}\r\n`;
}
