import { greatest, max, sum } from 'd3-array';
import { scoreFlightInSteps } from '../scoring/scoreFlight';
import { findAirbornePeriods } from './airbornePeriods';

// The detected takeoff and landing are a few seconds off, which must not shorten the course.
const COURSE_MARGIN_MILLIS = 30_000;

/**
 * A generator for `runSteps` that returns `{ airtimeMillis, bestClimbMs, thermals, xcType,
 * xcDistanceM, xcScore, course }`. The last four are null without a takeoff.
 */
export function* analyzeFlightInSteps(points) {
  const periods = yield* findAirbornePeriods(points);
  const bestClimbMs = max(periods, (period) => period.bestClimbMs);
  const result = yield* scoreBestPeriod(points, periods);
  return {
    airtimeMillis: sum(periods, ({ startTime, endTime }) => endTime - startTime),
    bestClimbMs: bestClimbMs > 0 ? bestClimbMs : null,
    thermals: periods.flatMap((period) => period.thermals),
    xcType: result?.type ?? null,
    xcDistanceM: result?.distanceM ?? null,
    xcScore: result?.score ?? null,
    course: result ? extractCourse(result) : null,
  };
}

function* scoreBestPeriod(points, periods) {
  // A drive home with the recorder still running also looks airborne, but it has no thermal.
  const soaringPeriods = periods.filter((period) => period.thermals.length > 0);
  const results = [];
  for (const { startTime, endTime } of soaringPeriods.length > 0 ? soaringPeriods : periods) {
    const coursePoints = points.filter(
      ({ t }) => t >= startTime - COURSE_MARGIN_MILLIS && t <= endTime + COURSE_MARGIN_MILLIS,
    );
    results.push(yield* scoreFlightInSteps(coursePoints));
  }
  return greatest(results, (result) => result.score);
}

function extractCourse({ start, turnpoints, finish, legsM, gapM }) {
  const extractPosition = ({ lat, lon }) => ({ lat, lon });
  return {
    start: extractPosition(start),
    turnpoints: turnpoints.map(extractPosition),
    finish: extractPosition(finish),
    legsM,
    gapM,
  };
}
