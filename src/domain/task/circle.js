import { RADIANS_PER_DEGREE } from '../geo/angles';
import { EARTH_RADIUS_M } from '../geo/sphere';
import {
  calculateDotProduct,
  convertToChord,
  convertToVector,
  subtractVectors,
} from './earthModel';

/**
 * Returns the boundary at radiusM from `position`. `center` is on the surface and `planeCenter` below
 * it, in the plane of the boundary. `east` and `north` are unit vectors in that plane.
 */
export function createCircle(earth, position, radiusM) {
  const latSine = Math.sin(position.lat * RADIANS_PER_DEGREE);
  const latCosine = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const lonSine = Math.sin(position.lon * RADIANS_PER_DEGREE);
  const lonCosine = Math.cos(position.lon * RADIANS_PER_DEGREE);
  const center = convertToVector(earth, position);
  const depthM = EARTH_RADIUS_M * (1 - Math.cos(radiusM / EARTH_RADIUS_M));
  return {
    center,
    radiusM,
    chordM: convertToChord(radiusM),
    planeRadiusM: EARTH_RADIUS_M * Math.sin(radiusM / EARTH_RADIUS_M),
    planeCenter: {
      x: center.x - depthM * latCosine * lonCosine,
      y: center.y - depthM * latCosine * lonSine,
      z: center.z - depthM * latSine,
    },
    east: { x: -lonSine, y: lonCosine, z: 0 },
    north: { x: -latSine * lonCosine, y: -latSine * lonSine, z: latCosine },
  };
}

/**
 * Returns the point of the boundary at angleRad, counterclockwise from east, as a vector with
 * `circle`, `angleRad` and its derivative by the angle (`dx`, `dy`, `dz`).
 */
export function createContact(circle, angleRad) {
  const { planeCenter, planeRadiusM, east, north } = circle;
  const eastM = planeRadiusM * Math.cos(angleRad);
  const northM = planeRadiusM * Math.sin(angleRad);
  return {
    x: planeCenter.x + east.x * eastM + north.x * northM,
    y: planeCenter.y + east.y * eastM + north.y * northM,
    z: planeCenter.z + north.z * northM,
    dx: north.x * eastM - east.x * northM,
    dy: north.y * eastM - east.y * northM,
    dz: north.z * eastM,
    circle,
    angleRad,
  };
}

/** Returns the meters east (`x`) and north (`y`) of the circle's center. */
export function projectToCircle({ center, east, north }, vector) {
  const offset = subtractVectors(vector, center);
  return { x: calculateDotProduct(offset, east), y: calculateDotProduct(offset, north) };
}

/** Returns the point at which the leg from `origin` to `contact` first meets the contact's circle. */
export function findFirstContact(origin, contact) {
  const { circle } = contact;
  const start = projectToCircle(circle, origin);
  const end = projectToCircle(circle, contact);
  const legX = end.x - start.x;
  const legY = end.y - start.y;
  // The fractions of the leg at its two intersections have this product, and one of them is 1.
  const fraction =
    (start.x ** 2 + start.y ** 2 - circle.planeRadiusM ** 2) / (legX ** 2 + legY ** 2);
  return fraction > 0 && fraction < 1
    ? createContact(circle, Math.atan2(start.y + fraction * legY, start.x + fraction * legX))
    : contact;
}
