import { resolveLimits } from '../../domain/airspace/altitudeLimits';
import { FormatError } from '../FormatError';
import { buildPolygons, createGeometry, GEOMETRY_READERS } from './geometryRecords';

// U+001A ends files that were written under DOS.
const COMMENT_MARKERS = '*#;\u001A';
const KEYWORD_PATTERN = /^[A-Za-z]*/;
const INLINE_COMMENT_PATTERN = /[*;]/;
const NAME_COMMENT_PATTERN = /\s\*(?!\S*\*)/;

// AR is XCSoar's older spelling of AF.
const HEADER_FIELDS = {
  AN: 'name',
  AY: 'type',
  AL: 'floor',
  AH: 'ceiling',
  AF: 'frequency',
  AR: 'frequency',
  AG: 'station',
  AA: 'activation',
};
const REQUIRED_KEYWORDS = ['AN', 'AL', 'AH'];

// Terrain outlines use the geometry records, but are not airspace.
const TERRAIN_KEYWORDS = ['TO', 'TC'];

// Pen, brush, identifier and transponder code.
const IGNORED_KEYWORDS = ['SP', 'SB', 'AI', 'AX'];

function removeComment(text, commentPattern = INLINE_COMMENT_PATTERN) {
  const commentIndex = text.includes('*') || text.includes(';') ? text.search(commentPattern) : -1;
  return (commentIndex === -1 ? text : text.slice(0, commentIndex)).trim();
}

function createHeader(cls, lineNumber) {
  return {
    cls,
    type: null,
    name: '',
    floor: '',
    ceiling: '',
    frequency: null,
    station: null,
    activation: null,
    lineNumber,
  };
}

export function splitLines(text) {
  // On Hermes, splitting by a string is many times faster than by a pattern.
  const hasBareCarriageReturn = text.includes('\r') && /\r(?![\r\n])/.test(text);
  return text.split(hasBareCarriageReturn ? /\r\n?|\n/ : '\n');
}

/** Reads a file line by line, so that a caller can yield in between; see `parseOpenAir`. */
export function createOpenAirReader() {
  const airspaces = [];
  const omittedAirspaces = [];
  const skippedLineNumbers = [];
  let lineNumber = 0;
  let header = null;
  let geometry = createGeometry();
  let isTerrain = false;
  let hasMissingRecord = false;

  function finishBlock() {
    if (header === null) {
      return;
    }
    const polygons = buildPolygons(geometry);
    const isIncomplete = hasMissingRecord || header.name === '' || resolveLimits(header).isAssumed;
    polygons.forEach((polygon) => airspaces.push({ ...header, polygon, isIncomplete }));
    // A block with only a class sets that class's pen and brush.
    if (polygons.length === 0 && (header.name !== '' || header.floor !== '')) {
      omittedAirspaces.push(header);
    }
  }

  function startBlock(nextHeader) {
    finishBlock();
    header = nextHeader;
    geometry = createGeometry(geometry);
    isTerrain = nextHeader === null;
    hasMissingRecord = false;
  }

  /** Either of two limits may be the right one. Joined, they are unreadable, which is the safe reading. */
  function rejectSecondValue(field, value) {
    if (field !== 'name') {
      header[field] += ` | ${value}`;
    }
    hasMissingRecord = true;
    return false;
  }

  function readHeaderRecord(keyword, line) {
    const field = HEADER_FIELDS[keyword];
    const commentPattern = keyword === 'AN' ? NAME_COMMENT_PATTERN : INLINE_COMMENT_PATTERN;
    const value = removeComment(
      line
        .slice(keyword.length)
        .replace(/[\s\0]+/g, ' ')
        .trim(),
      commentPattern,
    );
    if (REQUIRED_KEYWORDS.includes(keyword) && header[field] !== '') {
      // After a shape, this is the next airspace without its AC record. In lowercase it may be prose.
      if (!line.startsWith(keyword) || buildPolygons(geometry).length === 0) {
        return value === header[field] || rejectSecondValue(field, value);
      }
      startBlock(createHeader(header.cls, lineNumber));
      hasMissingRecord = true;
    }
    if (keyword === 'AA' && header.activation) {
      header.activation += `, ${value}`;
    }
    header[field] ||= keyword === 'AY' ? value.toUpperCase() : value;
    return true;
  }

  /** Returns whether the record was readable. */
  function readRecord(keyword, line) {
    const value = removeComment(line.slice(keyword.length));
    if (GEOMETRY_READERS[keyword]) {
      const isExpected = header !== null || isTerrain || keyword === 'V';
      return isExpected && GEOMETRY_READERS[keyword](geometry, value);
    }
    if (HEADER_FIELDS[keyword]) {
      return header !== null && readHeaderRecord(keyword, line);
    }
    if (
      keyword === 'AC' ||
      TERRAIN_KEYWORDS.some((name) => keyword === name && line.startsWith(name))
    ) {
      startBlock(keyword === 'AC' ? createHeader(value.toUpperCase(), lineNumber) : null);
      return true;
    }
    const isLabelPosition = keyword === 'AT' && /\d/.test(value);
    return isLabelPosition || IGNORED_KEYWORDS.includes(keyword);
  }

  return {
    readLine(rawLine) {
      lineNumber += 1;
      const line = rawLine.trim();
      if (line === '' || COMMENT_MARKERS.includes(line[0])) {
        return;
      }
      // Nine lines in ten are polygon points.
      const keyword = line.startsWith('DP ') ? 'DP' : KEYWORD_PATTERN.exec(line)[0].toUpperCase();
      if (!readRecord(keyword, line)) {
        skippedLineNumbers.push(lineNumber);
        // Prose between points, such as "along the border", also describes the outline.
        const isUnknownHeaderRecord = /^A[A-Z]\b/.test(line);
        hasMissingRecord ||= !isUnknownHeaderRecord;
      }
    },

    finishReading() {
      finishBlock();
      if (airspaces.length === 0 && omittedAirspaces.length === 0) {
        throw new FormatError('airspace.errors.noAirspace', `No airspace in ${lineNumber} lines`);
      }
      return {
        airspaces,
        omittedAirspaces,
        skippedLineNumbers,
        skippedLineCount: skippedLineNumbers.length,
      };
    },
  };
}
