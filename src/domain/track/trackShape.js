import { buildFeatureCollection, buildLineFeature } from '../geo/geoJson';
import { buildLineCoordinates } from '../geo/lineCoordinates';
import { getClimbBandIndex } from '../instruments/climbBand';

/** Returns GeoJSON with one line for each run of points in the same climb band. */
export function buildTrackShape(points) {
  const coordinates = buildLineCoordinates(points);
  const features = [];
  for (let index = 1; index < points.length; index += 1) {
    const climbBandIndex = getClimbBandIndex(points[index].varioMs);
    const lastFeature = features[features.length - 1];
    if (lastFeature?.properties.climbBandIndex === climbBandIndex) {
      lastFeature.geometry.coordinates.push(coordinates[index]);
    } else {
      features.push(buildLineFeature(coordinates.slice(index - 1, index + 1), { climbBandIndex }));
    }
  }
  return buildFeatureCollection(features);
}
