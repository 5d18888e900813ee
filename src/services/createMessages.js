import { createStore } from 'zustand/vanilla';
import { isStorageFullError } from '../utils/isStorageFullError';

/** Returns the translation key that explains a failed operation. */
export function getErrorKey(error) {
  return isStorageFullError(error) ? 'app.storageFull' : 'app.operationFailed';
}

/** The snackbar's message, held as a translation key so that it follows the language. */
export function createMessages(platform) {
  const store = createStore(() => ({ message: null }));
  let messageCount = 0;

  /** `action` is an optional `{ labelKey, onPress }`. */
  function showMessage(key, values, action) {
    messageCount += 1;
    store.setState({ message: { id: messageCount, key, values, action } });
  }

  return {
    store,
    showMessage,
    showError(error) {
      platform.logger.logError(error);
      showMessage(getErrorKey(error));
    },
    dismissMessage: () => store.setState({ message: null }),
  };
}
