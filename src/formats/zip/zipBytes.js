import { sum } from 'd3-array';

export const ZIP_METHODS = { store: 0, deflate: 8 };

// About 5 ms of deflating on Hermes.
const SLICE_BYTE_COUNT = 8192;

export function sliceBytes(bytes) {
  return Array.from({ length: Math.ceil(bytes.length / SLICE_BYTE_COUNT) }, (_, index) =>
    bytes.subarray(index * SLICE_BYTE_COUNT, (index + 1) * SLICE_BYTE_COUNT),
  );
}

export function joinBytes(chunks) {
  const bytes = new Uint8Array(sum(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
