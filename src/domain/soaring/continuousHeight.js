import { ALTITUDE_RULE, calculateMaxStep } from '../fixFilter/jumpRules';
import { calculateBarometricAltitude } from '../instruments/atmosphere';

// A stored point does not name its barometer, so a change of barometer shows only as a step.
const MAX_PRESSURE_EXCESS_M = 10;

/**
 * Sums altitude changes into `heightM`, each from a source that both fixes have, so that a change
 * of source or QNH never counts as a climb. Only differences of heightM have a meaning.
 * Returns `previous`, which starts as null, if the fix has no altitude.
 */
export function updateContinuousHeight(previous, { fix, pressureHpa, pressureSource }) {
  const pressureAltM = pressureHpa === null ? null : calculateBarometricAltitude(pressureHpa);
  if (pressureAltM === null && fix.gpsAltM === null) {
    return previous;
  }
  const current = { t: fix.t, gpsAltM: fix.gpsAltM, pressureAltM, pressureSource, heightM: 0 };
  if (previous !== null) {
    const changeM = calculateAltitudeChange(previous, current);
    const maxChangeM = calculateMaxStep(ALTITUDE_RULE, current.t - previous.t, 0);
    current.heightM = previous.heightM + (Math.abs(changeM) > maxChangeM ? 0 : changeM);
  }
  return current;
}

function subtractAltitudes(altitudeM, previousAltitudeM) {
  return altitudeM === null || previousAltitudeM === null ? null : altitudeM - previousAltitudeM;
}

function calculateAltitudeChange(previous, current) {
  const gpsChangeM = subtractAltitudes(current.gpsAltM, previous.gpsAltM);
  const pressureChangeM = subtractAltitudes(current.pressureAltM, previous.pressureAltM);
  if (pressureChangeM === null || current.pressureSource !== previous.pressureSource) {
    return gpsChangeM ?? 0;
  }
  const isPressureStep =
    gpsChangeM !== null && Math.abs(pressureChangeM) - Math.abs(gpsChangeM) > MAX_PRESSURE_EXCESS_M;
  return isPressureStep ? gpsChangeM : pressureChangeM;
}
