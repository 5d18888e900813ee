import {
  calculateBearing,
  calculateDestination,
  calculateDistance,
} from '../../src/domain/geo/sphere';
import { calculatePressure } from '../../src/domain/instruments/atmosphere';
import { createTrackPoint } from '../../src/domain/track/trackPoint';
import { createFix } from '../support/fixes';

const CALM_WIND = { fromDeg: 0, speedMs: 0 };

export const STAND = { airspeedMs: 0, turnRateDegS: 0, climbMs: 0, isOnGround: true };
export const GLIDE = { airspeedMs: 10, turnRateDegS: 0, climbMs: -1.25 };
/** Circles of 20 s. */
export const CIRCLE = { airspeedMs: 10, turnRateDegS: 18, climbMs: 2 };

/**
 * Returns the exact 1 Hz track points of a list of `[maneuver, durationS]`. The glider starts at
 * the position of `createFix`, heading north.
 */
export function simulateManeuvers(maneuvers, wind = CALM_WIND) {
  const points = [];
  let fix = createFix();
  let noseDeg = 0;
  for (const [{ airspeedMs, turnRateDegS, climbMs, isOnGround }, durationS] of maneuvers) {
    for (let timeS = 0; timeS < durationS; timeS += 1) {
      noseDeg += turnRateDegS;
      const stillAirPosition = calculateDestination(fix, noseDeg, airspeedMs);
      const driftM = isOnGround ? 0 : wind.speedMs;
      const position = calculateDestination(stillAirPosition, wind.fromDeg + 180, driftM);
      const speedMs = calculateDistance(fix, position);
      fix = createFix({
        ...position,
        t: fix.t + 1000,
        gpsAltM: fix.gpsAltM + climbMs,
        speedMs,
        headingDeg: speedMs < 0.1 ? null : calculateBearing(fix, position),
      });
      const pressureHpa = calculatePressure(fix.gpsAltM);
      points.push(createTrackPoint(fix, { baroAltM: fix.gpsAltM, pressureHpa, varioMs: climbMs }));
    }
  }
  return points;
}
