import { getMultiplier } from '../../domain/scoring/scoringRules';

// A promise can be 1% too high, and the live score 0.5% too low.
const MIN_PROMISED_SHARE = 0.98;

function isMoveComplete(move, score) {
  return (
    getMultiplier(score.type) >= getMultiplier(move.type) &&
    score.score >= MIN_PROMISED_SHARE * move.score
  );
}

/** Makes a move the Go to, which ends once the flight has the score that the move promised. */
export function createMoveTarget({ live, goTo }) {
  let target = null;

  live.addEventListener('fix', (_event, { xc: { score } }) => {
    const isCurrent = target !== null && target.destination === goTo.store.getState().destination;
    const hasNewScore = isCurrent && score !== null && score !== target.score;
    return hasNewScore && isMoveComplete(target.move, score) ? goTo.clearDestination() : null;
  });

  return {
    goToMove(name) {
      const { move, score } = live.store.getState().xc;
      const savePromise = goTo.setDestination({ name, lat: move.lat, lon: move.lon });
      target = { move, score, destination: goTo.store.getState().destination };
      return savePromise;
    },
  };
}
