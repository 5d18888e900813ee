import { createStore } from 'zustand/vanilla';

/**
 * Its store holds `isConnected`. It notifies whenever a failed request is worth repeating: after any
 * change of the link, and on each return to the foreground.
 */
export function createConnectivity({ platform }) {
  const { appState, network } = platform;
  const store = createStore(() => ({ isConnected: true }));

  async function refreshState() {
    store.setState({ isConnected: await network.isConnected() });
  }

  return {
    store,
    async startService() {
      network.addListener((isConnected) => store.setState({ isConnected }));
      // iOS reports no change that happens in the background.
      appState.addListener((isActive) => isActive && refreshState());
      await refreshState();
    },
  };
}
