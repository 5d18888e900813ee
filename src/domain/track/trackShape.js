import { buildFeatureCollection, roundCoordinate } from '../geo/geoJson';
import { buildLineCoordinates } from '../geo/lineCoordinates';
import { getClimbBandIndex } from '../instruments/climbBand';

/** The shape of this many points stays below 300 KB even if the climb band changes at each one. */
export const MAX_SHAPE_POINT_COUNT = 3600;

/** Returns GeoJSON with one multi-line for each climb band, the strongest climb on top. */
export function buildTrackShape(points) {
  const coordinates = buildLineCoordinates(points).map(roundCoordinate);
  const linesByBand = [];
  let line = null;
  let previousBandIndex = null;
  for (let index = 1; index < points.length; index += 1) {
    const bandIndex = getClimbBandIndex(points[index].varioMs);
    if (bandIndex !== previousBandIndex) {
      line = [coordinates[index - 1]];
      linesByBand[bandIndex] ??= [];
      linesByBand[bandIndex].push(line);
      previousBandIndex = bandIndex;
    }
    line.push(coordinates[index]);
  }
  // flatMap skips the bands that have no line.
  return buildFeatureCollection(
    linesByBand.flatMap((lines, climbBandIndex) => ({
      type: 'Feature',
      properties: { climbBandIndex },
      geometry: { type: 'MultiLineString', coordinates: lines },
    })),
  );
}
