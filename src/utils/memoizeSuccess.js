/** Returns a function that runs the async `task` once, or again if its last run failed. */
export function memoizeSuccess(task) {
  let promise = null;
  return () => {
    promise ??= task().catch((error) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
