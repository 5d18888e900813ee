import { bisector } from 'd3-array';

const TIME_BISECTOR = bisector((item) => item.t);

/** Returns the items of a time-ordered list from startTime to endTime, both inclusive. */
export function selectTimeRange(items, { startTime, endTime }) {
  return items.slice(TIME_BISECTOR.left(items, startTime), TIME_BISECTOR.right(items, endTime));
}

/** Returns the first and the last point, and between them points at least intervalMillis apart. */
export function thinByTime(points, intervalMillis) {
  const thinnedPoints = points.slice(0, 1);
  for (const point of points) {
    if (point.t - thinnedPoints[thinnedPoints.length - 1].t >= intervalMillis) {
      thinnedPoints.push(point);
    }
  }
  return thinnedPoints.at(-1) === points.at(-1) ? thinnedPoints : [...thinnedPoints, points.at(-1)];
}

/**
 * Returns `{ t, lat, lon, altM, aglM }` about every intervalMillis. `elevations` are the known
 * `{ t, elevationM }` under some of the points; aglM is null for every other sample.
 */
export function listTrackSamples(points, intervalMillis, elevations = []) {
  const elevationsByTime = new Map(elevations.map(({ t, elevationM }) => [t, elevationM]));
  return thinByTime(points, intervalMillis).map(({ t, lat, lon, gpsAltM, baroAltM }) => {
    const elevationM = elevationsByTime.get(t) ?? null;
    const aglM = elevationM === null || gpsAltM === null ? null : gpsAltM - elevationM;
    return { t, lat, lon, altM: gpsAltM ?? baroAltM ?? null, aglM };
  });
}
