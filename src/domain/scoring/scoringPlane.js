import { RADIANS_PER_DEGREE } from '../geo/angles';
import { calculateDestination, EARTH_RADIUS_M } from '../geo/sphere';

// Contests measure on WGS84, from which the sphere differs by up to 0.56%.
const SEMI_MAJOR_AXIS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;

/**
 * Returns a function that converts a position to `{ x, y }` in meters, in an azimuthal equidistant
 * projection around origin. Distances are within 0.04% up to 300 km from origin.
 */
export function createProjection(origin) {
  const originMeridian = locateOnMeridian(origin.lat);
  return ({ lat, lon }) => {
    const { axisDistanceM, equatorDistanceM } = locateOnMeridian(lat);
    const lonRad = (lon - origin.lon) * RADIANS_PER_DEGREE;
    const outwardM = axisDistanceM * Math.cos(lonRad) - originMeridian.axisDistanceM;
    const polewardM = equatorDistanceM - originMeridian.equatorDistanceM;
    const eastM = axisDistanceM * Math.sin(lonRad);
    const northM = originMeridian.cosine * polewardM - originMeridian.sine * outwardM;
    const upM = originMeridian.sine * polewardM + originMeridian.cosine * outwardM;
    const tangentM = Math.sqrt(eastM * eastM + northM * northM);
    const arcM = EARTH_RADIUS_M * Math.atan2(tangentM, EARTH_RADIUS_M + upM);
    const scale = tangentM === 0 ? 1 : arcM / tangentM;
    return { x: eastM * scale, y: northM * scale };
  };
}

/** Returns the inverse of `createProjection(origin)`, exact to a few meters in 100 km. */
export function createInverseProjection(origin) {
  const projectPosition = createProjection(origin);
  const locateOnSphere = (x, y) =>
    calculateDestination(origin, Math.atan2(x, y) / RADIANS_PER_DEGREE, Math.hypot(x, y));
  return ({ x, y }) => {
    const estimate = projectPosition(locateOnSphere(x, y));
    return locateOnSphere(2 * x - estimate.x, 2 * y - estimate.y);
  };
}

/** Returns the point at `fraction` of the way from `from` to `to`. */
export function interpolateVertex(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Math.hypot is several times slower, and the searches spend most of their time here. */
export function measureDistance(from, to) {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Orders distances without the cost of a square root. */
export function measureSquaredDistance(from, to) {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return deltaX * deltaX + deltaY * deltaY;
}

function locateOnMeridian(lat) {
  const sine = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
  const normalRadiusM = SEMI_MAJOR_AXIS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sine * sine);
  return {
    sine,
    cosine,
    axisDistanceM: normalRadiusM * cosine,
    equatorDistanceM: normalRadiusM * (1 - ECCENTRICITY_SQUARED) * sine,
  };
}
