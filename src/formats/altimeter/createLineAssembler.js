const MAX_LINE_LENGTH = 512;

/**
 * Returns `appendPacket(bytes)`, which returns the lines that the packet completes. A packet can
 * hold part of a line or several lines. Only the last 512 characters of a line are buffered.
 */
export function createLineAssembler() {
  const decoder = new TextDecoder();
  let partialLine = '';

  return function appendPacket(bytes) {
    const lines = (partialLine + decoder.decode(bytes)).split('\n');
    partialLine = lines.pop().slice(-MAX_LINE_LENGTH);
    return lines;
  };
}
