import IGCParser from 'igc-parser';
import { MILLIS_PER_DAY, MILLIS_PER_HOUR } from '../../config/units';
import { convertEllipsoidHeight } from '../../domain/geo/geoid';
import { sanitizeAltitude } from '../../domain/geo/sanitizeAltitude';
import { calculatePressure } from '../../domain/instruments/atmosphere';
import { createTrackPoint } from '../../domain/track/trackPoint';
import { filterInSteps } from '../../utils/mapInSteps';
import { runSteps } from '../../utils/runSteps';
import { FormatError } from '../FormatError';

// About 500 records.
const CHARACTERS_PER_STEP = 20_000;
// Searching all of a long file for an absent header would block.
const MAX_HEADER_LENGTH = 64 * 1024;

const EXTENSION_RECORD_PATTERN = /^[ \t]*I\d.*$/im;
const SIGNATURE_RECORD_PATTERN = /^G\w/m;
const FIX_RECORD_PATTERN = /^[ \t]*B\d{13}[NS]\d{8}[EW]/im;
const FIX_RECORD_START_PATTERN = /^[ \t]*B\d/gim;
const SITE_HEADER_PATTERN = /^[ \t]*H[FOP]SIT[^:\r\n]*:(.*)$/im;
const WING_HEADER_PATTERN = /^[ \t]*H[FOP]GTY[^:\r\n]*:(.*)$/im;
const ELLIPSOID_HEADER_PATTERN = /^[ \t]*H[FOP]ALG(?:[^:\r\n]*:)?[ \t]*ELL/im;
const QNH_HEADER_PATTERN = /^[ \t]*H[FOP]ALP(?:[^:\r\n]*:)?[ \t]*MSL/im;
const UNKNOWN_VALUE_PATTERN = /^(|\?+|-+|none|nil|nkn|unknown|not set)$/i;

// These check the ranges, because igc-parser leaves that to Date.parse, which on Hermes accepts 29:61.
const DATE_HEADER_PATTERN =
  /^[ \t]*H[FOP]DTE(?:DATE|[ :])*((?:0[1-9]|[12]\d|3[01])(?:0[1-9]|1[0-2])\d\d)/im;
const TIME_PATTERN = /^(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d|24:00:00)$/;

export function isIgc(text) {
  return DATE_HEADER_PATTERN.test(text) || FIX_RECORD_PATTERN.test(text);
}

/**
 * Returns `{ name, site, wing, isSigned, points, skippedPointCount }`. The name is the launch site, and an
 * unknown text is null. `points` are the undamaged records in file order.
 * `gpsAltM` is above sea level, and `baroAltM` is the pressure altitude as written.
 */
export function parseIgc(text) {
  return runSteps(parseIgcInSteps(text));
}

/** `parseIgc` as a generator that yields its progress. */
export function* parseIgcInSteps(text) {
  const headerText = text.slice(0, MAX_HEADER_LENGTH);
  const header = buildChunkHeader(headerText);
  const datums = {
    isEllipsoidHeight: ELLIPSOID_HEADER_PATTERN.test(headerText),
    isStandardPressure: !QNH_HEADER_PATTERN.test(headerText),
  };
  const allPoints = [];
  let recordCount = 0;
  let isSigned = false;
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = findLineEnd(text, startIndex + CHARACTERS_PER_STEP);
    const chunk = text.slice(startIndex, endIndex);
    const fixes = readFixes(header, chunk).filter(hasPosition);
    allPoints.push(...convertFixes(fixes, datums, allPoints.at(-1)?.t));
    recordCount += chunk.match(FIX_RECORD_START_PATTERN)?.length ?? 0;
    isSigned ||= SIGNATURE_RECORD_PATTERN.test(chunk);
    startIndex = endIndex;
    yield startIndex / text.length;
  }
  const points = yield* filterInSteps(allPoints, hasPlausibleTime);
  if (points.length === 0) {
    throw new FormatError('invalidIgc', 'The IGC text has no readable B record');
  }
  const site = readHeader(headerText, SITE_HEADER_PATTERN);
  return {
    name: site,
    site,
    isSigned,
    wing: readHeader(headerText, WING_HEADER_PATTERN),
    points,
    skippedPointCount: recordCount - points.length,
  };
}

function readHeader(text, pattern) {
  const value = pattern.exec(text)?.[1].trim() ?? '';
  return UNKNOWN_VALUE_PATTERN.test(value) ? null : value;
}

function findLineEnd(text, fromIndex) {
  const pattern = /[\r\n]/g;
  pattern.lastIndex = fromIndex;
  return pattern.exec(text)?.index ?? text.length;
}

/** Returns the records that igc-parser needs before any B record: A, the date and the extensions. */
function buildChunkHeader(text) {
  const date = DATE_HEADER_PATTERN.exec(text)?.[1];
  if (date === undefined) {
    throw new FormatError('invalidIgc', 'The IGC text has no HFDTE record with a valid date');
  }
  return ['AXXX000', `HFDTE${date}`, EXTENSION_RECORD_PATTERN.exec(text)?.[0] ?? ''].join('\n');
}

/** igc-parser needs upper case and LF line ends. */
function readFixes(header, chunk) {
  const records = `${header}\n${chunk}`.toUpperCase().replace(/\r(?!\n)/g, '\n');
  return IGCParser.parse(records, { lenient: true }).fixes;
}

/** A recorder that has no fix yet writes zeros. */
function hasPosition({ time, timestamp, latitude, longitude, valid }) {
  const hasTime = TIME_PATTERN.test(time) && Number.isFinite(timestamp);
  const isPlaceholder = !valid && latitude === 0 && longitude === 0;
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return hasTime && isInRange && !isPlaceholder;
}

/**
 * A record has no date, so it takes the day that puts it nearest to the record before. igc-parser
 * only ever adds days: one wrong time would move the rest of the flight to the next day.
 */
function convertFixes(fixes, datums, previousTime) {
  let t = previousTime ?? fixes[0]?.timestamp;
  return fixes.map((fix) => {
    t = fix.timestamp - Math.round((fix.timestamp - t) / MILLIS_PER_DAY) * MILLIS_PER_DAY;
    return createTrackPoint(
      { t, lat: fix.latitude, lon: fix.longitude, gpsAltM: readGpsAltitude(fix, datums) },
      readPressureValues(fix, datums),
    );
  });
}

function readGpsAltitude({ latitude, longitude, valid, gpsAltitude }, { isEllipsoidHeight }) {
  // The validity flag V marks a two-dimensional fix, whose GPS altitude is not a measurement.
  const altitudeM = valid ? sanitizeAltitude(gpsAltitude) : null;
  return isEllipsoidHeight && altitudeM !== null
    ? convertEllipsoidHeight({ lat: latitude, lon: longitude }, altitudeM)
    : altitudeM;
}

/** An altitude that refers to an unknown QNH does not give the pressure. */
function readPressureValues({ pressureAltitude }, { isStandardPressure }) {
  const baroAltM = sanitizeAltitude(pressureAltitude);
  const hasPressure = isStandardPressure && baroAltM !== null;
  return { baroAltM, pressureHpa: hasPressure ? calculatePressure(baroAltM) : null };
}

/** False for a single record that is hours away from two neighbors that agree with each other. */
function hasPlausibleTime(point, index, points) {
  const isNear = (first, second) => Math.abs(first.t - second.t) < MILLIS_PER_HOUR;
  const previous = points[index - 1];
  const next = points[index + 1];
  return !previous || !next || isNear(previous, point) || !isNear(previous, next);
}
