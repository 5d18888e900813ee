import { UNIT_SIZES } from '../../config/units';
import { sanitizeAltitude } from '../../domain/geo/sanitizeAltitude';
import { runSteps } from '../../utils/runSteps';
import { FormatError } from '../FormatError';
import { parseGroupedNumber } from '../parseGroupedNumber';
import { assertBookmarkCount } from '../sizeLimits';
import { findChunkEnd, findDelimiter, splitRows, TASK_SECTION_PATTERN } from './splitRows';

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
  pictures: { titles: ['pics'], defaultIndex: -1 },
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

const ANGLE_PATTERN = /^(\d{1,3})(\d\d(?:[.,]\d+)?) *([NSEW])$/i;
const POSITION_TEXT_PATTERN = /\d{3}[.,]\d+ *[NSEW]\b/i;
const MAX_QUOTED_NAME_LENGTH = 40;
const ELEVATION_PATTERN = /^(.*?) *(m|ft?)?$/i;
// What an unquoted comma leaves of 1,460m or 590,5m in the cell after the elevation.
const ELEVATION_REST_PATTERN = /^\d+(?:\.\d+)? *(?:m|ft)$/i;
const MINUTES_PER_DEGREE = 60;

export function isCup(text) {
  return findDelimiter(text) !== undefined;
}

/**
 * Reads the waypoints of a SeeYou file, in the shape of `parseGpx`. `skippedNames` names the rows whose
 * position is unreadable.
 */
export function parseCup(text) {
  const { waypoints, skippedNames } = runSteps(parseCupInSteps(text));
  return { waypoints, skippedNames };
}

/** A generator whose result also has the `taskSection` that `parseCupTasks` reads. */
export function* parseCupInSteps(text) {
  const delimiter = findDelimiter(text) ?? ',';
  const document = { waypoints: [], skippedRows: [], columnIndexes: findColumnIndexes(null) };
  let taskText = '';
  let startIndex = 0;
  while (startIndex < text.length && taskText === '') {
    const chunk = text.slice(startIndex, findChunkEnd(text, startIndex));
    const [waypointText] = chunk.split(TASK_SECTION_PATTERN);
    splitRows(waypointText, delimiter).forEach((row) => addRow(document, row));
    assertBookmarkCount(document.waypoints.length + document.skippedRows.length);
    taskText = waypointText === chunk ? '' : text.slice(startIndex + waypointText.length);
    startIndex += chunk.length;
    yield startIndex / text.length;
  }
  const { waypoints, skippedRows } = document;
  const skippedNames = skippedRows.map(({ name }) => name.slice(0, MAX_QUOTED_NAME_LENGTH));
  if (waypoints.length === 0) {
    throw new FormatError('invalidCup', 'The CUP text has no row with a readable position');
  }
  return { waypoints, skippedNames, taskSection: { text: taskText, delimiter } };
}

function addRow(document, row) {
  // Files that were joined have several headers.
  if (isHeaderRow(row)) {
    document.columnIndexes = findColumnIndexes(row);
    // Rows without a position above the first waypoint are titles.
    if (document.waypoints.length === 0) {
      document.skippedRows = document.skippedRows.filter(({ hasPositionText }) => hasPositionText);
    }
    return;
  }
  const waypoint = convertRow(row, document.columnIndexes);
  if (waypoint.lat !== null && waypoint.lon !== null) {
    document.waypoints.push(waypoint);
    return;
  }
  // A row of one cell is a title or a version line, unless it is a waypoint with another delimiter.
  const hasPositionText = row.some((cell) => POSITION_TEXT_PATTERN.test(cell));
  if (hasPositionText || row.filter(Boolean).length > 1) {
    document.skippedRows.push({ name: waypoint.name ?? '', hasPositionText });
  }
}

function findColumnIndexes(headerRow) {
  return Object.fromEntries(
    Object.entries(COLUMNS).map(([field, column]) => [
      field,
      headerRow === null ? column.defaultIndex : findColumnIndex(headerRow, column),
    ]),
  );
}

function findColumnIndex(headerRow, { titles }) {
  return headerRow.findIndex((cell) => titles.includes(cell.toLowerCase()));
}

function isHeaderRow(row) {
  return findColumnIndex(row, COLUMNS.lat) !== -1 && findColumnIndex(row, COLUMNS.lon) !== -1;
}

/** Returns the cells with an elevation joined again that its own comma has split. */
function joinElevation(row, index) {
  const isSplit = /^-?\d+$/.test(row[index]) && ELEVATION_REST_PATTERN.test(row[index + 1]);
  return isSplit
    ? [...row.slice(0, index), `${row[index]},${row[index + 1]}`, ...row.slice(index + 2)]
    : row;
}

function convertRow(row, columnIndexes) {
  const isStyleNext = columnIndexes.style === columnIndexes.elevation + 1;
  const cells = isStyleNext ? joinElevation(row, columnIndexes.elevation) : row;
  const getCell = (field) => cells[columnIndexes[field]] ?? '';
  const elevation = getCell('elevation');
  const waypoint = {
    lat: parseAngle(getCell('lat'), 'NS', 90),
    lon: parseAngle(getCell('lon'), 'EW', 180),
    name: getCell('name') || getCell('code') || null,
    code: getCell('code') || null,
    kind: KINDS_BY_STYLE[Number(getCell('style'))] ?? 'other',
    altM: parseElevation(elevation),
    description: [getCell('description'), formatFrequency(getCell('frequency'))]
      .filter(Boolean)
      .join('\n'),
    links: getCell('pictures')
      .split(';')
      .map((name) => name.trim())
      .filter(Boolean),
  };
  const isUnclear = waypoint.altM === null && /\d/.test(elevation);
  return isUnclear ? { ...waypoint, unclearElevation: elevation } : waypoint;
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
  const [, numberText = '', unit = 'm'] = ELEVATION_PATTERN.exec(text) ?? [];
  const value = parseGroupedNumber(numberText);
  const unitSize = unit.toLowerCase() === 'm' ? 1 : UNIT_SIZES.ft;
  return value === null ? null : sanitizeAltitude(value * unitSize);
}
