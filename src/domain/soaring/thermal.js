import { calculateClimbRate } from './averageClimb';
import { calculateHeightChange } from './sampleHistory';

// A smaller gain is a search for lift, not a thermal.
const MIN_THERMAL_GAIN_M = 50;

/** Returns the thermal of a circling that has ended, or null. `lat` and `lon` are where it began. */
export function describeThermal({ startSample, endSample, hasFullCircle }) {
  const gainM = calculateHeightChange(startSample, endSample);
  if (!hasFullCircle || gainM === null || gainM < MIN_THERMAL_GAIN_M) {
    return null;
  }
  return {
    startTime: startSample.t,
    durationMillis: endSample.t - startSample.t,
    gainM,
    averageClimbMs: calculateClimbRate(startSample, endSample),
    topAltM: endSample.gpsAltM,
    lat: startSample.lat,
    lon: startSample.lon,
  };
}

/** Appends `thermal`, which replaces an earlier part of the same climb. */
export function mergeThermal(thermals, thermal) {
  return [...thermals.filter(({ startTime }) => startTime !== thermal.startTime), thermal];
}
