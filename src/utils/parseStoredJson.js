/** Returns the value of a JSON column, or `fallback` if `text` is null, damaged or fails `isValid`. */
export function parseStoredJson(text, fallback = null, isValid = () => true) {
  try {
    const value = JSON.parse(text ?? null);
    return value !== null && isValid(value) ? value : fallback;
  } catch {
    return fallback;
  }
}
