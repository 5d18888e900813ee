import { pairs, range } from 'd3-array';
import { calculateBearing } from '../../src/domain/geo/sphere';
import { createInverseProjection } from '../../src/domain/scoring/scoringPlane';
import { TEST_START_TIME } from '../fakes/createFakeClock';
import { createFix, LAUNCH_POSITION } from './fixes';

const locateVertex = createInverseProjection(LAUNCH_POSITION);

/** Returns the position at `[east, north]` kilometers from the launch. */
export function locateKm([eastKm, northKm]) {
  return locateVertex({ x: eastKm * 1000, y: northKm * 1000 });
}

/** Returns the points of straight legs through cornersKm, spacingM apart, flown at 10 m/s. */
export function buildCourseTrack(cornersKm, spacingM = 100) {
  const positions = pairs(cornersKm).flatMap(([from, to]) => {
    const count = Math.ceil((1000 * Math.hypot(to[0] - from[0], to[1] - from[1])) / spacingM);
    return range(count).map((step) =>
      locateKm(from.map((valueKm, axis) => valueKm + ((to[axis] - valueKm) * step) / count)),
    );
  });
  return [...positions, locateKm(cornersKm.at(-1))].map((position, index) => ({
    ...position,
    t: TEST_START_TIME + index * spacingM * 100,
  }));
}

/** Like `buildCourseTrack`, with the fixes of a glider that sinks 400 m and climbs them again. */
export function buildCourseFixes(cornersKm) {
  const spacingM = 50;
  const points = buildCourseTrack(cornersKm, spacingM);
  return points.map((point, index) => {
    const lossM = 400 - Math.abs((((index * spacingM) / 8) % 800) - 400);
    const headingDeg = calculateBearing(...points.slice(Math.min(index, points.length - 2)));
    return createFix({ ...point, gpsAltM: 3100 - lossM, headingDeg });
  });
}
