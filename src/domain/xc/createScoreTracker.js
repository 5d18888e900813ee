import { listPointsAfter } from '../track/chunkedTrack';
import { createLiveScorer } from './createLiveScorer';
import { findAdvice, NO_ADVICE } from './nextMove';

/** With fixes in batches of 10 s, as with the screen off, the score is at most 30 s old. */
export const SCORE_INTERVAL_MILLIS = 20_000;

/** Follows the live track of the flight that began at startTime. */
export function createScoreTracker(startTime) {
  const scorer = createLiveScorer();
  let scoredTime = startTime;
  let advice = NO_ADVICE;

  return {
    /** A generator that scores `track` up to `time` and returns `{ score, triangle, move }`. */
    *updateScore(track, time, { needsAdvice }) {
      const points = listPointsAfter(track, scoredTime).filter(({ t }) => t <= time);
      scoredTime = points.at(-1)?.t ?? scoredTime;
      yield* scorer.addPoints(points);
      advice = needsAdvice ? yield* findAdvice(scorer.getPlane(), advice) : NO_ADVICE;
      const score = scorer.getScore();
      return {
        score: score && { ...score, t: time },
        triangle: advice.triangle,
        move: advice.move,
      };
    },
  };
}
