import { normalizeBearing, RADIANS_PER_DEGREE } from '../geo/angles';
import { updateCourse } from './groundMotion';

function calculateCrossProduct(first, second) {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

function calculateLength({ x, y, z }) {
  return Math.hypot(x, y, z);
}

/**
 * Returns the tilt-compensated magnetic heading of the device's y axis, or null if the field has no
 * horizontal component. Both vectors are in device coordinates, in any unit.
 */
export function calculateMagneticHeading(fieldVector, upVector) {
  const eastVector = calculateCrossProduct(fieldVector, upVector);
  if (calculateLength(eastVector) === 0) {
    return null;
  }
  const northVector = calculateCrossProduct(upVector, eastVector);
  const headingRad = Math.atan2(eastVector.y, northVector.y / calculateLength(upVector));
  return normalizeBearing(headingRad / RADIANS_PER_DEGREE);
}

/** Returns the heading for compassMode 'gps', 'magnetic' or 'true', or null if it is unknown. */
export function selectCompassHeading({ flightState: { fix }, deviceHeading }, compassMode) {
  if (compassMode === 'gps') {
    return fix && updateCourse(null, fix);
  }
  return (compassMode === 'true' ? deviceHeading?.trueDeg : deviceHeading?.magneticDeg) ?? null;
}

/** Returns the true bearing that an autorotating map shows at its top. */
export function selectMapHeading({ flightState, soaring, deviceHeading }, compassMode) {
  // In a banked turn the sensors mistake the load for gravity, which tilts the device heading.
  const usesDevice = compassMode !== 'gps' && !soaring.isCircling;
  return (usesDevice ? deviceHeading?.trueDeg : null) ?? flightState.courseDeg ?? 0;
}
