import { range } from 'd3-array';
import { calculatePressure } from '../../src/domain/instruments/atmosphere';
import { createFixAt } from './fixes';

export const isWithin = (timeS, [fromS, toS]) => timeS >= fromS && timeS < toS;

/** The true fix of a glide due north at 10 m/s that sinks 1 m/s from 3,000 m. */
export function createGlideFix(timeS) {
  return createFixAt(timeS, { gpsAltM: 3000 - timeS });
}

/**
 * Flies that glide in real time and returns the live state after each delivery. During faultPeriodS,
 * `changeFix(fix)` returns the faulty fields and pressureErrorHpa is added to the pressure.
 */
export async function flyFaultyGlide({ platform, live }, options) {
  const { durationS, faultPeriodS, changeFix, hasBarometer, pressureErrorHpa = 0 } = options;
  const states = [];
  const batch = [];
  for (const timeS of range(durationS)) {
    const fix = createGlideFix(timeS);
    const isFaulty = isWithin(timeS, faultPeriodS);
    platform.clock.advanceTime(fix.t - platform.clock.getTime());
    if (hasBarometer) {
      const pressureHpa = calculatePressure(fix.gpsAltM - 120);
      platform.barometer.emitPressure(pressureHpa + (isFaulty ? pressureErrorHpa : 0));
    }
    batch.push(isFaulty ? { ...fix, ...changeFix?.(fix) } : fix);
    if (batch.length === (options.batchSize ?? 1)) {
      await platform.location.emitFixes(batch.splice(0));
      states.push(live.store.getState());
    }
  }
  return states;
}
