import { createStore } from 'zustand/vanilla';

/** Its store holds `bluetoothState`, which is 'unknown' until `watchState` has been called. */
export function createBluetoothAccess({ platform, messages }) {
  const { appState, bluetooth } = platform;
  const store = createStore(() => ({ bluetoothState: 'unknown' }));
  let isWatching = false;

  function refreshState() {
    return bluetooth
      .getState()
      .then((bluetoothState) => store.setState({ bluetoothState }), messages.showError);
  }

  return {
    store,

    /** The first use of Bluetooth prompts on iOS, so this waits until the user wants an altimeter. */
    watchState() {
      if (!isWatching) {
        isWatching = true;
        bluetooth.addStateListener(refreshState);
        // Android sends no event when a permission is granted in the system settings.
        appState.addListener(refreshState);
      }
      return refreshState();
    },
  };
}
