const PRIVATE_KEY_PATTERN = /^[\da-f]{64}$/i;
const MANUFACTURER_CODE_PATTERN = /^[A-Z\d]{3}$/;

/** The signing key and the manufacturer code, which Expo writes into the bundle from the build's environment. */
export function createIgcSigning() {
  const privateKeyHex = process.env.EXPO_PUBLIC_IGC_PRIVATE_KEY?.trim() ?? '';
  const manufacturerCode =
    process.env.EXPO_PUBLIC_IGC_MANUFACTURER_CODE?.trim().toUpperCase() ?? '';
  const isValid =
    PRIVATE_KEY_PATTERN.test(privateKeyHex) && MANUFACTURER_CODE_PATTERN.test(manufacturerCode);
  return {
    /** Returns `{ privateKeyHex, manufacturerCode }`, or null if the build lacks either. */
    getCredentials: () => (isValid ? { privateKeyHex, manufacturerCode } : null),
  };
}
