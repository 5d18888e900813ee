import { searchTriangle } from '../scoring/triangle';

/** Runs `searchTriangle`, which needs each vertex to hold its index in the list, on any vertices. */
export function* findTriangleCourse(vertices, knownCourse, firstFinishIndex) {
  const indexedVertices = vertices.map(({ x, y }, index) => ({ x, y, index }));
  const course = yield* searchTriangle(indexedVertices, knownCourse, firstFinishIndex);
  return course === knownCourse
    ? course
    : { ...course, vertices: course.vertices.map(({ index }) => vertices[index]) };
}
