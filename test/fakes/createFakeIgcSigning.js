/** A build without a signing key, until `setCredentials` gives it one. */
export function createFakeIgcSigning() {
  let credentials = null;
  return {
    getCredentials: () => credentials,
    setCredentials(newCredentials) {
      credentials = newCredentials;
    },
  };
}
