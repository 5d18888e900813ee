// With two points per interval, this is about one point per point of a phone's graph width.
const INTERVAL_COUNT = 150;

/**
 * Returns the points with an altitude that a graph needs: the first, the last, and the lowest and
 * highest of each time interval, so that thinning never cuts a peak. `points` are in time order.
 */
export function selectProfilePoints(points) {
  const knownPoints = points.filter((point) => point.gpsAltM !== null);
  if (knownPoints.length <= 2 * INTERVAL_COUNT) {
    return knownPoints;
  }
  const first = knownPoints[0];
  const last = knownPoints.at(-1);
  const intervalMillis = (last.t - first.t) / INTERVAL_COUNT;
  const intervals = [];
  for (const point of knownPoints) {
    const index = Math.floor((point.t - first.t) / intervalMillis);
    intervals[index] ??= { lowest: point, highest: point };
    const interval = intervals[index];
    if (point.gpsAltM < interval.lowest.gpsAltM) {
      interval.lowest = point;
    } else if (point.gpsAltM > interval.highest.gpsAltM) {
      interval.highest = point;
    }
  }
  const extremes = intervals.flatMap(({ lowest, highest }) =>
    lowest.t < highest.t ? [lowest, highest] : [highest, lowest],
  );
  return Array.from(new Set([first, ...extremes, last]));
}
