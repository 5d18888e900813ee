export function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;

  return {
    isConnected: async () => isConnected,
    addListener(listener) {
      listeners.add(listener);
      Promise.resolve().then(() => listener(isConnected));
      return () => {
        listeners.delete(listener);
      };
    },

    /** Switches airplane mode and resolves when the listeners have finished. */
    async setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      await Promise.all([...listeners].map((listener) => listener(isConnected)));
    },
    exportState: () => ({ isConnected }),
    endProcess: () => listeners.clear(),
  };
}
