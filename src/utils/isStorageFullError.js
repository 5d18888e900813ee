// SQLite reports SQLITE_FULL, Android ENOSPC and iOS NSFileWriteOutOfSpaceError, each only as text.
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

export function isStorageFullError(error) {
  return STORAGE_FULL_PATTERN.test(error.message);
}
