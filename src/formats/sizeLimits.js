import { ARCHIVE_EXTENSIONS, TEXT_EXTENSIONS } from '../config/fileTypes';
import {
  BYTES_PER_MEGABYTE,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_IGC_FILE_BYTES,
  MAX_ROUTE_POINT_COUNT,
  MAX_SET_BOOKMARK_COUNT,
  MAX_TEXT_FILE_BYTES,
} from '../config/limits';
import { FormatError } from './FormatError';

// Imports and exports share these checks, so the app never writes a file that it would refuse.

function assertSize(code, byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new FormatError(code, `byteCount ${byteCount} exceeds the limit ${maxByteCount}`, {
      limitMb: maxByteCount / BYTES_PER_MEGABYTE,
    });
  }
}

export function assertTextSize(byteCount) {
  assertSize('textTooLarge', byteCount, MAX_TEXT_FILE_BYTES);
}

export function assertIgcSize(byteCount) {
  assertSize('igcTooLarge', byteCount, MAX_IGC_FILE_BYTES);
}

export function assertArchiveSize(byteCount) {
  assertSize('archiveTooLarge', byteCount, MAX_ARCHIVE_BYTES);
}

/** Applies the limit that `extension` implies. A map package is limited by its tile count instead. */
export function assertFileSize(extension, byteCount) {
  if (extension === 'igc') {
    assertIgcSize(byteCount);
  } else if (TEXT_EXTENSIONS.includes(extension)) {
    assertTextSize(byteCount);
  } else if (ARCHIVE_EXTENSIONS.includes(extension)) {
    assertArchiveSize(byteCount);
  }
}

function assertCount(code, count, limit) {
  if (count > limit) {
    throw new FormatError(code, `count ${count} exceeds the limit ${limit}`, { limit });
  }
}

export function assertArchiveEntryCount(entryCount) {
  assertCount('tooManyEntries', entryCount, MAX_ARCHIVE_ENTRY_COUNT);
}

export function assertBookmarkCount(bookmarkCount) {
  assertCount('tooManyBookmarks', bookmarkCount, MAX_SET_BOOKMARK_COUNT);
}

export function assertRoutePointCount(pointCount) {
  assertCount('tooManyRoutePoints', pointCount, MAX_ROUTE_POINT_COUNT);
}
