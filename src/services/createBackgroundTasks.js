/** Tracks the asynchronous work that no caller awaits, such as the reaction to a store change. */
export function createBackgroundTasks({ messages }) {
  const pendingTasks = new Set();

  return {
    /** A rejection of `promise` goes to handleError. */
    addTask(promise, handleError = messages.showError) {
      const task = promise.catch(handleError).finally(() => pendingTasks.delete(task));
      pendingTasks.add(task);
    },

    /** Resolves when every task has settled, including those that were added meanwhile. */
    async waitUntilIdle() {
      while (pendingTasks.size > 0) {
        await Promise.all(pendingTasks);
      }
    },
  };
}
