import { max } from 'd3-array';
import { calculateAverageClimb, calculateClimbRate } from './averageClimb';
import { INITIAL_MOTION, updateMotion } from './motion';
import { calculateHeightChange } from './sampleHistory';

// A smaller gain is a search for lift, not a thermal.
const MIN_THERMAL_GAIN_M = 50;

const POINTS_PER_STEP = 100;

/**
 * A generator that replays a track through the in-flight detectors, and returns each period from a
 * takeoff to a landing as `{ startTime, endTime, pointCount, bestClimbMs, thermals }`.
 */
export function* findAirbornePeriods(points) {
  const periods = [];
  let motion = INITIAL_MOTION;
  for (let index = 0; index < points.length; index += 1) {
    const fix = points[index];
    const { varioMs, pressureHpa } = fix;
    const previous = motion;
    motion = updateMotion(previous, { fix, varioMs, pressureHpa, pressureSource: null });
    recordMotion(periods, previous, motion);
    if (index % POINTS_PER_STEP === 0) {
      yield;
    }
  }
  recordMotion(periods, motion, INITIAL_MOTION);
  return periods;
}

function recordMotion(periods, previous, { phase, history, isCircling }) {
  if (phase.isAirborne && !previous.phase.isAirborne) {
    const startTime = phase.changedAt;
    periods.push({ startTime, endTime: startTime, pointCount: 0, bestClimbMs: null, thermals: [] });
  }
  const period = periods.at(-1);
  if (previous.isCircling && !isCircling) {
    recordThermal(period, previous.circling);
  }
  if (phase.isAirborne) {
    period.endTime = history.at(-1).t;
    period.pointCount += 1;
    period.bestClimbMs = max([period.bestClimbMs, calculateAverageClimb(history)]) ?? null;
  } else if (previous.phase.isAirborne) {
    period.endTime = Math.max(period.startTime, phase.changedAt ?? period.endTime);
  }
}

function recordThermal(period, { startSample, endSample }) {
  const gainM = calculateHeightChange(startSample, endSample);
  if (gainM !== null && gainM >= MIN_THERMAL_GAIN_M) {
    period.thermals.push({
      startTime: startSample.t,
      durationMillis: endSample.t - startSample.t,
      gainM,
      averageClimbMs: calculateClimbRate(startSample, endSample),
      topAltM: endSample.gpsAltM,
    });
  }
}
