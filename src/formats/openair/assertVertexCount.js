import { FormatError } from '../FormatError';

// Several times the largest country. A few bytes of arcs or long edges expand to a thousand
// vertices, so the size of a file does not bound its memory.
const MAX_VERTEX_COUNT = 1_000_000;

export function assertVertexCount(vertexCount) {
  if (vertexCount > MAX_VERTEX_COUNT) {
    throw new FormatError(
      'airspace.errors.tooManyPoints',
      `vertexCount ${vertexCount} exceeds ${MAX_VERTEX_COUNT}`,
    );
  }
}
