import Papa from 'papaparse';
import { UNIT_SIZES } from '../../config/units';
import { sanitizeAltitude } from '../../domain/geo/sanitizeAltitude';
import { FormatError } from '../FormatError';

// A file without a header has the columns in their original order.
const COLUMNS = {
  name: { titles: ['name', 'title'], defaultIndex: 0 },
  code: { titles: ['code'], defaultIndex: 1 },
  lat: { titles: ['lat', 'latitude'], defaultIndex: 3 },
  lon: { titles: ['lon', 'longitude'], defaultIndex: 4 },
  elevation: { titles: ['elev', 'elevation'], defaultIndex: 5 },
  style: { titles: ['style'], defaultIndex: 6 },
  frequency: { titles: ['freq', 'frequency'], defaultIndex: 9 },
  description: { titles: ['desc', 'description'], defaultIndex: 10 },
};

// 2, 4 and 5 are airfields, 3 is an outlanding field, and 20 and 21 are for paragliders.
const KINDS_BY_STYLE = {
  2: 'landing',
  3: 'landing',
  4: 'landing',
  5: 'landing',
  20: 'launch',
  21: 'landing',
};

// A latitude field, whose group is the delimiter after it. Spreadsheets also write ; and tabs.
const LATITUDE_FIELD_PATTERN = /\b\d{3,4}[.,]\d+ *[NS] *"? *([,;\t|])/i;
const HEADER_FIELD_PATTERN = /\bcountry *"? *([,;\t|]) *"? *lat(?:itude)?\b/i;
const ANGLE_PATTERN = /^(\d{1,3})(\d\d(?:[.,]\d+)?) *([NSEW])$/i;
const ELEVATION_PATTERN = /^([+-]?\d+(?:[.,]\d*)?) *(m|ft?)?$/i;
export const TASK_SECTION_PATTERN = /^[ "]*-+ *related tasks/im;
const COMMENT_LINE_PATTERN = /^[ \t]*[*#].*$/gm;
const MINUTES_PER_DEGREE = 60;

export function findDelimiter(text) {
  return (LATITUDE_FIELD_PATTERN.exec(text) ?? HEADER_FIELD_PATTERN.exec(text))?.[1];
}

export function isCup(text) {
  return findDelimiter(text) !== undefined;
}

/**
 * Reads the waypoints of a SeeYou file, in the shape of `parseGpx`.
 * `skippedNames` names the rows whose position is unreadable.
 */
export function parseCup(text) {
  const rows = splitRows(text);
  const headerIndex = rows.findIndex(isHeaderRow);
  const columnIndexes = Object.entries(COLUMNS).map(([field, column]) => [
    field,
    headerIndex === -1 ? column.defaultIndex : findColumnIndex(rows[headerIndex], column),
  ]);
  const records = rows
    .slice(headerIndex + 1)
    // Files that were joined repeat the header. A row of one cell is a title or a version line.
    .filter((row) => !isHeaderRow(row) && row.filter(Boolean).length > 1)
    .map((row) =>
      Object.fromEntries(columnIndexes.map(([field, index]) => [field, row[index] ?? ''])),
    )
    .map(convertRecord);

  const waypoints = records.filter(hasPosition);
  if (waypoints.length === 0) {
    throw new FormatError('invalidCup', 'The CUP text has no row with a readable position');
  }
  const skippedNames = records
    .filter((record) => !hasPosition(record))
    .map(({ name }) => name ?? '');
  return { waypoints, skippedNames };
}

function splitRows(text) {
  const delimiter = findDelimiter(text) ?? ',';
  const waypointText = text
    .split(TASK_SECTION_PATTERN)[0]
    .replace(/\r\n?/g, '\n')
    // Some lists start the name of a landing field with * or #.
    .replace(COMMENT_LINE_PATTERN, (line) => (isUnquotedWaypointLine(line) ? line : ''))
    // Papa Parse takes a quote as data unless it is the first character of its field.
    .replace(new RegExp(`(^|[${delimiter}]) +"(?!"[^${delimiter}\\n])`, 'gm'), '$1"');
  const { data, errors } = Papa.parse(`${waypointText}\n`, { delimiter, newline: '\n' });
  if (errors.length === 0) {
    return data.map(trimCells);
  }
  // An unbalanced quote would swallow the following waypoints, so each line is then read alone.
  return waypointText
    .split('\n')
    .flatMap((line) => Papa.parse(`${closeQuote(line.trimEnd())}\n`, { delimiter }).data)
    .map(trimCells);
}

function isUnquotedWaypointLine(line) {
  return /^[*#][^\s"]/.test(line) && LATITUDE_FIELD_PATTERN.test(line);
}

function closeQuote(line) {
  const hasOddQuoteCount = line.split('"').length % 2 === 0;
  return hasOddQuoteCount && !line.endsWith('"') ? `${line}"` : line;
}

function trimCells(row) {
  return row.map((cell) => cell.trim());
}

function findColumnIndex(headerRow, { titles }) {
  return headerRow.findIndex((cell) => titles.includes(cell.toLowerCase()));
}

function isHeaderRow(row) {
  return findColumnIndex(row, COLUMNS.lat) !== -1 && findColumnIndex(row, COLUMNS.lon) !== -1;
}

function hasPosition({ lat, lon }) {
  return lat !== null && lon !== null;
}

function convertRecord({ name, code, lat, lon, elevation, style, frequency, description }) {
  return {
    lat: parseAngle(lat, 'NS', 90),
    lon: parseAngle(lon, 'EW', 180),
    name: name || code || null,
    code: code || null,
    kind: KINDS_BY_STYLE[Number(style)] ?? 'other',
    altM: parseElevation(elevation),
    description: [description, formatFrequency(frequency)].filter(Boolean).join('\n'),
    links: [],
  };
}

/** Lists write 000.000 for a field without a radio. */
function formatFrequency(text) {
  return /[1-9]/.test(text) ? text.replace(/ *(MHz)?$/i, ' MHz') : '';
}

function parseNumber(text) {
  return Number(text.replace(',', '.'));
}

/** Reads degrees and decimal minutes, as in 4630.750N. hemisphereLetters has the positive one first. */
function parseAngle(text, hemisphereLetters, maxAngleDeg) {
  const match = ANGLE_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const minutes = parseNumber(match[2]);
  const angleDeg = Number(match[1]) + minutes / MINUTES_PER_DEGREE;
  const hemisphereIndex = hemisphereLetters.indexOf(match[3].toUpperCase());
  if (hemisphereIndex === -1 || minutes > MINUTES_PER_DEGREE || angleDeg > maxAngleDeg) {
    return null;
  }
  return hemisphereIndex === 0 ? angleDeg : -angleDeg;
}

function parseElevation(text) {
  const match = ELEVATION_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, value, unit = 'm'] = match;
  return sanitizeAltitude(parseNumber(value) * (unit.toLowerCase() === 'm' ? 1 : UNIT_SIZES.ft));
}
