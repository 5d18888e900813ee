import NetInfo from '@react-native-community/netinfo';

// An unknown state counts as connected: a request then shows whether it is.
function isStateConnected(state) {
  return state.isConnected !== false;
}

/** Reports the phone's link, which can be up without carrying any data. */
export function createNetwork() {
  let isConfigured = false;

  // `configure` subscribes to the system and drops all listeners, so it runs once, on first use.
  function configureOnce() {
    if (!isConfigured) {
      // The reachability probe would contact a host that is not a tile host.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      isConfigured = true;
    }
  }

  return {
    async isConnected() {
      configureOnce();
      // `fetch` would answer from a cache.
      return isStateConnected(await NetInfo.refresh());
    },

    /** Calls `listener(isConnected)` with the current state and after each change of the link. */
    addListener(listener) {
      configureOnce();
      return NetInfo.addEventListener((state) => listener(isStateConnected(state)));
    },
  };
}
