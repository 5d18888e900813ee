import { greatest, max, sum } from 'd3-array';
import { findLegs } from '../legs/findLegs';
import { findLanding } from '../legs/landing';
import { findMovingPeriods } from '../legs/movingPeriods';
import { selectTimeRange } from '../legs/trackSamples';
import { scoreFlightInSteps } from '../scoring/scoreFlight';
import { listGlides } from './glides';

/** Raise it with any change to the results, and every stored flight is analyzed again. */
export const ANALYSIS_VERSION = 2;

// The detected takeoff and landing are a few seconds off, which must not shorten the course.
export const COURSE_MARGIN_MILLIS = 30_000;

/**
 * A generator for `runSteps` that returns `{ legs, airtimeMillis, bestClimbMs, thermals, glides,
 * landings, xcType, xcDistanceM, xcScore, course }`. All but `legs` cover only the flight legs, which also
 * have their own xcType, xcDistanceM and xcScore. The last four are those of the best flight leg,
 * and null without one. The options are those of `findLegs`.
 */
export function* analyzeFlightInSteps(points, { transport = 'paraglider', ...options } = {}) {
  const periods = points.length > 0 ? yield* findMovingPeriods(points) : [];
  const legs = points.length > 0 ? findLegs(points, periods, { transport, ...options }) : [];
  const flights = [];
  for (const [index, leg] of legs.entries()) {
    if (leg.kind === 'flight') {
      const flight = yield* analyzeFlightLeg(points, periods, legs, index);
      flights.push(flight);
      legs[index] = { ...leg, ...extractScore(flight.result) };
    }
  }
  const bestClimbMs = max(flights, (flight) => flight.bestClimbMs);
  const result = greatest(flights, (flight) => flight.result?.score)?.result;
  return {
    legs,
    airtimeMillis: sum(flights, (flight) => flight.airtimeMillis),
    bestClimbMs: bestClimbMs > 0 ? bestClimbMs : null,
    thermals: flights.flatMap((flight) => flight.thermals),
    glides: flights.flatMap((flight) => flight.glides),
    landings: flights.map((flight) => flight.landing).filter(Boolean),
    ...extractScore(result),
    course: result ? extractCourse(result) : null,
  };
}

/** Returns the points of the flight leg at `index`, with the launch run and the landing. */
export function selectCoursePoints(points, legs, index) {
  const getMargin = (neighbor) => (neighbor?.kind === 'drive' ? 0 : COURSE_MARGIN_MILLIS);
  return selectTimeRange(points, {
    startTime: legs[index].startTime - getMargin(legs[index - 1]),
    endTime: legs[index].endTime + getMargin(legs[index + 1]),
  });
}

function* analyzeFlightLeg(points, allPeriods, legs, index) {
  const { startTime, endTime } = legs[index];
  const periods = allPeriods.filter(
    (period) => period.startTime < endTime && period.endTime > startTime,
  );
  const thermals = periods
    .flatMap((period) => period.thermals)
    .filter(
      (thermal) =>
        thermal.startTime < endTime && thermal.startTime + thermal.durationMillis > startTime,
    );
  const coursePoints = selectCoursePoints(points, legs, index);
  return {
    airtimeMillis: endTime - startTime,
    bestClimbMs: max(periods, (period) => period.bestClimbMs),
    thermals,
    glides: listGlides(points, legs[index], thermals),
    landing: findLanding(points, legs[index]),
    result: coursePoints.length > 0 ? yield* scoreFlightInSteps(coursePoints) : null,
  };
}

function extractScore(result) {
  return {
    xcType: result?.type ?? null,
    xcDistanceM: result?.distanceM ?? null,
    xcScore: result?.score ?? null,
  };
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
