import { createStore } from 'zustand/vanilla';
import { describeError } from './describeError';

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
      const { key, values } = describeError(error);
      showMessage(key, values);
    },
    dismissMessage: () => store.setState({ message: null }),
  };
}
