import { calculateBearing, calculateDestination, calculateDistance } from '../geo/sphere';

// Over this length a straight line on the map stays within a few meters of the great circle.
const MAX_EDGE_LENGTH_M = 15_000;

// An edge that spans less than this in latitude plus longitude is short without measuring it.
const SHORT_EDGE_DEG = 0.13;

/**
 * Adds points along the great circle of each long edge. A 100 km boundary would otherwise be drawn
 * and measured 200 m from where it is. An edge between equal latitudes follows that parallel.
 */
export function subdivideLongEdges(points) {
  const subdividedPoints = points.slice(0, 1);
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    const spanDeg = Math.abs(end.lat - start.lat) + Math.abs(end.lon - start.lon);
    if (spanDeg > SHORT_EDGE_DEG && start.lat !== end.lat) {
      const lengthM = calculateDistance(start, end);
      const bearingDeg = calculateBearing(start, end);
      const partCount = Math.ceil(lengthM / MAX_EDGE_LENGTH_M);
      for (let partIndex = 1; partIndex < partCount; partIndex += 1) {
        subdividedPoints.push(
          calculateDestination(start, bearingDeg, (lengthM * partIndex) / partCount),
        );
      }
    }
    subdividedPoints.push(end);
  }
  return subdividedPoints;
}
