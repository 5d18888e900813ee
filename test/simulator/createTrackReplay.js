import { MILLIS_PER_SECOND } from '../../src/config/units';
import {
  calculateBearing,
  calculateDestination,
  calculateDistance,
} from '../../src/domain/geo/sphere';
import { STEP_MILLIS } from './createFlightSimulator';

const MAX_INTERPOLATED_INTERVAL_MILLIS = 5000;

export const EMPTY_SAMPLE = { fix: null, pressureHpa: null, truth: null };

function interpolateValue(from, to, fraction) {
  if (fraction === 0) {
    return from;
  }
  return from === null || to === null ? null : from + (to - from) * fraction;
}

function interpolateFix(from, to, fraction) {
  const distanceM = calculateDistance(from, to);
  const bearingDeg = calculateBearing(from, to);
  return {
    ...calculateDestination(from, bearingDeg, distanceM * fraction),
    gpsAltM: interpolateValue(from.gpsAltM, to.gpsAltM, fraction),
    speedMs: to === from ? null : (distanceM * MILLIS_PER_SECOND) / (to.t - from.t),
    headingDeg: distanceM === 0 ? null : bearingDeg,
    accuracyM: 4,
  };
}

/** Plays recorded points as simulator samples. An interval longer than 5 s stays a dropout. */
export function createTrackReplay(points) {
  let time = points[0].t - STEP_MILLIS;
  let index = 0;

  return {
    advanceStep() {
      time += STEP_MILLIS;
      while (points[index + 1]?.t <= time) {
        index += 1;
      }
      const from = points[index];
      const isContinuous = points[index + 1]?.t - from.t <= MAX_INTERPOLATED_INTERVAL_MILLIS;
      if (!isContinuous && time > from.t) {
        return EMPTY_SAMPLE;
      }
      const to = isContinuous ? points[index + 1] : from;
      const fraction = isContinuous ? (time - from.t) / (to.t - from.t) : 0;
      return {
        fix: time % MILLIS_PER_SECOND === 0 ? interpolateFix(from, to, fraction) : null,
        pressureHpa: interpolateValue(from.pressureHpa, to.pressureHpa, fraction),
        truth: null,
      };
    },
  };
}
