import { RADIANS_PER_DEGREE } from '../geo/angles';
import { EARTH_RADIUS_M } from '../geo/sphere';
import {
  calculateChord,
  calculateDotProduct,
  convertToChord,
  convertToVector,
  subtractVectors,
} from './earthModel';

const MIN_CENTER_OFFSET_M = 1;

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

/**
 * Returns the angles of `circle` at which a leg to `neighbor` is shortest: the two intersections of
 * their boundaries, or else the nearest point. Returns none if the circles are concentric or their
 * boundaries are more than maxGapM apart.
 */
export function listNearestAngles(circle, neighbor, maxGapM) {
  const centerDistanceM = calculateChord(circle.planeCenter, neighbor.center);
  const gapM = Math.abs(centerDistanceM - circle.radiusM) - neighbor.radiusM;
  if (gapM > maxGapM || neighbor.radiusM - circle.radiusM - centerDistanceM > maxGapM) {
    return [];
  }
  const { x, y } = projectToCircle(circle, neighbor.center);
  const offsetM = Math.sqrt(x * x + y * y);
  if (offsetM < MIN_CENTER_OFFSET_M) {
    return [];
  }
  const angleRad = Math.atan2(y, x);
  // The law of cosines in the triangle of both centers and an intersection.
  const cosine =
    (centerDistanceM ** 2 + circle.planeRadiusM ** 2 - neighbor.chordM ** 2) /
    (2 * circle.planeRadiusM * offsetM);
  return Math.abs(cosine) < 1
    ? [angleRad - Math.acos(cosine), angleRad + Math.acos(cosine)]
    : [angleRad];
}

/** Returns a contact at the same position that `refinePath` cannot move. */
export function createFixedContact(contact) {
  return createContact({ ...contact.circle, planeCenter: contact, planeRadiusM: 0 }, 0);
}
