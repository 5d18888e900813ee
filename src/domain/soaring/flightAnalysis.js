import { greatest, sum } from 'd3-array';
import { scoreFlightInSteps } from '../scoring/scoreFlight';
import { findAirbornePeriods } from './airbornePeriods';
import { MAX_TURN_INTERVAL_MILLIS } from './sampleHistory';

// The detected takeoff and landing are a few seconds off, which must not shorten the course.
const COURSE_MARGIN_MILLIS = 30_000;

/**
 * A generator for `runSteps` that returns `{ airtimeMillis, bestClimbMs, thermals, thermalCount,
 * xcType, xcDistanceM, xcScore, course }`. The score's fields are null without a takeoff, and
 * thermalCount is null if the track is too sparse to show circles or has no altitudes.
 */
export function* analyzeFlightInSteps(points) {
  const periods = yield* findAirbornePeriods(points);
  const airtimeMillis = sum(periods, ({ startTime, endTime }) => endTime - startTime);
  const bestClimbMs = greatest(periods, (period) => period.bestClimbMs ?? -Infinity)?.bestClimbMs;
  const thermals = periods.flatMap((period) => period.thermals);
  const pointCount = sum(periods, (period) => period.pointCount);
  const isSparse = airtimeMillis > pointCount * MAX_TURN_INTERVAL_MILLIS;
  const isCountUnknown = thermals.length === 0 && (isSparse || bestClimbMs === null);
  const result = yield* scoreBestPeriod(points, periods);
  return {
    airtimeMillis,
    bestClimbMs: bestClimbMs > 0 ? bestClimbMs : null,
    thermals,
    thermalCount: isCountUnknown ? null : thermals.length,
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
