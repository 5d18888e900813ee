import { toLatLon } from 'utm';
import { METERS_PER_FOOT } from '../../config/units';
import { sanitizeAltitude } from '../../domain/geo/sanitizeAltitude';
import { mapInSteps } from '../../utils/mapInSteps';
import { runSteps } from '../../utils/runSteps';
import { FormatError } from '../FormatError';
import { parseGroupedNumber } from '../parseGroupedNumber';
import { assertBookmarkCount } from '../sizeLimits';

const DECIMAL = String.raw`[+-]?\d+(?:[.,]\d*)?`;
const SEXAGESIMAL = String.raw`(\d{1,3})\s+([0-5]?\d)\s+((?:[0-5]?\d|60)(?:[.,]\d*)?)`;
const UTM_POSITION = String.raw`(\d{1,2})([C-HJ-NP-X])\s+(${DECIMAL})\s+(${DECIMAL})`;
const ALTITUDE_AND_DESCRIPTION = String.raw`(?:\s+(${DECIMAL}))?(?:\s+(.*))?$`;
// The degree sign is one byte in any code page, so it can decode to anything.
const COMPE_ANGLE = String.raw`(\d+(?:[.,]\d*)?)[^\s\dNSEW]{0,3}`;
const COMPE_TIME = String.raw`(?:\s+\S+\s+\d+:\d+:\d+)?`;

function createRowPattern(prefix, position) {
  return new RegExp(String.raw`^${prefix}(\S.*?)\s+${position}${ALTITUDE_AND_DESCRIPTION}`, 'i');
}

const GEO_ROW = createRowPattern('', String.raw`([NS])\s*${SEXAGESIMAL}\s+([EW])\s*${SEXAGESIMAL}`);
const UTM_ROW = createRowPattern('', UTM_POSITION);
const COMPE_GEO_ROW = createRowPattern(
  'W ',
  String.raw`A\s+${COMPE_ANGLE}([NS])\s+${COMPE_ANGLE}([EW])${COMPE_TIME}`,
);
const COMPE_UTM_ROW = createRowPattern('W ', UTM_POSITION + COMPE_TIME);

const WGS84_PATTERN = /^WGS[ -]?(19)?84/i;
const MAX_ROW_LENGTH = 1000;
const FS_HEADER_PATTERN = /^\$Format[a-z]+[ ,;]*$/i;
// A CompeGPS record has a type of one letter. Only W, a waypoint, has a position.
const COMPE_OTHER_RECORD_PATTERN = /^[A-VX-Za-z]( |$)/;
const OZI_HEADER_LINE_COUNT = 4;
const OZI_POSITION_PATTERN = /\d ?[,;] ?[+-]?\d/;
const OZI_UNKNOWN_ALTITUDE = -777;

/** Returns NaN for a missing or empty field. */
function parseNumber(text) {
  return text ? Number(text.replace(',', '.')) : NaN;
}

function parseAngle(hemisphere, degrees, minutes = '0', seconds = '0') {
  const angleDeg = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -angleDeg : angleDeg;
}

/** Returns null for a position outside the grid. `band` is the latitude band: 10S is north. */
function parseUtmPosition(zone, band, easting, northing) {
  try {
    const position = toLatLon(parseNumber(easting), parseNumber(northing), Number(zone), band);
    return { lat: position.latitude, lon: position.longitude };
  } catch {
    return null;
  }
}

/** Returns null without a valid position. Programs write an altitude of 0 for an unknown one. */
function createWaypoint(code, position, altitudeM, description = '') {
  if (!(Math.abs(position?.lat) <= 90 && Math.abs(position?.lon) <= 180)) {
    return null;
  }
  const altM = altitudeM ? sanitizeAltitude(altitudeM) : null;
  return { ...position, code, name: description || code, altM, description: '', links: [] };
}

/** Returns a row reader for a pattern whose groups are code, position, altitude and description. */
function createRowReader(pattern, parsePosition) {
  return (row) => {
    const [, code, ...fields] = pattern.exec(row) ?? [];
    const [altitude, description] = fields.splice(-2);
    const altitudeM = parseGroupedNumber(altitude ?? '');
    const waypoint = code && createWaypoint(code, parsePosition(fields), altitudeM, description);
    const isUnclear = waypoint && altitude !== undefined && altitudeM === null;
    return isUnclear ? { ...waypoint, unclearElevation: altitude } : waypoint;
  };
}

const readGeoRow = createRowReader(GEO_ROW, (fields) => ({
  lat: parseAngle(...fields.slice(0, 4)),
  lon: parseAngle(...fields.slice(4)),
}));
const readUtmRow = createRowReader(UTM_ROW, (fields) => parseUtmPosition(...fields));
const readCompeUtmRow = createRowReader(COMPE_UTM_ROW, (fields) => parseUtmPosition(...fields));
const readCompeGeoRow = createRowReader(COMPE_GEO_ROW, ([lat, northSouth, lon, eastWest]) => ({
  lat: parseAngle(northSouth, lat),
  lon: parseAngle(eastWest, lon),
}));

const readCompeRow = (row) => readCompeGeoRow(row) ?? readCompeUtmRow(row);

/** OziExplorer does not quote fields. */
function readOziRow(row) {
  const fields = row.split(',').map((field) => field.trim());
  const position = { lat: parseNumber(fields[2]), lon: parseNumber(fields[3]) };
  const altitudeFt = parseNumber(fields[14]);
  const altitudeM = altitudeFt === OZI_UNKNOWN_ALTITUDE ? NaN : altitudeFt * METERS_PER_FOOT;
  return createWaypoint(fields[1], position, altitudeM, fields[10]);
}

const FS_DIALECT = {
  // Files that were joined repeat the header.
  listRows: (lines) => lines.filter((line) => !FS_HEADER_PATTERN.test(line)),
  getDatum: () => 'WGS 84',
  getCode: (row) => row.split(' ')[0],
};

// listRows drops only the lines that it recognizes as something else, so an unreadable row is reported.
const DIALECTS = [
  { ...FS_DIALECT, pattern: /^\s*\$FormatGEO/i, readRow: readGeoRow },
  { ...FS_DIALECT, pattern: /^\s*\$FormatUTM/i, readRow: readUtmRow },
  {
    pattern: /^\s*OziExplorer\sWaypoint\sFile/i,
    listRows: (lines) =>
      lines.filter(
        (line, index) => index >= OZI_HEADER_LINE_COUNT || OZI_POSITION_PATTERN.test(line),
      ),
    getDatum: (lines) => lines[1] ?? '',
    getCode: (row) => row.split(',')[1] ?? row,
    readRow: readOziRow,
  },
  {
    // CompeGPS can name its encoding in a B line before the datum.
    pattern: /^\s*(?:B[ \t].{0,40}[\r\n]+)?G[ \t]+\S.{0,40}[\r\n]+\s*[UW][ \t]/,
    listRows: (lines) =>
      lines.filter(
        (line) => !COMPE_OTHER_RECORD_PATTERN.test(line) || readCompeRow(line) !== undefined,
      ),
    getDatum: (lines) => lines.find((line) => line.startsWith('G ')).slice(2),
    getCode: (row) => row.split(' ')[1] ?? row,
    readRow: readCompeRow,
  },
];

export function isWpt(text) {
  return DIALECTS.some(({ pattern }) => pattern.test(text));
}

/**
 * Reads a GEO, UTM, OziExplorer or CompeGPS waypoint file, in the shape of `parseCup`. A waypoint's
 * `name` is its description, or else its `code`.
 */
export function parseWpt(text) {
  return runSteps(parseWptInSteps(text));
}

export function* parseWptInSteps(text) {
  const dialect = DIALECTS.find(({ pattern }) => pattern.test(text.slice(0, MAX_ROW_LENGTH)));
  if (!dialect) {
    throw new FormatError('tasks.errors.invalidWpt', 'The text has no waypoint file header');
  }
  const rawLines = text.replaceAll('\r', '\n').split('\n');
  const trimLine = (line) => line.slice(0, MAX_ROW_LENGTH).replace(/\s+/g, ' ').trim();
  const lines = (yield* mapInSteps(rawLines, trimLine)).filter(Boolean);
  const datum = dialect.getDatum(lines);
  if (!WGS84_PATTERN.test(datum)) {
    throw new FormatError('tasks.errors.unknownDatum', `datum ${datum} is not WGS 84`, { datum });
  }
  const waypoints = [];
  const skippedNames = [];
  const rows = dialect.listRows(lines);
  assertBookmarkCount(rows.length);
  for (const row of rows) {
    yield;
    const waypoint = dialect.readRow(row);
    if (waypoint) {
      waypoints.push(waypoint);
    } else {
      skippedNames.push(dialect.getCode(row));
    }
  }
  if (waypoints.length === 0) {
    throw new FormatError(
      'tasks.errors.invalidWpt',
      'The text has no row with a readable position',
    );
  }
  return { waypoints, skippedNames };
}
