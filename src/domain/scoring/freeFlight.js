import { descending, range, sort } from 'd3-array';
import { calculateUpperBounds, findLongestCourse } from './longestPaths';
import { SEARCH_TOLERANCE } from './scoringRules';
import { splitIntoSegments } from './trackSegments';

const INITIAL_SEGMENT_COUNT = 64;

// Bounds the time for a track such as hours of GPS noise, on which countless courses tie.
const MAX_END_COUNT = 1500;

function createCourse({ distanceM, vertices }) {
  return { type: 'free', distanceM, scoreM: distanceM, vertices };
}

/** Returns the best free flight over a few evenly spaced vertices. */
export function* estimateFreeFlight(vertices) {
  const spacing = Math.ceil(vertices.length / INITIAL_SEGMENT_COUNT);
  const sparseVertices = range(0, vertices.length, spacing).map((index) => vertices[index]);
  return createCourse(yield* findLongestCourse(sparseVertices));
}

/**
 * Returns the best free flight, or knownCourse if that scores at least as much.
 *
 * The length of a course is convex in each of its points, so on a straight segment the best point
 * is an end. The ends of the segments therefore give a course, and each segment's deviation from
 * straight gives an upper bound. Segments whose bound cannot beat the best course are dropped, and
 * the others are halved, until none is left.
 */
export function* searchFreeFlight(vertices, knownCourse) {
  const wholeTrack = { firstIndex: 0, lastIndex: vertices.length - 1 };
  let segments = splitIntoSegments(vertices, wholeTrack, INITIAL_SEGMENT_COUNT);
  let best = knownCourse;
  while (segments.length > 0) {
    const slacksByIndex = collectEndSlacks(segments);
    const ends = Array.from(slacksByIndex.keys(), (index) => vertices[index]);
    const course = createCourse(yield* findLongestCourse(ends));
    best = course.scoreM > best.scoreM ? course : best;

    const boundsM = yield* calculateUpperBounds(ends, [...slacksByIndex.values()]);
    const cutoffBoundM = sort(boundsM, descending)[MAX_END_COUNT] ?? 0;
    const minBoundM = Math.max(best.scoreM * SEARCH_TOLERANCE, cutoffBoundM);
    const indexes = new Set(
      ends.filter((_end, endIndex) => boundsM[endIndex] > minBoundM).map((end) => end.index),
    );
    segments = segments
      .filter(({ firstIndex, lastIndex }) => indexes.has(firstIndex) || indexes.has(lastIndex))
      .flatMap((segment) => splitIntoSegments(vertices, segment, 2));
  }
  return best;
}

/** Maps the index of each segment end to the larger deviation of the segments that meet there. */
function collectEndSlacks(segments) {
  const slacksM = new Map();
  for (const { firstIndex, lastIndex, deviationM } of segments) {
    slacksM.set(firstIndex, Math.max(deviationM, slacksM.get(firstIndex) ?? 0));
    slacksM.set(lastIndex, deviationM);
  }
  return slacksM;
}
