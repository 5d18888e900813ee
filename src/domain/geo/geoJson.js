import { buildLineCoordinates } from './lineCoordinates';

export function buildPointFeature({ lat, lon }, properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

export function buildLineFeature(coordinates, properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

/** `outline` is a list of positions that does not repeat the first. */
export function buildPolygonFeature(outline, properties = {}) {
  const ring = buildLineCoordinates([...outline, outline[0]]);
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

export function buildFeatureCollection(features) {
  return { type: 'FeatureCollection', features };
}

/** Rounds `[lon, lat]` to about a meter, which nearly halves its JSON. */
export function roundCoordinate(coordinate) {
  return [Math.round(coordinate[0] * 1e5) / 1e5, Math.round(coordinate[1] * 1e5) / 1e5];
}
