export function createFakeLogger() {
  const errors = [];
  return {
    logError(error) {
      errors.push(error);
    },

    getErrors: () => errors,
  };
}
