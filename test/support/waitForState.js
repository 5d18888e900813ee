/** Resolves when the state of `store` satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfSatisfied);
    function resolveIfSatisfied() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfSatisfied();
  });
}
