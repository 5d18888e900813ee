import { calculateDestination } from '../../src/domain/geo/sphere';
import { TEST_START_TIME } from '../fakes/createFakeClock';

export const LAUNCH_POSITION = { lat: 47.305, lon: 11.377 };

export function createFix(overrides) {
  return {
    t: TEST_START_TIME,
    ...LAUNCH_POSITION,
    gpsAltM: 1900,
    speedMs: 10,
    headingDeg: 0,
    accuracyM: 4,
    ...overrides,
  };
}

/** Returns the fix at timeS of a straight flight due north at 10 m/s. */
export function createFixAt(timeS, overrides) {
  return createFix({
    t: TEST_START_TIME + timeS * 1000,
    ...calculateDestination(LAUNCH_POSITION, 0, timeS * 10),
    ...overrides,
  });
}

/** Delivers each fix at its own time, advancing the clock to it. */
export async function emitFixesInRealTime({ clock, location }, fixes) {
  for (const fix of fixes) {
    clock.advanceTime(Math.max(0, fix.t - clock.getTime()));
    await location.emitFix(fix);
  }
}
