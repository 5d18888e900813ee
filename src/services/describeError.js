import { FormatError } from '../formats/FormatError';
import { isStorageFullError } from '../utils/isStorageFullError';

/** Returns the user's text for any error, as a translation: `{ key, values }`. */
export function describeError(error) {
  if (error instanceof FormatError) {
    const key = error.code.includes('.') ? error.code : `files.errors.${error.code}`;
    return { key, values: error.values };
  }
  if (isStorageFullError(error)) {
    return { key: 'app.storageFull', values: {} };
  }
  return { key: 'app.operationFailed', values: { message: error.message } };
}
