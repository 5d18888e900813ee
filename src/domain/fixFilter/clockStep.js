import { calculateMaxStep, POSITION_RULE } from './jumpRules';

/** Two clocks that differ by less show the same time. */
export const CLOCK_TOLERANCE_MILLIS = 5000;

/**
 * True if the timestamps of two consecutive fixes disagree with elapsedMillis, the time that really
 * passed between them, while their positions agree with it.
 */
export function isClockStep(from, to, elapsedMillis) {
  return (
    Math.abs(to.t - from.t - elapsedMillis) > CLOCK_TOLERANCE_MILLIS &&
    POSITION_RULE.measureDistance(from, to) <=
      calculateMaxStep(POSITION_RULE, elapsedMillis, from.speedMs ?? 0)
  );
}
