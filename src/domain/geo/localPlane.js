import { wrapLongitude } from './angles';
import { calculateLonScale, METERS_PER_DEGREE } from './sphere';

function projectPosition(origin, position, metersPerLonDegree) {
  return {
    x: wrapLongitude(position.lon - origin.lon) * metersPerLonDegree,
    y: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** Returns meters east (`x`) and north (`y`) of origin. Accurate for tens of kilometers. */
export function projectToPlane(origin, position) {
  return projectPosition(origin, position, METERS_PER_DEGREE * calculateLonScale(origin.lat));
}

/** Returns `projectToPlane` for many positions around one origin. */
export function createPlaneProjection(origin) {
  const metersPerLonDegree = METERS_PER_DEGREE * calculateLonScale(origin.lat);
  return (position) => projectPosition(origin, position, metersPerLonDegree);
}

/** The inverse of `projectToPlane`. */
export function unprojectFromPlane(origin, { x, y }) {
  const metersPerLonDegree = METERS_PER_DEGREE * calculateLonScale(origin.lat);
  return {
    lat: origin.lat + y / METERS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + x / metersPerLonDegree),
  };
}
