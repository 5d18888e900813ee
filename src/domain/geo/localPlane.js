import { wrapLongitude } from './angles';
import { calculateLonScale, METERS_PER_DEGREE } from './sphere';

/** Returns meters east (`x`) and north (`y`) of origin. Accurate for tens of kilometers. */
export function projectToPlane(origin, position) {
  const metersPerLonDegree = METERS_PER_DEGREE * calculateLonScale(origin.lat);
  return {
    x: wrapLongitude(position.lon - origin.lon) * metersPerLonDegree,
    y: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of `projectToPlane`. */
export function unprojectFromPlane(origin, { x, y }) {
  const metersPerLonDegree = METERS_PER_DEGREE * calculateLonScale(origin.lat);
  return {
    lat: origin.lat + y / METERS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + x / metersPerLonDegree),
  };
}
