import { MILLIS_PER_MINUTE } from '../../config/units';
import { AVERAGE_CLIMB_WINDOW_MILLIS, calculateAverageClimb } from './averageClimb';
import { INITIAL_MOTION, updateMotion } from './motion';
import { describeThermal, mergeThermal } from './thermal';

// Nobody lands and launches again faster. A shorter rest is a glider hovering in strong wind.
export const MIN_GROUND_TIME_MILLIS = 3 * MILLIS_PER_MINUTE;

// In multiples of the track's mean interval.
const MIN_SKIP_INTERVAL_COUNT = 5;

const POINTS_PER_STEP = 100;

/**
 * A generator that replays a track through the in-flight detectors, and returns each period from a
 * takeoff to a landing as `{ startTime, endTime, bestClimbMs, thermals }`.
 */
export function* findAirbornePeriods(points) {
  const meanIntervalMillis =
    points.length > 0 ? (points.at(-1).t - points[0].t) / points.length : 0;
  const periods = [];
  let motion = INITIAL_MOTION;
  let skipEndTime = -Infinity;
  for (let index = 0; index < points.length; index += 1) {
    const fix = points[index];
    const { t, varioMs, pressureHpa } = fix;
    const previous = motion;
    motion = updateMotion(previous, { fix, varioMs, pressureHpa, pressureSource: null });
    recordMotion(periods, previous, motion);

    // Around even a few missing fixes the altitude can be hundreds of meters off, which would be the best climb.
    if (index > 0 && t - points[index - 1].t >= MIN_SKIP_INTERVAL_COUNT * meanIntervalMillis) {
      skipEndTime = t;
    }
    if (motion.phase.isAirborne && t - skipEndTime >= AVERAGE_CLIMB_WINDOW_MILLIS) {
      const period = periods.at(-1);
      period.bestClimbMs = Math.max(period.bestClimbMs, calculateAverageClimb(motion.history) ?? 0);
    }
    if (index % POINTS_PER_STEP === 0) {
      yield;
    }
  }
  recordMotion(periods, motion, INITIAL_MOTION);
  return periods;
}

function recordMotion(periods, previous, { phase, history, isCircling }) {
  if (previous.isCircling && !isCircling) {
    recordThermal(periods.at(-1), previous.circling);
  }
  if (phase.isAirborne && !previous.phase.isAirborne) {
    recordTakeoff(periods, phase.changedAt);
  }
  const period = periods.at(-1);
  if (phase.isAirborne) {
    period.endTime = history.at(-1).t;
  } else if (previous.phase.isAirborne) {
    period.endTime = Math.max(period.startTime, phase.changedAt ?? period.endTime);
  }
}

function recordTakeoff(periods, startTime) {
  if (periods.length === 0 || startTime - periods.at(-1).endTime >= MIN_GROUND_TIME_MILLIS) {
    periods.push({ startTime, endTime: startTime, bestClimbMs: 0, thermals: [] });
  }
}

function recordThermal(period, circling) {
  const thermal = describeThermal(circling);
  if (thermal !== null) {
    period.thermals = mergeThermal(period.thermals, thermal);
  }
}
