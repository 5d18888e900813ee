import * as v from 'valibot';
import { BYTES_PER_MEGABYTE } from '../../config/limits';
import { FormatError } from '../FormatError';
import { openZipFile } from '../zip/openZipFile';
import {
  CONTENTS_NAME,
  decodeJson,
  decodeRows,
  FORMAT_VERSION,
  isPhotoName,
  ITEMS_NAME,
  MANIFEST_NAME,
  PHOTO_PREFIX,
  TABLE_PREFIX,
} from './backupEntries';

// An entry is held in memory. A photo of a bookmark set can be nearly as large as its archive.
const MAX_ENTRY_SIZE = 150 * BYTES_PER_MEGABYTE;

const VERSIONS_SCHEMA = v.looseObject({ formatVersion: v.number(), schemaVersion: v.number() });
const MANIFEST_SCHEMA = v.object({ createdAt: v.pipe(v.number(), v.safeInteger()) });
const CONTENTS_SCHEMA = v.object({
  entryNames: v.array(v.string()),
  counts: v.record(v.string(), v.number()),
});
const ITEMS_SCHEMA = v.record(v.string(), v.looseObject({ version: v.number() }));
const ROWS_SCHEMA = v.pipe(
  v.unknown(),
  v.check((rows) => Array.isArray(rows) && rows.every((row) => row instanceof Object)),
);

/** Throws if `version`, of the archive or of a part of it, is one that this release does not know. */
export function assertKnownVersion(name, version, maxVersion) {
  if (version > maxVersion) {
    throw new FormatError('backup.errors.newer', `${name} ${version} exceeds ${maxVersion}`);
  }
}

/** Reports each way in which bytes can fail to be a backup as the same error. */
function convertError(error) {
  const isDamage =
    error.code === 'invalidArchive' ||
    [SyntaxError, RangeError, URIError, v.ValiError].some((type) => error instanceof type);
  throw isDamage ? new FormatError('backup.errors.damaged', error.message) : error;
}

async function readBackup({ maxSchemaVersion, ...source }) {
  const { entryNames, readEntry } = await openZipFile({ ...source, maxEntrySize: MAX_ENTRY_SIZE });
  const readJson = async (name, schema) =>
    v.parse(schema, await source.runSteps(decodeJson(await readEntry(name))));

  const manifest = await readJson(MANIFEST_NAME, VERSIONS_SCHEMA);
  assertKnownVersion('formatVersion', manifest.formatVersion, FORMAT_VERSION);
  assertKnownVersion('schemaVersion', manifest.schemaVersion, maxSchemaVersion);

  // No checksum covers the names in a zip's directory.
  const contents = await readJson(CONTENTS_NAME, CONTENTS_SCHEMA);
  if ([...contents.entryNames, CONTENTS_NAME].join() !== entryNames.join()) {
    throw new FormatError('invalidArchive', `The entries differ from ${CONTENTS_NAME}`);
  }

  async function readRows(entryName) {
    const page = await source.runSteps(decodeRows(entryName, await readEntry(entryName)));
    v.assert(ROWS_SCHEMA, page.rows);
    return page;
  }

  return {
    createdAt: v.parse(MANIFEST_SCHEMA, manifest).createdAt,
    counts: contents.counts,
    items: await readJson(ITEMS_NAME, ITEMS_SCHEMA),
    photoNames: entryNames
      .filter((name) => name.startsWith(PHOTO_PREFIX))
      .map((name) => name.slice(PHOTO_PREFIX.length))
      .filter(isPhotoName),
    rowEntryNames: entryNames.filter((name) => name.startsWith(TABLE_PREFIX)),
    readPhoto: (photoName) => readEntry(PHOTO_PREFIX + photoName).catch(convertError),
    readRows: (entryName) => readRows(entryName).catch(convertError),
  };
}

/**
 * Opens a backup with the options of `openZipFile`, and refuses one above maxSchemaVersion. Resolves with
 * `{ createdAt, counts, items, photoNames, rowEntryNames, readPhoto(name), readRows(entryName) }`.
 */
export function openBackup(options) {
  return readBackup(options).catch(convertError);
}
