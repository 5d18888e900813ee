import { createStore } from 'zustand/vanilla';

/** Its store holds `isConnected`, and notifies on every change of the link, such as to Wi-Fi. */
export function createConnectivity({ platform }) {
  const store = createStore(() => ({ isConnected: true }));
  return {
    store,
    async startService() {
      platform.network.addListener((isConnected) => store.setState({ isConnected }));
      store.setState({ isConnected: await platform.network.isConnected() });
    },
  };
}
