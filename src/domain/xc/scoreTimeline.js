import { bisector } from 'd3-array';
import { selectCoursePoints } from '../soaring/flightAnalysis';
import { createLiveScorer } from './createLiveScorer';
import { SCORE_INTERVAL_MILLIS } from './createScoreTracker';

const TIME_BISECTOR = bisector((entry) => entry.t);

/** Gives the score that the pilot had at any time of a recorded track with the analysis's `legs`. */
export function createScoreTimeline(points, legs) {
  const entries = [];
  let isComplete = false;

  function* scoreLeg(coursePoints) {
    const scorer = createLiveScorer();
    let firstIndex = 0;
    for (let index = 0; index < coursePoints.length; index += 1) {
      const { t } = coursePoints[index];
      const isDue = t - (entries.at(-1)?.t ?? -Infinity) >= SCORE_INTERVAL_MILLIS;
      if (isDue || index === coursePoints.length - 1) {
        yield* scorer.addPoints(coursePoints.slice(firstIndex, index + 1));
        entries.push({ t, score: scorer.getScore() });
        firstIndex = index + 1;
      }
    }
  }

  return {
    *buildEntries() {
      for (const [index, leg] of legs.entries()) {
        if (leg.kind === 'flight') {
          yield* scoreLeg(selectCoursePoints(points, legs, index));
        }
      }
      isComplete = true;
    },

    /** Returns null before the first launch, and while `buildEntries` has not passed `time`. */
    getScore(time) {
      const entryCount = TIME_BISECTOR.right(entries, time);
      const isKnown = isComplete || entryCount < entries.length;
      return isKnown ? (entries[entryCount - 1]?.score ?? null) : null;
    },
  };
}
