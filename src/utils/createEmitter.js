/** Returns an event source with one kind of event. `addListener` returns the function that removes it. */
export function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(event) {
      listeners.forEach((listener) => listener(event));
    },
  };
}
