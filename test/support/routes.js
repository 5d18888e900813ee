import { unprojectFromPlane } from '../../src/domain/geo/localPlane';
import { LAUNCH_POSITION } from './fixes';

/** Returns the route point northM and eastM from the launch position. */
export function createPointAt(northM, eastM = 0, overrides = {}) {
  const position = unprojectFromPlane(LAUNCH_POSITION, { x: eastM, y: northM });
  return { name: '', ...position, altM: null, ...overrides };
}

/** Returns a wavy route that runs 40 km east from the launch position. */
export function createLongRoute(pointCount) {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / (pointCount - 1);
    return createPointAt(9000 * Math.sin(fraction * 6 * Math.PI), 40_000 * fraction);
  });
  return { name: 'Long route', points };
}
