import { MILLIS_PER_SECOND } from '../../config/units';
import { clampNumber } from '../../utils/clampNumber';
import { calculateAngleDifference } from '../geo/angles';
import { MAX_TURN_INTERVAL_MILLIS } from './sampleHistory';

// XCSoar's parameters. The smoothing weight is that of one second.
const MIN_TURN_RATE_DEG_S = 4;
const MAX_TURN_RATE_DEG_S = 50;
const SMOOTHING_WEIGHT = 0.3;
const STRAIGHT_TIMEOUT_MILLIS = 10_000;

// A figure-eight along a ridge reverses before it completes a circle.
const FULL_CIRCLE_DEG = 360;

// A smaller turn is a course correction.
const MIN_TURN_ANGLE_DEG = 60;

// The time in which a pilot who reverses or shifts the circle completes the next one.
const CIRCLE_TIMEOUT_MILLIS = 40_000;

const NO_TURN = { rateDegS: 0, direction: 0, angleDeg: 0, startSample: null, endSample: null };

/**
 * `turn` is the current turn in one direction. `startSample` and `endSample` are the first and the
 * latest sample of the circling, and null in straight flight.
 */
export const INITIAL_CIRCLING = {
  turn: NO_TURN,
  startSample: null,
  endSample: null,
  lastTurnTime: null,
};

export function isFullCircle(turn) {
  return turn.angleDeg >= FULL_CIRCLE_DEG;
}

export function updateCircling(circling, history) {
  const sample = history.at(-1);
  const turn = updateTurn(circling.turn, history.at(-2), sample);
  if (isFullCircle(turn)) {
    const startSample = circling.startSample ?? turn.startSample;
    return { turn, startSample, endSample: turn.endSample, lastTurnTime: sample.t };
  }
  const { startSample, endSample } = circling;
  const lastTurnTime = turn.angleDeg >= MIN_TURN_ANGLE_DEG ? sample.t : circling.lastTurnTime;
  const isCircling =
    endSample !== null &&
    sample.t - lastTurnTime < STRAIGHT_TIMEOUT_MILLIS &&
    sample.t - endSample.t < CIRCLE_TIMEOUT_MILLIS;
  return isCircling
    ? { turn, startSample, endSample, lastTurnTime }
    : { ...INITIAL_CIRCLING, turn };
}

function updateTurn(turn, previous, sample) {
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
