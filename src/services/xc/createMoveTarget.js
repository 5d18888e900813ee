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
  live.addEventListener('fix', (_event, { xc: { score } }) => {
    const move = goTo.store.getState().destination?.move;
    const hasNewScore = move && score !== null && score.t !== move.scoredTime;
    return hasNewScore && isMoveComplete(move, score) ? goTo.clearDestination() : null;
  });

  return {
    goToMove(name) {
      const { move, score } = live.store.getState().xc;
      return goTo.setDestination({
        name,
        lat: move.lat,
        lon: move.lon,
        move: { type: move.type, score: move.score, scoredTime: score.t },
      });
    },
  };
}
