// The phone's TextDecoder is written in JavaScript, and needs about 10 ms for this many bytes.
const CHUNK_BYTE_COUNT = 8192;

/** A generator for `runSteps` that returns UTF-8 bytes as text. */
export function* decodeText(bytes) {
  const decoder = new TextDecoder();
  // Joining all chunks at the end would be one long step.
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    text += decoder.decode(chunk, { stream: true });
    yield;
  }
  return text + decoder.decode();
}
