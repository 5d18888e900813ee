import { BOOKMARK_KINDS } from '../config/bookmarkKinds';
import { TRANSPORT_TYPES } from '../config/transportTypes';
import { isPhotoName } from '../formats/backup/backupEntries';
import { parseStoredJson } from '../utils/parseStoredJson';

const isText = (value) => typeof value === 'string';
const isJson = (isValid) => (value) => parseStoredJson(value, null, isValid) !== null;
const isWithin = (limit) => (value) => Number.isFinite(value) && Math.abs(value) <= limit;

const CHECKS_BY_TYPE = {
  TEXT: isText,
  // A time can have a fraction.
  INTEGER: isWithin(1e15),
  REAL: Number.isFinite,
  BLOB: ArrayBuffer.isView,
};

const CHECKS_BY_COLUMN = {
  lat: isWithin(90),
  lon: isWithin(180),
  transport: (value) => Object.keys(TRANSPORT_TYPES).includes(value),
  kind: (value) => BOOKMARK_KINDS.includes(value),
  photoNamesJson: isJson((names) => names.every(isPhotoName)),
  // The airspace library tells the user of each polygon that it cannot read.
  polygonJson: isText,
};

// For columns without a default in the schema, whose damage must not invalidate the row.
const FALLBACK_VALUES = {
  name: '',
  description: '',
  transport: 'paraglider',
  photoNamesJson: '[]',
};

/** Returns undefined for a column that needs a value. */
function getFallbackValue({ name, notnull, pk, dflt_value: defaultSql }) {
  if (defaultSql !== null) {
    return defaultSql.startsWith("'") ? defaultSql.slice(1, -1) : Number(defaultSql);
  }
  return notnull || pk ? FALLBACK_VALUES[name] : null;
}

/**
 * Resolves with `{ columnNames, cleanRow(row) }` for rows of `table` from a backup or a damaged database.
 * cleanRow replaces a missing or invalid value by its default, and returns null if that has none.
 */
export async function loadRowCleaner(connection, table) {
  const columns = (await connection.selectRows(`PRAGMA table_info(${table})`, [])).map(
    (column) => ({
      name: column.name,
      fallbackValue: getFallbackValue(column),
      isValid:
        CHECKS_BY_COLUMN[column.name] ??
        (column.name.endsWith('Json') ? isJson() : CHECKS_BY_TYPE[column.type]),
    }),
  );

  function cleanRow(row) {
    const cleanedRow = {};
    for (const { name, fallbackValue, isValid } of columns) {
      cleanedRow[name] = isValid(row[name]) ? row[name] : fallbackValue;
      if (cleanedRow[name] === undefined) {
        return null;
      }
    }
    return cleanedRow;
  }

  return { columnNames: columns.map(({ name }) => name), cleanRow };
}
