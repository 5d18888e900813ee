import { FormatError } from '../../formats/FormatError';
import { isStorageFullError } from '../../utils/isStorageFullError';

/** Returns the cause of a failed import or export as a translation: `{ key, values }`. */
export function describeFileError(error) {
  if (error instanceof FormatError) {
    const key = error.code.includes('.') ? error.code : `files.errors.${error.code}`;
    return { key, values: error.values };
  }
  if (isStorageFullError(error)) {
    return { key: 'app.storageFull', values: {} };
  }
  return { key: 'files.errors.unexpected', values: { message: error.message } };
}
