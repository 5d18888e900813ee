import { MILLIS_PER_SECOND } from '../../config/units';
import { clampNumber } from '../../utils/clampNumber';
import { calculateAngleDifference } from '../geo/angles';
import { MAX_TURN_INTERVAL_MILLIS } from './sampleHistory';

// XCSoar's parameters. The smoothing weight is that of one second.
const MIN_TURN_RATE_DEG_S = 4;
const MAX_TURN_RATE_DEG_S = 50;
const SMOOTHING_WEIGHT = 0.3;

/** A turn in one direction: 1 is right, -1 is left and 0 is straight flight. */
export const NO_TURN = {
  rateDegS: 0,
  direction: 0,
  angleDeg: 0,
  startSample: null,
  endSample: null,
};

export function updateTurn(turn, previous, sample) {
  if (!previous || sample.t - previous.t > MAX_TURN_INTERVAL_MILLIS) {
    return NO_TURN;
  }
  const intervalS = (sample.t - previous.t) / MILLIS_PER_SECOND;
  const hasCourses = previous.courseDeg !== null && sample.courseDeg !== null;
  const stepDeg = hasCourses ? calculateAngleDifference(previous.courseDeg, sample.courseDeg) : 0;
  const stepRateDegS = clampNumber(stepDeg / intervalS, -MAX_TURN_RATE_DEG_S, MAX_TURN_RATE_DEG_S);
  const weight = 1 - (1 - SMOOTHING_WEIGHT) ** intervalS;
  const rateDegS = turn.rateDegS + weight * (stepRateDegS - turn.rateDegS);
  const direction = Math.abs(rateDegS) < MIN_TURN_RATE_DEG_S ? 0 : Math.sign(rateDegS);
  const isSameTurn = direction !== 0 && direction === turn.direction;
  // The smoothed rate lags, so the first and the last sample of a turn follow the unsmoothed one.
  const isTurningStep = Math.sign(rateDegS) * stepRateDegS >= MIN_TURN_RATE_DEG_S;
  const isRollingIn = turn.direction === 0 && turn.endSample === previous;
  return {
    rateDegS,
    direction,
    angleDeg: (isSameTurn ? turn.angleDeg : 0) + direction * stepDeg,
    startSample: isSameTurn || isRollingIn ? turn.startSample : previous,
    endSample: isTurningStep ? sample : turn.endSample,
  };
}
