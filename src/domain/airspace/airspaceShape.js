import { sum } from 'd3-array';
import { buildFeatureCollection, roundCoordinate } from '../geo/geoJson';
import { WORLD_SIZE } from '../geo/webMercator';
import { simplifyRing } from '../map/simplifyRing';

// With the properties of 500 features, this many vertices stay below 300 KB of JSON.
const MAX_VERTEX_COUNT = 8000;

// A view serves up to one zoom level closer, where this error doubles.
const TOLERANCE_POINTS = 0.25;

function* simplifyRings(rings, bbox, toleranceDeg) {
  const simplifiedRings = [];
  for (const ring of rings) {
    simplifiedRings.push(simplifyRing(ring, bbox, toleranceDeg));
    yield;
  }
  return simplifiedRings;
}

/**
 * A generator for `runSteps`. Returns the GeoJSON of at most 500 prepared airspaces in the detail
 * that a map view can show, with the properties that the map filters and colors by.
 */
export function* buildAirspaceShape(airspaces, { bbox, zoomLevel }) {
  let rings = airspaces.map(({ outline }) => outline.ring);
  let toleranceDeg = (TOLERANCE_POINTS * 360) / (WORLD_SIZE * 2 ** zoomLevel);
  do {
    rings = yield* simplifyRings(rings, bbox, toleranceDeg);
    toleranceDeg *= 2;
  } while (sum(rings, (ring) => ring.length) > MAX_VERTEX_COUNT && toleranceDeg < 360);
  yield;
  return buildFeatureCollection(
    airspaces.map(({ id, category, floorLimit }, index) => ({
      type: 'Feature',
      properties: { id, category, floorM: floorLimit.altitudeM },
      geometry: { type: 'Polygon', coordinates: [rings[index].map(roundCoordinate)] },
    })),
  );
}
