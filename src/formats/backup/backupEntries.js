import { POINT_FIELDS } from '../../domain/track/storedPoint';
import { decodeText } from '../decodeText';

// The entries of a backup; see "Backup" in docs/file-formats.md. No name has the extension of an
// import format, so that nothing of a backup with a damaged start is imported as a single file.

export const FORMAT_VERSION = 1;
export const BACKUP_BASE_NAME = 'Ridgewing backup';
export const MANIFEST_NAME = 'ridgewing-backup.json';
export const ITEMS_NAME = 'items.json';
export const CONTENTS_NAME = 'contents.json';
export const PHOTO_PREFIX = 'photos/';
export const TABLE_PREFIX = 'tables/';

/** A photo's name becomes part of a path. */
export function isPhotoName(name) {
  return typeof name === 'string' && /^[\w-]{1,100}\.[a-z]{3,4}$/.test(name);
}

export function encodeJson(value) {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function* decodeJson(bytes) {
  return JSON.parse(yield* decodeText(bytes));
}

// A seal covers every bit of a point, and as text these numbers would be twice as long.
function* encodePoints(points) {
  const values = new Float64Array(points.length * POINT_FIELDS.length);
  for (const [pointIndex, point] of points.entries()) {
    POINT_FIELDS.forEach((field, fieldIndex) => {
      values[pointIndex * POINT_FIELDS.length + fieldIndex] = point[field] ?? NaN;
    });
    yield;
  }
  return new Uint8Array(values.buffer);
}

function* decodePoints(bytes, flightId) {
  const values = new Float64Array(bytes.slice().buffer);
  const points = [];
  for (let offset = 0; offset < values.length; offset += POINT_FIELDS.length) {
    const point = { flightId };
    POINT_FIELDS.forEach((field, fieldIndex) => {
      const value = values[offset + fieldIndex];
      point[field] = Number.isNaN(value) ? null : value;
    });
    points.push(point);
    yield;
  }
  return points;
}

/** A generator that returns `{ name, bytes, isCompressed }` for a page of `visitStoredRows`. */
export function* encodeRows(table, rows, entryNumber) {
  const buildName = (...segments) =>
    TABLE_PREFIX + [table, ...segments].map(encodeURIComponent).join('/');
  const [{ flightId, fileName, bytes }] = rows;
  if (table === 'trackPoints') {
    const name = buildName(flightId, `${entryNumber}.bin`);
    return { name, bytes: yield* encodePoints(rows), isCompressed: false };
  }
  if (table === 'flightFiles') {
    return { name: buildName(flightId, `${fileName}.bin`), bytes, isCompressed: true };
  }
  return { name: buildName(`${entryNumber}.json`), bytes: encodeJson(rows), isCompressed: true };
}

/** A generator that returns `{ table, rows }` for an entry of `encodeRows`. */
export function* decodeRows(name, bytes) {
  const [, table, flightId, fileName] = name.split('/').map(decodeURIComponent);
  if (table === 'trackPoints') {
    return { table, rows: yield* decodePoints(bytes, flightId) };
  }
  if (table === 'flightFiles') {
    return { table, rows: [{ flightId, fileName: fileName.replace(/\.bin$/, ''), bytes }] };
  }
  return { table, rows: yield* decodeJson(bytes) };
}
