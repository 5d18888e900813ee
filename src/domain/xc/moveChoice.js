import { greatest } from 'd3-array';
import { measureDistance } from '../scoring/scoringPlane';

// Flying straight on gains about one point per km.
const MIN_GAIN_PER_DISTANCE = 1;

// Another move, or none, replaces the current one only if it is this much better.
const SWITCH_FACTOR = 1.3;

// A choice stays for this many updates, unless its move is completed or no longer gains anything.
const MIN_UPDATE_COUNT = 3;

// A target that has shifted by less than this part of its distance still belongs to the same move.
const MAX_TARGET_SHIFT_RATIO = 0.5;

// A nearer target is reached before the pilot has read the move.
const NEAR_DISTANCE_M = 500;

// A near closing that gains this much is too valuable to leave out.
const MIN_NEAR_GAIN_M = 2000;

/** A choice is a `candidate`, or null for no move, and the number of updates that it has lasted. */
export const INITIAL_CHOICE = { candidate: null, updateCount: Infinity };

function isSameMove(candidate, previousCandidate, position) {
  if (candidate === null || previousCandidate === null) {
    return candidate === previousCandidate;
  }
  const maxShiftM = Math.max(
    MAX_TARGET_SHIFT_RATIO * measureDistance(candidate.target, position),
    NEAR_DISTANCE_M,
  );
  return (
    candidate.kind === previousCandidate.kind &&
    measureDistance(candidate.target, previousCandidate.target) <= maxShiftM
  );
}

function canIntroduceMove({ kind, target, scoreM }, { position, course }) {
  return (
    measureDistance(target, position) >= NEAR_DISTANCE_M ||
    (kind !== 'sector' && scoreM - course.scoreM >= MIN_NEAR_GAIN_M)
  );
}

/** Returns the choice that follows previousChoice: the candidate with the most points per km. */
export function updateChoice(previousChoice, candidates, plane) {
  const { position, course } = plane;
  const isCurrent = (option) => isSameMove(option, previousChoice.candidate, position);
  const rateOption = (option) =>
    option === null
      ? MIN_GAIN_PER_DISTANCE
      : ((option.scoreM - course.scoreM) / option.distanceM) *
        (isCurrent(option) ? SWITCH_FACTOR : 1);
  const isEligible = (candidate) =>
    candidate.scoreM > course.scoreM &&
    (isCurrent(candidate) || canIntroduceMove(candidate, plane));
  const options = [null, ...candidates.filter(isEligible)];
  const isHeld = previousChoice.updateCount < MIN_UPDATE_COUNT && options.some(isCurrent);
  const candidate = greatest(isHeld ? options.filter(isCurrent) : options, rateOption);
  return { candidate, updateCount: isCurrent(candidate) ? previousChoice.updateCount + 1 : 1 };
}
