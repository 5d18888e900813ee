/** Returns whether bytes has `signature`, a string of one character per byte, at `offset`. */
export function hasSignature(bytes, signature, offset = 0) {
  return Array.from(signature).every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  );
}
