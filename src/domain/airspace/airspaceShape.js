import { buildFeatureCollection } from '../geo/geoJson';

/** Returns the GeoJSON of prepared airspaces, with the properties that the map filters and colors by. */
export function buildAirspaceShape(airspaces) {
  return buildFeatureCollection(
    airspaces.map(({ id, category, floorLimit, outline }) => ({
      type: 'Feature',
      properties: { id, category, floorM: floorLimit.altitudeM },
      geometry: { type: 'Polygon', coordinates: [outline.ring] },
    })),
  );
}
