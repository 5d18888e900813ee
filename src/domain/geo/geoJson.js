export function buildPointFeature({ lat, lon }, properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

export function buildLineFeature(coordinates, properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function buildFeatureCollection(features) {
  return { type: 'FeatureCollection', features };
}
