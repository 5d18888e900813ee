import { pairs, sort } from 'd3-array';
import { MILLIS_PER_DAY, MILLIS_PER_SECOND, UNIT_SIZES } from '../../config/units';
import { calculateMedian } from '../../utils/quantiles';
import { isSamePosition } from '../geo/isSamePosition';
import { findSunriseTime, findSunsetTime } from '../geo/solarTime';
import { scoreFlight } from '../scoring/scoreFlight';
import { createProjection, measureDistance } from '../scoring/scoringPlane';
import { listFaiSectors, listTriangleSectors } from './faiSectors';

// A longer route that is no triangle yet is a path and not the plan of one.
const MAX_OPEN_POINT_COUNT = 6;

// A short flight is mostly spent above the launch, so its speed is no measure of the pace.
const MIN_PACE_DISTANCE_M = 20_000;
const PACE_FLIGHT_COUNT = 10;

export const DEFAULT_PACE_MS = 20 * UNIT_SIZES.kmh;

function listCorners(points, score) {
  if (points.length <= MAX_OPEN_POINT_COUNT) {
    const positions = points.filter(
      (point, index) => points.findIndex((other) => isSamePosition(other, point)) === index,
    );
    if (positions.length <= 3) {
      return positions;
    }
  }
  const isOpenPlan = score.type === 'free' && points.length <= MAX_OPEN_POINT_COUNT;
  const { type, turnpoints } = isOpenPlan ? scoreFlight([...points, points[0]]) : score;
  return type === 'free' ? [] : turnpoints;
}

/**
 * Returns `{ score, corners, legsM }` for a route of at least two points. `score` is that of a flight
 * over its points. `corners` are those of the triangle that it makes or would make if closed, with
 * the sides legsM. A single leg has two corners, and legsM is null without three.
 */
export function rateRoute(points) {
  const score = scoreFlight(points);
  const corners = listCorners(points, score);
  const vertices = corners.map(createProjection(points[0]));
  const legsM = corners.length === 3 ? pairs([...vertices, vertices[0]], measureDistance) : null;
  return { score, corners, legsM };
}

/** Returns the FAI sectors for the `corners` of `rateRoute`. */
export function listPlanSectors(corners) {
  if (corners.length === 3) {
    return listTriangleSectors(corners);
  }
  return corners.length === 2 ? listFaiSectors(...corners) : [];
}

/** Returns the median speed over the last ten cross-country flights of the logbook, or null. */
export function calculateOwnPace(flights) {
  const longFlights = flights.filter(({ xcDistanceM }) => xcDistanceM >= MIN_PACE_DISTANCE_M);
  const recentFlights = sort(longFlights, (flight) => -flight.startedAt).slice(
    0,
    PACE_FLIGHT_COUNT,
  );
  const measurePace = (flight) => (flight.xcDistanceM * MILLIS_PER_SECOND) / flight.airtimeMillis;
  return calculateMedian(recentFlights.map(measurePace)) ?? null;
}

/**
 * Returns `{ launchTime, fitsDaylight }` for a landing at the next sunset after `now` over the
 * route's last point, or null in polar day and night.
 */
export function findLatestLaunch(points, durationMillis, now) {
  const finish = points.at(-1);
  const day = findSunsetTime(now, finish) > now ? now : now + MILLIS_PER_DAY;
  const sunsetTime = findSunsetTime(day, finish);
  if (sunsetTime === null) {
    return null;
  }
  const launchTime = sunsetTime - durationMillis;
  return { launchTime, fitsDaylight: launchTime >= findSunriseTime(day, points[0]) };
}
