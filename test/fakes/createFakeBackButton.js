export function createFakeBackButton() {
  let handlers = [];
  return {
    addListener(handler) {
      handlers.push(handler);
      return () => {
        handlers = handlers.filter((entry) => entry !== handler);
      };
    },

    /** Calls the newest handler, as Android does. */
    pressButton: () => handlers[handlers.length - 1]?.(),
  };
}
