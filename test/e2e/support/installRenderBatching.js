/**
 * Runs in the page before the app. React renders a store change in a `queueMicrotask` callback, so
 * deferring those callbacks during `window.batchRenders(task)` turns thousands of renders into one.
 */
export function installRenderBatching() {
  const queueNativeMicrotask = window.queueMicrotask.bind(window);
  let deferredCallbacks = null;

  window.queueMicrotask = (callback) => {
    if (deferredCallbacks) {
      deferredCallbacks.push(callback);
    } else {
      queueNativeMicrotask(callback);
    }
  };

  window.batchRenders = async (task) => {
    deferredCallbacks = [];
    try {
      await task();
    } finally {
      deferredCallbacks.forEach((callback) => queueNativeMicrotask(callback));
      deferredCallbacks = null;
    }
  };
}
